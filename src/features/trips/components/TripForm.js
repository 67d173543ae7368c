import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  AmountRow,
  Card,
  DateField,
  FormScreen,
  showToast,
  TextField,
  useCurrency,
  useValidatedForm,
} from "../../../components/index.js";
import { getYear } from "../../../helpers/dates.js";
import { JobField } from "../../jobs/index.js";
import { useDeleteAction } from "../../monthlyList/index.js";
import useMileageRates from "../hooks/useMileageRates.js";
import { computeTripValueCents, findRateForDate, formatRate } from "../lib/mileageRates.js";
import { buildJobTripValues } from "../lib/tripDefaults.js";
import { tripSchema } from "../lib/tripSchema.js";
import MissingRateBanner from "./MissingRateBanner.js";
import PurposeChips from "./PurposeChips.js";
import RouteMap from "./RouteMap.js";

/** The live value of the miles in a trip form. */
const TripValueSummary = ({ control, ratePerMile }) => {
  const { symbol } = useCurrency();
  const miles = tripSchema.shape.miles.safeParse(useWatch({ control, name: "miles" })).data ?? 0;
  return (
    <AmountRow
      label={`Value at ${symbol}${formatRate(ratePerMile)} a mile`}
      amountCents={computeTripValueCents(miles, ratePerMile)}
    />
  );
};

/**
 * The screen that edits the fields of `trip` and passes them to `saveTrip(services, values)`.
 * `deletion` holds the options of useDeleteAction and the `label` of its header button.
 * `renderActions(form)` returns the buttons above the fields.
 */
const TripForm = ({ title, trip, milesHint, saveTrip, deletion, renderActions }) => {
  const navigation = useNavigation();
  const { data: rates } = useMileageRates();
  const form = useValidatedForm({
    schema: tripSchema,
    defaultValues: {
      miles: trip.miles || "",
      date: trip.date,
      origin: trip.origin ?? "",
      destination: trip.destination ?? "",
      purpose: trip.purpose ?? "",
      jobId: trip.jobId ?? null,
    },
    onSubmit: async (services, values) => {
      await saveTrip(services, values);
      showToast("Trip saved");
      navigation.goBack();
    },
  });
  const { control } = form;
  const deleteAction = useDeleteAction(form, deletion);
  const [date, purpose, jobId] = useWatch({ control, name: ["date", "purpose", "jobId"] });
  const [filledValues, setFilledValues] = useState(trip.jobId && !trip.id ? trip : {});
  const rate = rates && findRateForDate(rates, date);

  const setField = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  // A field follows the chosen job or chip until the user types in it.
  const fillUntypedFields = (values) => {
    for (const name of ["jobId", "purpose", "destination"]) {
      const value = form.getValues(name);
      if (!value || value === filledValues[name]) setField(name, values[name] ?? null);
    }
    setFilledValues(values);
  };
  const selectJob = (job) => job && fillUntypedFields(buildJobTripValues(job));
  const selectSuggestion = (values) => {
    fillUntypedFields(values);
    for (const [name, value] of Object.entries(values)) setField(name, value);
  };

  return (
    <FormScreen
      form={form}
      title={title}
      actions={[
        deletion && { icon: "trash-outline", label: deletion.label, onPress: deleteAction.run },
      ]}
      submitLabel="Save trip"
      summary={rate ? <TripValueSummary control={control} ratePerMile={rate.ratePerMile} /> : null}
    >
      {trip.routePolyline ? (
        <RouteMap routePolyline={trip.routePolyline} style={styles.map} />
      ) : null}
      {renderActions?.(form)}
      <Card gap={12}>
        <TextField
          control={control}
          name="miles"
          label="Miles"
          type="decimal"
          variant="title"
          placeholder="0.0"
          suffix="mi"
          hint={milesHint}
        />
        <DateField control={control} name="date" label="Date" />
      </Card>
      {rate === null ? <MissingRateBanner year={getYear(date)} /> : null}
      <Card gap={12}>
        <JobField control={control} name="jobId" onSelect={selectJob} />
        <TextField control={control} name="purpose" label="Purpose" placeholder="What it was for" />
        <PurposeChips {...{ date, purpose, jobId }} onSelect={selectSuggestion} />
        <TextField
          control={control}
          name="origin"
          label="From"
          type="name"
          placeholder="Where you started"
        />
        <TextField
          control={control}
          name="destination"
          label="To"
          type="name"
          placeholder="Where you went"
        />
      </Card>
    </FormScreen>
  );
};

export default TripForm;

const styles = StyleSheet.create({ map: { height: 150 } });
