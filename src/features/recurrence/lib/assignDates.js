import { countDaysBetween, getMonthKey, getWeekStart } from "../../../helpers/dates.js";
import { MONDAY } from "./occurrenceDates.js";

/**
 * Maps the occurrences of an old pattern onto the `dates` of a new one, and returns a Map from each
 * mapped occurrence to its date. An occurrence has `occurrenceDate`, its actual `date` if it has a
 * job, and `isMonthly` when its counterpart is sought in its month rather than its week.
 *
 * Each of `fixedOccurrences` (skipped, deleted, moved or locked) consumes its counterpart, other
 * than `firstDate`. Each of `movableJobs` takes its counterpart among `reusableDates`, or else the
 * first free one up to `maxReuseDate`.
 */
const assignDates = ({
  dates,
  firstDate,
  reusableDates,
  maxReuseDate,
  fixedOccurrences,
  movableJobs,
}) => {
  const datesByOccurrence = new Map();
  const assignedDates = new Set();

  const assignEach = (occurrences, candidateDates, findDate) => {
    for (const occurrence of occurrences.filter((item) => !datesByOccurrence.has(item))) {
      const freeDates = candidateDates.filter((date) => !assignedDates.has(date));
      const date = findDate(occurrence, freeDates);
      if (!date) continue;
      assignedDates.add(date);
      datesByOccurrence.set(occurrence, date);
    }
  };

  const listCounterparts = ({ occurrenceDate, isMonthly }, freeDates) => {
    const getPeriodKey = (date) => (isMonthly ? getMonthKey(date) : getWeekStart(date, MONDAY));
    const getDistance = (date) => Math.abs(countDaysBetween(occurrenceDate, date));
    return freeDates
      .filter(
        (date) => getDistance(date) < 31 && getPeriodKey(date) === getPeriodKey(occurrenceDate),
      )
      .sort((first, second) => getDistance(first) - getDistance(second));
  };
  const findOwnDate = (occurrence, freeDates) =>
    listCounterparts(occurrence, freeDates).find(
      (date) => date === (occurrence.date ?? occurrence.occurrenceDate),
    );
  const findNearestDate = (occurrence, freeDates) => listCounterparts(occurrence, freeDates)[0];

  const consumableDates = dates.filter((date) => date !== firstDate);
  assignEach(fixedOccurrences, consumableDates, findOwnDate);
  assignEach(fixedOccurrences, consumableDates, findNearestDate);
  assignEach(movableJobs, reusableDates, findOwnDate);
  assignEach(movableJobs, reusableDates, findNearestDate);
  assignEach(movableJobs, reusableDates, (job, freeDates) =>
    freeDates.find((date) => date <= maxReuseDate),
  );
  return datesByOccurrence;
};

export default assignDates;
