import { AppError } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import {
  removePayment,
  restoreCredit,
  upsertPayment,
  upsertRefund,
  withdrawCredit,
} from "../lib/paymentRules.js";
import { paymentSchema } from "../lib/paymentSchema.js";
import { HAS_BALANCE_SQL } from "./invoiceQueries.js";
import { issueInvoiceRow } from "./invoiceRows.js";
import { requireInvoice, writeInvoice } from "./invoiceStore.js";
import { buildPayment, insertPayment, requirePayment } from "./paymentRows.js";

const moveCredit = async (services, transaction, sourceInvoiceId, target) => {
  const source = await requireInvoice(transaction, sourceInvoiceId);
  const { nextInvoice, movedPayments } = withdrawCredit(source, target.balanceCents);
  await writeInvoice(transaction, source, nextInvoice);
  const nextTarget = movedPayments.reduce(
    (invoice, values) =>
      upsertPayment(invoice, buildPayment(services, invoice, { ...values, sourceInvoiceId })),
    target,
  );
  return writeInvoice(transaction, target, nextTarget);
};

const paymentApi = {
  recordPayment: (services, invoiceId, input) =>
    services.database.runTransaction((transaction) =>
      insertPayment(services, transaction, invoiceId, input),
    ),

  /** `input.amountCents` is positive; the stored payment is negative. Resolves to its id. */
  recordRefund: (services, invoiceId, input) =>
    services.database.runTransaction(async (transaction) => {
      const { overpayment, amountCents, ...values } = parseInput(paymentSchema, input);
      const invoice = await requireInvoice(transaction, invoiceId);
      const refund = buildPayment(services, invoice, { ...values, amountCents: -amountCents });
      await writeInvoice(transaction, invoice, upsertRefund(invoice, refund));
      return refund.id;
    }),

  /** Edits a payment or a refund. Omitted fields keep their values. */
  updatePayment: ({ database }, paymentId, input) =>
    database.runTransaction(async (transaction) => {
      const { payment, invoice } = await requirePayment(transaction, paymentId);
      const { overpayment, ...values } = parseInput(paymentSchema, {
        ...payment,
        amountCents: Math.abs(payment.amountCents),
        ...input,
      });
      const nextInvoice =
        payment.amountCents > 0
          ? upsertPayment(invoice, { ...payment, ...values }, overpayment)
          : upsertRefund(invoice, { ...payment, ...values, amountCents: -values.amountCents });
      await writeInvoice(transaction, invoice, nextInvoice);
    }),

  deletePayment: ({ database }, paymentId) =>
    database.runTransaction(async (transaction) => {
      const { payment, invoice } = await requirePayment(transaction, paymentId);
      await writeInvoice(transaction, invoice, removePayment(invoice, payment));
    }),

  /**
   * Moves the client's credit, oldest first, onto an invoice, up to its balance. A draft is issued
   * first. `sourceInvoiceId` limits it to that invoice's credit. Resolves to the cents moved.
   */
  applyCredit: (services, invoiceId, sourceInvoiceId) =>
    services.database.runTransaction(async (transaction) => {
      const invoice = await issueInvoiceRow(services, transaction, invoiceId);
      const sources = await transaction.getAll(
        `SELECT id FROM invoices WHERE clientId = ? AND ${HAS_BALANCE_SQL} AND balanceCents < 0
           AND id = coalesce(?, id)
         ORDER BY issuedAt`,
        [invoice.clientId, sourceInvoiceId],
      );
      let target = invoice;
      for (const { id } of sources) {
        if (target.balanceCents > 0) target = await moveCredit(services, transaction, id, target);
      }
      if (target !== invoice) return target.paidCents - invoice.paidCents;

      const message = `balanceCents is ${invoice.balanceCents} and ${sources.length} invoices hold credit`;
      throw new AppError("NO_CREDIT_TO_APPLY", message, {
        userMessage:
          invoice.balanceCents > 0
            ? "This client has no credit."
            : "Nothing is owed on this invoice.",
      });
    }),

  /** Undoes applyCredit for one payment, which becomes credit on its source invoice again. */
  returnCredit: (services, paymentId) =>
    services.database.runTransaction(async (transaction) => {
      const { payment, invoice } = await requirePayment(transaction, paymentId);
      const { amountCents, method, paidDate, note } = payment;
      const source = await requireInvoice(transaction, payment.sourceInvoiceId);
      const movedPayment = buildPayment(services, source, { amountCents, method, paidDate, note });
      await writeInvoice(transaction, invoice, removePayment(invoice, payment));
      await writeInvoice(transaction, source, restoreCredit(source, movedPayment));
    }),
};

export default paymentApi;
