import { addDays, getWeekStart } from "../../../helpers/dates.js";

/** The seven dates of the phone's week that includes `date`. */
export const listWeekDates = (date) =>
  Array.from({ length: 7 }, (_, index) => addDays(getWeekStart(date), index));
