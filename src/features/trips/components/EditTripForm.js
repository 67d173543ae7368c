import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button, Row } from "../../../components/index.js";
import { formatShortDate, formatTime } from "../../../helpers/dates.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import tripApi from "../api/tripApi.js";
import useDistanceUnit from "../hooks/useDistanceUnit.js";
import { formatDistance } from "../lib/miles.js";
import { buildRepeatedTrip, buildReturnTrip } from "../lib/tripDefaults.js";
import TripForm from "./TripForm.js";

const DRAFT_ACTIONS = [
  { label: "Repeat", icon: "repeat", buildDraft: buildRepeatedTrip },
  { label: "Add return trip", icon: "return-down-back", buildDraft: buildReturnTrip },
];

const EditTripForm = ({ trip }) => {
  const navigation = useNavigation();
  const today = useToday();
  const unit = useDistanceUnit();
  const openDraft = (draft) => navigation.replace(ROUTES.TRIP_FORM, { draft });

  return (
    <TripForm
      title="Edit trip"
      trip={trip}
      distanceHint={
        trip.source === "gps"
          ? `Recorded by GPS, ${formatTime(trip.startedAt)} to ${formatTime(trip.endedAt)}`
          : null
      }
      saveTrip={(services, values) => tripApi.updateTrip(services, trip.id, values)}
      deletion={{
        label: "Delete trip",
        title: "Delete this trip?",
        message: `${formatDistance(trip.miles, unit)} on ${formatShortDate(trip.date, today)} will come off your mileage log.`,
        date: trip.date,
        deleteRecord: (services) => tripApi.deleteTrip(services, trip.id),
        toastMessage: "Trip deleted",
      }}
      renderActions={(saveAndContinue) => (
        <Row gap={8} style={styles.actions}>
          {DRAFT_ACTIONS.map(({ buildDraft, ...props }) => (
            <Button
              key={props.label}
              variant="secondary"
              isCompact
              onPress={() => saveAndContinue((values) => openDraft(buildDraft(values, today)))}
              style={styles.button}
              {...props}
            />
          ))}
        </Row>
      )}
    />
  );
};

export default EditTripForm;

const styles = StyleSheet.create({ actions: { flexWrap: "wrap" }, button: { flexGrow: 1 } });
