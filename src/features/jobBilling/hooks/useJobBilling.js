import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobBillingApi from "../api/jobBillingApi.js";

const useJobBilling = (jobId) =>
  useDatabaseQuery(["jobBilling", jobId], (services) =>
    jobBillingApi.getJobBilling(services, jobId),
  );

export default useJobBilling;
