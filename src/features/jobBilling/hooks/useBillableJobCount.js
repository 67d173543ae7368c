import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobBillingApi from "../api/jobBillingApi.js";

const useBillableJobCount = (clientId) =>
  useDatabaseQuery(["billableJobCount", clientId], (services) =>
    jobBillingApi.countBillableJobs(services, clientId),
  );

export default useBillableJobCount;
