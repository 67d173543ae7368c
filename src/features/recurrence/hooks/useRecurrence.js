import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import recurrenceApi from "../api/recurrenceApi.js";

const useRecurrence = (recurrenceId) =>
  useDatabaseQuery(
    ["recurrence", recurrenceId],
    (services) => recurrenceApi.getRecurrence(services, recurrenceId),
    { isEnabled: Boolean(recurrenceId) },
  );

export default useRecurrence;
