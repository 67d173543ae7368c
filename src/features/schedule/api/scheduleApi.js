import { removeDuplicates } from "../../../helpers/arrays.js";
import { addDays, getMinDate, toInstant, toLocalDate } from "../../../helpers/dates.js";
import { foldText, toSingleLine } from "../../../helpers/text.js";
import { listJobsBetween } from "../../jobs/api/jobQueries.js";
import { MAX_JOB_DURATION_MS } from "../../jobs/constants.js";
import { EMPTY_PRICE, formatJobPrice } from "../../properties/lib/jobPrice.js";
import recurrenceApi from "../../recurrence/api/recurrenceApi.js";
import { readTimeOffPeriods } from "../../recurrence/api/timeOffRows.js";
import { getEntryKey, mergeEntries } from "../../recurrence/lib/entries.js";
import findTimeOffPeriodId from "../../recurrence/lib/findTimeOffPeriodId.js";

const RECENT_JOB_COUNT = 100;
const MAX_SUGGESTION_COUNT = 20;

const listDistinct = (items, getText) => {
  const distinctItems = removeDuplicates(items.filter(getText), (item) => foldText(getText(item)));
  return distinctItems.slice(0, MAX_SUGGESTION_COUNT);
};

const readRecentJobs = (database, clientId) =>
  database.getAll(
    `SELECT title, address, priceCents, hourlyRateCents, templateId, startAt, endAt FROM jobs
     ${clientId ? "WHERE clientId = ?" : ""} ORDER BY startAt DESC LIMIT ${RECENT_JOB_COUNT}`,
    clientId ? [clientId] : [],
  );

const getPriceKey = (job) => formatJobPrice(job, String);

// A title that always has one price is a package. Any other price was agreed with its client.
const removeClientDetails = (jobs) =>
  jobs.map((job) => {
    const hasOnePrice = jobs.every(
      (other) => other.title !== job.title || getPriceKey(other) === getPriceKey(job),
    );
    return { ...job, address: null, ...(!hasOnePrice && EMPTY_PRICE) };
  });

const scheduleApi = {
  /** Jobs and pending occurrences that overlap the half-open range of instants, in start order. */
  listEntries: async (services, rangeStart, rangeEnd) => {
    const [jobs, occurrences] = await Promise.all([
      listJobsBetween(services, rangeStart, rangeEnd),
      recurrenceApi.listPendingOccurrences(
        services,
        toLocalDate(rangeStart - MAX_JOB_DURATION_MS),
        toLocalDate(rangeEnd - 1),
      ),
    ]);
    return mergeEntries(jobs, occurrences).filter(
      ({ startAt, endAt }) => startAt < rangeEnd && endAt > rangeStart,
    );
  },

  /** Resolves to the `entries` and the `timeOffPeriods` between two dates, both included. */
  getAgenda: async (services, fromDate, toDate) => {
    const [entries, timeOffPeriods] = await Promise.all([
      scheduleApi.listEntries(services, toInstant(fromDate), toInstant(addDays(toDate, 1))),
      readTimeOffPeriods(services.database, fromDate),
    ]);
    return {
      entries,
      timeOffPeriods: timeOffPeriods.filter(({ startDate }) => startDate <= toDate),
    };
  },

  /**
   * The `entries` that `ranges`, `[{ startAt, endAt }]`, overlap, and the `timeOffPeriods` in which
   * they start. It omits the entries that are being edited: `targets`, and all of `recurrenceId`.
   */
  listConflicts: async (services, ranges, { targets = [], recurrenceId } = {}) => {
    const dates = ranges.map(({ startAt }) => toLocalDate(startAt));
    const lastDate = toLocalDate(Math.max(...ranges.map(({ endAt }) => endAt)));
    const agenda = await scheduleApi.getAgenda(services, getMinDate(...dates), lastDate);
    const excludedKeys = targets.filter(Boolean).map(getEntryKey);
    const isConflict = (entry) =>
      entry.status !== "cancelled" &&
      ranges.some(({ startAt, endAt }) => entry.startAt < endAt && entry.endAt > startAt) &&
      !(recurrenceId && entry.recurrenceId === recurrenceId) &&
      !excludedKeys.includes(entry.id);
    return {
      entries: agenda.entries.filter(isConflict),
      timeOffPeriods: agenda.timeOffPeriods.filter((period) =>
        dates.some((date) => findTimeOffPeriodId([period], date)),
      ),
    };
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
        [clientAddress, ...jobs.map(({ address }) => address)].map(toSingleLine),
        (text) => text,
      ),
      jobs: listDistinct(jobs, (job) => `${job.title} ${getPriceKey(job)}`),
    };
  },
};

export default scheduleApi;
