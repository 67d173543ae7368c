import { countDaysBetween } from "../../../helpers/dates.js";

/**
 * Maps the occurrences of an old pattern onto the `dates` of a new one.
 *
 * Each of `fixedDates` (a skipped, moved or protected occurrence) consumes the date nearest to it,
 * so a skipped week stays skipped and no week gets two jobs. Each of `movableJobs` takes the free
 * date nearest to it, or else the first free one up to `maxReuseDate`. "Near" is at most
 * `maxDistance` days. Returns `{ datesByJobId, consumedDates }`; a job without a date is surplus.
 */
const assignDates = ({
  dates,
  reservedDates,
  fixedDates,
  movableJobs,
  maxDistance,
  maxReuseDate,
}) => {
  const consumedDates = new Set([...reservedDates, ...fixedDates]);
  const datesByJobId = new Map();
  const isNear = (date, otherDate) => Math.abs(countDaysBetween(date, otherDate)) <= maxDistance;

  const assignFreeDates = (isEligible) => {
    for (const job of movableJobs.filter(({ id }) => !datesByJobId.has(id))) {
      const freeDate = dates.find((date) => !consumedDates.has(date) && isEligible(date, job));
      if (!freeDate) continue;
      consumedDates.add(freeDate);
      datesByJobId.set(job.id, freeDate);
    }
  };

  dates
    .filter((date) => fixedDates.some((fixedDate) => isNear(date, fixedDate)))
    .forEach((date) => consumedDates.add(date));
  assignFreeDates((date, job) => isNear(date, job.date));
  assignFreeDates((date) => date <= maxReuseDate);
  return { datesByJobId, consumedDates: [...consumedDates].sort() };
};

export default assignDates;
