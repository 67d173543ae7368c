import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobApi from "../api/jobApi.js";

const useClientJobs = (clientId) =>
  usePagedQuery(["clientJobs", clientId], (services, page) =>
    jobApi.listClientJobs(services, { clientId, ...page }),
  );

export default useClientJobs;
