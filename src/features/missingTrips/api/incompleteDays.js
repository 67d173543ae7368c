import { groupBy } from "../../../helpers/arrays.js";
import { addDays, getDayBounds, MS_PER_HOUR, toInstant } from "../../../helpers/dates.js";
import { JOB_ADDRESS_SQL } from "../../jobs/api/jobLocation.js";
import { MIN_WORK_DURATION_MS } from "../../jobs/constants.js";
import {
  buildAddressKeySql,
  DESTINATION_KEY_SQL,
  ORIGIN_KEY_SQL,
} from "../../trips/api/knownDistances.js";
import { INDIRECT_PURPOSES, RETURN_PURPOSE } from "../../trips/constants.js";

// A job that was started and completed at once was worked at its booked time.
const IS_TIMED_SQL = `completedAt - startedAt >= ${MIN_WORK_DURATION_MS}`;
const ARRIVED_AT_SQL = `iif(${IS_TIMED_SQL}, startedAt, startAt)`;
// It must equal the expression in the index drivenJobs.
const WORKED_AT_SQL = `iif(${IS_TIMED_SQL}, startedAt, min(startAt, completedAt))`;
const buildDateSql = (instantSql) => `date(${instantSql} / 1000, 'unixepoch', 'localtime')`;
const WORK_DATE_SQL = buildDateSql(WORKED_AT_SQL);

// Work that resumes after a shorter pause needed no drive, even past midnight.
const MIN_ABSENCE_MS = 4 * MS_PER_HOUR;
// How far from its booked date, or from its first day, a job may have been worked.
const MAX_WORK_SHIFT_DAY_COUNT = 31;

/** The instants that bound the booking and the work of any job that was worked in `dateRange`. */
export const getWorkBounds = ([fromDate, toDate]) => [
  toInstant(addDays(fromDate, -MAX_WORK_SHIFT_DAY_COUNT)),
  toInstant(addDays(toDate, 1 + MAX_WORK_SHIFT_DAY_COUNT)),
];

const IS_WORK_ENTRY_SQL = `endedAt - timeEntries.startedAt >= ${MIN_WORK_DURATION_MS}`;
const IS_DRIVEN_SQL = "status = 'completed' AND isTripSkipped = 0";
// The unary + removes a column's affinity, with which SQLite would not use the index.
const DAY_JOBS_SQL = `jobs WHERE ${IS_DRIVEN_SQL}
  AND ${WORKED_AT_SQL} >= +dayStartAt AND ${WORKED_AT_SQL} < +dayEndAt`;
const JOB_TRIPS_SQL = `SELECT 1 FROM trips
  WHERE trips.jobId = jobs.id AND purpose NOT IN (${INDIRECT_PURPOSES.map(() => "?")})`;

// Each date, other than WORK_DATE_SQL, on which a time entry of a job starts. The test of abs() saves
// a job's first entry the conversion to local time.
const EXTRA_STOPS_SQL = `
  SELECT jobId, ${buildDateSql("entryStartAt")} AS date, min(entryStartAt) AS arrivedAt, ${WORK_DATE_SQL} AS workDate
  FROM (SELECT jobId, startedAt AS entryStartAt FROM timeEntries INDEXED BY timeEntriesByStart
        WHERE startedAt BETWEEN ? AND ? AND ${IS_WORK_ENTRY_SQL})
    CROSS JOIN jobs ON id = jobId
  WHERE abs(entryStartAt - ${WORKED_AT_SQL}) >= ${MIN_WORK_DURATION_MS} AND ${IS_DRIVEN_SQL}
    AND date != workDate AND NOT EXISTS (
      SELECT 1 FROM timeEntries AS earlier WHERE earlier.jobId = jobs.id
        AND earlier.startedAt < entryStartAt AND endedAt > entryStartAt - ${MIN_ABSENCE_MS})
  GROUP BY jobId, date`;
const HAS_EXTRA_STOPS_SQL = "jobs.id IN (SELECT jobId FROM extraStops)";

/**
 * A stop is a job on one date. These are the stops of each day that lacks a linked trip to a job, or
 * back from its last one, or has a job with extra stops. Such a job stops only on the dates of its time
 * entries, and a trip covers only the stop of its own date.
 */
