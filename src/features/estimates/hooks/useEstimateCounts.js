import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import estimateApi from "../api/estimateApi.js";

const useEstimateCounts = (clientId) =>
  useDatabaseQuery(["estimateCounts", clientId], (services) =>
    estimateApi.countEstimatesByStatus(services, { clientId }),
  );

export default useEstimateCounts;
