import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobBillingApi from "../api/jobBillingApi.js";

const useBillableJobs = (clientId) =>
  useDatabaseQuery(["billableJobs", clientId], (services) =>
    jobBillingApi.listBillableJobs(services, clientId),
  );

export default useBillableJobs;
