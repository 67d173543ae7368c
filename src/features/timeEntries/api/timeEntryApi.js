import { MS_PER_DAY } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { applyJobTransition } from "../../jobs/api/jobStatusRows.js";
import { readRunningEntry, startTimer, stopTimer } from "../../jobs/api/timerRows.js";
import { isTimerOverrun } from "../../jobs/lib/timerRules.js";
import buildInvoiceNameSql from "../../pricing/api/buildInvoiceNameSql.js";
import { assertValidRange, getEntrySchema, toEntryRange } from "../lib/timeEntryRules.js";

// An older question stays on its job, and leaves Today.
const MAX_QUESTION_AGE_MS = 45 * MS_PER_DAY;

const readEntries = (executor, jobId) =>
  executor.getAll(
    `SELECT *, ${buildInvoiceNameSql("timeEntries.id")} AS invoiceName
     FROM timeEntries WHERE jobId = ? ORDER BY startedAt`,
    [jobId],
  );

/** Stores `getRange(entry)` as the times of the entry `id`.  */
const updateRange = ({ database, clock }, id, getRange) =>
  database.runTransaction(async (transaction) => {
    const jobId = await transaction.getValue("SELECT jobId FROM timeEntries WHERE id = ?", [id]);
    const entries = await readEntries(transaction, requireRecord(jobId, "time entry", id));
    const entry = entries.find((other) => other.id === id);
    const range = getRange(entry);
    assertValidRange(
      range,
      entries.filter((other) => other !== entry),
      clock.getNow(),
    );
    await transaction.updateRow("timeEntries", id, { ...range, overrunAt: null });
  });

/** Starting, completing and cancelling a job run its timer too: see applyJobTransition. */
const timeEntryApi = {
  /** Oldest first, each with the `invoiceName` that bills it, or null. */
  listEntries: ({ database }, jobId) => readEntries(database, jobId),

  pauseTimer: (services, jobId) =>
    services.database.runTransaction((transaction) => stopTimer(services, transaction, jobId)),

  resumeTimer: (services, jobId) =>
    services.database.runTransaction(async (transaction) => {
      await applyJobTransition(services, transaction, jobId, "start");
      await startTimer(services, transaction, jobId);
    }),

  /** `input` follows getEntrySchema. Resolves to the new id. */
  createEntry: ({ database, clock, crypto }, jobId, input) =>
    database.runTransaction(async (transaction) => {
      const range = toEntryRange(parseInput(getEntrySchema({}), input));
      await requireJob(transaction, jobId);
      assertValidRange(range, await readEntries(transaction, jobId), clock.getNow());
      const id = crypto.createId();
      await transaction.insertRow("timeEntries", { id, jobId, ...range });
      return id;
    }),

  updateEntry: (services, id, input) =>
    updateRange(services, id, (entry) => toEntryRange(parseInput(getEntrySchema(entry), input))),

  /** Sets the real end of an entry whose timer was left running. */
  confirmEnd: (services, id, endedAt) =>
    updateRange(services, id, ({ startedAt }) => ({ startedAt, endedAt })),

  deleteEntry: ({ database }, id) =>
    database.runTransaction((transaction) => transaction.deleteRow("timeEntries", id)),

  /** The job whose timer was left running, else the latest that would bill a guessed end, or null. */
  getOverrunJob: async ({ database, clock }) => {
    const now = clock.getNow();
    const runningEntry = await readRunningEntry(database);
    const job = runningEntry && (await requireJob(database, runningEntry.jobId));
    if (job && isTimerOverrun(runningEntry, job, now)) return job;
    return database.getFirst(
      `SELECT jobs.* FROM timeEntries CROSS JOIN jobs ON jobs.id = jobId
       WHERE overrunAt > ? AND NOT timeEntries.isInvoiced AND hourlyRateCents IS NOT NULL
         AND status != 'cancelled'
       ORDER BY overrunAt DESC LIMIT 1`,
      [now - MAX_QUESTION_AGE_MS],
    );
  },
};

export default timeEntryApi;
