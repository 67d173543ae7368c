import { formatShortDateTime, formatTime, toLocalDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { PROBLEM_KINDS } from "../constants.js";

/** "Damage · Found at 10:34 AM", or "Damage · Found Jan 6, 10:34 AM" on another day. */
export const describeProblem = ({ kind, createdAt }, today) =>
  joinDetails(
    PROBLEM_KINDS[kind].label,
    toLocalDate(createdAt) === today
      ? `Found at ${formatTime(createdAt)}`
      : `Found ${formatShortDateTime(createdAt, today)}`,
  );

/** "Other" alone would not tell a recipient what the picture is. */
export const getProblemTitle = ({ kind }) =>
  kind === "other" ? "Problem" : PROBLEM_KINDS[kind].label;
