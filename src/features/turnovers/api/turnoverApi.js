import { addDays, MS_PER_HOUR, toLocalDate } from "../../../helpers/dates.js";
import { applyJobTransition } from "../../jobs/api/jobStatusRows.js";
import { insertOccurrenceJob, readOccurrence } from "../../recurrence/api/occurrenceRows.js";
import { RECENT_CHANGE_HOUR_COUNT, STAY_HISTORY_DAY_COUNT } from "../constants.js";
import { IS_OPEN_SQL } from "./stayRows.js";

const IS_UNDECIDED_SQL = `stays.isMissing AND ${IS_OPEN_SQL}`;

const readStays = ({ database, clock }, conditionSql, params) => {
  const minChangedAt = clock.getNow() - RECENT_CHANGE_HOUR_COUNT * MS_PER_HOUR;
  return database.getAll(
    `SELECT stays.id, stays.propertyId, jobId, checkInDate, checkoutDate, title AS feedTitle,
       (SELECT name FROM properties WHERE id = stays.propertyId) AS propertyName,
       ${IS_UNDECIDED_SQL} AS isMissing,
       EXISTS (
         SELECT 1 FROM stays AS next WHERE next.propertyId = stays.propertyId
           AND next.checkoutDate > stays.checkoutDate AND next.checkInDate = stays.checkoutDate
           AND NOT next.isMissing AND next.feedId IS NOT NULL
       ) AS isSameDay,
       movedAt > ? AS isMoved, stays.createdAt > max(?, calendarFeeds.createdAt) AS isNew
     FROM stays CROSS JOIN calendarFeeds ON calendarFeeds.id = feedId
     WHERE ${conditionSql} ORDER BY checkoutDate`,
    [minChangedAt, minChangedAt, ...params],
  );
};

/** Each stay has a boolean for every key of TURNOVER_FLAGS. */
const turnoverApi = {
  /** The stays whose turnover can fall between the dates: its job may be after the checkout. */
  listStays: (services, fromDate, toDate) =>
    readStays(services, "checkoutDate BETWEEN ? AND ?", [
      addDays(fromDate, -STAY_HISTORY_DAY_COUNT),
      toDate,
    ]),

  getJobStay: async (services, jobId) =>
    (await readStays(services, "jobId = ?", [jobId]))[0] ?? null,

  listMissingStays: (services) =>
    readStays(services, `checkoutDate >= ? AND ${IS_UNDECIDED_SQL}`, [
      toLocalDate(services.clock.getNow()),
    ]),

  /** Forgets a missing stay. Its turnover stays as an ordinary job if `keepsJob`, or is cancelled. */
  resolveMissingStay: (services, stayId, { keepsJob }) =>
    services.database.runTransaction(async (transaction) => {
      const changeCount = await transaction.run(
        "UPDATE stays SET isMissing = 0 WHERE id = ? AND isMissing",
        [stayId],
      );
      if (changeCount === 0) return;
      const occurrence = await readOccurrence(transaction, { stayId });
      if (keepsJob && occurrence && !occurrence.id)
        await insertOccurrenceJob(services, transaction, occurrence);
      if (!keepsJob && occurrence?.id)
        await applyJobTransition(services, transaction, occurrence.id, "cancel");
      await transaction.deleteRow("stays", stayId);
    }),
};

export default turnoverApi;
