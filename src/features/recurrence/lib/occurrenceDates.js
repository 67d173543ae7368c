import {
  addDays,
  countDaysBetween,
  getMaxDate,
  getMinDate,
  getMonthDay,
  getWeekday,
  getWeekStart,
} from "../../../helpers/dates.js";

// The arithmetic here is on dates in UTC, so no result depends on the phone's time zone.

export const MONDAY = 1;
export const LAST_WEEK_OF_MONTH = -1;

const createRange = (first, last) =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);

/** At least the longest distance between two consecutive occurrences. */
export const getPeriodDayCount = ({ rule, interval }) =>
  (rule === "monthly" ? 35 : 7) * (interval ?? 1);

const listWeeklyDates = (pattern, fromDate, toDate) => {
  const { startDate, weekdays } = pattern;
  const dayOffsets = [...new Set(weekdays?.length > 0 ? weekdays : [getWeekday(startDate)])]
    .map((weekday) => (weekday - MONDAY + 7) % 7)
    .sort();
  const startMonday = getWeekStart(startDate, MONDAY);
  const hasDateInStartWeek = addDays(startMonday, dayOffsets.at(-1)) >= startDate;
  const firstMonday = hasDateInStartWeek ? startMonday : addDays(startMonday, 7);
  const period = getPeriodDayCount(pattern);
  const getPeriodIndex = (date) => Math.floor(countDaysBetween(firstMonday, date) / period);
  return createRange(getPeriodIndex(fromDate), getPeriodIndex(toDate)).flatMap((index) =>
    dayOffsets.map((dayOffset) => addDays(firstMonday, index * period + dayOffset)),
  );
};

const getMonthIndex = (date) =>
  (Number(date.slice(0, 4)) - 1970) * 12 + Number(date.slice(5, 7)) - 1;

const buildDate = (monthIndex, day) =>
  new Date(Date.UTC(1970, monthIndex, day)).toISOString().slice(0, 10);

const getMonthlyDate = ({ weekdays, weekOfMonth, monthDay, startDate }, monthIndex) => {
  const lastDate = buildDate(monthIndex + 1, 0);
  if (!weekOfMonth) {
    return getMinDate(buildDate(monthIndex, monthDay ?? getMonthDay(startDate)), lastDate);
  }
  const maxDate =
    weekOfMonth === LAST_WEEK_OF_MONTH ? lastDate : buildDate(monthIndex, 7 * weekOfMonth);
  return getWeekStart(maxDate, weekdays[0]);
};

const listMonthlyDates = (pattern, fromDate, toDate) => {
  const interval = pattern.interval ?? 1;
  const startIndex = getMonthIndex(pattern.startDate);
  const firstIndex = startIndex + Number(getMonthlyDate(pattern, startIndex) < pattern.startDate);
  const getPeriodIndex = (date) => Math.floor((getMonthIndex(date) - firstIndex) / interval);
  return createRange(getPeriodIndex(fromDate), getPeriodIndex(toDate)).map((index) =>
    getMonthlyDate(pattern, firstIndex + index * interval),
  );
};

/**
 * The dates of `pattern`, `{ rule, interval, weekdays, weekOfMonth, monthDay, startDate, endDate }`,
 * with both bounds included. A monthly rule has `monthDay`, or one weekday and `weekOfMonth`.
 * `interval` counts from the month, or the week from Monday, of the first date.
 */
export const listOccurrenceDates = (pattern, fromDate, toDate) => {
  const minDate = getMaxDate(fromDate, pattern.startDate);
  const maxDate = getMinDate(toDate, pattern.endDate);
  const listDates = pattern.rule === "monthly" ? listMonthlyDates : listWeeklyDates;
  return listDates(pattern, minDate, maxDate).filter((date) => date >= minDate && date <= maxDate);
};

/** At most `count` dates of `pattern`, from `fromDate` on. */
export const listNextDates = (pattern, fromDate, count) => {
  const firstDate = getMaxDate(fromDate, pattern.startDate);
  const toDate = addDays(firstDate, count * getPeriodDayCount(pattern));
  return listOccurrenceDates(pattern, firstDate, toDate).slice(0, count);
};
