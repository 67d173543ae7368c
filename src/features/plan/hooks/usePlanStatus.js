import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import planApi from "../api/planApi.js";

const usePlanStatus = () => useDatabaseQuery(["planStatus"], planApi.getPlanStatus);

export default usePlanStatus;
