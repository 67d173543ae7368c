import { addDays, getMaxDate } from "../../../helpers/dates.js";
import { PREVIEW_DATE_COUNT } from "../constants.js";
import findTimeOffPeriodId from "./findTimeOffPeriodId.js";
import {
  getLatestPattern,
  getPatternChangeDate,
  getPreviewEndDate,
  listPendingDates,
} from "./revisions.js";

/**
 * What the user is told of a `state` of recurrenceEdits.js: the `nextDates` after the anchor,
 * which moves to `date` unless it is locked, the dates
 * of the jobs that are deleted or cancelled, and the count of upcoming ones that no edit reaches.
 */
const summarizeState = (
  { recurrence, jobs, anchor, timeOffPeriods, today },
  date = anchor.date,
) => {
  const keptJobs = jobs.filter((job) => !job.isRemoved);
  const fromDate = getMaxDate(today, addDays(anchor.isLocked ? anchor.date : date, 1));
  const toDate = getPreviewEndDate(recurrence, fromDate);
  const generatedDates = keptJobs.map((job) => job.occurrenceDate);
  const pendingDates = listPendingDates(recurrence, generatedDates, fromDate, toDate).filter(
    (pendingDate) => !findTimeOffPeriodId(timeOffPeriods, pendingDate),
  );
  const listDates = (isListed) =>
    jobs
      .filter((job) => !job.isSkipped && !job.timeOffPeriodId && isListed(job))
      .map((job) => job.date)
      .sort();
  const jobDates = listDates((job) => !job.isRemoved && job.date >= fromDate && job.date <= toDate);

  return {
    pattern: getLatestPattern(recurrence),
    patternChangeDate: getPatternChangeDate(recurrence),
    endDate: recurrence.endDate,
    nextDates: [...jobDates, ...pendingDates].sort().slice(0, PREVIEW_DATE_COUNT),
    deletedDates: listDates((job) => job.isRemoved && !job.hasContent),
    cancelledDates: listDates((job) => job.isRemoved && job.hasContent),
    lockedJobCount: listDates(
      (job) => job.isLocked && job.id !== anchor.id && job.date >= getMaxDate(today, anchor.date),
    ).length,
  };
};

export default summarizeState;
