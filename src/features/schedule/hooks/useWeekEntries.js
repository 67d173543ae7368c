import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { addDays, toInstant } from "../../../helpers/dates.js";
import scheduleApi from "../api/scheduleApi.js";

/** The day view uses the week's entries too, so changing the day or the view runs no query. */
const useWeekEntries = (firstDate) =>
  useDatabaseQuery(
    ["weekEntries", firstDate],
    (services) =>
      scheduleApi.listEntries(services, toInstant(firstDate), toInstant(addDays(firstDate, 7))),
    { keepsPreviousData: true },
  );

export default useWeekEntries;
