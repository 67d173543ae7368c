import { removeDuplicates } from "../../../helpers/arrays.js";
import { toLocalDate } from "../../../helpers/dates.js";
import { foldText } from "../../../helpers/text.js";
import { listJobsBetween } from "../../jobs/api/jobQueries.js";
import recurrenceApi from "../../recurrence/api/recurrenceApi.js";

const RECENT_JOB_COUNT = 100;
const MAX_SUGGESTION_COUNT = 20;

const listDistinct = (items, getText) => {
  const distinctItems = removeDuplicates(items.filter(getText), (item) => foldText(getText(item)));
  return distinctItems.slice(0, MAX_SUGGESTION_COUNT);
};

const readRecentJobs = (database, clientId) =>
  database.getAll(
    `SELECT title, address, priceCents, templateId, startAt, endAt FROM jobs
     ${clientId ? "WHERE clientId = ?" : ""} ORDER BY startAt DESC LIMIT ${RECENT_JOB_COUNT}`,
    clientId ? [clientId] : [],
  );

// A title that always has one price is a package. Any other price was agreed with its client.
const removeClientDetails = (jobs) =>
  jobs.map((job) => {
    const hasOnePrice = jobs.every(
      ({ title, priceCents }) => title !== job.title || priceCents === job.priceCents,
    );
    return { ...job, address: null, priceCents: hasOnePrice ? job.priceCents : null };
  });

const scheduleApi = {
  /** Jobs and pending occurrences that overlap the half-open range of instants, in start order. */
  listEntries: async (services, rangeStart, rangeEnd) => {
    const [jobs, occurrences] = await Promise.all([
      listJobsBetween(services, rangeStart, rangeEnd),
      recurrenceApi.listPendingOccurrences(
        services,
        toLocalDate(rangeStart),
        toLocalDate(rangeEnd - 1),
      ),
    ]);
    return [...jobs, ...occurrences]
      .filter(({ startAt, endAt }) => startAt < rangeEnd && endAt > rangeStart)
      .sort((first, second) => first.startAt - second.startAt);
  },

  /** `target` is the occurrence that is being edited, as for bookingApi. */
  listOverlaps: async (services, { startAt, endAt }, target = {}) => {
    const isTarget = ({ id, recurrenceId, occurrenceDate }) =>
      id === target.jobId ||
      (recurrenceId === target.recurrenceId && occurrenceDate === target.occurrenceDate);
    const entries = await scheduleApi.listEntries(services, startAt, endAt);
    return entries.filter((entry) => entry.status !== "cancelled" && !isTarget(entry));
  },

  /**
   * Resolves to `{ addresses, jobs }` from the client's latest jobs, with one job for each title
   * and price. A client without jobs gets those of other clients.
   */
  getSuggestions: async ({ database }, clientId) => {
    const [clientAddress, clientJobs] = await Promise.all([
      database.getValue("SELECT address FROM clients WHERE id = ?", [clientId]),
      clientId ? readRecentJobs(database, clientId) : [],
    ]);
    const jobs =
      clientJobs.length > 0 ? clientJobs : removeClientDetails(await readRecentJobs(database));
    return {
      addresses: listDistinct(
        [clientAddress, ...jobs.map(({ address }) => address)],
        (text) => text,
      ),
      jobs: listDistinct(jobs, ({ title, priceCents }) => `${title} ${priceCents}`),
    };
  },
};

export default scheduleApi;
