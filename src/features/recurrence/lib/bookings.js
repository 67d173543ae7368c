import { addDays, getMonthDay, getWeekday, isLastDayOfMonth } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { PRICE_FIELDS } from "../../properties/lib/jobPrice.js";
import { DETAIL_FIELDS } from "./bookingSchema.js";
import { TIME_FIELDS, toInstantRange, toLocalTimes } from "./jobTimes.js";
import { LAST_WEEK_OF_MONTH } from "./occurrenceDates.js";
import { resolveValues } from "./revisions.js";

// The job fields of a revision. Those of one group change together.
const FIELD_GROUPS = [
  ...DETAIL_FIELDS.filter((field) => !["clientId", ...PRICE_FIELDS].includes(field)).map((field) =>
    field === "templateId" ? [field, "checklistItems"] : [field],
  ),
  PRICE_FIELDS,
  TIME_FIELDS,
];

export const ONE_OFF_FIELDS = {
  rule: null,
  interval: 1,
  extraWeekdays: [],
  weekOfMonth: null,
  monthDay: null,
  endDate: null,
};

const pickFields = (values, fields) =>
  Object.fromEntries(fields.map((field) => [field, values[field] ?? null]));

const hasChangedField = (values, previousValues, fields) =>
  fields.some((field) => values[field] !== previousValues[field]);

/** The groups of job fields in which `values` differs from `previousValues`. */
export const selectChanges = (values, previousValues) =>
  pickFields(
    values,
    FIELD_GROUPS.filter((fields) => hasChangedField(values, previousValues, fields)).flat(),
  );

/** The values of `weekOfMonth` that describe `date`. A fourth weekday can also be the last. */
export const listWeeksOfMonth = (date) => {
  const weekOfMonth = Math.ceil(getMonthDay(date) / 7);
  const isLast = getMonthDay(addDays(date, 7)) <= 7;
  return [weekOfMonth <= 4 && weekOfMonth, isLast && LAST_WEEK_OF_MONTH].filter(Boolean);
};

/**
 * The pattern whose first occurrence is the booking's `date`. `monthDay` and `weekOfMonth` count
 * only where that date is ambiguous: February 28 can represent the 31st.
 */
export const buildPattern = ({ rule, interval, date, extraWeekdays, weekOfMonth, monthDay }) => {
  const pattern = {
    rule,
    interval,
    weekdays: [],
    weekOfMonth: null,
    monthDay: null,
    startDate: date,
  };
  if (rule !== "monthly") {
    return { ...pattern, weekdays: [...new Set([getWeekday(date), ...extraWeekdays])].sort() };
  }
  if (!weekOfMonth) {
    return {
      ...pattern,
      monthDay: Math.max(getMonthDay(date), isLastDayOfMonth(date) ? monthDay : 0),
    };
  }
  const weeksOfMonth = listWeeksOfMonth(date);
  return {
    ...pattern,
    weekdays: [getWeekday(date)],
    weekOfMonth: weeksOfMonth.includes(weekOfMonth) ? weekOfMonth : weeksOfMonth[0],
  };
};

/** True when `booking` needs other dates than the recurrence has. The end date does not count. */
export const hasPatternChanged = (booking, previousBooking) =>
  JSON.stringify(buildPattern(booking)) !== JSON.stringify(buildPattern(previousBooking));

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

/** `booking` includes the `checklistItems` of the recurrence's jobs. */
export const buildRecurrence = (id, booking) => {
  const changes = { ...pickFields(booking, FIELD_GROUPS.flat()), pattern: buildPattern(booking) };
  return {
    id,
    clientId: booking.clientId,
    endDate: booking.endDate,
    revisions: [{ effectiveDate: booking.date, changes }],
    exceptionDates: [],
  };
};

/** The values of insertJob for the occurrence of `recurrence` on `date`. */
export const buildOccurrence = (recurrence, date) => {
  const { pattern, ...values } = resolveValues(recurrence, date);
  return {
    ...values,
    ...toInstantRange({ ...values, date }),
    clientId: recurrence.clientId,
    recurrenceId: recurrence.id,
    occurrenceDate: date,
  };
};

/** The booking that shows `job`. `recurrence` is the job's, if it repeats. */
export const buildBooking = (job, recurrence) => {
  const booking = { ...pickFields(job, DETAIL_FIELDS), ...toLocalTimes(job), ...ONE_OFF_FIELDS };
  if (!recurrence) return booking;
  const occurrenceDate = job.occurrenceDate ?? booking.date;
  const { weekdays, startDate, ...patternFields } = resolveValues(
    recurrence,
    occurrenceDate,
  ).pattern;
  const ownIndex = Math.max(0, weekdays.indexOf(getWeekday(occurrenceDate)));
  return {
    ...booking,
    ...patternFields,
    extraWeekdays: weekdays.filter((_, index) => index !== ownIndex),
    endDate: recurrence.endDate,
  };
};

/** The values of updateJobRow. Unchanged local times keep their instants, which can be ambiguous. */
export const buildJobChanges = (job, changes) => {
  const previousBooking = buildBooking(job);
  const booking = { ...previousBooking, ...changes };
  const hasNewTimes = hasChangedField(booking, previousBooking, ["date", ...TIME_FIELDS]);
  return { ...pickFields(booking, DETAIL_FIELDS), ...(hasNewTimes && toInstantRange(booking)) };
};
