import { countDaysBetween } from "../../../helpers/dates.js";

/**
 * Maps the occurrences of an old pattern onto the `dates` of a new one. The counterpart of an old
 * date is the new date nearest to it after a shift by `offsetDayCount`, within `maxDistance` days.
 *
 * Each of `fixedDates` (a skipped, moved or protected occurrence) consumes its counterpart, so a
 * skipped week stays skipped and no week gets two jobs. Each of `movableJobs` takes its counterpart,
 * or else the first free date up to `maxReuseDate`. None takes one of `reservedDates`.
 * Returns `{ datesByJobId, consumedDates }`; a job without a date is surplus.
 */
const assignDates = ({
  dates,
  reservedDates,
  fixedDates,
  movableJobs,
  offsetDayCount,
  maxDistance,
  maxReuseDate,
}) => {
  const findMatchingDate = (oldDate) => {
    const getDistance = (date) => Math.abs(countDaysBetween(oldDate, date) - offsetDayCount);
    return dates
      .filter((date) => getDistance(date) <= maxDistance)
      .sort((first, second) => getDistance(first) - getDistance(second))[0];
  };
  const consumedDates = new Set([
    ...reservedDates,
    ...fixedDates,
    ...fixedDates.map(findMatchingDate).filter(Boolean),
  ]);
  const datesByJobId = new Map();

  const assignRemainingJobs = (findDate) => {
    for (const job of movableJobs.filter(({ id }) => !datesByJobId.has(id))) {
      const date = findDate(job.date);
      if (!date || consumedDates.has(date)) continue;
      consumedDates.add(date);
      datesByJobId.set(job.id, date);
    }
  };

  assignRemainingJobs(findMatchingDate);
  assignRemainingJobs(() => dates.find((date) => date <= maxReuseDate && !consumedDates.has(date)));
  return { datesByJobId, consumedDates: [...consumedDates].sort() };
};

export default assignDates;
