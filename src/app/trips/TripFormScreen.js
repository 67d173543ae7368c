import { QueryBoundary } from "../../components/index.js";
import { useDatabaseQuery } from "../../database/hooks/useDatabaseQuery.js";
import { EditTripForm, tripApi, TripForm } from "../../features/trips/index.js";
import { useToday } from "../../services/hooks/useClock.js";

/** The `draft` parameter holds the fields of a repeated or return trip. */
const TripFormScreen = ({ route }) => {
  const { tripId, jobId, draft } = route.params ?? {};
  const today = useToday();
  const query = useDatabaseQuery(["trip", tripId], async (services) => {
    if (tripId) return tripApi.getTrip(services, tripId);
    return draft ?? tripApi.getTripDefaults(services, { date: today, jobId });
  });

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
