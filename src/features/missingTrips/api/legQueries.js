import { groupBy } from "../../../helpers/arrays.js";
import { addDays, getDayBounds, MS_PER_DAY, toInstant } from "../../../helpers/dates.js";
import { toSingleLine } from "../../../helpers/text.js";
import { JOB_ADDRESS_SQL } from "../../jobs/api/jobLocation.js";
import { MIN_WORK_DURATION_MS } from "../../jobs/constants.js";
import { readRates } from "../../trips/api/mileageRateApi.js";
import { INDIRECT_PURPOSES, RETURN_PURPOSE } from "../../trips/constants.js";
import { findRateForDate } from "../../trips/lib/mileageRates.js";
import proposeDayLegs from "../lib/proposeDayLegs.js";

// How far from its booked time a job is looked for, which bounds the scan of jobsByStart.
const MAX_WORK_SHIFT_MS = 31 * MS_PER_DAY;

// A job that was started and completed at once was worked at its booked time.
const IS_TIMED_SQL = `completedAt - startedAt >= ${MIN_WORK_DURATION_MS}`;
const WORK_DATE_SQL = `date(
  iif(${IS_TIMED_SQL}, startedAt, min(startAt, completedAt)) / 1000, 'unixepoch', 'localtime')`;

// For a column of trips, it must equal the expression in the index tripsByEndpoints.
const buildAddressKeySql = (sql) =>
  `lower(replace(replace(replace(replace(${sql}, ' ', ''), ',', ''), '.', ''), char(10), ''))`;
const ORIGIN_KEY_SQL = buildAddressKeySql("origin");
const DESTINATION_KEY_SQL = buildAddressKeySql("destination");

const SETTINGS_SQL = `
  SELECT *, ${buildAddressKeySql("address")} AS addressKey
  FROM (SELECT coalesce(address, 'Home') AS address, commutePolicy FROM businessProfile
        WHERE isMissingTripCheckEnabled)`;

// The jobs of each day that lacks a linked trip to a job, or back from its last one.
const JOBS_SQL = `
  WITH completedJobs AS MATERIALIZED (
    SELECT rowid, ${WORK_DATE_SQL} AS date, iif(${IS_TIMED_SQL}, startedAt, startAt) AS arrivedAt,
      EXISTS (SELECT 1 FROM trips WHERE jobId = jobs.id
              AND purpose NOT IN (SELECT value FROM json_each(?))) AS hasTrip
    FROM jobs WHERE startAt BETWEEN ? AND ? AND status = 'completed' AND NOT isTripSkipped
  ),
  days AS (
    SELECT date, rowid AS lastRowid, max(arrivedAt), sum(NOT hasTrip) AS missingTripCount
    FROM completedJobs WHERE date BETWEEN ? AND ? GROUP BY date
  )
  SELECT *, ${buildAddressKeySql("coalesce(address, clientName)")} AS addressKey FROM (
    SELECT jobs.id, title, date, hasTrip, isReturnTripSkipped, ${JOB_ADDRESS_SQL} AS address,
      (SELECT name FROM clients WHERE clients.id = clientId) AS clientName
    FROM completedJobs CROSS JOIN jobs ON jobs.rowid = completedJobs.rowid
    WHERE date IN (
      SELECT date FROM days CROSS JOIN jobs ON jobs.rowid = lastRowid
      WHERE missingTripCount > 0 OR (? IS NOT 'exclude' AND NOT isReturnTripSkipped
        AND NOT EXISTS (SELECT 1 FROM trips WHERE jobId = jobs.id AND purpose = ?)))
    ORDER BY date DESC, arrivedAt, startAt
  )`;

const TRIPS_SQL = `
  SELECT date, jobId, purpose, destination, ${ORIGIN_KEY_SQL} AS originKey,
    ${DESTINATION_KEY_SQL} AS destinationKey
  FROM trips WHERE date IN (SELECT value FROM json_each(?)) ORDER BY date, createdAt`;

