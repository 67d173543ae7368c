import dayjs from "dayjs";

// A "date" is a local YYYY-MM-DD string and an "instant" is epoch milliseconds. dayjs parses a
// date string as local time, so every formatter here accepts both.

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const MINUTES_PER_DAY = 24 * 60;

export const toLocalDate = (instant) => dayjs(instant).format("YYYY-MM-DD");

export const isValidDate = (date) => /^\d{4}-\d\d-\d\d$/.test(date) && toLocalDate(date) === date;

/** The instant of a wall-clock time on `date`; midnight by default. */
export const toInstant = (date, minuteOfDay = 0) => {
  const [year, month, day] = date.split("-").map(Number);
  return new Date(year, month - 1, day, 0, minuteOfDay).getTime();
};

export const getMinuteOfDay = (instant) => dayjs(instant).hour() * 60 + dayjs(instant).minute();

// Date.parse reads a date-only string as UTC, where every day has 24 hours.
export const addDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);

export const countDaysBetween = (fromDate, toDate) =>
  (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;

/** Both ignore null arguments. */
export const getMinDate = (...dates) => dates.filter(Boolean).sort()[0];
export const getMaxDate = (...dates) => dates.filter(Boolean).sort().at(-1);

/** Sunday is 0. */
export const getWeekday = (date) => new Date(Date.parse(date)).getUTCDay();
export const getMonthDay = (date) => Number(date.slice(8));
export const isLastDayOfMonth = (date) => getMonthDay(addDays(date, 1)) === 1;

export const getYear = (date) => Number(date.slice(0, 4));

/** "YYYY-MM" */
export const getMonthKey = (date) => date.slice(0, 7);

/** `[fromDate, toDate]`, both included. */
export const getYearRange = (year) =>
  ["01-01", "12-31"].map((monthAndDay) => `${String(year).padStart(4, "0")}-${monthAndDay}`);

/** The instants `[start, end]` of `date`. The end is the next day's start. */
export const getDayBounds = (date) => [toInstant(date), toInstant(addDays(date, 1))];

/** "Jan 7", or "Jan 7, 2026" outside the year of `today`. */
export const formatShortDate = (value, today) =>
  dayjs(value).format(dayjs(value).year() === dayjs(today).year() ? "MMM D" : "MMM D, YYYY");

/** "January 7, 2027" */
export const formatLongDate = (value) => dayjs(value).format("MMMM D, YYYY");

/** "January 2027" */
export const formatMonth = (value) => dayjs(value).format("MMMM YYYY");

const RELATIVE_DAY_LABELS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "Today, Jan 7" or "Thu, Jan 14" */
export const formatRelativeDate = (value, today) => {
  const dayOffset = countDaysBetween(today, toLocalDate(value));
  const dayLabel = RELATIVE_DAY_LABELS[dayOffset] ?? dayjs(value).format("ddd");
  return `${dayLabel}, ${formatShortDate(value, today)}`;
};

/** "1:30 PM" */
export const formatTime = (instant) => dayjs(instant).format("h:mm A");

/** "Jan 7, 9:05 AM" */
export const formatShortDateTime = (instant, today) =>
  `${formatShortDate(instant, today)}, ${formatTime(instant)}`;

/** "January 7, 2027 at 9:05 AM" */
export const formatLongDateTime = (instant) =>
  `${formatLongDate(instant)} at ${formatTime(instant)}`;

/** "Started at 9:05 AM", or "Started Jan 6 at 9:05 AM" on another day than `today`. */
export const formatStartTime = (instant, today) => {
  const dayText = toLocalDate(instant) === today ? "" : ` ${formatShortDate(instant, today)}`;
  return `Started${dayText} at ${formatTime(instant)}`;
};
