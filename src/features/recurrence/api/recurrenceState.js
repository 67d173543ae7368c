import { addDays, getMinDate, toInstant, toLocalDate } from "../../../helpers/dates.js";
import { updateJobAndDueDates } from "../../jobBilling/api/depositDueDates.js";
import { hasJobStarted } from "../../jobs/api/jobRows.js";
import { applyJobTransition } from "../../jobs/api/jobStatusRows.js";
import { buildJobChanges } from "../lib/bookings.js";
import { toLocalTimes } from "../lib/jobTimes.js";
import { resolveValues } from "../lib/revisions.js";
import { insertRecurrence, readRecurrence, updateRecurrence } from "./recurrenceRows.js";
import { readTimeOffPeriods, setJobTimeOff } from "./timeOffRows.js";

// The tables whose rows would be deleted or unlinked with a job.
const CONTENT_TABLES = [
  ...["photos", "jobProblems", "jobSignOffs", "timeEntries"],
  ...["estimates", "invoices", "trips", "expenses"],
];

const HAS_CONTENT_SQL = [
  "notes IS NOT NULL OR cancellationFeeCents IS NOT NULL",
  "EXISTS (SELECT 1 FROM checklistItems WHERE jobId = jobs.id AND (isDone OR skipReason IS NOT NULL))",
  ...CONTENT_TABLES.map((table) => `EXISTS (SELECT 1 FROM ${table} WHERE jobId = jobs.id)`),
].join(" OR ");

/**
 * The state of lib/recurrenceEdits.js for an edit at `occurrence`, a job's row or a pending
 * occurrence. `newDate` is the date to which the edit moves it.
 */
export const readRecurrenceState = async ({ clock }, executor, occurrence, newDate) => {
  const { id, recurrenceId, occurrenceDate } = occurrence;
  const today = toLocalDate(clock.getNow());
  const date = toLocalDate(occurrence.startAt);
  // Past jobs are locked, so they matter only where a new pattern can claim their dates.
  const fromDate = newDate ? getMinDate(today, date, newDate) : today;
  const rows = await executor.getAll(
    `SELECT *, ${HAS_CONTENT_SQL} AS hasContent FROM jobs WHERE rowid IN (
       SELECT rowid FROM jobs WHERE recurrenceId = ? AND occurrenceDate >= ?
       UNION ALL SELECT rowid FROM jobs WHERE +recurrenceId = ? AND startAt >= ?
       UNION ALL SELECT rowid FROM jobs WHERE id = ?
     ) ORDER BY +startAt`,
    [recurrenceId, fromDate, recurrenceId, toInstant(fromDate), id],
  );
  const jobs = rows.map((row) => {
    const times = toLocalTimes(row);
    return {
      ...row,
      ...times,
      isLocked: hasJobStarted(row) || row.isInvoiced || (times.date < today && row.id !== id),
      isSkipped: row.status === "cancelled" && !row.timeOffPeriodId,
    };
  });
  return {
    recurrence: await readRecurrence(executor, recurrenceId, fromDate),
    jobs,
    anchor: jobs.find((job) => job.id === id) ?? { date, occurrenceDate },
    timeOffPeriods: await readTimeOffPeriods(executor, today),
    today,
    fromDate,
  };
};

/** A recurrence has one client, so a change of client continues it as a new one. */
const splitRecurrence = async ({ crypto }, transaction, previousRecurrence, editedState) => {
  const { recurrence, effectiveDate, fromDate } = editedState;
  const id = crypto.createId();
  const revisions = [
    { effectiveDate, changes: resolveValues(recurrence, effectiveDate) },
    ...recurrence.revisions.filter((revision) => revision.effectiveDate > effectiveDate),
  ];
  await insertRecurrence(transaction, { ...recurrence, id, revisions });
  await transaction.run(
    "UPDATE jobs SET recurrenceId = ? WHERE recurrenceId = ? AND occurrenceDate >= ?",
    [id, recurrence.id, effectiveDate],
  );
  const endDate = getMinDate(addDays(effectiveDate, -1), previousRecurrence.endDate);
  await updateRecurrence(
    transaction,
    { ...recurrence, endDate, revisions: previousRecurrence.revisions },
    fromDate,
  );
};

const removeJob = async (services, transaction, { id, hasContent }) => {
  if (!hasContent) return transaction.deleteRow("jobs", id);
  await applyJobTransition(services, transaction, id, "cancel");
  return transaction.updateRow("jobs", id, { recurrenceId: null, occurrenceDate: null });
};

/** The only writer of an edited recurrence: stores the difference of `editedState` from `state`. */
export const writeRecurrenceState = async (services, transaction, state, editedState) => {
  const getPreviousJob = (job) => state.jobs.find(({ id }) => id === job.id);
  const keptJobs = editedState.jobs.filter((job) => !job.isRemoved);
  const listChangedJobs = (column) =>
    keptJobs.filter((job) => job[column] !== getPreviousJob(job)[column]);

  for (const job of editedState.jobs.filter(({ isRemoved }) => isRemoved)) {
    await removeJob(services, transaction, job);
  }
  // The dates are cleared first, because they are unique and jobs can swap them.
  const remappedJobs = listChangedJobs("occurrenceDate");
  for (const { id } of remappedJobs)
    await transaction.updateRow("jobs", id, { occurrenceDate: null });
  for (const { id, occurrenceDate } of remappedJobs) {
    await transaction.updateRow("jobs", id, { occurrenceDate });
  }
  for (const job of keptJobs.filter(({ changes = {} }) => Object.keys(changes).length > 0)) {
    await updateJobAndDueDates(services, transaction, job.id, {
      ...buildJobChanges(getPreviousJob(job), job.changes),
      checklistItems: job.changes.checklistItems,
    });
  }
  for (const { id, timeOffPeriodId } of listChangedJobs("timeOffPeriodId")) {
    await setJobTimeOff(services, transaction, id, timeOffPeriodId);
  }

  if (editedState.recurrence.clientId === state.recurrence.clientId) {
    await updateRecurrence(transaction, editedState.recurrence, state.fromDate);
  } else {
    await splitRecurrence(services, transaction, state.recurrence, editedState);
  }
};
