import dayjs from "dayjs";
import { getMonthDay, toLocalDate } from "../../../helpers/dates.js";

/** `monthDay` of the month after that of `date`. The 31st is the last day of a shorter month. */
export const getNextMonthlyDate = (date, monthDay = getMonthDay(date)) => {
  const month = dayjs(date).startOf("month").add(1, "month");
  return toLocalDate(month.date(Math.min(monthDay, month.daysInMonth())));
};

/** Returns the `dueDates` from `nextDate` through `today`, and the `nextDate` after them. */
export const advanceMonthlyDates = ({ nextDate, monthDay }, today) => {
  const dates = [nextDate];
  while (dates.at(-1) <= today) dates.push(getNextMonthlyDate(dates.at(-1), monthDay));
  return { dueDates: dates.slice(0, -1), nextDate: dates.at(-1) };
};

/** The recurrence of an expense on `date`. */
export const buildMonthlyRecurrence = (date) => ({
  monthDay: getMonthDay(date),
  nextDate: getNextMonthlyDate(date),
});
