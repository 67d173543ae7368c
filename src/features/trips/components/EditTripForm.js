import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button, Row } from "../../../components/index.js";
import { formatShortDate, formatTime } from "../../../helpers/dates.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import tripApi from "../api/tripApi.js";
import { formatMiles } from "../lib/miles.js";
import { buildRepeatedTrip, buildReturnTrip } from "../lib/tripDefaults.js";
import TripForm from "./TripForm.js";

const DraftButton = ({ draft, ...props }) => {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      isCompact
      onPress={() => navigation.replace(ROUTES.TRIP_FORM, { draft })}
      style={styles.button}
      {...props}
    />
  );
};

const EditTripForm = ({ trip }) => {
  const today = useToday();
  return (
    <TripForm
      title="Edit trip"
      trip={trip}
      milesHint={
        trip.source === "gps"
          ? `Recorded by GPS, ${formatTime(trip.startedAt)} to ${formatTime(trip.endedAt)}`
          : null
      }
      saveTrip={(services, values) => tripApi.updateTrip(services, trip.id, values)}
      deletion={{
        label: "Delete trip",
        title: "Delete this trip?",
        message: `${formatMiles(trip.miles)} on ${formatShortDate(trip.date, today)} will come off your mileage log.`,
        deleteRecord: (services) => tripApi.deleteTrip(services, trip.id),
        toastMessage: "Trip deleted",
      }}
      renderActions={() => (
        <Row gap={8} style={styles.actions}>
          <DraftButton label="Repeat" icon="repeat" draft={buildRepeatedTrip(trip, today)} />
          <DraftButton
            label="Add return trip"
            icon="return-down-back"
            draft={buildReturnTrip(trip)}
          />
        </Row>
      )}
    />
  );
};

export default EditTripForm;

const styles = StyleSheet.create({ actions: { flexWrap: "wrap" }, button: { flexGrow: 1 } });
