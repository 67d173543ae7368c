import {
  addDays,
  formatDateRange,
  getMaxDate,
  toInstant,
  toLocalDate,
} from "../../../helpers/dates.js";
import { AppError, requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { listJobsBetween } from "../../jobs/api/jobQueries.js";
import { insertDueJobs, readPendingOccurrences } from "../../recurrence/api/generateJobs.js";
import { readTimeOffPeriods, setJobTimeOff } from "../../recurrence/api/timeOffRows.js";
import { mergeEntries } from "../../recurrence/lib/entries.js";
import findTimeOffPeriodId from "../../recurrence/lib/findTimeOffPeriodId.js";
import { timeOffSchema } from "../lib/timeOffSchema.js";

const readPeriod = (executor, id) =>
  executor.getFirst("SELECT * FROM timeOffPeriods WHERE id = ?", [id]);

const requirePeriod = async (executor, id) =>
  requireRecord(await readPeriod(executor, id), "time off", id);

const parsePeriod = async ({ clock }, executor, id, input) => {
  const { startDate, endDate } = parseInput(timeOffSchema, input);
  const today = toLocalDate(clock.getNow());
  const rejectEndDate = (message, userMessage) => {
    throw new AppError("INVALID_INPUT", message, { userMessage, field: "endDate" });
  };
  if (endDate < today)
    rejectEndDate(`endDate (${endDate}) is before today`, "Pick today or a later day.");
  const other = (await readTimeOffPeriods(executor, startDate)).find(
    (period) => period.id !== id && period.startDate <= endDate,
  );
  if (other) {
    rejectEndDate(
      `The period overlaps timeOffPeriodId (${other.id})`,
      `You already have time off on ${formatDateRange(other.startDate, other.endDate, today)}. Change that one instead.`,
    );
  }
  return { id, startDate, endDate };
};

/**
 * From today on, cancels the scheduled jobs of the days that `period` gains over `previousPeriod`,
 * and restores those that it had cancelled on the days that it loses. Either can be null.
 */
const applyPeriodToJobs = async (services, transaction, period, previousPeriod) => {
  const { id } = period ?? previousPeriod;
  const jobs = await transaction.getAll(
    "SELECT id, startAt, timeOffPeriodId FROM jobs WHERE startAt >= ? AND (status = 'scheduled' OR timeOffPeriodId = ?)",
    [toInstant(toLocalDate(services.clock.getNow())), id],
  );
  for (const job of jobs) {
    const [periodId, previousPeriodId] = [period, previousPeriod].map(
      (range) => range && findTimeOffPeriodId([range], toLocalDate(job.startAt)),
    );
    if (periodId !== previousPeriodId && periodId !== job.timeOffPeriodId) {
      await setJobTimeOff(services, transaction, job.id, periodId);
    }
  }
};

const addSkippedEntries = async (services, { notifiedKeysJson, ...period }) => {
  const fromDate = getMaxDate(period.startDate, toLocalDate(services.clock.getNow()));
  const [jobs, occurrences] = await Promise.all([
    listJobsBetween(services, toInstant(fromDate), toInstant(addDays(period.endDate, 1))),
    readPendingOccurrences(services, services.database, fromDate, period.endDate),
  ]);
  const notifiedKeys = JSON.parse(notifiedKeysJson);
  const entries = mergeEntries(jobs, occurrences)
    .filter(({ timeOffPeriodId }) => timeOffPeriodId === period.id)
    .map((entry) => ({ ...entry, isNotified: notifiedKeys.includes(entry.id) }));
  return { ...period, entries };
};

/** Time off cancels the jobs that it covers, and keeps pending occurrences from being generated. */
const timeOffApi = {
  /** The period with the schedule `entries` that it skips from today on, each with `isNotified`. */
  getPeriod: async (services, id) => {
    const period = await readPeriod(services.database, id);
    return period && addSkippedEntries(services, period);
  },

  /** The periods that have not ended, as getPeriod gives them. */
  listUpcomingPeriods: async (services) => {
    const periods = await readTimeOffPeriods(
      services.database,
      toLocalDate(services.clock.getNow()),
    );
    return Promise.all(periods.map((period) => addSkippedEntries(services, period)));
  },

  /** Resolves to the new id. */
  createPeriod: (services, input) =>
    services.database.runTransaction(async (transaction) => {
      const period = await parsePeriod(services, transaction, services.crypto.createId(), input);
      await transaction.insertRow("timeOffPeriods", {
        ...period,
        createdAt: services.clock.getNow(),
      });
      await applyPeriodToJobs(services, transaction, period, null);
      return period.id;
    }),

  updatePeriod: (services, id, input) =>
    services.database.runTransaction(async (transaction) => {
      const previousPeriod = await requirePeriod(transaction, id);
      const period = await parsePeriod(services, transaction, id, input);
      await transaction.updateRow("timeOffPeriods", id, period);
      await applyPeriodToJobs(services, transaction, period, previousPeriod);
      await insertDueJobs(services, transaction);
    }),

  deletePeriod: (services, id) =>
    services.database.runTransaction(async (transaction) => {
      await applyPeriodToJobs(services, transaction, null, await requirePeriod(transaction, id));
      await transaction.deleteRow("timeOffPeriods", id);
      await insertDueJobs(services, transaction);
    }),

  /** `entryIds` are those of the period's entries whose clients have been told. */
  markNotified: ({ database }, id, entryIds) =>
    database.runTransaction(async (transaction) => {
      const keys = JSON.parse((await requirePeriod(transaction, id)).notifiedKeysJson);
      const notifiedKeysJson = JSON.stringify([...new Set([...keys, ...entryIds])]);
      await transaction.updateRow("timeOffPeriods", id, { notifiedKeysJson });
    }),
};

export default timeOffApi;
