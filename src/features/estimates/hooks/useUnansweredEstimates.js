import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import estimateApi from "../api/estimateApi.js";

const useUnansweredEstimates = () =>
  useDatabaseQuery(["unansweredEstimates"], estimateApi.listUnansweredEstimates);

export default useUnansweredEstimates;
