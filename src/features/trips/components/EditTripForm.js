import { useNavigation } from "@react-navigation/native";
import { ListRow, RowGroup } from "../../../components/index.js";
import { formatShortDate, formatTime } from "../../../helpers/dates.js";
import ROUTES from "../../../navigators/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { useDeleteAction } from "../../ledger/index.js";
import tripApi from "../api/tripApi.js";
import { formatMiles } from "../lib/miles.js";
import { buildRepeatedTrip, buildReturnTrip } from "../lib/tripDefaults.js";
import TripForm from "./TripForm.js";

const TripActions = ({ form, trip }) => {
  const navigation = useNavigation();
  const today = useToday();
  const openDraft = (draft) => navigation.replace(ROUTES.TRIP_FORM, { draft });
  const deleteAction = useDeleteAction(form, {
    title: "Delete this trip?",
    message: `${formatMiles(trip.miles)} on ${formatShortDate(trip.date, today)} will come off your mileage log.`,
    deleteRecord: (services) => tripApi.deleteTrip(services, trip.id),
    toastMessage: "Trip deleted",
  });

  return (
    <RowGroup>
      <ListRow
        icon="repeat"
        title="Repeat"
        onPress={() => openDraft(buildRepeatedTrip(trip, today))}
      />
      <ListRow
        icon="return-down-back"
        title="Add return trip"
        onPress={() => openDraft(buildReturnTrip(trip))}
      />
      <ListRow
        icon="trash"
        tone="danger"
        title="Delete trip"
        trailing={null}
        onPress={deleteAction.run}
      />
    </RowGroup>
  );
};

const EditTripForm = ({ trip }) => (
  <TripForm
    title="Edit trip"
    trip={trip}
    milesHint={
      trip.source === "gps"
        ? `Recorded by GPS, ${formatTime(trip.startedAt)} to ${formatTime(trip.endedAt)}`
        : null
    }
    saveTrip={(services, values) => tripApi.updateTrip(services, trip.id, values)}
    renderActions={(form) => <TripActions form={form} trip={trip} />}
  />
);

export default EditTripForm;
