import { toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { toSingleLine } from "../../../helpers/text.js";
import { parseInput } from "../../../helpers/validation.js";
import { readCustomAddress, readDefaultAddress } from "../../jobs/api/jobLocation.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { buildBooking, buildRecurrence, requireValidEndDate } from "../lib/bookings.js";
import { bookingSchema, patternFieldsSchema } from "../lib/bookingSchema.js";
import summarizeState from "../lib/summarizeState.js";
import {
  endRecurrenceBefore,
  insertBooking,
  planFutureEdit,
  repeatJob,
  updateOccurrence,
} from "./bookingRows.js";
import { copyChecklistToRecurrence } from "./copiedChecklists.js";
import { insertDueJobs } from "./generateJobs.js";
import {
  excludeOccurrence,
  readOccurrence,
  requireOccurrence,
  skipOccurrence,
  unlinkReassignedStays,
} from "./occurrenceRows.js";
import { readRecurrenceState, writeRecurrenceState } from "./recurrenceState.js";
import { readTimeOffPeriods } from "./timeOffRows.js";

const updateFutureOccurrences = async (services, transaction, occurrence, booking) => {
  const hasStartedAddress = booking.address === toSingleLine(occurrence.startedAddress);
  const address = hasStartedAddress
    ? null
    : await readCustomAddress(transaction, booking, occurrence);
  const { state, editedState } = await planFutureEdit(services, transaction, occurrence, {
    ...booking,
    address,
  });
  const { endDate } = editedState.recurrence;
  const hasNewDates = booking.date !== state.anchor.date || endDate !== state.recurrence.endDate;
  if (booking.rule && hasNewDates) requireValidEndDate({ date: booking.date, endDate });
  await writeRecurrenceState(services, transaction, state, editedState);
  if (!booking.rule) {
    const jobId = await updateOccurrence(services, transaction, occurrence, booking);
    await excludeOccurrence(transaction, occurrence);
    await transaction.updateRow("jobs", jobId, { recurrenceId: null, occurrenceDate: null });
  }
  return summarizeState(editedState, booking.date);
};

/**
 * The job form's API, for one-off and recurring jobs alike. `input` follows bookingSchema, `target`
 * is described in occurrenceRows.js, and `scope` is "single" or "future". A change to a recurrence
 * resolves to the result of summarizeState, and one to a single job to null.
 */
const bookingApi = {
  /** Resolves to `{ booking, recurrenceId, summary, isLocked, isInvoiced, isPriceSigned }`, or to null. */
  getBooking: async (services, target) => {
    const { database } = services;
    const occurrence = await readOccurrence(database, target);
    if (!occurrence) return null;
    const state = occurrence.recurrenceId
      ? await readRecurrenceState(services, database, occurrence)
      : null;
    const address =
      occurrence.address ??
      occurrence.startedAddress ??
      (await readDefaultAddress(database, occurrence));
    return {
      booking: {
        ...buildBooking(occurrence, state?.recurrence),
        address: toSingleLine(address),
      },
      recurrenceId: occurrence.recurrenceId,
      summary: state && summarizeState(state),
      isLocked: Boolean(state?.anchor.isLocked),
      isInvoiced: Boolean(occurrence.isInvoiced),
      isPriceSigned: Number.isInteger(occurrence.signedPriceCents),
    };
  },

  /**
   * What saving the date and repeat fields of `input` for "future" would resolve to. Without
   * `target`, or for a one-off job, it describes a new recurrence.
   */
  previewBooking: async (services, target, input) => {
    const { database, clock } = services;
    const fields = parseInput(patternFieldsSchema, input);
    const occurrence = target && (await readOccurrence(database, target));
    if (occurrence?.recurrenceId) {
      const { editedState } = await planFutureEdit(services, database, occurrence, fields);
      return summarizeState(editedState, fields.date);
    }
    if (!fields.rule) return null;
    const today = toLocalDate(clock.getNow());
    const timeOffPeriods = await readTimeOffPeriods(database, today);
    const recurrence = buildRecurrence(null, fields);
    return summarizeState({ recurrence, jobs: [], anchor: fields, timeOffPeriods, today });
  },

  /**
   * Resolves to the id of the first job. `copyJobId` is the job that is booked again.
   * `onInsert(transaction, jobId)` runs in the same transaction.
   */
  createBooking: (services, input, { copyJobId, onInsert } = {}) =>
    services.database.runTransaction(async (transaction) => {
      const booking = parseInput(bookingSchema, input);
      const jobId = await insertBooking(services, transaction, booking, copyJobId);
      await onInsert?.(transaction, jobId);
      if (booking.rule) await insertDueJobs(services, transaction);
      return jobId;
    }),

  updateBooking: (services, target, input, scope = "single") =>
    services.database.runTransaction(async (transaction) => {
      const booking = parseInput(bookingSchema, input);
      const occurrence = await requireOccurrence(transaction, target);

      let summary = null;
      if (occurrence.recurrenceId && scope === "future") {
        summary = await updateFutureOccurrences(services, transaction, occurrence, booking);
      } else {
        const jobId = await updateOccurrence(services, transaction, occurrence, booking);
        if (booking.rule && !occurrence.recurrenceId)
          await repeatJob(services, transaction, jobId, booking);
      }
      const isReassigned = booking.propertyId !== occurrence.propertyId;
      if (isReassigned) await unlinkReassignedStays(transaction, occurrence.propertyId);
      if (booking.rule || isReassigned) await insertDueJobs(services, transaction);
      return summary;
    }),

  /** Applies the job's checklist to its recurrence from it on. */
  applyChecklistToRecurrence: (services, jobId) =>
    services.database.runTransaction(async (transaction) => {
      const job = await requireJob(transaction, jobId);
      requireRecord(job.recurrenceId, "series", job.recurrenceId);
      return copyChecklistToRecurrence(services, transaction, job);
    }),

  /** Resolves to the id of the cancelled job. */
  skipBooking: (services, target) =>
    services.database.runTransaction(async (transaction) =>
      skipOccurrence(services, transaction, await requireOccurrence(transaction, target)),
    ),

  /** Always deletes the target itself. */
  deleteBooking: (services, target, scope = "single") =>
    services.database.runTransaction(async (transaction) => {
      const occurrence = await readOccurrence(transaction, target);
      if (!occurrence) return null;
      if (occurrence.id) await transaction.deleteRow("jobs", occurrence.id);
      await excludeOccurrence(transaction, occurrence);
      const isEnding = occurrence.recurrenceId && scope === "future";
      return isEnding ? endRecurrenceBefore(services, transaction, occurrence) : null;
    }),
};

export default bookingApi;
