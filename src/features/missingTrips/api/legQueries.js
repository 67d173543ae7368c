import {
  addDays,
  getDayBounds,
  MS_PER_DAY,
  toInstant,
  toLocalDate,
} from "../../../helpers/dates.js";
import { toSingleLine } from "../../../helpers/text.js";
import { JOB_ADDRESS_SQL } from "../../jobs/api/jobLocation.js";
import { MIN_WORK_DURATION_MS } from "../../jobs/constants.js";
import { readRates } from "../../trips/api/mileageRateApi.js";
import { INDIRECT_PURPOSES } from "../../trips/constants.js";
import { findRateForDate } from "../../trips/lib/mileageRates.js";
import proposeDayLegs from "../lib/proposeDayLegs.js";

// How far from its booked time a job is looked for, which bounds the scan of jobsByStart.
const MAX_WORK_SHIFT_MS = 31 * MS_PER_DAY;

export const WORKED_AT_SQL = `
  iif(completedAt - startedAt >= ${MIN_WORK_DURATION_MS}, startedAt, min(startAt, completedAt))`;

// For a column of trips, it must equal the expression in the index tripsByEndpoints.
const buildAddressKeySql = (sql) =>
  `lower(replace(replace(replace(replace(${sql}, ' ', ''), ',', ''), '.', ''), char(10), ''))`;
const ORIGIN_KEY_SQL = buildAddressKeySql("origin");
const DESTINATION_KEY_SQL = buildAddressKeySql("destination");

const SETTINGS_SQL = `
  SELECT *, ${buildAddressKeySql("address")} AS addressKey
  FROM (SELECT coalesce(address, 'Home') AS address, commutePolicy FROM businessProfile
        WHERE isMissingTripCheckEnabled)`;

// Only jobs within one UTC day of a job without a trip, which includes all of its local day.
const JOBS_SQL = `
  WITH completedJobs AS MATERIALIZED (
    SELECT rowid, ${WORKED_AT_SQL} AS workedAt,
      EXISTS (SELECT 1 FROM trips WHERE jobId = jobs.id
              AND purpose NOT IN (SELECT value FROM json_each(?))) AS hasTrip
    FROM jobs WHERE startAt BETWEEN ? AND ? AND status = 'completed' AND NOT isTripSkipped
  )
  SELECT *, ${buildAddressKeySql("coalesce(address, clientName)")} AS addressKey FROM (
    SELECT jobs.id, title, workedAt, hasTrip, ${JOB_ADDRESS_SQL} AS address,
      (SELECT name FROM clients WHERE clients.id = clientId) AS clientName
    FROM completedJobs CROSS JOIN jobs ON jobs.rowid = completedJobs.rowid
    WHERE workedAt / ${MS_PER_DAY} IN (
      SELECT workedAt / ${MS_PER_DAY} + value FROM completedJobs CROSS JOIN json_each('[-1,0,1]')
      WHERE NOT hasTrip)
    ORDER BY iif(workedAt = startedAt, startedAt, startAt), startAt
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

/** Resolves to `[{ date, jobs, trips }]` of each day with a job that has no linked trip. */
const readIncompleteDays = async (executor, [fromDate, toDate]) => {
  const daysByDate = {};
  const params = [JSON.stringify(INDIRECT_PURPOSES), ...getStartBounds([fromDate, toDate])];
  for (const job of await executor.getAll(JOBS_SQL, params)) {
    const date = toLocalDate(job.workedAt);
    (daysByDate[date] ??= { date, jobs: [], trips: [] }).jobs.push(job);
  }
  const days = Object.values(daysByDate).filter(
    ({ date, jobs }) => date >= fromDate && date <= toDate && jobs.some((job) => !job.hasTrip),
  );
  if (days.length === 0) return days;
  const trips = await executor.getAll(TRIPS_SQL, [JSON.stringify(days.map(({ date }) => date))]);
  for (const trip of trips) daysByDate[trip.date].trips.push(trip);
  return days.sort((first, second) => (first.date < second.date ? 1 : -1));
};

/**
 * The proposed legs of `dateRange`: the newest day first, and each day in driving order. `miles` is
 * null when no trip has been between the two addresses. `routeKey` is equal in both directions.
 */
export const readMissingLegs = async (executor, dateRange) => {
  const { commutePolicy, address, addressKey } = (await executor.getFirst(SETTINGS_SQL)) ?? {};
  if (!address) return [];
  const base = { address: toSingleLine(address), addressKey };
  const days = await readIncompleteDays(executor, dateRange);
  if (days.length === 0) return [];
  const rates = await readRates(executor);
  const legs = days.flatMap(({ date, jobs, trips }) => {
    const ratePerMile = findRateForDate(rates, date)?.ratePerMile ?? null;
    return proposeDayLegs({ jobs, trips, base, commutePolicy }).map((leg) =>
      Object.assign(leg, { date, ratePerMile }),
    );
  });
  const keyPairs = legs.map(({ originKey, destinationKey }) => [originKey, destinationKey]);
  const distances = await executor.getAll(KNOWN_MILES_SQL, [JSON.stringify(keyPairs)]);
  return legs.map((leg, index) =>
    Object.assign(leg, distances[index], { routeKey: keyPairs[index].sort().join() }),
  );
};

/** The proposed leg to a completed job, if any, and the drive back after the day's last job. */
export const readJobLegs = async (executor, jobId) => {
  const workedAt = await executor.getValue(`SELECT ${WORKED_AT_SQL} FROM jobs WHERE id = ?`, [
    jobId,
  ]);
  if (workedAt === null) return [];
  const date = toLocalDate(workedAt);
  const legs = await readMissingLegs(executor, [date, date]);
  const openJobCount = await executor.getValue(
    "SELECT count(*) FROM jobs WHERE status IN ('scheduled', 'in_progress') AND startAt >= ? AND startAt < ?",
    getDayBounds(date),
  );
  return legs.filter(
    ({ isReturn, jobIds }) => jobIds.includes(jobId) && !(isReturn && openJobCount > 0),
  );
};
