import dayjs from "dayjs";

// A "date" is a local YYYY-MM-DD string and an "instant" is epoch milliseconds. dayjs parses a
// date string as local time, so every formatter here accepts both.

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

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

/** "Jan 7", or "Jan 7, 2026" outside the year of `today`. */
export const formatShortDate = (value, today) =>
  dayjs(value).format(dayjs(value).year() === dayjs(today).year() ? "MMM D" : "MMM D, YYYY");

/** "January 7, 2027" */
export const formatLongDate = (value) => dayjs(value).format("MMMM D, YYYY");

const RELATIVE_DAY_LABELS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "Today, Jan 7" or "Thu, Jan 14" */
export const formatRelativeDate = (value, today) => {
  const dayOffset = countDaysBetween(today, toLocalDate(value));
  const dayLabel = RELATIVE_DAY_LABELS[dayOffset] ?? dayjs(value).format("ddd");
  return `${dayLabel}, ${formatShortDate(value, today)}`;
};

/** "1:30 PM" */
export const formatTime = (instant) => dayjs(instant).format("h:mm A");
