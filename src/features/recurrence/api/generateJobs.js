import { addDays, getMaxDate, getMinDate, toLocalDate } from "../../../helpers/dates.js";
import { insertJob } from "../../jobs/api/jobRows.js";
import { readRemainingMonthlyQuota } from "../../plan/api/quotas.js";
import { GENERATION_DAY_COUNT } from "../constants.js";
import { buildOccurrence } from "../lib/bookings.js";
import { listPendingDates } from "../lib/occurrenceDates.js";
import { readActiveRecurrences } from "./recurrenceRows.js";

// The id breaks ties, so that the placeholders and the generation agree on the order.
const compareOccurrences = (first, second) =>
  first.startAt - second.startAt || (first.id < second.id ? -1 : 1);

const listOccurrences = (recurrences, getFromDate, toDate) =>
  recurrences
    .flatMap((recurrence) =>
      listPendingDates(recurrence, getFromDate(recurrence), toDate).map((date) => ({
        ...buildOccurrence(recurrence, date),
        id: `${recurrence.id}/${date}`,
      })),
    )
    .sort(compareOccurrences);

/** Splits the occurrences that are due into those within the job quota and those past it. */
const planGeneration = async (services, executor) => {
  const today = toLocalDate(services.clock.getNow());
  const lastDate = addDays(today, GENERATION_DAY_COUNT);
  const recurrences = await readActiveRecurrences(executor, today);
  const dueOccurrences = listOccurrences(recurrences, () => today, lastDate);
  const allowedCount =
    dueOccurrences.length > 0 ? await readRemainingMonthlyQuota(services, executor, "jobs") : 0;
  return {
    today,
    lastDate,
    recurrences,
    allowedOccurrences: dueOccurrences.slice(0, allowedCount),
    blockedOccurrences: dueOccurrences.slice(allowedCount),
  };
};

/**
 * The only code that generates jobs. They commit together with `lastGeneratedUntil`, under the
 * write lock, so a concurrent or killed run cannot duplicate one. Resolves to the count.
 */
export const insertDueJobs = async (services, transaction) => {
  const { lastDate, recurrences, allowedOccurrences, blockedOccurrences } = await planGeneration(
    services,
    transaction,
  );
  for (const occurrence of allowedOccurrences) await insertJob(services, transaction, occurrence);

  for (const { id, endDate } of recurrences) {
    const isOwnOccurrence = ({ recurrenceId }) => recurrenceId === id;
    if (!allowedOccurrences.some(isOwnOccurrence)) continue;
    const blockedDate = blockedOccurrences.find(isOwnOccurrence)?.occurrenceDate;
    const lastGeneratedUntil = blockedDate
      ? addDays(blockedDate, -1)
      : getMinDate(lastDate, endDate);
    await transaction.updateRow("recurrences", id, { lastGeneratedUntil });
  }
  return allowedOccurrences.length;
};

/** Occurrences from today on that touch the date range and have no job yet, in start order. */
export const readPendingOccurrences = async (services, executor, fromDate, toDate) => {
  const { today, recurrences, blockedOccurrences } = await planGeneration(services, executor);
  const getFromDate = ({ jobTemplate }) =>
    getMaxDate(today, addDays(fromDate, -jobTemplate.endDayOffset));
  const occurrences = listOccurrences(recurrences, getFromDate, toDate);
  if (occurrences.length === 0) return [];

  const clients = await executor.getAll(
    "SELECT id, name FROM clients WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(occurrences.map(({ clientId }) => clientId))],
  );
  const clientNames = new Map(clients.map(({ id, name }) => [id, name]));
  const blockedIds = new Set(blockedOccurrences.map(({ id }) => id));
  return occurrences.map((occurrence) => ({
    ...occurrence,
    clientName: clientNames.get(occurrence.clientId),
    status: blockedIds.has(occurrence.id) ? "blocked" : "planned",
  }));
};
