import { requireRecord } from "../../../helpers/errors.js";
import { settleInvoice } from "../lib/settleInvoice.js";
import { assertAddedJobsBillable, writeInvoiceJobs } from "./invoiceJobRows.js";

/** The row with `lines`, `parties` (null for a draft) and `payments` in order of entry, or null. */
export const readInvoice = async (executor, invoiceId) => {
  const row = await executor.getFirst("SELECT * FROM invoices WHERE id = ?", [invoiceId]);
  if (!row) return null;
  const { linesJson, partiesJson, ...columns } = row;
  const payments = await executor.getAll(
    "SELECT * FROM payments WHERE invoiceId = ? ORDER BY createdAt, rowid",
    [invoiceId],
  );
  return { ...columns, lines: JSON.parse(linesJson), parties: JSON.parse(partiesJson), payments };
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

const writeRow = async (transaction, table, previousRow, row) => {
  if (!previousRow) {
    await transaction.insertRow(table, row);
    return;
  }
  const changes = Object.entries(row).filter(([column, value]) => value !== previousRow[column]);
  if (changes.length > 0) await transaction.updateRow(table, row.id, Object.fromEntries(changes));
};

const writePayments = async (transaction, previousPayments, payments) => {
  const remainingPaymentsById = new Map(previousPayments.map((payment) => [payment.id, payment]));
  for (const payment of payments) {
    await writeRow(transaction, "payments", remainingPaymentsById.get(payment.id), payment);
    remainingPaymentsById.delete(payment.id);
  }
  for (const paymentId of remainingPaymentsById.keys()) {
    await transaction.deleteRow("payments", paymentId);
  }
};

/**
 * The only writer of an invoice's totals, status, payments and job links. It settles `nextInvoice`,
 * writes what differs from `previousInvoice` (null for a new one), and returns the settled invoice.
 */
export const writeInvoice = async (transaction, previousInvoice, nextInvoice) => {
  const invoice = settleInvoice(nextInvoice);
  const previousRow = previousInvoice && buildInvoiceRow(previousInvoice);
  await assertAddedJobsBillable(transaction, previousInvoice, invoice);
  await writeRow(transaction, "invoices", previousRow, buildInvoiceRow(invoice));
  await writePayments(transaction, previousInvoice?.payments ?? [], invoice.payments);
  await writeInvoiceJobs(transaction, previousInvoice, invoice);
  return invoice;
};
