import dayjs from "dayjs";
import { z } from "zod";
import { countDaysBetween, toLocalDate } from "../../../helpers/dates.js";
import { formatCount } from "../../../helpers/text.js";
import { createDecimalSchema } from "../../../helpers/validation.js";

const MAX_INTERVAL = 104;
const MAX_INFERRED_WEEK_COUNT = 8;
const DAYS_PER_MONTH = 365 / 12;

export const DEFAULT_INTERVAL = { interval: 3, unit: "month" };

/** A rebook interval, such as `{ interval: 3, unit: "month" }`. */
export const rebookIntervalSchema = z.object({
  interval: createDecimalSchema({ minValue: 1, maxValue: MAX_INTERVAL, maxDecimals: 0 }),
  unit: z.enum(["week", "month"], "Pick weeks or months."),
});

/** "3 months" */
export const formatInterval = ({ interval, unit }) => formatCount(interval, unit);

/** A month after the 31st is the last day of a shorter month. */
export const addInterval = (date, { interval, unit }) =>
  toLocalDate(dayjs(date).add(interval, unit));

/** The median gap between `dates`, which are distinct and latest first. Null for fewer than two. */
export const inferInterval = (dates) => {
  const gaps = dates.slice(1).map((date, index) => countDaysBetween(date, dates[index]));
  if (gaps.length === 0) return null;
  const dayCount = gaps.sort((left, right) => left - right)[Math.floor((gaps.length - 1) / 2)];
  const weekCount = Math.max(1, Math.round(dayCount / 7));
  return weekCount <= MAX_INFERRED_WEEK_COUNT
    ? { interval: weekCount, unit: "week" }
    : { interval: Math.min(MAX_INTERVAL, Math.round(dayCount / DAYS_PER_MONTH)), unit: "month" };
};

/**
 * `rule` is a row of rebookRules with `lastJobAt`. Without a job, the interval runs from the day it
 * was set. A snooze holds until the next job.
 */
export const computeDueDate = (rule) => {
  const { lastJobAt, updatedAt, snoozeDate } = rule;
  const startDate = toLocalDate(lastJobAt ?? updatedAt);
  const isSnoozed = snoozeDate && !(lastJobAt && startDate >= toLocalDate(updatedAt));
  return isSnoozed ? snoozeDate : addInterval(startDate, rule);
};
