import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobApi from "../api/jobApi.js";

const useClientJobs = (clientId, propertyId) =>
  usePagedQuery(["clientJobs", clientId, propertyId], (services, page) =>
    jobApi.listClientJobs(services, { clientId, propertyId, ...page }),
  );

export default useClientJobs;
