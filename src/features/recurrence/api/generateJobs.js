import { addDays, getMaxDate, toLocalDate } from "../../../helpers/dates.js";
import { JOB_LOCATION_SQL } from "../../jobs/api/jobLocation.js";
import { readRemainingMonthlyQuota } from "../../plan/api/quotas.js";
import { GENERATION_DAY_COUNT } from "../constants.js";
import { buildOccurrence } from "../lib/bookings.js";
import { getEntryKey } from "../lib/entries.js";
import findTimeOffPeriodId from "../lib/findTimeOffPeriodId.js";
import { listPendingDates } from "../lib/revisions.js";
import { insertOccurrenceJob, readPendingTurnovers } from "./occurrenceRows.js";
import { readActiveRecurrences } from "./recurrenceRows.js";
import { readTimeOffPeriods } from "./timeOffRows.js";

// The id breaks ties, so that the placeholders and the generation agree on the order.
const compareOccurrences = (first, second) =>
  first.startAt - second.startAt || (first.id < second.id ? -1 : 1);

/** What determines the pending occurrences from `today` on. `turnovers` ends at `toDate`. */
export const readGenerationSources = async (executor, today, toDate) => {
  const [recurrences, turnovers, timeOffPeriods] = await Promise.all([
    readActiveRecurrences(executor, today),
    readPendingTurnovers(executor, today, toDate),
    readTimeOffPeriods(executor, today),
  ]);
  return { recurrences, turnovers, timeOffPeriods };
};

/**
 * The pending occurrences that are due, and those from `fromDate` to `toDate`, in start order. Their
 * `status` is "cancelled" in time off, "due" within the job quota, "blocked" past it, or "planned".
 */
const planGeneration = async (services, executor, { fromDate, toDate } = {}) => {
  const today = toLocalDate(services.clock.getNow());
  const lastDueDate = addDays(today, GENERATION_DAY_COUNT);
  const { recurrences, turnovers, timeOffPeriods } = await readGenerationSources(
    executor,
    today,
    getMaxDate(lastDueDate, toDate),
  );
  const listOccurrences = (recurrence) => {
    const listDates = (...range) =>
      listPendingDates(recurrence, recurrence.generatedDates, ...range);
    const laterDates = toDate
      ? listDates(getMaxDate(fromDate, addDays(lastDueDate, 1)), toDate)
      : [];
    return [...listDates(today, lastDueDate), ...laterDates].map((date) =>
      buildOccurrence(recurrence, date),
    );
  };
  const occurrences = [...recurrences.flatMap(listOccurrences), ...turnovers]
    .map((occurrence) => ({
      ...occurrence,
      id: getEntryKey(occurrence),
      timeOffPeriodId: findTimeOffPeriodId(timeOffPeriods, occurrence.occurrenceDate),
    }))
    .sort(compareOccurrences);

  const isDue = (occurrence) =>
    !occurrence.timeOffPeriodId && occurrence.occurrenceDate <= lastDueDate;
  let remainingCount = occurrences.some(isDue)
    ? await readRemainingMonthlyQuota(services, executor, "jobs")
    : 0;
  const getStatus = (occurrence) => {
    if (isDue(occurrence)) return remainingCount-- > 0 ? "due" : "blocked";
    return occurrence.timeOffPeriodId ? "cancelled" : "planned";
  };
  return occurrences.map((occurrence) => ({ ...occurrence, status: getStatus(occurrence) }));
};

/**
 * The only code that generates jobs. It reads and writes under the write lock, so a concurrent or
 * killed run cannot duplicate one. Resolves to the count.
 */
export const insertDueJobs = async (services, transaction) => {
  const occurrences = await planGeneration(services, transaction);
  const dueOccurrences = occurrences.filter(({ status }) => status === "due");
  for (const occurrence of dueOccurrences)
    await insertOccurrenceJob(services, transaction, occurrence);
  return dueOccurrences.length;
};

/** Occurrences from today on that start in the date range and have no job yet, as list rows. */
export const readPendingOccurrences = async (services, executor, fromDate, toDate) => {
  const occurrences = (await planGeneration(services, executor, { fromDate, toDate })).filter(
    ({ occurrenceDate }) => occurrenceDate >= fromDate && occurrenceDate <= toDate,
  );
  if (occurrences.length === 0) return [];

  const details = await executor.getAll(
    `SELECT clients.name AS clientName, clients.phone AS clientPhone, ${JOB_LOCATION_SQL} FROM (
       SELECT key, value ->> 0 AS clientId, value ->> 1 AS propertyId, value ->> 2 AS address,
         NULL AS startedAddress
       FROM json_each(?)
     ) AS jobs LEFT JOIN clients ON clients.id = jobs.clientId ORDER BY key`,
    [JSON.stringify(occurrences.map((item) => [item.clientId, item.propertyId, item.address]))],
  );
  return occurrences.map((occurrence, index) => ({
    ...occurrence,
    ...details[index],
    status: occurrence.status === "due" ? "planned" : occurrence.status,
  }));
};
