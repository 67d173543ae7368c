import { updateJobAndDueDates } from "../../jobBilling/api/depositDueDates.js";
import { readCustomAddress } from "../../jobs/api/jobLocation.js";
import { insertJob } from "../../jobs/api/jobRows.js";
import {
  buildBooking,
  buildJobChanges,
  buildRecurrence,
  requireValidEndDate,
} from "../lib/bookings.js";
import { toInstantRange } from "../lib/jobTimes.js";
import { editRecurrence, endRecurrence } from "../lib/recurrenceEdits.js";
import summarizeState from "../lib/summarizeState.js";
import { readCopiedChecklist } from "./copiedChecklists.js";
import { insertOccurrenceJob } from "./occurrenceRows.js";
import { insertRecurrence } from "./recurrenceRows.js";
import { readRecurrenceState, writeRecurrenceState } from "./recurrenceState.js";
import { setJobTimeOff } from "./timeOffRows.js";

/** Resolves to the columns that make a job the first occurrence of the new recurrence. */
const startRecurrence = async ({ crypto }, transaction, booking) => {
  requireValidEndDate(booking);
  const address = await readCustomAddress(transaction, booking);
  const recurrence = buildRecurrence(crypto.createId(), { ...booking, address });
  await insertRecurrence(transaction, recurrence);
  return { recurrenceId: recurrence.id, occurrenceDate: booking.date };
};

/** Inserts the job on the booking's own date, whatever that is, and resolves to its id. */
export const insertBooking = async (services, transaction, input, copyJobId) => {
  const checklistItems = await readCopiedChecklist(transaction, input.templateId, copyJobId);
  const booking = { ...input, checklistItems };
  return insertJob(services, transaction, {
    ...booking,
    ...toInstantRange(booking),
    ...(booking.rule && (await startRecurrence(services, transaction, booking))),
  });
};

/** Makes the one-off job `jobId` the first occurrence of a recurrence. */
export const repeatJob = async (services, transaction, jobId, booking) => {
  const checklistItems = await readCopiedChecklist(transaction, booking.templateId, jobId);
  const columns = await startRecurrence(services, transaction, { ...booking, checklistItems });
  await transaction.updateRow("jobs", jobId, columns);
};

/**
 * Applies booking fields to one occurrence, and resolves to the id of its job. A pending one
 * becomes a job, and one that time off had skipped is restored when it moves.
 */
export const updateOccurrence = async (services, transaction, occurrence, fields) => {
  const changes = buildJobChanges(occurrence, fields);
  if (!occurrence.id) {
    const hasSameTemplate = changes.templateId === occurrence.templateId;
    const checklistItems = hasSameTemplate ? occurrence.checklistItems : undefined;
    return insertOccurrenceJob(services, transaction, {
      ...occurrence,
      ...changes,
      checklistItems,
    });
  }
  await updateJobAndDueDates(services, transaction, occurrence.id, changes);
  if (occurrence.timeOffPeriodId && changes.startAt) {
    await setJobTimeOff(services, transaction, occurrence.id, null);
  }
  return occurrence.id;
};

/** Resolves to `{ state, editedState }` for saving `booking` over this and future occurrences. */
export const planFutureEdit = async (services, executor, occurrence, booking) => {
  const state = await readRecurrenceState(services, executor, occurrence, booking.date);
  const previousBooking = buildBooking(occurrence, state.recurrence);
  const editedBooking = { ...previousBooking, ...booking };
  const checklistItems = await readCopiedChecklist(executor, editedBooking.templateId);
  const editedState = editRecurrence(state, { ...editedBooking, checklistItems }, previousBooking);
  return { state, editedState };
};

/** Ends the recurrence of `occurrence` on the day before it. Resolves to summarizeState's result. */
export const endRecurrenceBefore = async (services, transaction, occurrence) => {
  const state = await readRecurrenceState(services, transaction, occurrence);
  const editedState = endRecurrence(state);
  await writeRecurrenceState(services, transaction, state, editedState);
  return summarizeState(editedState);
};
