import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import estimateApi from "../api/estimateApi.js";

const useEstimate = (estimateId) =>
  useDatabaseQuery(["estimate", estimateId], (services) =>
    estimateApi.getEstimate(services, estimateId),
  );

export default useEstimate;
