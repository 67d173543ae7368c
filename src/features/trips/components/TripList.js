import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet } from "react-native";
import { Button, EmptyState, HeroCard, Row, useCurrency } from "../../../components/index.js";
import { getYear } from "../../../helpers/dates.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { MonthlyList } from "../../monthlyList/index.js";
import tripApi from "../api/tripApi.js";
import useDistanceUnit from "../hooks/useDistanceUnit.js";
import useStoredRecording from "../hooks/useStoredRecording.js";
import { formatDistance } from "../lib/miles.js";
import MissingRateBanner from "./MissingRateBanner.js";
import TripCard from "./TripCard.js";

const TripList = ({ notice }) => {
  const { openTrip } = useRecordNavigation();
  const renderTrip = useCallback((trip) => <TripCard trip={trip} onPress={openTrip} />, [openTrip]);
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();
  const unit = useDistanceUnit();
  // Not useTripRecording, which would render the list again for each fix.
  const { data: recording } = useStoredRecording();
  const startAction = {
    label: "Start trip",
    icon: "car-outline",
    onPress: () => navigation.navigate(ROUTES.TRIP_TRACKER),
  };
  const manualEntryAction = {
    label: "Add trip by hand",
    onPress: () => navigation.navigate(ROUTES.TRIP_FORM),
  };
  const formatValue = ({ unratedCount, valueCents }, suffix = "") =>
    (unratedCount === 0 || valueCents > 0) && formatAmount(valueCents) + suffix;

  const renderSummary = (summary) => (
    <>
      <HeroCard
        label={`Driven in ${summary.year ?? "all years"}`}
        figure={formatDistance(summary.miles, unit)}
        detail={joinDetails(
          formatValue(summary, " deduction"),
          formatCount(summary.tripCount, "trip"),
        )}
      >
        <Row gap={8} style={styles.actions}>
          <Button variant="inverse" isCompact style={styles.manualEntry} {...manualEntryAction} />
          <Button
            label="Rates"
            variant="inverse"
            isCompact
            onPress={() => navigation.navigate(ROUTES.MILEAGE_RATES)}
          />
        </Row>
      </HeroCard>
      {summary.unratedDate ? <MissingRateBanner year={getYear(summary.unratedDate)} /> : null}
    </>
  );

  return (
    <MonthlyList
      name="trips"
      listRows={tripApi.listTrips}
      getYearSummary={tripApi.getYearSummary}
      notice={notice}
      action={recording ? null : startAction}
      renderSummary={renderSummary}
      renderRow={renderTrip}
      formatMonthTotals={(totals) =>
        joinDetails(formatDistance(totals.miles, unit), formatValue(totals))
      }
      emptyState={
        <EmptyState
          icon="car-outline"
          title="No trips yet"
          message="Track your drives to jobs and suppliers, and Doneslip adds up your mileage for tax time."
          actions={[startAction, manualEntryAction]}
        />
      }
    />
  );
};

export default TripList;

const styles = StyleSheet.create({ actions: { marginTop: 10 }, manualEntry: { flex: 1 } });
