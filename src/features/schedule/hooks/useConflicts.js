import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import scheduleApi from "../api/scheduleApi.js";

const useConflicts = ({ ranges, exclusions, isPaused }) =>
  useDatabaseQuery(
    ["conflicts", ranges, exclusions],
    (services) => scheduleApi.listConflicts(services, ranges, exclusions),
    { isEnabled: !isPaused && ranges.length > 0 },
  );

export default useConflicts;
