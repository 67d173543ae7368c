import { requireRecord } from "../../../helpers/errors.js";
import parseDocumentRow from "../../pricing/api/parseDocumentRow.js";
import { compareAllocations } from "../lib/account/ledger.js";
import { getEventCents } from "../lib/describePaymentEvent.js";
import { settleInvoice } from "../lib/settleInvoice.js";
import { assertAddedJobsBillable, writeInvoiceJobs } from "./invoiceJobRows.js";

// The second term adds the payments and refunds that changed only the invoice's credit.
const PAYMENT_EVENTS_SQL = `
  SELECT event.*, method, paidDate, note, payments.amountCents AS paymentCents,
    iif(payments.invoiceId = (SELECT id FROM invoices WHERE id = ? AND status != 'void'), creditCents + (
      SELECT coalesce(sum(funding.amountCents), 0)
      FROM paymentAllocations AS funding CROSS JOIN payments AS refund ON refund.id = refundId
      WHERE funding.paymentId = payments.id AND funding.kind = 'credit'
        AND refund.invoiceId = payments.invoiceId), 0) AS overpaidCents
  FROM (SELECT paymentId, kind, date, sequenceNo, amountCents, taxCents, tipCents
        FROM paymentAllocations WHERE invoiceId = ?
        UNION ALL SELECT id, iif(amountCents > 0, 'payment', 'refund'), paidDate, createdAt + rowid, 0, 0, 0
        FROM payments WHERE invoiceId = ?
          AND id NOT IN (SELECT paymentId FROM paymentAllocations WHERE invoiceId = ?)) AS event
  CROSS JOIN payments ON id = paymentId`;

/**
 * The parsed row, or null. `payments` holds its dated events, oldest first: `amountCents` is this
 * invoice's part of the `paymentCents` that were received, and `overpaidCents` the further part that
 * it shows as credit or has refunded.
 */
export const readInvoice = async (executor, id) => {
  const [row, events] = await Promise.all([
    executor.getFirst("SELECT * FROM invoices WHERE id = ?", [id]),
    executor.getAll(PAYMENT_EVENTS_SQL, [id, id, id, id]),
  ]);
  if (!row) return null;
  const payments = events.filter((event) => getEventCents(event) !== 0);
  return { ...parseDocumentRow(row), payments: payments.sort(compareAllocations) };
};

export const requireInvoice = async (executor, invoiceId) =>
  requireRecord(await readInvoice(executor, invoiceId), "invoice", invoiceId);

export const buildInvoiceRow = (invoice) => {
  const { lines, parties, payments, ...columns } = invoice;
  return {
    ...columns,
    linesJson: JSON.stringify(lines),
    partiesJson: parties && JSON.stringify(parties),
  };
};

/** Inserts `row`, or updates the columns that differ from `previousRow`. */
export const writeRow = async (transaction, table, previousRow, row) => {
  if (!previousRow) {
    await transaction.insertRow(table, row);
    return;
  }
  const changes = Object.entries(row).filter(([column, value]) => value !== previousRow[column]);
  if (changes.length > 0) await transaction.updateRow(table, row.id, Object.fromEntries(changes));
};

/**
 * The only writer of an invoice's totals, status and job links. It settles `nextInvoice`, writes what
 * differs from `previousInvoice` (null for a new one), and returns the settled invoice. A change to
 * what an issued invoice owes goes through writeInvoiceChanges.
 */
export const writeInvoice = async (transaction, previousInvoice, nextInvoice) => {
  const invoice = settleInvoice(nextInvoice);
  const previousRow = previousInvoice && buildInvoiceRow(previousInvoice);
  await assertAddedJobsBillable(transaction, previousInvoice, invoice);
  await writeRow(transaction, "invoices", previousRow, buildInvoiceRow(invoice));
  await writeInvoiceJobs(transaction, previousInvoice, invoice);
  return invoice;
};