const buildLastMilesSql = (originIndex, destinationIndex) => `(
  SELECT miles FROM trips INDEXED BY tripsByEndpoints
  WHERE ${ORIGIN_KEY_SQL} = value ->> ${originIndex}
    AND ${DESTINATION_KEY_SQL} = value ->> ${destinationIndex}
  ORDER BY date DESC LIMIT 1)`;

// For each [originKey, destinationKey]: the latest trip that way, or else the other way.
export const KNOWN_MILES_SQL = `
  SELECT coalesce(${buildLastMilesSql(0, 1)}, ${buildLastMilesSql(1, 0)}) AS miles
  FROM json_each(?) ORDER BY key`;

/** The instants that bound `startAt` of the jobs worked in `dateRange`. */
export const getStartBounds = ([fromDate, toDate]) => [
  toInstant(fromDate) - MAX_WORK_SHIFT_MS,
  toInstant(addDays(toDate, 1)) + MAX_WORK_SHIFT_MS,
];

/** Resolves to `[{ date, jobs, trips }]` of the days of JOBS_SQL, newest first. */
const readIncompleteDays = async (executor, dateRange, commutePolicy) => {
  const jobs = await executor.getAll(JOBS_SQL, [
    JSON.stringify(INDIRECT_PURPOSES),
    ...getStartBounds(dateRange),
    ...dateRange,
    commutePolicy,
    RETURN_PURPOSE,
  ]);
  const days = groupBy(jobs, ({ date }) => date);
  const trips = await executor.getAll(TRIPS_SQL, [JSON.stringify(days.map(([date]) => date))]);
  const tripsByDate = new Map(groupBy(trips, ({ date }) => date));
  return days.map(([date, dayJobs]) => ({
    date,
    jobs: dayJobs,
    trips: tripsByDate.get(date) ?? [],
  }));
};

const readHasOpenJobs = (executor, date) =>
  executor.getValue(
    "SELECT 1 FROM jobs WHERE status IN ('scheduled', 'in_progress') AND startAt >= ? AND startAt < ?",
    getDayBounds(date),
  );

/**
 * The proposed legs of `dateRange`: the newest day first, and each day in driving order. `miles` is
 * null when no trip has been between the two addresses. `routeKey` is equal in both directions.
 * `today` has no drive back while one of its jobs is open.
 */
export const readMissingLegs = async (executor, dateRange, today) => {
  const { commutePolicy, address, addressKey } = (await executor.getFirst(SETTINGS_SQL)) ?? {};
  if (!address) return [];
  const base = { address: toSingleLine(address), addressKey };
  const days = await readIncompleteDays(executor, dateRange, commutePolicy);
  if (days.length === 0) return [];
  const rates = await readRates(executor);
  const hasOpenJobs = days[0].date === today && (await readHasOpenJobs(executor, today));
  const legs = days.flatMap(({ date, jobs, trips }) => {
    const ratePerMile = findRateForDate(rates, date)?.ratePerMile ?? null;
    return proposeDayLegs({ jobs, trips, base, commutePolicy })
      .filter(({ isReturn }) => !(isReturn && hasOpenJobs && date === today))
      .map((leg) => Object.assign(leg, { date, ratePerMile }));
  });
  const keyPairs = legs.map(({ originKey, destinationKey }) => [originKey, destinationKey]);
  const distances = await executor.getAll(KNOWN_MILES_SQL, [JSON.stringify(keyPairs)]);
  return legs.map((leg, index) =>
    Object.assign(leg, distances[index], { routeKey: keyPairs[index].sort().join() }),
  );
};

/** The proposed leg to a completed job, if any, and the drive back after the day's last job. */
export const readJobLegs = async (executor, jobId, today) => {
  const date = await executor.getValue(`SELECT ${WORK_DATE_SQL} FROM jobs WHERE id = ?`, [jobId]);
  if (date === null) return [];
  const legs = await readMissingLegs(executor, [date, date], today);
  return legs.filter(({ jobIds }) => jobIds.includes(jobId));
};
