import { addDays, getMaxDate, toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { readCustomAddress } from "../../jobs/api/jobLocation.js";
import { PREVIEW_DATE_COUNT } from "../constants.js";
import { buildBooking } from "../lib/bookings.js";
import { bookingSchema } from "../lib/bookingSchema.js";
import { listNextDates } from "../lib/occurrenceDates.js";
import { setEndDate } from "../lib/recurrenceSetEdits.js";
import {
  endRecurrenceBefore,
  insertBooking,
  startRecurrence,
  updateFutureOccurrences,
  updateOccurrence,
} from "./bookingRows.js";
import copyChecklistToRecurrence from "./copyChecklistToRecurrence.js";
import { insertDueJobs } from "./generateJobs.js";
import { excludeOccurrence } from "./recurrenceRows.js";
import { readRecurrenceSet, readTarget } from "./recurrenceSetRows.js";

/** The dates after the occurrence of `source`, as if the recurrence had no end date. */
const readNextDates = async (services, source) => {
  const { startAt } = source.occurrence;
  const today = toLocalDate(services.clock.getNow());
  const { recurrences, jobs } = setEndDate(
    await readRecurrenceSet(services, services.database, source),
    null,
  );
  const pendingDates = recurrences.flatMap(({ excludedDates, ...recurrence }) => {
    const previousDate = getMaxDate(toLocalDate(startAt), recurrence.lastGeneratedUntil);
    const fromDate = getMaxDate(today, addDays(previousDate, 1));
    return listNextDates(recurrence, fromDate, PREVIEW_DATE_COUNT + excludedDates.length).filter(
      (date) => !excludedDates.includes(date),
    );
  });
  const jobDates = jobs
    .filter((job) => job.startAt > startAt && job.date >= today && job.status !== "cancelled")
    .map(({ date }) => date);
  return [...jobDates, ...pendingDates].sort().slice(0, PREVIEW_DATE_COUNT);
};

/**
 * The job form's API, for one-off and recurring jobs alike. `input` follows bookingSchema.
 * `target` is `{ jobId }`, or `{ recurrenceId, occurrenceDate }` for an occurrence without a job.
 * `scope` is "single" or "future".
 */
const bookingApi = {
  /** Resolves to `{ booking, recurrence, nextDates, isProtected, isInvoiced }`, or to null. */
  getBooking: async (services, target) => {
    const source = await readTarget(services, services.database, target);
    if (!source) return null;
    const recurrence = source.recurrences.at(-1) ?? null;
    return {
      booking: buildBooking(source.occurrence, recurrence),
      recurrence,
      nextDates: recurrence ? await readNextDates(services, source) : [],
      isProtected: Boolean(source.occurrence.isProtected),
      isInvoiced: Boolean(source.occurrence.isInvoiced),
    };
  },

  /**
   * Resolves to the id of the first job. `copyJobId` is the job that is booked again.
   * `onInsert(transaction, jobId)` runs in the same transaction.
   */
  createBooking: (services, input, { copyJobId, onInsert } = {}) =>
    services.database.runTransaction(async (transaction) => {
      const booking = parseInput(bookingSchema, input);
      booking.address = await readCustomAddress(transaction, booking);
      const jobId = await insertBooking(services, transaction, booking, copyJobId);
      await onInsert?.(transaction, jobId);
      if (booking.rule) await insertDueJobs(services, transaction);
      return jobId;
    }),

  /** Resolves to the count of upcoming jobs that a recurrence edit left unchanged. */
  updateBooking: (services, target, input, scope = "single") =>
    services.database.runTransaction(async (transaction) => {
      const booking = parseInput(bookingSchema, input);
      const source = await readTarget(services, transaction, target);
      const { occurrence } = requireRecord(source, "job", target.jobId ?? target.recurrenceId);
      booking.address = await readCustomAddress(transaction, booking, occurrence);

      let protectedJobCount = 0;
      if (occurrence.recurrenceId && scope === "future") {
        protectedJobCount = await updateFutureOccurrences(services, transaction, source, booking);
      } else {
        await updateOccurrence(services, transaction, occurrence, booking);
      }
      if (booking.rule && !occurrence.recurrenceId) {
        await startRecurrence(services, transaction, occurrence.id, booking);
      }
      if (booking.rule) await insertDueJobs(services, transaction);
      return protectedJobCount;
    }),

  /** Applies the job's checklist to its recurrence from it on. Resolves as updateBooking does. */
  applyChecklistToRecurrence: (services, jobId) =>
    services.database.runTransaction(async (transaction) => {
      const source = await readTarget(services, transaction, { jobId });
      requireRecord(source?.recurrences[0], "job", jobId);
      return copyChecklistToRecurrence(services, transaction, source);
    }),

  /** Always deletes the target itself. Resolves to the count of later jobs that it left unchanged. */
  deleteBooking: (services, target, scope = "single") =>
    services.database.runTransaction(async (transaction) => {
      const source = await readTarget(services, transaction, target);
      if (!source) return 0;
      const { occurrence } = source;
      if (occurrence.id) await transaction.deleteRow("jobs", occurrence.id);
      else await excludeOccurrence(transaction, occurrence);

      if (!occurrence.recurrenceId || scope !== "future") return 0;
      return endRecurrenceBefore(services, transaction, source, toLocalDate(occurrence.startAt));
    }),
};

export default bookingApi;
