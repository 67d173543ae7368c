import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import tripApi from "../api/tripApi.js";

const useTripDefaults = (startedAt, jobId) =>
  useDatabaseQuery(["tripDefaults", startedAt, jobId], (services) =>
    tripApi.getTripDefaults(services, { startedAt, jobId }),
  );

export default useTripDefaults;
