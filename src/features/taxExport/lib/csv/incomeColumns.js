import { formatPlainAmount } from "../../../../helpers/money.js";
import {
  INVOICE_STATUS_CONFIG,
  PAYMENT_EVENTS,
  PAYMENT_METHOD_LABELS,
} from "../../../invoices/constants.js";
import { getSettlementStatus, isFullyRefunded } from "../../../invoices/lib/invoiceStatus.js";
import { computeTaxableCents } from "../../../invoices/lib/settleInvoice.js";
import { createAmountColumn, createTextColumn, escapeText } from "./encodeCsv.js";

const formatInvoiceStatus = (invoice) =>
  isFullyRefunded(invoice) ? "Refunded" : INVOICE_STATUS_CONFIG[getSettlementStatus(invoice)].label;

export const buildInvoiceColumns = ({ region }) => ({
  Invoice: createTextColumn("number"),
  "Issue date": ({ issueDate }) => issueDate,
  "Due date": ({ dueDate }) => dueDate,
  Client: createTextColumn("clientName"),
  Status: formatInvoiceStatus,
  Subtotal: createAmountColumn("subtotalCents"),
  Discount: createAmountColumn("discountCents"),
  "Taxable amount": (invoice) =>
    formatPlainAmount(computeTaxableCents({ ...invoice, lines: JSON.parse(invoice.linesJson) })),
  [`${region.taxLabel} %`]: ({ taxPct }) => taxPct,
  [region.taxLabel]: createAmountColumn("taxCents"),
  "Prices include tax": ({ isTaxIncluded }) => (isTaxIncluded ? "Yes" : "No"),
  Tip: createAmountColumn("tipCents"),
  Total: createAmountColumn("totalCents"),
  "Paid to date": ({ paidCents, creditCents }) => formatPlainAmount(paidCents + creditCents),
  "Refunded and not owed": (invoice) =>
    formatPlainAmount(invoice.writeOffCents - invoice.balanceWriteOffCents),
  "Written off": createAmountColumn("balanceWriteOffCents"),
  Balance: ({ balanceCents, creditCents }) => formatPlainAmount(balanceCents - creditCents),
});

const formatNote = ({ kind, paymentCents, paidDate, note }) =>
  kind === "payment" || kind === "refund"
    ? escapeText(note)
    : `${paymentCents > 0 ? "Payment" : "Refund"} of ${formatPlainAmount(Math.abs(paymentCents))} on ${paidDate}.`;

export const buildPaymentColumns = ({ region }) => ({
  Date: ({ date }) => date,
  Type: ({ kind }) => PAYMENT_EVENTS[kind].label,
  Invoice: createTextColumn("number"),
  Client: createTextColumn("clientName"),
  Method: ({ method }) => PAYMENT_METHOD_LABELS[method],
  Amount: createAmountColumn("amountCents"),
  [region.taxLabel]: createAmountColumn("taxCents"),
  "Gross receipts": ({ amountCents, taxCents }) => formatPlainAmount(amountCents - taxCents),
  "Tip included": createAmountColumn("tipCents"),
  Note: formatNote,
  "Applied to invoices": createAmountColumn("allocatedCents"),
  "Taxable sales": createAmountColumn("taxableCents"),
});
