import { addDays, countDaysBetween, getMaxDate, getMinDate } from "../../../helpers/dates.js";
import { buildPattern, hasPatternChanged, hasRuleChanged, selectChanges } from "./bookings.js";
import { getPeriodDayCount, listNextDates } from "./occurrenceDates.js";
import remapOccurrences from "./remapOccurrences.js";
import { addRevision, listRecurrenceDates, resolveValues } from "./revisions.js";

// A state is `{ recurrence, jobs, anchor, timeOffPeriods, today }`. `anchor` is `{ id?, date }`, the
// occurrence at which an edit starts. Each job is its row, its local times and:
// - `isLocked`: it has started, is invoiced or is past, so no edit of the recurrence changes it;
// - `isSkipped`: the user cancelled it, which time off does not count as;
// - `hasContent`: it has notes, photos, costs or documents, so it is never deleted.
// Each function returns a new state, in which a job can have `changes` or `isRemoved`.

/** Removes the jobs after `endDate`. Only a skipped one stays skipped if the end is lifted. */
const setEndDate = (state, endDate) => {
  const isRemoved = (job) => !job.isLocked && endDate !== null && job.date > endDate;
  const exceptionDates = state.jobs
    .filter((job) => isRemoved(job) && job.occurrenceDate)
    .filter((job) => job.isSkipped || job.occurrenceDate <= endDate)
    .map((job) => job.occurrenceDate);
  return {
    ...state,
    recurrence: {
      ...state.recurrence,
      endDate,
      exceptionDates: [...state.recurrence.exceptionDates, ...exceptionDates],
    },
    jobs: state.jobs.map((job) => (isRemoved(job) ? { ...job, isRemoved: true } : job)),
  };
};

/** Ends the recurrence before the anchor, whose own job is left to the caller. */
export const endRecurrence = (state) =>
  setEndDate(
    { ...state, jobs: state.jobs.filter((job) => job.id !== state.anchor.id) },
    getMinDate(addDays(state.anchor.date, -1), state.recurrence.endDate),
  );

/** A shift within one period keeps the count of occurrences, so it can postpone the end. */
const getShiftedEndDate = ({ recurrence, anchor }, pattern) => {
  const { endDate } = recurrence;
  const previousPattern = resolveValues(recurrence, anchor.date).pattern;
  const isShift =
    getPeriodDayCount(pattern) === getPeriodDayCount(previousPattern) &&
    pattern.weekdays.length === previousPattern.weekdays.length &&
    countDaysBetween(anchor.date, pattern.startDate) < getPeriodDayCount(pattern);
  if (endDate === null || !isShift) return endDate;
  const laterCount = listRecurrenceDates(
    recurrence,
    addDays(anchor.occurrenceDate ?? anchor.date, 1),
    endDate,
  ).length;
  const count = laterCount + (anchor.isLocked ? 0 : 1);
  return getMaxDate(endDate, ...listNextDates(pattern, pattern.startDate, count));
};

/** Saving without an edit applies what the anchor alone had, such as its own price. */
const selectRecurrenceChanges = ({ recurrence, anchor }, booking, previousBooking) => {
  const selectChangesFrom = (values) =>
    selectChanges(booking, { ...values, checklistItems: booking.checklistItems });
  const changes = selectChangesFrom(previousBooking);
  if (booking.clientId !== recurrence.clientId) {
    return { ...changes, propertyId: booking.propertyId, address: booking.address };
  }
  const isEdited =
    Object.keys(changes).length > 0 ||
    booking.date !== previousBooking.date ||
    hasRuleChanged(booking, previousBooking);
  return isEdited ? changes : selectChangesFrom(resolveValues(recurrence, anchor.date));
};

/** The fields that `job` takes from the edit, and from the revisions that its move has crossed. */
const selectJobChanges = (state, recurrence, { effectiveDate, changes }, job) => {
  const previousJob = state.jobs.find(({ id }) => id === job.id);
  const previousValues = resolveValues(state.recurrence, previousJob.date);
  const ownValues = selectChanges({ ...previousValues, ...previousJob }, previousValues);
  const inheritedChanges = Object.entries(
    selectChanges(resolveValues(recurrence, job.date), previousValues),
  ).filter(([field]) => !(field in ownValues));

  const jobChanges = {
    ...Object.fromEntries(inheritedChanges),
    ...(previousJob.date >= effectiveDate && changes),
    ...(job.date !== previousJob.date && { date: job.date }),
  };
  // A job that the user moved to another day keeps its time.
  const { startMinute, endMinute, endDayOffset, ...detailChanges } = jobChanges;
  const keepsOwnTime =
    job.id !== state.anchor.id && previousJob.date !== previousJob.occurrenceDate;
  return keepsOwnTime ? detailChanges : jobChanges;
};

/** Applies "This and future visits". The preview and the save both use its result. */
export const editRecurrence = (state, booking, previousBooking) => {
  if (!booking.rule) return endRecurrence(state);
  const effectiveDate = getMinDate(booking.date, previousBooking.date);
  const changes = selectRecurrenceChanges(state, booking, previousBooking);
  const pattern = hasPatternChanged(booking, previousBooking) && buildPattern(booking);
  const hasNewEndDate = booking.endDate !== previousBooking.endDate;
  const endDate = pattern && !hasNewEndDate ? getShiftedEndDate(state, pattern) : booking.endDate;

  const { jobs, exceptionDates } = pattern
    ? remapOccurrences(state, { pattern, splitDate: effectiveDate, endDate })
    : { jobs: state.jobs, exceptionDates: state.recurrence.exceptionDates };
  const revisions = addRevision(
    state.recurrence.revisions,
    { effectiveDate, changes: { ...changes, ...(pattern && { pattern }) } },
    previousBooking.date,
  );
  const { clientId } = booking;
  const recurrence = { ...state.recurrence, clientId, endDate, revisions, exceptionDates };
  const edit = {
    effectiveDate,
    changes: { ...changes, ...(clientId !== state.recurrence.clientId && { clientId }) },
  };
  const editedState = {
    ...state,
    recurrence,
    effectiveDate,
    jobs: jobs.map((job) =>
      job.isLocked ? job : { ...job, changes: selectJobChanges(state, recurrence, edit, job) },
    ),
  };
  return hasNewEndDate ? setEndDate(editedState, endDate) : editedState;
};
