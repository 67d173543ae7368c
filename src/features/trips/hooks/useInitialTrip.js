import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import tripApi from "../api/tripApi.js";

const useInitialTrip = ({ tripId, draft, today, jobId }) =>
  useDatabaseQuery(["trip", tripId], async (services) => {
    if (tripId) return tripApi.getTrip(services, tripId);
    return draft ?? tripApi.getTripDefaults(services, { date: today, jobId });
  });

export default useInitialTrip;
