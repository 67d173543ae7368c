import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobApi from "../api/jobApi.js";

const useUnfinishedJobs = (date) =>
  usePagedQuery(["unfinishedJobs", date], (services, page) =>
    jobApi.listUnfinishedJobs(services, { date, ...page }),
  );

export default useUnfinishedJobs;
