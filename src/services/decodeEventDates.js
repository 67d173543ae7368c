import { addDays, toLocalDate } from "../helpers/dates.js";

const toUtcDate = (instant) => new Date(instant).toISOString().slice(0, 10);

/**
 * The dates on which a calendar event starts and ends. An all-day event ends on the day after its
 * last. iOS gives it from local midnight to 23:59:59, and Android from UTC midnight to UTC midnight.
 */
const decodeEventDates = ({ startAt, endAt, isAllDay }, platform) => {
  if (isAllDay && platform === "android") {
    return { startDate: toUtcDate(startAt), endDate: toUtcDate(endAt) };
  }
  const endDate = isAllDay ? addDays(toLocalDate(endAt - 1), 1) : toLocalDate(endAt);
  return { startDate: toLocalDate(startAt), endDate };
};

export default decodeEventDates;
