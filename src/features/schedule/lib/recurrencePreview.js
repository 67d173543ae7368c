import {
  addDays,
  formatShortDate,
  getMaxDate,
  getMonthDay,
  isLastDayOfMonth,
} from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { PREVIEW_DATE_COUNT } from "../../recurrence/constants.js";
import { buildPattern, hasPatternChanged } from "../../recurrence/lib/bookings.js";
import { patternFieldsSchema } from "../../recurrence/lib/bookingSchema.js";
import { describePattern, formatMonthDay } from "../../recurrence/lib/describePattern.js";
import { listNextDates } from "../../recurrence/lib/occurrenceDates.js";

/**
 * `{ title, nextDates }` for the form's `fields`, or null while they are invalid or have no rule.
 * An unchanged pattern shows the actual dates of the `stored` recurrence, with its skips and moves.
 */
export const previewRecurrence = (fields, stored, today) => {
  const { data: values } = patternFieldsSchema.safeParse(fields);
  if (!values?.rule) return null;

  if (stored?.recurrence && !hasPatternChanged(values, stored.booking)) {
    return {
      title: describePattern(stored.recurrence),
      nextDates: stored.nextDates.filter((date) => date <= (values.endDate ?? date)),
    };
  }
  const pattern = buildPattern(values);
  const fromDate = getMaxDate(addDays(values.date, 1), today);
  return {
    title: describePattern(pattern),
    nextDates: listNextDates(pattern, fromDate, PREVIEW_DATE_COUNT),
  };
};

export const describeNextDates = (dates, today) =>
  dates.length === 0
    ? "No more visits after this one."
    : `Next: ${joinDetails(...dates.map((date) => formatShortDate(date, today)))}`;

/** The days that `date` can represent. The first is selected unless `monthDay` is a later one. */
export const listMonthDayOptions = (date, monthDay) => {
  const day = getMonthDay(date);
  const laterDays = isLastDayOfMonth(date) ? [29, 30, 31].filter((value) => value > day) : [];
  return [
    { value: laterDays.includes(monthDay) ? day : monthDay, label: formatMonthDay(day) },
    ...laterDays.map((value) => ({ value, label: formatMonthDay(value) })),
  ];
};
