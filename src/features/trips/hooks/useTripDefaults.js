import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { toLocalDate } from "../../../helpers/dates.js";
import tripApi from "../api/tripApi.js";

const useTripDefaults = (startedAt, jobId) =>
  useDatabaseQuery(["tripDefaults", startedAt, jobId], (services) =>
    tripApi.getTripDefaults(services, { date: toLocalDate(startedAt), jobId }),
  );

export default useTripDefaults;
