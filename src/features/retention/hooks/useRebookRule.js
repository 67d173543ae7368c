import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import rebookApi from "../api/rebookApi.js";

const useRebookRule = (owner) =>
  useDatabaseQuery(["rebookRule", owner], (services) => rebookApi.getRule(services, owner));

export default useRebookRule;
