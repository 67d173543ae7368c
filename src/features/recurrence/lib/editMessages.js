import { formatShortDate } from "../../../helpers/dates.js";
import { formatCount, joinDetails, joinWithAnd } from "../../../helpers/text.js";
import { describePattern } from "./describePattern.js";

const MAX_NAMED_DATE_COUNT = 5;
const SHOWN_NEXT_DATE_COUNT = 4;

/** Names what is deleted with `job`, a result of jobApi.getJob. */
export const describeJobDeletion = ({
  title,
  checklistItems,
  photoCount,
  notes,
  hasUnbilledTime,
}) => {
  const parts = [
    checklistItems.length > 0 && "checklist",
    hasUnbilledTime && "tracked time",
    notes && "notes",
    photoCount > 0 && formatCount(photoCount, "photo"),
  ].filter(Boolean);
  const contents = parts.length > 0 ? ` with its ${joinWithAnd(parts)}` : "";
  return `“${title}” is deleted for good${contents}. Any invoices, estimates, trips and expenses stay.`;
};

// A no-break space keeps each date of a list on one line.
const formatDates = (dates, maxCount, today) =>
  dates.slice(0, maxCount).map((date) => formatShortDate(date, today).replaceAll(" ", "\u00A0"));

const describeDates = (dates, today) => {
  const otherCount = dates.length - MAX_NAMED_DATE_COUNT;
  const texts = formatDates(dates, MAX_NAMED_DATE_COUNT, today);
  return joinWithAnd(otherCount > 0 ? [...texts, `${otherCount} more`] : texts);
};

// `summary` is a result of summarizeState.

/** For an occurrence on `date`. One from before a change of pattern names the date of that change. */
export const describeRecurrence = ({ pattern, patternChangeDate, endDate }, date, today) =>
  [
    describePattern(pattern),
    patternChangeDate &&
      date < patternChangeDate &&
      `from ${formatShortDate(patternChangeDate, today)}`,
    endDate && `until ${formatShortDate(endDate, today)}`,
  ]
    .filter(Boolean)
    .join(" ");

export const describeNextDates = ({ nextDates }, today) =>
  nextDates.length === 0
    ? "No more visits after this one."
    : `Next: ${joinDetails(...formatDates(nextDates, SHOWN_NEXT_DATE_COUNT, today))}`;

/** One sentence for each kind of job that the edit removes or does not reach. */
export const listEditEffects = ({ deletedDates, cancelledDates, lockedJobCount }, today) =>
  [
    deletedDates.length > 0 && `Removed: ${describeDates(deletedDates, today)}.`,
    cancelledDates.length > 0 &&
      `Cancelled, to keep notes, photos, costs or documents: ${describeDates(cancelledDates, today)}.`,
    lockedJobCount > 0 &&
      `Left unchanged: ${formatCount(lockedJobCount, "started or invoiced visit")}.`,
  ].filter(Boolean);

/** Adds to `message` the jobs that remain after the edit. `summary` is null for a single job. */
export const describeEditResult = ({ clock }, message, summary) => {
  const effects = summary ? listEditEffects({ ...summary, deletedDates: [] }, clock.getNow()) : [];
  return effects.length === 0 ? message : `${message}. ${effects.join(" ")}`;
};
