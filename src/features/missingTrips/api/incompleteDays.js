import { groupBy } from "../../../helpers/arrays.js";
import { getDayBounds, toInstant } from "../../../helpers/dates.js";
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
export const WORK_DATE_SQL = `date(${WORKED_AT_SQL} / 1000, 'unixepoch', 'localtime')`;

// The unary + removes a column's affinity, with which SQLite would not use the index.
const DAY_JOBS_SQL = `jobs WHERE status = 'completed' AND isTripSkipped = 0
  AND ${WORKED_AT_SQL} >= +dayStartAt AND ${WORKED_AT_SQL} < +dayEndAt`;
const HAS_TRIP_SQL = `EXISTS (SELECT 1 FROM trips
  WHERE jobId = jobs.id AND purpose NOT IN (${INDIRECT_PURPOSES.map(() => "?")}))`;

/** The jobs of each day that lacks a linked trip to a job, or back from its last one. */
export const JOBS_SQL = `
  WITH days AS MATERIALIZED (
    SELECT * FROM (SELECT key + 0 AS dayStartAt, value AS dayEndAt FROM json_each(?))
    WHERE (SELECT 1 FROM ${DAY_JOBS_SQL} AND NOT ${HAS_TRIP_SQL}) OR (? IS NOT 'exclude' AND (
      SELECT NOT isReturnTripSkipped
        AND NOT EXISTS (SELECT 1 FROM trips WHERE jobId = lastJob.id AND purpose = ?)
      FROM (SELECT jobs.id, isReturnTripSkipped, max(${ARRIVED_AT_SQL}) FROM ${DAY_JOBS_SQL}) AS lastJob))
  )
  SELECT *, ${buildAddressKeySql("coalesce(address, clientName)")} AS addressKey FROM (
    SELECT id, title, ${WORK_DATE_SQL} AS date, ${HAS_TRIP_SQL} AS hasTrip, isReturnTripSkipped,
      ${JOB_ADDRESS_SQL} AS address, (SELECT name FROM clients WHERE clients.id = clientId) AS clientName
    FROM days CROSS JOIN ${DAY_JOBS_SQL} ORDER BY date DESC, ${ARRIVED_AT_SQL}, startAt, endAt, jobs.rowid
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
    buildDayBoundsJson(dateRange),
    ...INDIRECT_PURPOSES,
    commutePolicy,
    RETURN_PURPOSE,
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
