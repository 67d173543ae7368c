import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobBillingApi from "../api/jobBillingApi.js";

const useJobBilling = (jobId, options) =>
  useDatabaseQuery(
    ["jobBilling", jobId],
    (services) => jobBillingApi.getJobBilling(services, jobId),
    options,
  );

export default useJobBilling;
