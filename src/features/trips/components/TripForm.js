import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  AmountRow,
  Card,
  DateField,
  FormScreen,
  showToast,
  useAction,
  useValidatedForm,
} from "../../../components/index.js";
import { getYear } from "../../../helpers/dates.js";
import { toSingleLine } from "../../../helpers/text.js";
import { confirmRecordDate, useDeleteAction } from "../../monthlyList/index.js";
import tripApi from "../api/tripApi.js";
import useDistanceUnit from "../hooks/useDistanceUnit.js";
import useKnownDistance from "../hooks/useKnownDistance.js";
import useMileageRates from "../hooks/useMileageRates.js";
import useRateFormatter from "../hooks/useRateFormatter.js";
import { computeTripValueCents, findRateForDate } from "../lib/mileageRates.js";
import { applyDateChange } from "../lib/tripDefaults.js";
import { getTripSchema } from "../lib/tripSchema.js";
import DistanceField from "./DistanceField.js";
import MissingRateBanner from "./MissingRateBanner.js";
import RouteMap from "./RouteMap.js";
import TripRouteFields from "./TripRouteFields.js";

/** The live value of the distance in a trip form. */
const TripValueSummary = ({ control, ratePerMile }) => {
  const formatPrice = useRateFormatter();
  const unit = useDistanceUnit();
  const { data: miles = 0 } = getTripSchema(unit).shape.miles.safeParse(
    useWatch({ control, name: "miles" }),
  );
  return (
    <AmountRow
      label={`Value at ${formatPrice(ratePerMile)} a ${unit.name}`}
      amountCents={computeTripValueCents(miles, ratePerMile)}
    />
  );
};

/**
 * The screen that edits the fields of `trip` and passes them to `saveTrip(services, values)`.
 * - `deletion` holds the options of useDeleteAction and the `label` of its header button.
 * - `renderActions(saveAndContinue)` returns the content above the fields. Its argument saves the
 *   form, then calls the given function with the values instead of `onDone`.
 * - `onDraftChange(values)` stores each edit, so leaving the screen does not ask.
 * - `onDone` follows a save or a deletion. It defaults to going back.
 */
const TripForm = ({
  title,
  trip,
  distanceHint,
  saveTrip,
  deletion,
  renderActions,
  onDraftChange,
  ...props
}) => {
  const { goBack } = useNavigation();
  const { onDone = goBack } = props;
  const { data: rates } = useMileageRates();
  const continuationRef = useRef(null);
  const form = useValidatedForm({
    schema: getTripSchema(useDistanceUnit()),
    defaultValues: {
      miles: trip.miles || "",
      date: trip.date,
      origin: toSingleLine(trip.origin) ?? "",
      destination: toSingleLine(trip.destination) ?? "",
      purpose: trip.purpose ?? "",
      jobId: trip.jobId ?? null,
    },
    onSubmit: async (services, values) => {
      if (!(await confirmRecordDate(services, values.date, [trip.id && trip.date]))) return;
      await saveTrip(services, values);
      showToast("Trip saved");
      await (continuationRef.current ? continuationRef.current(values) : onDone());
    },
  });
  const { control, subscribe } = form;
  const deleteAction = useDeleteAction(form, { ...deletion, onDone });
  const date = useWatch({ control, name: "date" });
  const rate = rates && findRateForDate(rates, date);
  // A trip that already has a distance has real endpoints, not defaults.
  const hasDefaults = trip.miles === undefined;
  useKnownDistance(form, { isEnabled: hasDefaults });

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => onDraftChange?.(values) }),
    [onDraftChange, subscribe],
  );

  const setFields = (values) => {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  };

  const followDateAction = useAction(async (services, nextDate, previousDate) => {
    const values = form.getValues();
    const defaults = await tripApi.getTripDefaults(services, { ...values, date: nextDate });
    const previousDefaults = await tripApi.getTripDefaults(services, {
      ...values,
      date: previousDate,
    });
    setFields(applyDateChange(values, defaults, previousDefaults));
  });

  const { run: saveAndContinue } = useAction(async (_, continuation) => {
    if (!form.isDirty) return continuation(trip);
    continuationRef.current = continuation;
    await form.submit();
    continuationRef.current = null;
  });

  return (
    <FormScreen
      form={onDraftChange ? { ...form, isDirty: false } : form}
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
      {renderActions?.(saveAndContinue)}
      <Card gap={12}>
        <DistanceField
          control={control}
          name="miles"
          variant="title"
          placeholder="0.0"
          hint={distanceHint}
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          onSelect={(nextDate) => hasDefaults && followDateAction.run(nextDate, date)}
        />
      </Card>
      {rate === null ? <MissingRateBanner year={getYear(date)} /> : null}
      <TripRouteFields form={form} setFields={setFields} />
    </FormScreen>
  );
};

export default TripForm;

const styles = StyleSheet.create({ map: { height: 150 } });
