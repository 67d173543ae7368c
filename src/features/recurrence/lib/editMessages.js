import { formatCount, joinWithAnd } from "../../../helpers/text.js";

/** Names what is deleted with `job`, a result of jobApi.getJob. */
export const describeJobDeletion = ({ title, checklistItems, photoCount, notes }) => {
  const parts = [
    checklistItems.length > 0 && "checklist",
    notes && "notes",
    photoCount > 0 && formatCount(photoCount, "photo"),
  ].filter(Boolean);
  const contents = parts.length > 0 ? ` with its ${joinWithAnd(parts)}` : "";
  return `“${title}” is deleted for good${contents}. Any invoices, estimates, trips and expenses stay.`;
};

/** Adds to `message` how many jobs a recurrence edit left unchanged. */
export const describeEditResult = (message, protectedJobCount) =>
  protectedJobCount === 0
    ? message
    : `${message}. Left unchanged: ${formatCount(protectedJobCount, "visit")} that you've worked on or cancelled.`;
