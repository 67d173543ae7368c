import { addDays, toInstant, toLocalDate } from "../../../helpers/dates.js";
import { updateJobAndDueDates } from "../../jobBilling/api/depositDueDates.js";
import { buildJobChanges, buildOccurrence } from "../lib/bookings.js";
import { listPendingDates } from "../lib/occurrenceDates.js";
import { encodeRecurrence, readLinkedRecurrences } from "./recurrenceRows.js";

// Half of the longest period: an older occurrence cannot represent a date from today on.
const HISTORY_DAY_COUNT = 183;

// A recurrence set edit does not change a protected job. The first parameter is the current instant.
const SELECT_JOBS_SQL = `
  SELECT *, (
    startAt < ? OR status != 'scheduled' OR startedAt IS NOT NULL OR notes IS NOT NULL
    OR EXISTS (SELECT 1 FROM checklistItems WHERE jobId = jobs.id AND isDone)
    OR EXISTS (SELECT 1 FROM photos WHERE jobId = jobs.id)
    OR EXISTS (SELECT 1 FROM estimates WHERE jobId = jobs.id)
    OR EXISTS (SELECT 1 FROM invoices WHERE jobId = jobs.id)
    OR EXISTS (SELECT 1 FROM invoiceJobs WHERE jobId = jobs.id)
    OR EXISTS (SELECT 1 FROM jobSignOffs WHERE jobId = jobs.id)
  ) AS isProtected
  FROM jobs`;

/**
 * `target` is `{ jobId }` or `{ recurrenceId, occurrenceDate }`. Resolves to
 * `{ occurrence, recurrences }`, or to null. `occurrence` is the job's row, or the values without
 * an `id` that generation would insert. `recurrences` is empty for a one-off job.
 */
export const readTarget = async ({ clock }, executor, { jobId, recurrenceId, occurrenceDate }) => {
  const job = await executor.getFirst(
    `${SELECT_JOBS_SQL} WHERE id = ? OR (recurrenceId = ? AND occurrenceDate = ?)`,
    [clock.getNow(), jobId, recurrenceId, occurrenceDate],
  );
  const targetRecurrenceId = job ? job.recurrenceId : recurrenceId;
  const recurrences = targetRecurrenceId
    ? await readLinkedRecurrences(executor, targetRecurrenceId)
    : [];
  if (job) return { occurrence: job, recurrences };

  const recurrence = recurrences.find(({ id }) => id === recurrenceId);
  const isPending =
    recurrence && listPendingDates(recurrence, occurrenceDate, occurrenceDate).length > 0;
  return isPending
    ? { occurrence: buildOccurrence(recurrence, occurrenceDate), recurrences }
    : null;
};

/** The set of lib/recurrenceSetEdits.js, editable from `occurrence` on, or from now without one. */
export const readRecurrenceSet = async ({ clock }, executor, { recurrences, occurrence }) => {
  const now = clock.getNow();
  const fromDate = addDays(toLocalDate(now), -HISTORY_DAY_COUNT);
  const rows = await executor.getAll(
    `${SELECT_JOBS_SQL} WHERE recurrenceId IN (SELECT value FROM json_each(?)) AND startAt >= ?
     ORDER BY startAt`,
    [now, JSON.stringify(recurrences.map(({ id }) => id)), toInstant(fromDate)],
  );
  const jobs = rows.map((job) => ({
    ...job,
    date: toLocalDate(job.startAt),
    isAnchor: job.id === occurrence?.id,
    isEditable: !job.isProtected && job.startAt >= (occurrence?.startAt ?? now),
  }));
  return { recurrences, jobs, fromDate };
};

const writeRecurrences = async (transaction, previousRecurrences, recurrences) => {
  const latestId = recurrences.at(-1).id;
  for (const recurrence of recurrences) {
    const successorId = recurrence.id === latestId ? null : latestId;
    const { id, ...columns } = encodeRecurrence({ ...recurrence, successorId });
    if (previousRecurrences.some((previous) => previous.id === id)) {
      await transaction.updateRow("recurrences", id, columns);
    } else {
      await transaction.insertRow("recurrences", { id, ...columns });
    }
  }
};

/**
 * Reads the recurrence set of `source` (a result of readTarget), and stores `applyEdit` of it.
 * Resolves to the count of upcoming jobs from the occurrence on that were protected from the edit.
 */
export const updateRecurrenceSet = async (services, transaction, source, applyEdit) => {
  const recurrenceSet = await readRecurrenceSet(services, transaction, source);
  const { recurrences, jobs } = applyEdit(recurrenceSet);
  await writeRecurrences(transaction, recurrenceSet.recurrences, recurrences);

  for (const job of recurrenceSet.jobs) {
    const editedJob = jobs.find(({ id }) => id === job.id);
    if (!editedJob) await transaction.deleteRow("jobs", job.id);
    else if (editedJob.changes) {
      await updateJobAndDueDates(
        services,
        transaction,
        job.id,
        buildJobChanges(job, editedJob.changes),
      );
    }
  }

  const minStartAt = Math.max(services.clock.getNow(), source.occurrence?.startAt ?? 0);
  return jobs.filter((job) => job.isProtected && job.startAt >= minStartAt).length;
};
