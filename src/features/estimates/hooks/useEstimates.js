import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import estimateApi from "../api/estimateApi.js";

const useEstimates = (clientId, status) =>
  usePagedQuery(["estimates", clientId, status], (services, page) =>
    estimateApi.listEstimates(services, { ...page, clientId, status }),
  );

export default useEstimates;