export const JOBS_SQL = `
  WITH extraStops AS MATERIALIZED (${EXTRA_STOPS_SQL}),
  days AS MATERIALIZED (
    SELECT * FROM (SELECT key + 0 AS dayStartAt, value AS dayEndAt FROM json_each(?))
    WHERE (SELECT 1 FROM ${DAY_JOBS_SQL} AND NOT EXISTS (${JOB_TRIPS_SQL})) OR (? IS NOT 'exclude' AND (
      SELECT NOT isReturnTripSkipped
        AND NOT EXISTS (SELECT 1 FROM trips WHERE jobId = lastJob.id AND purpose = ?)
      FROM (SELECT jobs.id, isReturnTripSkipped, max(${ARRIVED_AT_SQL}) FROM ${DAY_JOBS_SQL}) AS lastJob))
      OR (EXISTS (SELECT 1 FROM extraStops) AND ${buildDateSql("dayStartAt")} IN (
        SELECT date FROM extraStops UNION SELECT workDate FROM extraStops))
  ),
  stops AS (
    SELECT jobs.id AS jobId, ${WORK_DATE_SQL} AS date, ${ARRIVED_AT_SQL} AS arrivedAt
    FROM days CROSS JOIN ${DAY_JOBS_SQL} AND (NOT ${HAS_EXTRA_STOPS_SQL} OR EXISTS (
      SELECT 1 FROM timeEntries WHERE timeEntries.jobId = jobs.id AND ${IS_WORK_ENTRY_SQL}
        AND timeEntries.startedAt >= dayStartAt AND timeEntries.startedAt < dayEndAt))
    UNION ALL SELECT jobId, date, arrivedAt FROM extraStops WHERE date BETWEEN ? AND ?
  )
  SELECT *, ${buildAddressKeySql("coalesce(address, clientName)")} AS addressKey FROM (
    SELECT id, title, date, isReturnTripSkipped, EXISTS (${JOB_TRIPS_SQL}
        AND (NOT ${HAS_EXTRA_STOPS_SQL} OR trips.date = stops.date)) AS hasTrip,
      ${JOB_ADDRESS_SQL} AS address, (SELECT name FROM clients WHERE clients.id = clientId) AS clientName
    FROM stops CROSS JOIN jobs ON jobs.id = jobId ORDER BY date DESC, arrivedAt, startAt, endAt, jobs.rowid
  )`;

const TRIPS_SQL = `
  SELECT date, jobId, purpose, destination, ${ORIGIN_KEY_SQL} AS originKey,
    ${DESTINATION_KEY_SQL} AS destinationKey
  FROM trips WHERE date IN (SELECT value FROM json_each(?)) ORDER BY date, createdAt`;

// A JSON object from the first instant of each day to that of the next. SQLite's 'localtime' for
// every job of a year would take longer than the rest of JOBS_SQL.
const buildDayBoundsJson = ([fromDate, toDate]) => {
  const [, endAt] = getDayBounds(toDate);
  const members = [];
  for (const day = new Date(toInstant(fromDate)); day.getTime() < endAt;) {
    members.push(`"${day.getTime()}":${day.setHours(24, 0, 0, 0)}`);
  }
  return `{${members}}`;
};

/** Resolves to `[{ date, jobs, trips }]` of the days of JOBS_SQL, newest first. */
export const readIncompleteDays = async (executor, dateRange, commutePolicy) => {
  const jobs = await executor.getAll(JOBS_SQL, [
    ...getWorkBounds(dateRange),
    buildDayBoundsJson(dateRange),
    ...INDIRECT_PURPOSES,
    commutePolicy,
    RETURN_PURPOSE,
    ...dateRange,
    ...INDIRECT_PURPOSES,
  ]);
  if (jobs.length === 0) return [];
  const days = groupBy(jobs, ({ date }) => date);
  const trips = await executor.getAll(TRIPS_SQL, [JSON.stringify(days.map(([date]) => date))]);
  const tripsByDate = new Map(groupBy(trips, ({ date }) => date));
  return days.map(([date, dayJobs]) => ({
    date,
    jobs: dayJobs,
    trips: tripsByDate.get(date) ?? [],
  }));
};

/** Resolves to `{ fromDate, toDate }`, which span every stop of the job. Both are null without it. */
export const readWorkDateRange = (executor, jobId) =>
  executor.getFirst(
    `SELECT min(date) AS fromDate, max(date) AS toDate FROM (
       SELECT ${WORK_DATE_SQL} AS date FROM jobs WHERE id = ?
       UNION ALL SELECT ${buildDateSql("startedAt")} FROM timeEntries WHERE jobId = ?)`,
    [jobId, jobId],
  );
