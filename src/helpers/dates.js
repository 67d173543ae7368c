import dayjs from "dayjs";

// A "date" is a local YYYY-MM-DD string and an "instant" is epoch milliseconds. dayjs parses a
// date string as local time, so every formatter here accepts both.

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const MINUTES_PER_DAY = 24 * 60;

export const WEEKDAY_NAMES = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");

let conventions = { is24Hour: false, isDayFirst: false, firstWeekday: 1 };

/** Makes the formatters and weeks of this file follow the phone's `locale` adapter. */
export const applyDateConventions = (locale) => {
  conventions = locale.getDateConventions();
};

export const toLocalDate = (instant) => dayjs(instant).format("YYYY-MM-DD");

/** "2027-01-07T13:30": a wall-clock time that belongs to no time zone. */
export const toLocalDateTime = (instant) =>
  new Date(instant - new Date(instant).getTimezoneOffset() * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 16);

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

/** The seven weekdays, from the phone's first. */
export const listWeekdays = () =>
  WEEKDAY_NAMES.map((_, index) => (conventions.firstWeekday + index) % 7);

/** The latest `firstWeekday` on or before `date`. */
export const getWeekStart = (date, firstWeekday = conventions.firstWeekday) =>
  addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));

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

const formatDate = (value, monthFormat, hasYear) =>
  dayjs(value).format(
    conventions.isDayFirst
      ? `D ${monthFormat}${hasYear ? " YYYY" : ""}`
      : `${monthFormat} D${hasYear ? ", YYYY" : ""}`,
  );

const isSameYear = (first, second) =>
  Boolean(second) && dayjs(first).year() === dayjs(second).year();

/** "Jan 7", or "Jan 7, 2026" outside the year of `today` and without `today`. */
export const formatShortDate = (value, today) =>
  formatDate(value, "MMM", !isSameYear(value, today));

/** "January 7, 2027" */
export const formatLongDate = (value) => formatDate(value, "MMMM", true);

/** "Thu, Jan 7" */
export const formatWeekdayDate = (value, today) =>
  `${dayjs(value).format("ddd")}, ${formatShortDate(value, today)}`;

/** "Thursday, January 7" */
export const formatLongWeekdayDate = (value) =>
  `${dayjs(value).format("dddd")}, ${formatDate(value, "MMMM", false)}`;

/** "Jan 4 – 10", "Mar 29 – Apr 4" or "Dec 28, 2026 – Jan 3, 2027". `today` is as for formatShortDate. */
export const formatDateRange = (fromDate, toDate, today) => {
  if (fromDate === toDate) return formatShortDate(fromDate, today);
  if (!isSameYear(fromDate, toDate))
    return `${formatShortDate(fromDate)} – ${formatShortDate(toDate)}`;
  const lastText = formatShortDate(toDate, today);
  return getMonthKey(fromDate) === getMonthKey(toDate)
    ? lastText.replace(/\d+/, `${getMonthDay(fromDate)} – $&`)
    : `${formatShortDate(fromDate, toDate)} – ${lastText}`;
};

/** "January 2027" */
export const formatMonth = (value) => dayjs(value).format("MMMM YYYY");

const RELATIVE_DAY_LABELS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "Today, Jan 7" or "Thu, Jan 14" */
export const formatRelativeDate = (value, today) => {
  const dayOffset = countDaysBetween(today, toLocalDate(value));
  const dayLabel = RELATIVE_DAY_LABELS[dayOffset];
  return dayLabel
    ? `${dayLabel}, ${formatShortDate(value, today)}`
    : formatWeekdayDate(value, today);
};

/** "1:30 PM" or "13:30" */
export const formatTime = (instant) =>
  dayjs(instant).format(conventions.is24Hour ? "HH:mm" : "h:mm A");

/** "1p" or "13" */
export const formatHour = (hour) =>
  conventions.is24Hour
    ? String(hour).padStart(2, "0")
    : `${hour % 12 || 12}${hour < 12 ? "a" : "p"}`;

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
