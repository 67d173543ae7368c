import { addDays, getMaxDate, toInstant, toLocalDate } from "../../../helpers/dates.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { updateOccurrence } from "../../recurrence/api/bookingRows.js";
import { readTimeOffPeriods, setJobTimeOff } from "../../recurrence/api/timeOffRows.js";
import findTimeOffPeriodId from "../../recurrence/lib/findTimeOffPeriodId.js";
import { STAY_HISTORY_DAY_COUNT } from "../constants.js";
import { listStayEvents } from "../lib/eventKinds.js";
import planStayChanges from "../lib/planStayChanges.js";
import { checkFeeds, readFeedEvents } from "./feedEvents.js";

/** For a row of `stays`: its turnover is still to do, so not started, skipped or deleted. */
export const IS_OPEN_SQL = `(isPending OR EXISTS (
  SELECT 1 FROM jobs WHERE id = jobId AND (status = 'scheduled' OR timeOffPeriodId IS NOT NULL)))`;

/** Resolves to `{ feed, events }` for each of `feeds` that can be read and is not empty. */
export const readFeeds = async (services, feeds) => {
  const readings = [];
  for (const feed of await checkFeeds(services, feeds)) {
    const content = feed.problem ? null : await readFeedEvents(services, feed);
    if (!content?.events.length) continue;
    const events = listStayEvents(content).map(({ kind, ...event }) => ({
      ...event,
      feedId: feed.id,
    }));
    readings.push({ feed, events });
  }
  return readings;
};

const moveTurnover = async (services, transaction, stay, date) => {
  await updateOccurrence(services, transaction, await requireJob(transaction, stay.jobId), {
    date,
  });
  if (!stay.isOpen) return;
  const timeOffPeriodId = findTimeOffPeriodId(await readTimeOffPeriods(transaction, date), date);
  await setJobTimeOff(services, transaction, stay.jobId, timeOffPeriodId);
};

/** A job that the user booked on a checkout day becomes that stay's turnover. */
const linkBookedJobs = (transaction, propertyId, today) =>
  transaction.run(
    `UPDATE stays SET jobId = jobs.id, isPending = 0 FROM jobs
     WHERE stays.propertyId = ? AND checkoutDate >= ? AND isPending AND NOT isMissing
       AND jobs.propertyId = stays.propertyId AND startAt >= ?
       AND substr(localStartTime, 1, 10) = checkoutDate
       AND (status != 'cancelled' OR timeOffPeriodId IS NOT NULL)
       AND NOT EXISTS (SELECT 1 FROM stays AS linked WHERE linked.jobId = jobs.id)`,
    [propertyId, today, toInstant(today)],
  );

/** The only writer of a property's stays. `readings` is a result of readFeeds. */
export const writeStays = async (services, transaction, { propertyId, readings, now }) => {
  const today = toLocalDate(now);
  const ownReadings = readings.filter(({ feed }) => feed.propertyId === propertyId);
  const stays = await transaction.getAll(
    `SELECT stays.*, ${IS_OPEN_SQL} AS isOpen,
       startedAt IS NOT NULL OR status IN ('in_progress', 'completed') OR cancellationFeeCents IS NOT NULL
         OR (status = 'cancelled' AND timeOffPeriodId IS NULL AND checkoutDate <= ?) AS isDateFixed
     FROM stays LEFT JOIN jobs ON jobs.id = jobId
     WHERE stays.propertyId = ? AND checkoutDate >= ? ORDER BY checkoutDate`,
    [today, propertyId, addDays(today, -STAY_HISTORY_DAY_COUNT)],
  );
  const { matches, newEvents, absentStays } = planStayChanges({
    stays,
    events: ownReadings.flatMap(({ events }) => events),
    readFeedIds: ownReadings.map(({ feed }) => feed.id),
    today,
  });

  for (const [stay, event] of matches) {
    const isMoved = stay.checkoutDate !== event.checkoutDate;
    const changes = { ...event, isMissing: false, ...(isMoved && { movedAt: now }) };
    if (Object.keys(changes).every((column) => changes[column] === stay[column])) continue;
    await transaction.updateRow("stays", stay.id, changes);
    if (isMoved && stay.jobId)
      await moveTurnover(services, transaction, stay, getMaxDate(event.checkoutDate, today));
  }
  for (const { id, isOpen, isMissing } of absentStays) {
    if (!isOpen) await transaction.deleteRow("stays", id);
    else if (!isMissing) await transaction.updateRow("stays", id, { isMissing: true });
  }
  await transaction.insertRows(
    "stays",
    newEvents.map((event) => ({
      id: services.crypto.createId(),
      propertyId,
      ...event,
      createdAt: now,
    })),
  );
  await linkBookedJobs(transaction, propertyId, today);
};
