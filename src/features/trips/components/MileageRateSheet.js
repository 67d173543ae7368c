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
import { getYearRange } from "../../../helpers/dates.js";
import { joinWithAnd } from "../../../helpers/text.js";
import { confirmExportedYearChange } from "../../exportHistory/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import mileageRateApi from "../api/mileageRateApi.js";
import useDistanceUnit from "../hooks/useDistanceUnit.js";
import useRateFormatter from "../hooks/useRateFormatter.js";
import { formatRate, isRateUnusual, listYearRates } from "../lib/mileageRates.js";
import { createYearRatesSchema } from "../lib/yearRatesSchema.js";

const RateField = (props) => {
  const unit = useDistanceUnit();
  return (
    <TextField
      type="decimal"
      placeholder="0.00"
      prefix={useCurrency().symbol}
      formatValue={(ratePerMile) => formatRate(ratePerMile, unit)}
      {...props}
    />
  );
};

const MileageRateSheet = ({ year, yearRates: [firstRate, changedRate] = [], onClose }) => {
  const profile = useProfile();
  const region = getTaxRegion(profile);
  const unit = useDistanceUnit();
  const formatPrice = useRateFormatter();

  const confirmRates = async (values, rates) => {
    const unusualRate = [values.ratePerMile, values.changedRatePerMile].find((ratePerMile) =>
      isRateUnusual(ratePerMile, { rates, currency: profile.currency }),
    );
    // The sheet of a chosen year shows the rates that it replaces.
    const replacedRates = year ? [] : listYearRates(rates, values.year);
    const questions = [
      unusualRate && {
        title: `${formatPrice(unusualRate)} a ${unit.name}?`,
        message: "That's far from a usual rate. Check the decimal point.",
        confirmLabel: "Use this rate",
      },
      replacedRates.length > 0 && {
        title: `Replace the rate for ${values.year}?`,
        message: `That year already has ${joinWithAnd(replacedRates.map((rate) => formatPrice(rate.ratePerMile)))} a ${unit.name}. All its trips get the new rate.`,
        confirmLabel: "Replace",
      },
    ];
    for (const question of questions.filter(Boolean)) {
      if (!(await confirmAction(question))) return false;
    }
    return true;
  };

  const form = useValidatedForm({
    schema: createYearRatesSchema(profile),
    defaultValues: {
      year: year ?? "",
      ratePerMile: firstRate?.ratePerMile ?? "",
      hasChange: Boolean(changedRate),
      changeDate: changedRate?.effectiveDate ?? (year ? `${year}-07-01` : null),
      changedRatePerMile: changedRate?.ratePerMile ?? "",
    },
    onSubmit: async (services, values) => {
      if (!(await confirmRates(values, await mileageRateApi.listRates(services)))) return;
      if (!(await confirmExportedYearChange(services, getYearRange(values.year)))) return;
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
    if (!isConfirmed || !(await confirmExportedYearChange(services, getYearRange(year)))) return;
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
        label={`Rate per ${unit.name}`}
        hint={
          region.usesIrsRules ? "The IRS posts it each year on irs.gov. 70 cents is 0.70." : null
        }
      />
      <SwitchField control={control} name="hasChange" label="The rate changed mid-year" />
      {hasChange ? (
        <>
          <DateField control={control} name="changeDate" label="Changed on" />
          <RateField
            control={control}
            name="changedRatePerMile"
            label={`New rate per ${unit.name}`}
          />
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
