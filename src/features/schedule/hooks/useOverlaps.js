import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import scheduleApi from "../api/scheduleApi.js";

const useOverlaps = ({ range, target, isPaused }) =>
  useDatabaseQuery(
    ["overlaps", range],
    (services) => scheduleApi.listOverlaps(services, range, target),
    { isEnabled: !isPaused },
  );

export default useOverlaps;
