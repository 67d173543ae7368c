import { useWatch } from "react-hook-form";
import {
  confirmAction,
  DateField,
  DeleteButton,
  FormSheet,
  openOverlay,
  showToast,
  SwitchField,
  TextField,
  useAction,
  useCurrency,
  useValidatedForm,
} from "../../../components/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import mileageRateApi from "../api/mileageRateApi.js";
import { formatRate } from "../lib/mileageRates.js";
import { createYearRatesSchema } from "../lib/yearRatesSchema.js";

const RateField = (props) => (
  <TextField
    type="decimal"
    placeholder="0.00"
    prefix={useCurrency().symbol}
    formatValue={formatRate}
    {...props}
  />
);

const MileageRateSheet = ({ year, yearRates: [firstRate, changedRate] = [], onClose }) => {
  const region = getTaxRegion(useProfile());
  const form = useValidatedForm({
    schema: createYearRatesSchema(region),
    defaultValues: {
      year: year ?? "",
      ratePerMile: firstRate?.ratePerMile ?? "",
      hasChange: Boolean(changedRate),
      changeDate: changedRate?.effectiveDate ?? (year ? `${year}-07-01` : null),
      changedRatePerMile: changedRate?.ratePerMile ?? "",
    },
    onSubmit: async (services, values) => {
      await mileageRateApi.setYearRates(services, values);
      showToast(`Rate for ${values.year} saved`);
      onClose();
    },
  });
  const { control } = form;
  const hasChange = useWatch({ control, name: "hasChange" });

  const removeAction = useAction(async (services) => {
    const isConfirmed = await confirmAction({
      title: `Remove your ${year} rate?`,
      message: region.usesIrsRules
        ? "That year's trips go back to the IRS rate if Doneslip has it, or to no rate."
        : "That year's trips will have no value until you enter a rate.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mileageRateApi.deleteYearRates(services, year);
    onClose();
  });

  return (
    <FormSheet
      form={form}
      icon="speedometer"
      title={year ? `Mileage rate for ${year}` : "Mileage rate"}
      subtitle="Applies to all of that year's trips"
      submitLabel="Save rate"
      onClose={onClose}
    >
      {year ? null : <TextField control={control} name="year" label="Year" type="integer" />}
      <RateField
        control={control}
        name="ratePerMile"
        label="Rate per mile"
        hint={
          region.usesIrsRules ? "The IRS posts it each year on irs.gov. 70 cents is 0.70." : null
        }
      />
      <SwitchField control={control} name="hasChange" label="The rate changed mid-year" />
      {hasChange ? (
        <>
          <DateField control={control} name="changeDate" label="Changed on" />
          <RateField control={control} name="changedRatePerMile" label="New rate per mile" />
        </>
      ) : null}
      {firstRate && !firstRate.isPrefilled ? (
        <DeleteButton label="Remove my rate" onPress={removeAction.run} />
      ) : null}
    </FormSheet>
  );
};

/** Edits `yearRates`, the current rates of `year`. Without `year`, the sheet asks for one. */
export const showMileageRateSheet = (props) =>
  openOverlay((close) => <MileageRateSheet {...props} onClose={close} />);
