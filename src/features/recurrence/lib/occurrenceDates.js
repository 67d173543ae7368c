import {
  addDays,
  countDaysBetween,
  getMaxDate,
  getMinDate,
  getMonthDay,
  getWeekday,
} from "../../../helpers/dates.js";

// The arithmetic here is on dates in UTC, so no result depends on the phone's time zone.

const createRange = (first, last) =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);

/** The longest distance between two consecutive occurrences. */
export const getPeriodDayCount = ({ rule, interval }) =>
  ({ weekly: 7, nweekly: 7 * interval, monthly: 31 })[rule];

const listWeeklyDates = (pattern, fromDate, toDate) => {
  const startWeekday = getWeekday(pattern.startDate);
  const weekdayOffset = ((pattern.weekday ?? startWeekday) - startWeekday + 7) % 7;
  const firstDate = addDays(pattern.startDate, weekdayOffset);
  const period = getPeriodDayCount(pattern);
  return createRange(
    Math.ceil(countDaysBetween(firstDate, fromDate) / period),
    Math.floor(countDaysBetween(firstDate, toDate) / period),
  ).map((index) => addDays(firstDate, index * period));
};

const getMonthIndex = (date) =>
  (Number(date.slice(0, 4)) - 1970) * 12 + Number(date.slice(5, 7)) - 1;

const listMonthlyDates = ({ monthDay, startDate }, fromDate, toDate) =>
  createRange(getMonthIndex(fromDate), getMonthIndex(toDate))
    .map((monthIndex) => {
      const requestedDay = Date.UTC(1970, monthIndex, monthDay ?? getMonthDay(startDate));
      const lastDay = Date.UTC(1970, monthIndex + 1, 0);
      return new Date(Math.min(requestedDay, lastDay)).toISOString().slice(0, 10);
    })
    .filter((date) => date >= fromDate && date <= toDate);

/**
 * The dates of `pattern`, `{ rule, interval, weekday, monthDay, startDate, endDate }`, with both
 * bounds included. "nweekly" counts from the first `weekday` on or after `startDate`.
 */
export const listOccurrenceDates = (pattern, fromDate, toDate) => {
  const listDates = pattern.rule === "monthly" ? listMonthlyDates : listWeeklyDates;
  return listDates(
    pattern,
    getMaxDate(fromDate, pattern.startDate),
    getMinDate(toDate, pattern.endDate),
  );
};

/** The dates of `recurrence` that generation has yet to create. */
export const listPendingDates = (recurrence, fromDate, toDate) =>
  listOccurrenceDates(
    recurrence,
    getMaxDate(fromDate, addDays(recurrence.lastGeneratedUntil, 1)),
    toDate,
  ).filter((date) => !recurrence.excludedDates.includes(date));

/** The complement of listPendingDates: each date has a job, or was skipped or moved. */
export const listConsumedDates = (recurrence, fromDate) => {
  const { lastGeneratedUntil, excludedDates } = recurrence;
  const toDate = getMaxDate(lastGeneratedUntil, ...excludedDates);
  return listOccurrenceDates(recurrence, fromDate, toDate).filter(
    (date) => date <= lastGeneratedUntil || excludedDates.includes(date),
  );
};

/** At most `count` dates of `pattern`, from `fromDate` on. */
export const listNextDates = (pattern, fromDate, count) => {
  const firstDate = getMaxDate(fromDate, pattern.startDate);
  const toDate = addDays(firstDate, count * getPeriodDayCount(pattern));
  return listOccurrenceDates(pattern, firstDate, toDate).slice(0, count);
};
