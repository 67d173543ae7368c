import { MS_PER_DAY } from "../../../helpers/dates.js";
import { JOB_LOCATION_SQL } from "../../jobs/api/jobLocation.js";
import { SYNC_FUTURE_DAY_COUNT, SYNC_PAST_DAY_COUNT } from "../constants.js";
import { areEventsEqual, buildJobEvent, isJobEvent } from "../lib/jobEvents.js";

// The job's columns are NULL for a deleted job, and the link's for a job without an event.
const ENTRIES_SQL = `
  SELECT targets.jobId, eventId, pendingChangeCount, title, startAt, endAt,
    ${JOB_LOCATION_SQL}, clients.name AS clientName,
    status != 'cancelled' AS isEventExpected
  FROM (
    SELECT id AS jobId FROM jobs WHERE startAt BETWEEN ? AND ?
    UNION
    SELECT jobId FROM calendarEvents INDEXED BY changedCalendarEvents WHERE pendingChangeCount > 0
  ) AS targets
  LEFT JOIN calendarEvents ON calendarEvents.jobId = targets.jobId
  LEFT JOIN jobs ON jobs.id = targets.jobId
  LEFT JOIN clients ON clients.id = jobs.clientId`;

// Subtracting keeps a change that was committed during the run pending.
const writeLink = (transaction, { jobId, pendingChangeCount }, eventId) =>
  eventId === null
    ? transaction.run("DELETE FROM calendarEvents WHERE jobId = ?", [jobId])
    : transaction.run(
        `INSERT INTO calendarEvents (jobId, eventId) VALUES (?, ?) ON CONFLICT (jobId)
         DO UPDATE SET eventId = excluded.eventId, pendingChangeCount = pendingChangeCount - ?`,
        [jobId, eventId, pendingChangeCount ?? 0],
      );

/** Applies the difference between the jobs and the events of `calendarId`. */
const syncEvents = async ({ calendar, clock, database }, calendarId) => {
  const fromInstant = clock.getNow() - SYNC_PAST_DAY_COUNT * MS_PER_DAY;
  const toInstant = clock.getNow() + SYNC_FUTURE_DAY_COUNT * MS_PER_DAY;
  const entries = await database.getAll(ENTRIES_SQL, [fromInstant, toInstant]);
  const events = await calendar.listEvents(calendarId, fromInstant, toInstant);
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const linkedEventIds = new Set(entries.map(({ eventId }) => eventId));
  const unlinkedEvents = events.filter(
    (event) => isJobEvent(event) && !linkedEventIds.has(event.id),
  );

  // An event that the list lacks can still exist: outside the range, or in a hidden calendar.
  const findLinkedEvent = async (eventId) => {
    const event = eventId && (eventsById.get(eventId) ?? (await calendar.getEvent(eventId)));
    return event?.calendarId === calendarId ? event : null;
  };

  // An equal event without a link remains from a run that was killed before it wrote the link.
  const ensureEvent = (expectedEvent) => {
    const index = unlinkedEvents.findIndex((event) => areEventsEqual(event, expectedEvent));
    if (index === -1) return calendar.createEvent(calendarId, expectedEvent);
    return unlinkedEvents.splice(index, 1)[0].id;
  };

  /** Resolves to the id of the job's event, or to null. */
  const syncEntry = async (entry) => {
    const event = await findLinkedEvent(entry.eventId);
    if (!entry.isEventExpected) {
      if (event) await calendar.deleteEvent(event.id);
      return null;
    }
    const expectedEvent = buildJobEvent(entry);
    if (!event) return ensureEvent(expectedEvent);
    if (!areEventsEqual(event, expectedEvent)) await calendar.updateEvent(event.id, expectedEvent);
    return event.id;
  };

  for (const entry of entries) {
    const eventId = await syncEntry(entry);
    if (eventId !== entry.eventId || entry.pendingChangeCount > 0) {
      await database.runTransaction((transaction) => writeLink(transaction, entry, eventId), {
        isSilent: true,
      });
    }
  }
};

export default syncEvents;
