import { addDays, countDaysBetween, getMaxDate, getMinDate } from "../../../helpers/dates.js";
import { GENERATION_DAY_COUNT } from "../constants.js";
import assignDates from "./assignDates.js";
import { buildRecurrence, hasPatternChanged, selectTemplateChanges } from "./bookings.js";
import {
  getPeriodDayCount,
  listConsumedDates,
  listNextDates,
  listOccurrenceDates,
  listPendingDates,
} from "./occurrenceDates.js";

// A recurrence set is `{ recurrences, jobs, fromDate }`: the rows that share a successor, with the
// latest last, and their jobs from `fromDate` on. Each job has its local `date`, `isEditable`, and
// `isAnchor` when the edit starts at it. Each function returns a new set: a job gets `changes`, or
// is omitted to be deleted.

const listAllConsumedDates = ({ recurrences, fromDate }) => [
  ...new Set(recurrences.flatMap((recurrence) => listConsumedDates(recurrence, fromDate))),
];

const isActiveOn = ({ endDate }, date) => endDate === null || endDate >= date;

const limitEndDate = (recurrence, endDate) => ({
  ...recurrence,
  endDate: getMinDate(recurrence.endDate, endDate),
});

const mergeTemplate = (jobTemplate, changes) => {
  const merged = { ...jobTemplate, ...changes };
  // A checklist copied from the first job applies only together with that job's template.
  if (merged.templateId !== jobTemplate.templateId) merged.checklistItems = changes.checklistItems;
  return merged;
};

/** A job that was moved to another day keeps its own time. */
const changeJobs = (recurrenceSet, changes) => {
  const { startMinute, endMinute, endDayOffset, ...detailChanges } = changes;
  const consumedDates = listAllConsumedDates(recurrenceSet);
  const getChanges = (job) =>
    job.isAnchor || consumedDates.includes(job.date) ? changes : detailChanges;
  const jobs = recurrenceSet.jobs.map((job) =>
    job.isEditable ? { ...job, changes: getChanges(job) } : job,
  );
  return { ...recurrenceSet, jobs };
};

/** Occurrences before `date` that are still pending keep the old template, in a row of their own. */
export const changeTemplates = (recurrenceSet, changes, date, { today, createId }) => {
  const recurrences = recurrenceSet.recurrences.flatMap((recurrence) => {
    const isLatest = recurrence === recurrenceSet.recurrences.at(-1);
    if (!isLatest && !isActiveOn(recurrence, date)) return [recurrence];
    const changed = { ...recurrence, jobTemplate: mergeTemplate(recurrence.jobTemplate, changes) };
    const previousDate = addDays(date, -1);
    if (listPendingDates(recurrence, today, previousDate).length === 0) return [changed];
    const [startDate] = listNextDates({ ...recurrence, endDate: null }, date, 1);
    return [
      { ...limitEndDate(recurrence, previousDate), id: createId() },
      { ...changed, startDate },
    ];
  });
  return { ...recurrenceSet, recurrences };
};

/** Ends the existing recurrences, adds one for `booking`, and moves the jobs onto its dates. */
const replacePattern = (
  recurrenceSet,
  jobTemplate,
  { booking, previousBooking, today, createId },
) => {
  const latest = recurrenceSet.recurrences.at(-1);
  const successor = buildRecurrence(createId(), booking, jobTemplate);
  const splitDate = getMinDate(booking.date, previousBooking.date);
  const oldDates = listAllConsumedDates(recurrenceSet).filter((date) => date >= splitDate);

  const anchor = recurrenceSet.jobs.find((job) => job.isAnchor && job.isEditable);
  const otherJobs = recurrenceSet.jobs.filter((job) => job !== anchor);
  // Of two jobs on one date, the second was moved there and stays.
  const movableJobs = oldDates.flatMap(
    (date) => otherJobs.find((job) => job.date === date && job.isEditable) ?? [],
  );
  const anchorDate = oldDates.includes(anchor?.date) ? anchor.date : anchor?.occurrenceDate;
  const fixedDates = oldDates.filter(
    (date) => date !== anchorDate && !movableJobs.some((job) => job.date === date),
  );
  const reservedDates = [
    ...latest.excludedDates.filter((date) => !oldDates.includes(date)),
    ...otherJobs.filter((job) => !movableJobs.includes(job)).map(({ date }) => date),
    ...(anchor ? [booking.date] : []),
  ];

  // A job may move past the generation range: deleting it would consume the quota again later.
  const shiftDayCount = countDaysBetween(previousBooking.date, booking.date);
  const lastOldDate = getMaxDate(today, ...oldDates);
  const maxReuseDate = getMaxDate(
    addDays(today, GENERATION_DAY_COUNT),
    ...movableJobs.map(({ date }) => addDays(date, shiftDayCount)),
  );
  const period = Math.min(getPeriodDayCount(latest), getPeriodDayCount(successor));
  const toDate = getMaxDate(maxReuseDate, addDays(lastOldDate, 2 * period));
  const { datesByJobId, consumedDates } = assignDates({
    dates: listOccurrenceDates(successor, today, toDate),
    reservedDates,
    fixedDates,
    movableJobs,
    offsetDayCount: shiftDayCount % period,
    maxDistance: (period - 1) / 2,
    maxReuseDate,
  });
  if (anchor) datesByJobId.set(anchor.id, booking.date);

  const jobs = recurrenceSet.jobs.flatMap((job) => {
    const date = datesByJobId.get(job.id);
    if (date) return [{ ...job, date, changes: { ...job.changes, date } }];
    return movableJobs.includes(job) ? [] : [job];
  });
  const recurrences = [
    ...recurrenceSet.recurrences.map((recurrence) =>
      limitEndDate(recurrence, addDays(splitDate, -1)),
    ),
    { ...successor, excludedDates: consumedDates.filter((date) => date >= recurrenceSet.fromDate) },
  ];
  return { ...recurrenceSet, recurrences, jobs };
};

