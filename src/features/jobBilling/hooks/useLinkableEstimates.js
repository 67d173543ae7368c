import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import estimateBillingApi from "../api/estimateBillingApi.js";

const useLinkableEstimates = (jobId) =>
  useDatabaseQuery(["linkableEstimates", jobId], (services) =>
    estimateBillingApi.listLinkableEstimates(services, [jobId]),
  );

export default useLinkableEstimates;
