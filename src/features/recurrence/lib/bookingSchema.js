import { z } from "zod";
import { MINUTES_PER_DAY } from "../../../helpers/dates.js";
import { createDecimalSchema, dateSchema, rejectField } from "../../../helpers/validation.js";
import { MAX_JOB_DURATION_DAYS } from "../../jobs/constants.js";
import { JOB_FIELDS } from "../../jobs/lib/jobSchema.js";
import { MAX_WEEK_INTERVAL } from "../constants.js";
import { getDurationMinutes } from "./jobTimes.js";

const { startAt, endAt, ...DETAIL_SCHEMAS } = JOB_FIELDS;

export const DETAIL_FIELDS = Object.keys(DETAIL_SCHEMAS);

const minuteOfDaySchema = z
  .int("Pick a time.")
  .min(0)
  .max(MINUTES_PER_DAY - 1);

const boundedDateSchema = dateSchema.refine(
  (date) => date.startsWith("20"),
  "Pick a date in the years 2000 to 2099.",
);

const weekIntervalSchema = createDecimalSchema({
  minValue: 1,
  maxValue: MAX_WEEK_INTERVAL,
  maxDecimals: 0,
  requiredMessage: "Enter the number of weeks.",
});

const TIME_SCHEMAS = {
  date: boundedDateSchema,
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
  endDayOffset: z.int().default(0),
};

const PATTERN_SCHEMAS = {
  date: boundedDateSchema,
  rule: z.enum(["weekly", "nweekly", "monthly"]).nullable().default(null),
  interval: z.unknown().optional(),
  monthDay: z.int().min(1).max(31).nullable().default(null),
  endDate: boundedDateSchema.nullable().default(null),
};

// The form shows `interval` only for "nweekly", so its text cannot block another rule.
const parseInterval = (values, context) => {
  if (values.rule !== "nweekly") return { ...values, interval: 1 };
  const { data, error } = weekIntervalSchema.safeParse(values.interval);
  if (!error) return { ...values, interval: data };
  return rejectField(context, "interval", error.issues[0].message);
};

const addDurationChecks = (schema) =>
  schema
    .refine((times) => getDurationMinutes(times) > 0, {
      path: ["endMinute"],
      message: "The end must be after the start.",
      when: ({ value }) => Number.isInteger(value?.endMinute),
    })
    .refine((times) => getDurationMinutes(times) <= MAX_JOB_DURATION_DAYS * MINUTES_PER_DAY, {
      path: ["endMinute"],
      message: `The limit for one job is ${MAX_JOB_DURATION_DAYS} days.`,
    });

// Parts of bookingSchema, for what the form shows while its other fields are incomplete.
export const localTimesSchema = addDurationChecks(z.object(TIME_SCHEMAS));
export const patternFieldsSchema = z.object(PATTERN_SCHEMAS).transform(parseInterval);

/** A booking is the content of the job form: a job in local times, and how it repeats. */
export const bookingSchema = addDurationChecks(
  z.object({ ...DETAIL_SCHEMAS, ...TIME_SCHEMAS, ...PATTERN_SCHEMAS }),
).transform(parseInterval);
