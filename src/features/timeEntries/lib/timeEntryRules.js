import { z } from "zod";
import {
  addDays,
  getMinuteOfDay,
  MS_PER_HOUR,
  toInstant,
  toLocalDate,
} from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { dateSchema } from "../../../helpers/validation.js";
import { getEntryMinutes, getExpectedEnd, isTimerOverrun } from "../../jobs/lib/timerRules.js";
import { minuteOfDaySchema } from "../../properties/lib/propertySchema.js";
import { formatEntryRange } from "./timeText.js";

const createEntrySchema = (endMinuteSchema) =>
  z
    .object({ date: dateSchema, startMinute: minuteOfDaySchema, endMinute: endMinuteSchema })
    .refine(({ startMinute, endMinute }) => endMinute !== startMinute, {
      path: ["endMinute"],
      message: "The end must be after the start.",
    });

const ENDED_ENTRY_SCHEMA = createEntrySchema(minuteOfDaySchema);
const RUNNING_ENTRY_SCHEMA = createEntrySchema(minuteOfDaySchema.nullable());

/** An end before the start is on the next day. Only a running entry can be left without one. */
export const getEntrySchema = ({ endedAt }) =>
  endedAt === null ? RUNNING_ENTRY_SCHEMA : ENDED_ENTRY_SCHEMA;

/** The values of getEntrySchema that show `entry`. */
export const toEntryValues = ({ startedAt, endedAt }) => ({
  date: toLocalDate(startedAt),
  startMinute: getMinuteOfDay(startedAt),
  endMinute: endedAt && getMinuteOfDay(endedAt),
});

export const toEntryRange = ({ date, startMinute, endMinute }) => ({
  startedAt: toInstant(date, startMinute),
  endedAt:
    endMinute === null
      ? null
      : toInstant(endMinute < startMinute ? addDays(date, 1) : date, endMinute),
});

/** A running entry counts until `now`. */
export const endEntryAt = (entry, now) => ({
  ...entry,
  endedAt: entry.endedAt ?? Math.max(now, entry.startedAt),
});

/** The range that a new entry starts with: the booking for a job's first, else the last hour. */
export const proposeEntryRange = (job, entries, now) => {
  const endedAt = getExpectedEnd({ startedAt: job.startAt }, job);
  return entries.length === 0 && endedAt <= now
    ? { startedAt: job.startAt, endedAt }
    : { startedAt: now - MS_PER_HOUR, endedAt: now };
};

/** True for an entry whose real end only the user knows. */
export const needsConfirmation = (entry, job, now) =>
  entry.endedAt === null ? isTimerOverrun(entry, job, now) : entry.overrunAt !== null;

/** Rejects a `range` that reaches past `now`, or shares a minute with one of `otherEntries`. */
export const assertValidRange = (range, otherEntries, now) => {
  const rejectRange = (field, reason, userMessage) => {
    const message = `range (${range.startedAt}, ${range.endedAt}) ${reason}`;
    throw new AppError("INVALID_INPUT", message, { userMessage, field });
  };
  if (Math.max(range.startedAt, range.endedAt) > now) {
    const field = range.startedAt > now ? "startMinute" : "endMinute";
    rejectRange(field, `is after now (${now})`, "That time hasn't come yet.");
  }
  const { startedAt, endedAt } = endEntryAt(range, now);
  for (const other of otherEntries.map((entry) => endEntryAt(entry, now))) {
    const sharedMinutes = getEntryMinutes({
      startedAt: Math.max(startedAt, other.startedAt),
      endedAt: Math.min(endedAt, other.endedAt),
    });
    if (sharedMinutes <= 0) continue;
    rejectRange(
      "startMinute",
      `overlaps time entry "${other.id}"`,
      `This job already has ${formatEntryRange(other)}.`,
    );
  }
};
