import dayjs from "dayjs";
import { addDays, getWeekday } from "../../../helpers/dates.js";

/** Monday to Sunday of the week that includes `date`. */
export const listWeekDates = (date) => {
  const monday = addDays(date, -((getWeekday(date) + 6) % 7));
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
};

/** "Jan 4 – 10, 2027", "Mar 29 – Apr 4, 2027" or "Dec 28, 2026 – Jan 3, 2027" */
export const formatWeekRange = (weekDates) => {
  const first = dayjs(weekDates[0]);
  const last = dayjs(weekDates.at(-1));
  const firstFormat = first.year() === last.year() ? "MMM D" : "MMM D, YYYY";
  const lastFormat = first.month() === last.month() ? "D, YYYY" : "MMM D, YYYY";
  return `${first.format(firstFormat)} – ${last.format(lastFormat)}`;
};
