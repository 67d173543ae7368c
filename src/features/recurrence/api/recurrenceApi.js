import { insertDueJobs, readPendingOccurrences } from "./generateJobs.js";
import { readLinkedRecurrences } from "./recurrenceRows.js";

const recurrenceApi = {
  /** Resolves to the count of created jobs. With none to create, it writes nothing. */
  generateJobs: (services) =>
    services.database.runTransaction((transaction) => insertDueJobs(services, transaction)),

  /** The latest recurrence of the recurrence set that includes `id`. */
  getRecurrence: async ({ database }, id) =>
    (await readLinkedRecurrences(database, id)).at(-1) ?? null,

  /**
   * Occurrences without a job, with both dates included. Their `status` is "blocked" past the job
   * quota, and otherwise "planned".
   */
  listPendingOccurrences: (services, fromDate, toDate) =>
    readPendingOccurrences(services, services.database, fromDate, toDate),

  listBlockedOccurrences: async (services, fromDate, toDate) =>
    (await recurrenceApi.listPendingOccurrences(services, fromDate, toDate)).filter(
      ({ status }) => status === "blocked",
    ),
};

export default recurrenceApi;
