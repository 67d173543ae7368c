import {
  formatShortDateTime,
  formatStartTime,
  formatTime,
  MS_PER_MINUTE,
  toLocalDate,
} from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";

/** "Turnover · Unit 1", or only the title of a job without a property. */
export const formatJobTitle = ({ title, propertyName }) => joinDetails(title, propertyName);

/** "45 min", "2 h", "1 h 30" or "2 d 4 h" */
export const formatJobDuration = ({ startAt, endAt }) => {
  const totalMinutes = Math.round((endAt - startAt) / MS_PER_MINUTE);
  const minutes = totalMinutes % 60;
  const hours = Math.floor(totalMinutes / 60) % 24;
  const days = Math.floor(totalMinutes / (24 * 60));
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours === 0) return `${minutes} min`;
  return minutes > 0 ? `${hours} h ${String(minutes).padStart(2, "0")}` : `${hours} h`;
};

/** "1:30 – 3:00 PM", "11:00 AM – 1:00 PM" or "10:00 PM – Jan 8, 2:00 AM" */
export const formatJobTimeRange = ({ startAt, endAt }) => {
  const startTime = formatTime(startAt);
  const endTime = formatTime(endAt);
  if (toLocalDate(startAt) !== toLocalDate(endAt)) {
    return `${startTime} – ${formatShortDateTime(endAt, startAt)}`;
  }
  const [startDigits, startMeridiem] = startTime.split(" ");
  return `${endTime.split(" ")[1] === startMeridiem ? startDigits : startTime} – ${endTime}`;
};

/** A job in progress has no `startedAt` when it was completed without a start, then reopened. */
export const describeJobStart = ({ startedAt }, today) =>
  startedAt === null ? "Reopened" : formatStartTime(startedAt, today);
