import { QueryBoundary } from "../../components/index.js";
import { EditTripForm, tripApi, TripForm, useInitialTrip } from "../../features/trips/index.js";
import { useToday } from "../../services/hooks/useClock.js";

/** The `draft` parameter holds the fields of a repeated or return trip. */
const TripFormScreen = ({ route }) => {
  const { tripId, jobId, draft } = route.params ?? {};
  const today = useToday();
  const query = useInitialTrip({ tripId, draft, today, jobId });

  return (
    <QueryBoundary query={query} screenTitle={tripId ? "Edit trip" : "New trip"}>
      {(trip) =>
        tripId ? (
          <EditTripForm trip={trip} />
        ) : (
          <TripForm title="New trip" trip={trip} saveTrip={tripApi.createTrip} />
        )
      }
    </QueryBoundary>
  );
};

export default TripFormScreen;
