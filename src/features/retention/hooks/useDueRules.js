import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import rebookApi from "../api/rebookApi.js";

const useDueRules = () => useDatabaseQuery(["dueRules"], rebookApi.listDueRules);

export default useDueRules;
