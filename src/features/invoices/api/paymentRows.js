import { toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireClient } from "../../clients/api/clientRows.js";
import { listOpenParts } from "../lib/account/allocatePayment.js";
import { findById } from "../lib/account/ledger.js";
import { addPayment, applyCredit, spreadCredit } from "../lib/account/paymentRules.js";
import { assertRefundsFunded, upsertRefund } from "../lib/account/refundRules.js";
import { assertNotFuture, paymentSchema } from "../lib/paymentSchema.js";
import { readAccount, writeAccount } from "./accountStore.js";
import { issueInvoiceRow } from "./invoiceRows.js";
import { writeInvoice } from "./invoiceStore.js";
import writePaymentFee from "./writePaymentFee.js";

export const requirePayment = async (executor, id) =>
  requireRecord(
    await executor.getFirst("SELECT * FROM payments WHERE id = ?", [id]),
    "payment",
    id,
  );

/** The row of a new payment or refund, from parsed `values`. A future date is rejected. */
const buildPayment = ({ clock, crypto }, values) => {
  const { clientId, invoiceId = null, amountCents, method, paidDate, note } = values;
  const createdAt = clock.getNow();
  assertNotFuture(values, "paidDate", toLocalDate(createdAt));
  const id = crypto.createId();
  return { id, clientId, invoiceId, amountCents, method, paidDate, note, createdAt };
};

/**
 * Records a client's payment, as paymentSchema accepts it, and returns its id. It pays
 * `input.allocations`, else `input.invoiceId`, else every open invoice, oldest first. A remainder
 * throws OVERPAYMENT unless `input.overpayment` is "credit" or "tip".
 */
export const insertClientPayment = async (services, transaction, clientId, input) => {
  const { invoiceId } = input;
  const values = parseInput(paymentSchema, input);
  const payment = buildPayment(services, { ...values, clientId, invoiceId });
  await requireClient(transaction, clientId);
  const chosenParts = values.allocations ?? (invoiceId && [{ invoiceId }]);
  const invoiceIds = chosenParts?.map((part) => part.invoiceId);
  const account = await readAccount(transaction, { clientId, invoiceIds });
  const parts = chosenParts ?? listOpenParts(account);
  const nextAccount = spreadCredit(
    addPayment(account, payment, { ...values, parts }),
    values.isCreditUsed ? parts.filter(({ amountCents }) => !amountCents) : [],
    toLocalDate(payment.createdAt),
  );
  await writeAccount(transaction, account, nextAccount, payment.paidDate);
  if (values.feeCents > 0) await writePaymentFee(services, transaction, payment, values);
  return payment.id;
};

/**
 * insertClientPayment for one invoice. A draft is issued first. An invoice that is entered today
 * with an earlier first payment takes that payment's date as its issue date.
 */
export const insertPayment = async (services, transaction, invoiceId, input) => {
  const { paidDate } = parseInput(paymentSchema, input);
  const invoice = await issueInvoiceRow(services, transaction, invoiceId, paidDate);
  const isNew =
    invoice.issueDate === toLocalDate(services.clock.getNow()) && invoice.payments.length === 0;
  if (isNew && paidDate < invoice.issueDate) {
    await writeInvoice(transaction, invoice, { ...invoice, issueDate: paidDate });
  }
  return insertClientPayment(services, transaction, invoice.clientId, { ...input, invoiceId });
};

/** insertPayment for one or more invoices of a client, which it pays in that order. */
export const insertInvoicesPayment = async (services, transaction, invoiceIds, input) => {
  const { paidDate } = parseInput(paymentSchema, input);
  for (const invoiceId of invoiceIds)
    await issueInvoiceRow(services, transaction, invoiceId, paidDate);
  const allocations = invoiceIds.map((invoiceId) => ({ invoiceId }));
  return insertPayment(services, transaction, invoiceIds.at(-1), { ...input, allocations });
};

/**
 * Pays an invoice today from its client's credit, oldest first, and returns the cents used, which
 * can be 0. A draft is issued first. `limits` is `{ sourceInvoiceId?, maxCents? }`.
 */
export const applyClientCredit = async (services, transaction, invoiceId, limits) => {
  const { clientId, paidCents } = await issueInvoiceRow(services, transaction, invoiceId);
  const date = toLocalDate(services.clock.getNow());
  const account = await readAccount(transaction, { clientId, invoiceIds: [invoiceId] });
  const nextAccount = applyCredit(account, { ...limits, invoiceId, date });
  const { invoices } = await writeAccount(transaction, account, nextAccount, date);
  return findById(invoices, invoiceId).paidCents - paidCents;
};

/** Records a refund and returns its id. `owner` is `{ clientId, invoiceId? }`. */
export const insertRefund = async (services, transaction, owner, input) => {
  const values = parseInput(paymentSchema, input);
  const refund = buildPayment(services, { ...values, ...owner, amountCents: -values.amountCents });
  const account = await readAccount(transaction, { ...owner, invoiceIds: [refund.invoiceId] });
  const nextAccount = upsertRefund(account, refund, values.isTipRefund);
  const settledAccount = await writeAccount(transaction, account, nextAccount, refund.paidDate);
  assertRefundsFunded(account, settledAccount, "paidDate");
  return refund.id;
};
