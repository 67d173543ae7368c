import { addDays, countDaysBetween, getMaxDate } from "../../../helpers/dates.js";
import { GENERATION_DAY_COUNT } from "../constants.js";
import assignDates from "./assignDates.js";
import findTimeOffPeriodId from "./findTimeOffPeriodId.js";
import { listOccurrenceDates } from "./occurrenceDates.js";
import { resolveValues } from "./revisions.js";

const isOnOwnDate = (job) => job.date === job.occurrenceDate;

/**
 * Moves the jobs and exceptions of `state` (see recurrenceEdits.js) from `splitDate` on onto
 * `pattern`, which ends on `endDate`. Returns the new `{ jobs, exceptionDates }`.
 */
const remapOccurrences = (state, { pattern, splitDate, endDate }) => {
  const { recurrence, anchor, today, timeOffPeriods } = state;
  const firstDate = pattern.startDate;
  const isRemapped = ({ occurrenceDate }) => occurrenceDate >= splitDate;
  const isMovable = (job) => isRemapped(job) && isOnOwnDate(job) && !job.isLocked && !job.isSkipped;
  // A skipped week must not cost a whole month when the pattern becomes monthly.
  const addPeriod = (occurrence) => ({
    ...occurrence,
    isMonthly:
      pattern.rule === "monthly" &&
      (isMovable(occurrence) ||
        resolveValues(recurrence, occurrence.occurrenceDate).pattern.rule === "monthly"),
  });

  const jobs = state.jobs.map(addPeriod);
  const exceptions = recurrence.exceptionDates.map((date) => addPeriod({ occurrenceDate: date }));
  const firstJob =
    jobs.find((job) => job.id === anchor.id && !job.isLocked) ??
    jobs.find((job) => job.date === firstDate && !job.isSkipped);
  const otherJobs = jobs.filter((job) => job !== firstJob && job.id !== anchor.id);
  const fixedJobs = otherJobs.filter((job) => !isMovable(job));
  const movableJobs = otherJobs
    .filter(isMovable)
    .sort((first, second) => second.hasContent - first.hasContent);

  // A job may move past the generation range: deleting it would consume the quota again later.
  const shiftDayCount = Math.max(0, countDaysBetween(anchor.date, firstDate));
  const maxReuseDate = getMaxDate(
    addDays(today, GENERATION_DAY_COUNT),
    ...movableJobs.map(({ date }) => addDays(date, shiftDayCount)),
  );
  const lastOldDate = getMaxDate(
    maxReuseDate,
    ...[...jobs, ...exceptions].flatMap((item) => [item.occurrenceDate, item.date]),
  );
  const dates = listOccurrenceDates(pattern, firstDate, addDays(lastOldDate, 31));
  // A date on which a job stays gets no second one.
  const occupiedDates = jobs
    .filter((job) => job !== firstJob && !movableJobs.includes(job) && !job.isSkipped)
    .map(({ date }) => date)
    .filter((date) => dates.includes(date));
  const isReusable = (date) =>
    date >= today &&
    date <= (endDate ?? date) &&
    !occupiedDates.includes(date) &&
    !(firstJob && date === firstDate);

  const datesByOccurrence = assignDates({
    dates,
    firstDate,
    reusableDates: dates.filter(isReusable),
    maxReuseDate,
    fixedOccurrences: [...fixedJobs, ...exceptions]
      .filter(isRemapped)
      .sort((first, second) => countDaysBetween(second.occurrenceDate, first.occurrenceDate)),
    movableJobs,
  });
  if (firstJob) datesByOccurrence.set(firstJob, firstDate);

  // Without a counterpart an occurrence keeps its date, unless that would consume a new one.
  const getOccurrenceDate = (occurrence) =>
    datesByOccurrence.get(occurrence) ??
    (dates.includes(occurrence.occurrenceDate) ? null : occurrence.occurrenceDate);

  const remapJob = (job) => {
    const date = datesByOccurrence.get(job);
    if (!date && movableJobs.includes(job))
      return { ...job, occurrenceDate: null, isRemoved: true };
    const isMoved = job === firstJob || (date && isOnOwnDate(job));
    if (job.isLocked || !isMoved || date === job.date) {
      return { ...job, occurrenceDate: getOccurrenceDate(job) };
    }
    const timeOffPeriodId = movableJobs.includes(job)
      ? findTimeOffPeriodId(timeOffPeriods, date)
      : null;
    return { ...job, occurrenceDate: date, date, timeOffPeriodId };
  };

  const remappedJobs = jobs.map(remapJob);
  const exceptionDates = [
    ...exceptions.map(getOccurrenceDate),
    ...occupiedDates,
    firstJob && !isRemapped(firstJob) && firstJob.occurrenceDate,
  ].filter((date) => date && !remappedJobs.some((job) => job.occurrenceDate === date));
  return { jobs: remappedJobs, exceptionDates };
};

export default remapOccurrences;
