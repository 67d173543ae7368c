import { formatMoney } from "../../../helpers/money.js";
import { sumBy } from "../../../helpers/numbers.js";
import { formatDueDate } from "./describeInvoice.js";

// The paragraphs that reminders and statements share.

// A text travels in a URL, and must stay readable.
const MAX_LISTED_INVOICE_COUNT = 12;

/** One line for each of `invoices`, with its balance and due date. */
export const formatInvoiceLines = (invoices, { currency }, today) => {
  const otherInvoices = invoices.slice(MAX_LISTED_INVOICE_COUNT);
  const otherCents = sumBy(otherInvoices, ({ balanceCents }) => balanceCents);
  const lines = invoices
    .slice(0, MAX_LISTED_INVOICE_COUNT)
    .map(
      (invoice) =>
        `${invoice.number}: ${formatMoney(invoice.balanceCents, currency)}, due ${formatDueDate(invoice, today)}`,
    );
  if (otherCents > 0)
    lines.push(`${otherInvoices.length} more: ${formatMoney(otherCents, currency)}`);
  return lines.join("\n");
};

export const formatHowToPay = ({ paymentInstructions, paymentLink }) =>
  [
    paymentInstructions && `How to pay: ${paymentInstructions}`,
    paymentLink && `Pay online: ${paymentLink}`,
  ]
    .filter(Boolean)
    .join("\n") || "To arrange payment, just reply to this message.";