/** Like replacePattern, but a template set for a later date, such as a new price, keeps that date. */
const changePattern = (recurrenceSet, changes, edit) => {
  const [current = recurrenceSet.recurrences.at(-1), ...laterRecurrences] =
    recurrenceSet.recurrences.filter((recurrence) =>
      isActiveOn(recurrence, getMaxDate(recurrence.startDate, edit.booking.date)),
    );
  const getTemplate = ({ jobTemplate }) => mergeTemplate(jobTemplate, changes);
  return laterRecurrences.reduce(
    (result, later) => changeTemplates(result, getTemplate(later), later.startDate, edit),
    replacePattern(recurrenceSet, getTemplate(current), edit),
  );
};

/** Deletes the editable jobs after `endDate`. A later or null `endDate` resumes generation. */
export const setEndDate = (recurrenceSet, endDate) => {
  const isDeleted = (job) => job.isEditable && !isActiveOn({ endDate }, job.date);
  const releasedDates = recurrenceSet.jobs.filter(isDeleted).map(({ date }) => date);
  const previousLatest = recurrenceSet.recurrences.at(-1);
  const hasDatesUntilEnd = (recurrence) =>
    isActiveOn({ endDate }, recurrence.startDate) &&
    (recurrence === previousLatest || isActiveOn(recurrence, recurrence.startDate));
  const latest = recurrenceSet.recurrences.findLast(hasDatesUntilEnd) ?? previousLatest;
  const latestEndDate = latest === previousLatest ? endDate : getMinDate(latest.endDate, endDate);

  // If the recurrence set is extended later, only the jobs deleted here are generated again.
  const lastGeneratedUntil = getMinDate(latest.lastGeneratedUntil, latest.endDate, endDate);
  const excludedDates = [
    ...new Set([...latest.excludedDates, ...listAllConsumedDates(recurrenceSet)]),
  ].filter((date) => date > lastGeneratedUntil && !releasedDates.includes(date));
  const recurrences = [
    ...recurrenceSet.recurrences
      .filter((recurrence) => recurrence !== latest)
      .map((recurrence) => limitEndDate(recurrence, endDate)),
    { ...latest, endDate: latestEndDate, lastGeneratedUntil, excludedDates },
  ];
  return {
    ...recurrenceSet,
    recurrences,
    jobs: recurrenceSet.jobs.filter((job) => !isDeleted(job)),
  };
};

/** Applies "This and future visits". `edit` is `{ booking, previousBooking, today, createId }`. */
export const editRecurrenceSet = (recurrenceSet, edit) => {
  const { booking, previousBooking } = edit;
  const changes = selectTemplateChanges(booking, previousBooking);
  const changedSet = hasPatternChanged(booking, previousBooking)
    ? changePattern(changeJobs(recurrenceSet, changes), changes, edit)
    : changeTemplates(changeJobs(recurrenceSet, changes), changes, booking.date, edit);
  return booking.endDate === previousBooking.endDate
    ? changedSet
    : setEndDate(changedSet, booking.endDate);
};
