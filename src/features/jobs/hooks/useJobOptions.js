import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobApi from "../api/jobApi.js";

const useJobOptions = (query, limit) =>
  useDatabaseQuery(
    ["jobOptions", query, limit],
    (services) => jobApi.listNearestJobs(services, { query, limit: limit + 1 }),
    { keepsPreviousData: true },
  );

export default useJobOptions;
