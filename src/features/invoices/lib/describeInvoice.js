import { countDaysBetween, formatShortDate } from "../../../helpers/dates.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import { getDisplayStatus } from "./invoiceStatus.js";

export const formatOverdueDays = ({ dueDate }, today) =>
  `${formatCount(countDaysBetween(dueDate, today), "day")} late`;

export const formatDueDate = ({ dueDate }, today) =>
  dueDate === today ? "today" : formatShortDate(dueDate, today);

/** The detail of a list row, whose amount is the balance while there is one: "9 days late". */
export const describeProgress = (invoice, today, formatAmount) => {
  const displayStatus = getDisplayStatus(invoice, today);
  const { balanceCents, paidCents, writeOffCents, totalCents } = invoice;
  const totalText = balanceCents < totalCents && `${formatAmount(totalCents)} total`;
  if (displayStatus === "draft") return "Not issued yet";
  if (displayStatus === "overdue") return joinDetails(formatOverdueDays(invoice, today), totalText);
  if (balanceCents > 0) return totalText || `Due ${formatDueDate(invoice, today)}`;
  if (invoice.creditCents > 0) return `${formatAmount(invoice.creditCents)} credit`;
  if (displayStatus === "written_off") return `${formatAmount(paidCents)} paid`;
  if (writeOffCents > 0) return paidCents > 0 ? "Partly refunded" : "Refunded";
  return formatShortDate(invoice.issueDate, today);
};

/** The date line of the invoice screen: "Due Jan 18". */
export const describeDates = (invoice, today) => {
  const dueText = `Due ${formatDueDate(invoice, today)}`;
  if (invoice.status === "draft") return dueText;
  if (invoice.displayStatus === "overdue")
    return joinDetails(dueText, formatOverdueDays(invoice, today));
  const issueText = `Issued ${formatShortDate(invoice.issueDate, today)}`;
  return joinDetails(issueText, invoice.balanceCents > 0 && dueText);
};
