import { getDayBounds } from "../../../helpers/dates.js";
import { toSingleLine } from "../../../helpers/text.js";
import { buildAddressKeySql, readKnownDistances } from "../../trips/api/knownDistances.js";
import { readRates } from "../../trips/api/mileageRateApi.js";
import { findRateForDate } from "../../trips/lib/mileageRates.js";
import proposeDayLegs from "../lib/proposeDayLegs.js";
import { readIncompleteDays, readWorkDateRange } from "./incompleteDays.js";

const SETTINGS_SQL = `
  SELECT *, ${buildAddressKeySql("address")} AS addressKey
  FROM (SELECT coalesce(address, 'Home') AS address, commutePolicy FROM businessProfile
        WHERE isMissingTripCheckEnabled)`;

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
  const [rates, hasOpenJobs] = await Promise.all([
    readRates(executor),
    days[0].date === today && readHasOpenJobs(executor, today),
  ]);
  const legs = days.flatMap(({ date, jobs, trips }) => {
    const ratePerMile = findRateForDate(rates, date)?.ratePerMile ?? null;
    return proposeDayLegs({ jobs, trips, base, commutePolicy })
      .filter(({ isReturn }) => !(isReturn && hasOpenJobs && date === today))
      .map((leg) => Object.assign(leg, { id: `${date}:${leg.id}`, date, ratePerMile }));
  });
  const keyPairs = legs.map(({ originKey, destinationKey }) => [originKey, destinationKey]);
  const distances = await readKnownDistances(executor, keyPairs);
  return legs.map((leg, index) =>
    Object.assign(leg, distances[index], { routeKey: keyPairs[index].sort().join() }),
  );
};

/** For each day of a completed job: the proposed leg to it, and the drive back if it was the last job. */
export const readJobLegs = async (executor, jobId, today) => {
  const { fromDate, toDate } = await readWorkDateRange(executor, jobId);
  if (fromDate === null) return [];
  const legs = await readMissingLegs(executor, [fromDate, toDate], today);
  return legs.filter(({ jobIds }) => jobIds.includes(jobId));
};
