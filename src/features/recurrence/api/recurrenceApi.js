import { readInitialItems } from "../../jobs/api/jobRows.js";
import { resolveValues } from "../lib/revisions.js";
import { insertDueJobs, readPendingOccurrences } from "./generateJobs.js";
import { readRecurrence } from "./recurrenceRows.js";
import restoreLocalTimes from "./restoreLocalTimes.js";

const recurrenceApi = {
  /** Resolves to the count of created jobs. With nothing to change, it writes nothing. */
  generateJobs: (services) =>
    services.database.runTransaction(async (transaction) => {
      await restoreLocalTimes(services, transaction);
      return insertDueJobs(services, transaction);
    }),

  /** The checklist of the recurrence on `date`, or null when it has no later occurrence. */
  getChecklist: async ({ database }, id, date) => {
    const recurrence = await readRecurrence(database, id, date);
    if (!recurrence || (recurrence.endDate !== null && recurrence.endDate <= date)) return null;
    return readInitialItems(database, resolveValues(recurrence, date));
  },

  /**
   * Occurrences without a job and outside time off, with both dates included. Their `status` is
   * "blocked" past the job quota, and otherwise "planned".
   */
  listPendingOccurrences: async (services, fromDate, toDate) =>
    (await readPendingOccurrences(services, services.database, fromDate, toDate)).filter(
      ({ timeOffPeriodId }) => !timeOffPeriodId,
    ),

  listBlockedOccurrences: async (services, fromDate, toDate) =>
    (await recurrenceApi.listPendingOccurrences(services, fromDate, toDate)).filter(
      ({ status }) => status === "blocked",
    ),
};

export default recurrenceApi;
