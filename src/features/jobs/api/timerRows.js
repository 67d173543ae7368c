import { MS_PER_MINUTE } from "../../../helpers/dates.js";
import { getExpectedEnd, isTimerOverrun } from "../lib/timerRules.js";
import { requireJob } from "./jobRows.js";

/** getEntryMinutes for a row of timeEntries. NULL while it runs. */
export const ENTRY_MINUTES_SQL = `(endedAt / ${MS_PER_MINUTE} - timeEntries.startedAt / ${MS_PER_MINUTE})`;

export const readRunningEntry = (executor) =>
  executor.getFirst("SELECT * FROM timeEntries INDEXED BY runningTimeEntry WHERE endedAt IS NULL");

// A forgotten timer counts only to its expected end, so it never bills the night.
const endEntry = async ({ clock }, transaction, entry) => {
  const job = await requireJob(transaction, entry.jobId);
  // The phone's clock can have been set back.
  const now = Math.max(clock.getNow(), entry.startedAt);
  await transaction.updateRow(
    "timeEntries",
    entry.id,
    isTimerOverrun(entry, job, now)
      ? { endedAt: getExpectedEnd(entry, job), overrunAt: now }
      : { endedAt: now },
  );
};

/** Starts the job's timer unless it runs, and stops that of any other job. */
export const startTimer = async (services, transaction, jobId) => {
  const runningEntry = await readRunningEntry(transaction);
  if (runningEntry?.jobId === jobId) return;
  if (runningEntry) await endEntry(services, transaction, runningEntry);
  await transaction.insertRow("timeEntries", {
    id: services.crypto.createId(),
    jobId,
    startedAt: services.clock.getNow(),
  });
};

export const stopTimer = async (services, transaction, jobId) => {
  const runningEntry = await readRunningEntry(transaction);
  if (runningEntry?.jobId === jobId) await endEntry(services, transaction, runningEntry);
};

/** Deletes the job's running entry. Its ended entries stay. */
export const discardTimer = (services, transaction, jobId) =>
  transaction.run("DELETE FROM timeEntries WHERE jobId = ? AND endedAt IS NULL", [jobId]);
