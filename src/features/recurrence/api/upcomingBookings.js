import { toInstant, toLocalDate } from "../../../helpers/dates.js";
import { applyJobTransition } from "../../jobs/api/jobStatusRows.js";
import { endRecurrenceBefore } from "./bookingRows.js";

// `owner` is `{ clientId }`, or `{ clientId, propertyId }` for one of the client's properties.

const LATEST_PROPERTY_SQL = `(
  SELECT changesJson ->> 'propertyId' FROM recurrenceRevisions
  WHERE recurrenceId = recurrences.id AND changesJson -> 'propertyId' IS NOT NULL
  ORDER BY effectiveDate DESC LIMIT 1)`;

/** Resolves to the `recurrences`, `jobs` and calendar `feeds` that give `owner` work from today on. */
const readUpcomingBookings = async ({ clock }, executor, { clientId, propertyId }) => {
  const today = toLocalDate(clock.getNow());
  const readRows = (sql, propertySql, ...params) =>
    executor.getAll(`${sql} AND clientId = ? AND (? IS NULL OR ${propertySql} = ?)`, [
      ...params,
      ...[clientId, propertyId, propertyId],
    ]);
  return {
    recurrences: await readRows(
      "SELECT id FROM recurrences WHERE (endDate IS NULL OR endDate >= max(?, (SELECT min(effectiveDate) FROM recurrenceRevisions WHERE recurrenceId = id)))",
      LATEST_PROPERTY_SQL,
      today,
    ),
    jobs: await readRows(
      `SELECT id, recurrenceId FROM jobs
       WHERE startAt >= ? AND (status = 'scheduled' OR timeOffPeriodId IS NOT NULL)`,
      "propertyId",
      toInstant(today),
    ),
    feeds: await readRows(
      "SELECT calendarFeeds.id FROM properties, calendarFeeds WHERE propertyId = properties.id",
      "propertyId",
    ),
  };
};

/** A job counts as one-off unless its recurrence is counted. */
export const countUpcomingBookings = async (services, executor, owner) => {
  const { recurrences, jobs, feeds } = await readUpcomingBookings(services, executor, owner);
  const isOneOff = (job) => !recurrences.some(({ id }) => id === job.recurrenceId);
  return {
    recurrenceCount: recurrences.length,
    oneOffJobCount: jobs.filter(isOneOff).length,
    feedCount: feeds.length,
  };
};

/** Ends the owner's recurrences, cancels its other upcoming jobs and unfollows its calendars. */
export const stopUpcomingBookings = async (services, transaction, owner) => {
  const { recurrences, feeds } = await readUpcomingBookings(services, transaction, owner);
  for (const { id } of feeds) await transaction.deleteRow("calendarFeeds", id);
  for (const { id: recurrenceId } of recurrences) {
    await endRecurrenceBefore(services, transaction, {
      recurrenceId,
      startAt: services.clock.getNow(),
    });
  }
  for (const { id } of (await readUpcomingBookings(services, transaction, owner)).jobs) {
    await applyJobTransition(services, transaction, id, "cancel");
    // The stay of a calendar that was unfollowed earlier would block a new turnover.
    await transaction.run("DELETE FROM stays WHERE jobId = ?", [id]);
  }
};
