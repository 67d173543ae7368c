import { addDays, getMonthDay, getWeekday, isLastDayOfMonth } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { DETAIL_FIELDS } from "./bookingSchema.js";
import { TIME_FIELDS, toInstantRange, toLocalTimes } from "./jobTimes.js";

const pickFields = (values, fields) =>
  Object.fromEntries(fields.map((field) => [field, values[field]]));

const hasChangedField = (values, previousValues, fields) =>
  fields.some((field) => values[field] !== previousValues[field]);

/** `monthDay` counts only where the date is ambiguous: February 28 can represent the 31st. */
export const buildPattern = ({ rule, interval, date, monthDay, endDate }) => {
  const resolvedMonthDay = Math.max(getMonthDay(date), isLastDayOfMonth(date) ? monthDay : 0);
  return {
    rule,
    interval,
    weekday: rule === "monthly" ? null : getWeekday(date),
    monthDay: rule === "monthly" ? resolvedMonthDay : null,
    startDate: date,
    endDate,
  };
};

/** True when `booking` needs other dates than the recurrence has. The end date does not count. */
export const hasPatternChanged = (booking, previousBooking) =>
  hasChangedField(buildPattern(booking), buildPattern(previousBooking), [
    "rule",
    "interval",
    "monthDay",
    "startDate",
  ]);

/** True for a change that cannot apply to a single occurrence. */
export const hasRuleChanged = (booking, previousBooking) =>
  booking.endDate !== previousBooking.endDate ||
  hasPatternChanged({ ...booking, date: previousBooking.date }, previousBooking);

export const requireValidEndDate = ({ date, endDate }) => {
  if (endDate === null || endDate >= date) return;
  throw new AppError("INVALID_INPUT", `endDate (${endDate}) is before date (${date})`, {
    userMessage: "Pick a day on or after this visit.",
    field: "endDate",
  });
};

export const buildJobTemplate = (booking) =>
  pickFields(booking, [...DETAIL_FIELDS, ...TIME_FIELDS]);

/** A recurrence of which no date is generated yet. */
export const buildRecurrence = (id, booking, jobTemplate) => ({
  id,
  jobTemplate,
  ...buildPattern(booking),
  lastGeneratedUntil: addDays(booking.date, -1),
  excludedDates: [],
});

/** The values of insertJob for the occurrence of `recurrence` on `date`. */
export const buildOccurrence = ({ id, jobTemplate }, date) => ({
  ...jobTemplate,
  ...toInstantRange({ ...jobTemplate, date }),
  recurrenceId: id,
  occurrenceDate: date,
});

/** The booking that shows `job`. `recurrence` is the latest of its set, if it repeats. */
export const buildBooking = (job, recurrence) => ({
  ...pickFields(job, DETAIL_FIELDS),
  ...toLocalTimes(job),
  rule: recurrence?.rule ?? null,
  interval: recurrence?.interval ?? 1,
  monthDay: recurrence?.monthDay ?? null,
  endDate: recurrence?.endDate ?? null,
});

/** The values of updateJobRow. Unchanged local times keep their instants, which can be ambiguous. */
export const buildJobChanges = (job, changes) => {
  const previousBooking = buildBooking(job);
  const booking = { ...previousBooking, ...changes };
  const hasNewTimes = hasChangedField(booking, previousBooking, ["date", ...TIME_FIELDS]);
  return { ...pickFields(booking, DETAIL_FIELDS), ...(hasNewTimes && toInstantRange(booking)) };
};

/**
 * What a recurrence edit applies to later occurrences: only the edited fields, so that each keeps
 * its own values of the others. A booking with no edit at all applies every field.
 */
export const selectTemplateChanges = (booking, previousBooking) => {
  const fields = [...DETAIL_FIELDS.map((field) => [field]), TIME_FIELDS]
    .filter((fieldGroup) => hasChangedField(booking, previousBooking, fieldGroup))
    .flat();
  const isEdited =
    fields.length > 0 ||
    booking.date !== previousBooking.date ||
    hasRuleChanged(booking, previousBooking);
  return isEdited ? pickFields(booking, fields) : buildJobTemplate(booking);
};
