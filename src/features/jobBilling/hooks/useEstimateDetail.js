import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import estimateBillingApi from "../api/estimateBillingApi.js";

const useEstimateDetail = (estimateId) =>
  useDatabaseQuery(["estimateDetail", estimateId], (services) =>
    estimateBillingApi.getEstimateDetail(services, estimateId),
  );

export default useEstimateDetail;
