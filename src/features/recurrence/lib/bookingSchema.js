import { z } from "zod";
import { MINUTES_PER_DAY } from "../../../helpers/dates.js";
import { createDecimalSchema, dateSchema, rejectField } from "../../../helpers/validation.js";
import { MAX_JOB_DURATION_DAYS } from "../../jobs/constants.js";
import { JOB_FIELDS } from "../../jobs/lib/jobSchema.js";
import { minuteOfDaySchema } from "../../properties/lib/propertySchema.js";
import { MAX_BOOKING_DATE_COUNT, MAX_MONTH_INTERVAL, MAX_WEEK_INTERVAL } from "../constants.js";
import { getDurationMinutes } from "./jobTimes.js";

const { startAt, endAt, ...DETAIL_SCHEMAS } = JOB_FIELDS;

export const DETAIL_FIELDS = Object.keys(DETAIL_SCHEMAS);

export const boundedDateSchema = dateSchema.refine(
  (date) => date.startsWith("20"),
  "Pick a date in the years 2000 to 2099.",
);

const createIntervalSchema = (maxValue, unitName) =>
  createDecimalSchema({
    minValue: 1,
    maxValue,
    maxDecimals: 0,
    requiredMessage: `Enter the number of ${unitName}.`,
  });

const INTERVAL_SCHEMAS = {
  nweekly: createIntervalSchema(MAX_WEEK_INTERVAL, "weeks"),
  monthly: createIntervalSchema(MAX_MONTH_INTERVAL, "months").default(1),
};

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
  extraWeekdays: z.array(z.int().min(0).max(6)).default([]),
  weekOfMonth: z.literal([1, 2, 3, 4, -1]).nullable().default(null),
  monthDay: z.int().min(1).max(31).nullable().default(null),
  endDate: boundedDateSchema.nullable().default(null),
};

// The form shows `interval` only for some rules, so its text cannot block another.
const parseInterval = (values, context) => {
  if (!(values.rule in INTERVAL_SCHEMAS)) return { ...values, interval: 1 };
  const { data, error } = INTERVAL_SCHEMAS[values.rule].safeParse(values.interval);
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

/**
 * A booking is the content of the job form: a job in local times, and how it repeats. A weekly rule
 * has the weekday of `date`, and `extraWeekdays`.
 */
export const bookingSchema = addDurationChecks(
  z.object({ ...DETAIL_SCHEMAS, ...TIME_SCHEMAS, ...PATTERN_SCHEMAS }),
).transform(parseInterval);

/** One-off bookings that differ only in their date. */
export const multiDateBookingSchema = addDurationChecks(
  z
    .object({
      ...DETAIL_SCHEMAS,
      ...TIME_SCHEMAS,
      dates: z
        .array(boundedDateSchema)
        .min(1, "Tap at least one day.")
        .max(MAX_BOOKING_DATE_COUNT, `The limit is ${MAX_BOOKING_DATE_COUNT} days at a time.`)
        .transform((dates) => [...new Set(dates)].sort()),
    })
    .omit({ date: true }),
);
