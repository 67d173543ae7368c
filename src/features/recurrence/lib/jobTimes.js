import {
  countDaysBetween,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toInstant,
  toLocalDate,
} from "../../../helpers/dates.js";
import { MAX_JOB_DURATION_MS } from "../../jobs/constants.js";

// "Local times" are wall-clock values: `{ date, startMinute, endMinute, endDayOffset }`.

export const TIME_FIELDS = ["startMinute", "endMinute", "endDayOffset"];

export const getDurationMinutes = ({ startMinute, endMinute, endDayOffset }) =>
  endDayOffset * MINUTES_PER_DAY + endMinute - startMinute;

export const computeEndTime = (startMinute, durationMinutes) => ({
  endMinute: (startMinute + durationMinutes) % MINUTES_PER_DAY,
  endDayOffset: Math.floor((startMinute + durationMinutes) / MINUTES_PER_DAY),
});

export const toLocalTimes = ({ startAt, endAt }) => ({
  date: toLocalDate(startAt),
  startMinute: getMinuteOfDay(startAt),
  endMinute: getMinuteOfDay(endAt),
  endDayOffset: countDaysBetween(toLocalDate(startAt), toLocalDate(endAt)),
});

/** A start in the hour that daylight saving skips moves forward, and keeps the duration. */
export const toInstantRange = (times) => {
  const { date, startMinute } = times;
  const durationMinutes = getDurationMinutes(times);
  const startAt = toInstant(date, startMinute);
  const endAt =
    getMinuteOfDay(startAt) === startMinute
      ? toInstant(date, startMinute + durationMinutes)
      : startAt + durationMinutes * MS_PER_MINUTE;
  return { startAt, endAt: Math.min(endAt, startAt + MAX_JOB_DURATION_MS) };
};
