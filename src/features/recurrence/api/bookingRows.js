import { addDays, getMinDate, toLocalDate } from "../../../helpers/dates.js";
import { updateJobAndDueDates } from "../../jobBilling/api/depositDueDates.js";
import { insertJob } from "../../jobs/api/jobRows.js";
import { readTemplate } from "../../templates/api/templateRows.js";
import {
  buildBooking,
  buildJobChanges,
  buildJobTemplate,
  buildRecurrence,
  requireValidEndDate,
} from "../lib/bookings.js";
import { toInstantRange } from "../lib/jobTimes.js";
import { editRecurrenceSet, setEndDate } from "../lib/recurrenceSetEdits.js";
import { encodeRecurrence, excludeOccurrence } from "./recurrenceRows.js";
import { updateRecurrenceSet } from "./recurrenceSetRows.js";

/** The checklist of job `jobId` when `templateId` alone would not reproduce it, else undefined. */
const readCopiedChecklist = async (executor, jobId, templateId) => {
  const job = await executor.getFirst("SELECT templateId FROM jobs WHERE id = ?", [jobId]);
  if (job?.templateId !== templateId) return undefined;
  const items = await executor.getAll(
    "SELECT text, isRequired, isCustom FROM checklistItems WHERE jobId = ? ORDER BY sortIndex",
    [jobId],
  );
  const hasCustomItem = items.some(({ isCustom }) => isCustom);
  return hasCustomItem || !(await readTemplate(executor, templateId)) ? items : undefined;
};

/** Resolves to the columns that make a job the first occurrence of the new recurrence. */
const insertRecurrence = async ({ crypto }, transaction, booking, checklistItems) => {
  requireValidEndDate(booking);
  const jobTemplate = { ...buildJobTemplate(booking), checklistItems };
  const recurrence = buildRecurrence(crypto.createId(), booking, jobTemplate);
  await transaction.insertRow(
    "recurrences",
    encodeRecurrence({ ...recurrence, lastGeneratedUntil: booking.date }),
  );
  return { recurrenceId: recurrence.id, occurrenceDate: booking.date };
};

/** Inserts the job on the booking's own date, whatever that is, and resolves to its id. */
export const insertBooking = async (services, transaction, booking, copyJobId) => {
  const checklistItems =
    copyJobId && (await readCopiedChecklist(transaction, copyJobId, booking.templateId));
  return insertJob(services, transaction, {
    ...booking,
    ...toInstantRange(booking),
    ...(booking.rule && (await insertRecurrence(services, transaction, booking, checklistItems))),
    checklistItems,
  });
};

/** Changes one occurrence. A pending one becomes a job. Resolves to the job's id. */
export const updateOccurrence = async (services, transaction, occurrence, booking) => {
  const changes = buildJobChanges(occurrence, booking);
  if (occurrence.id) {
    await updateJobAndDueDates(services, transaction, occurrence.id, changes);
    return occurrence.id;
  }
  await excludeOccurrence(transaction, occurrence);
  const hasSameTemplate = booking.templateId === occurrence.templateId;
  const checklistItems = hasSameTemplate ? occurrence.checklistItems : undefined;
  return insertJob(services, transaction, { ...occurrence, ...changes, checklistItems });
};

/** Makes the one-off job `jobId` the first occurrence of a recurrence. */
export const startRecurrence = async (services, transaction, jobId, booking) => {
  const checklistItems = await readCopiedChecklist(transaction, jobId, booking.templateId);
  const columns = await insertRecurrence(services, transaction, booking, checklistItems);
  await transaction.updateRow("jobs", jobId, columns);
};

// `source` is a result of readTarget. These resolve to the count of protected jobs.

export const endRecurrenceBefore = (services, transaction, source, date) => {
  const endDate = getMinDate(addDays(date, -1), source.recurrences.at(-1).endDate);
  return updateRecurrenceSet(services, transaction, source, (recurrenceSet) =>
    setEndDate(recurrenceSet, endDate),
  );
};

export const updateFutureOccurrences = async (services, transaction, source, booking) => {
  const previousBooking = buildBooking(source.occurrence, source.recurrences.at(-1));
  if (!booking.rule) {
    const jobId = await updateOccurrence(services, transaction, source.occurrence, booking);
    await transaction.updateRow("jobs", jobId, { recurrenceId: null });
    return endRecurrenceBefore(services, transaction, source, previousBooking.date);
  }
  requireValidEndDate(booking);
  const today = toLocalDate(services.clock.getNow());
  const edit = { booking, previousBooking, today, createId: services.crypto.createId };
  return updateRecurrenceSet(services, transaction, source, (recurrenceSet) =>
    editRecurrenceSet(recurrenceSet, edit),
  );
};
