import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import recurrenceApi from "../api/recurrenceApi.js";

const useRecurrenceChecklist = (recurrenceId, date) =>
  useDatabaseQuery(
    ["recurrenceChecklist", recurrenceId, date],
    (services) => recurrenceApi.getChecklist(services, recurrenceId, date),
    { isEnabled: Boolean(recurrenceId) },
  );

export default useRecurrenceChecklist;
