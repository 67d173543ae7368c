import { RETURN_PURPOSE } from "../../trips/constants.js";
import { buildJobTripValues } from "../../trips/lib/tripDefaults.js";

// A leg and a trip both have `origin` and `destination`, and their normalized forms `originKey`
// and `destinationKey`.

// In order of certainty. A trip covers at most one leg.
const COVERAGE_TESTS = [
  (trip, leg) => trip.originKey === leg.originKey && trip.destinationKey === leg.destinationKey,
  (trip, leg) => !leg.isReturn && trip.destinationKey === leg.destinationKey,
  (trip, leg) =>
    leg.isReturn &&
    (trip.destinationKey === leg.destinationKey || trip.purpose === RETURN_PURPOSE) &&
    (trip.jobId === null || leg.jobIds.includes(trip.jobId)),
];

const continueFrom = ({ destination, destinationKey }) => ({
  origin: destination,
  originKey: destinationKey,
});

// Consecutive jobs at one address share the leg to it.
const buildLegs = (jobs, base) => {
  const start = { destination: base.address, destinationKey: base.addressKey, jobIds: [] };
  const legs = [];
  for (const job of jobs) {
    const lastLeg = legs.at(-1) ?? start;
    if (job.addressKey === lastLeg.destinationKey) {
      lastLeg.jobIds.push(job.id);
      lastLeg.hasTrip ||= job.hasTrip;
      continue;
    }
    legs.push({
      ...continueFrom(lastLeg),
      ...buildJobTripValues(job),
      id: job.id,
      destinationKey: job.addressKey,
      clientName: job.clientName,
      jobIds: [job.id],
      hasTrip: job.hasTrip,
      isCommute: legs.length === 0,
      isReturn: false,
    });
  }
  const lastLeg = legs.at(-1);
  if (!lastLeg || jobs.at(-1).isReturnTripSkipped) return legs;
  const { jobId, jobIds } = lastLeg;
  const returnLeg = { ...start, ...continueFrom(lastLeg), jobId, jobIds, purpose: RETURN_PURPOSE };
  return [...legs, { ...returnLeg, id: `${jobId}-return`, isCommute: true, isReturn: true }];
};

/**
 * The legs of one day that its logged `trips` do not cover: from `base` to each of its completed
 * `jobs` in order, and back.
 */
const proposeDayLegs = ({ jobs, trips, base, commutePolicy }) => {
  const unusedTrips = new Set(trips);
  const takeTrip = (isMatch) => {
    const trip = [...unusedTrips].find(isMatch);
    unusedTrips.delete(trip);
    return trip;
  };
  // A logged errand from a job covers the first part of the next leg.
  const skipLoggedPart = (leg) => {
    const trip = takeTrip(({ originKey }) => originKey === leg.originKey);
    return trip ? skipLoggedPart({ ...leg, ...continueFrom(trip) }) : leg;
  };

  return COVERAGE_TESTS.reduce(
    (openLegs, isCovered) => openLegs.filter((leg) => !takeTrip((trip) => isCovered(trip, leg))),
    buildLegs(jobs, base),
  )
    .filter(({ hasTrip, isCommute }) => !hasTrip && !(isCommute && commutePolicy === "exclude"))
    .map((leg) => (leg.originKey === base.addressKey ? leg : skipLoggedPart(leg)))
    .filter(({ origin, originKey, destinationKey }) => origin && originKey !== destinationKey);
};

export default proposeDayLegs;
