import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { upsertPayment } from "../lib/paymentRules.js";
import { paymentSchema } from "../lib/paymentSchema.js";
import { issueInvoiceRow } from "./invoiceRows.js";
import { requireInvoice, writeInvoice } from "./invoiceStore.js";

export const buildPayment = ({ clock, crypto }, invoice, values) => ({
  id: crypto.createId(),
  invoiceId: invoice.id,
  clientId: invoice.clientId,
  addedTipCents: 0,
  writeOffCents: 0,
  // createdAt is the order of entry, which must persist across a clock that was set back.
  createdAt: Math.max(clock.getNow(), (invoice.payments.at(-1)?.createdAt ?? 0) + 1),
  ...values,
});

/** Returns `{ payment, invoice }`. */
export const requirePayment = async (executor, paymentId) => {
  const row = await executor.getFirst("SELECT * FROM payments WHERE id = ?", [paymentId]);
  const payment = requireRecord(row, "payment", paymentId);
  return { payment, invoice: await requireInvoice(executor, payment.invoiceId) };
};

/**
 * Records a payment and returns its id. A draft is issued first. An amount above the balance
 * throws OVERPAYMENT unless `input.overpayment` is "credit" or "tip".
 */
export const insertPayment = async (services, transaction, invoiceId, input) => {
  const { overpayment, ...values } = parseInput(paymentSchema, input);
  const invoice = await issueInvoiceRow(services, transaction, invoiceId);
  const payment = buildPayment(services, invoice, values);
  await writeInvoice(transaction, invoice, upsertPayment(invoice, payment, overpayment));
  return payment.id;
};
