import { addDays, getMonthDay, getWeekday, isLastDayOfMonth } from "../../src/helpers/dates.js";

const isPatternDay = ({ rule, weekdays, weekOfMonth, monthDay }, date) => {
  const day = getMonthDay(date);
  if (rule !== "monthly") return weekdays.includes(getWeekday(date));
  if (!weekOfMonth) return day === monthDay || (day < monthDay && isLastDayOfMonth(date));
  const isInWeek =
    weekOfMonth === -1 ? getMonthDay(addDays(date, 7)) < day : Math.ceil(day / 7) === weekOfMonth;
  return isInWeek && getWeekday(date) === weekdays[0];
};

/** A reference implementation of listOccurrenceDates, which tests each day in turn. */
export const listPatternDates = (pattern, toDate) => {
  const dates = [];
  let periodIndex = 0;
  for (let date = pattern.startDate; date <= toDate; date = addDays(date, 1)) {
    const isPeriodStart = (pattern.rule === "monthly" ? getMonthDay(date) : getWeekday(date)) === 1;
    if (isPeriodStart && dates.length > 0) periodIndex++;
    if (periodIndex % pattern.interval === 0 && isPatternDay(pattern, date)) dates.push(date);
  }
  return dates;
};
