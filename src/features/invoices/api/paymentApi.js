import { toLocalDate } from "../../../helpers/dates.js";
import { AppError, requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { listOpenParts } from "../lib/account/allocatePayment.js";
import { findById } from "../lib/account/ledger.js";
import {
  editPayment,
  removePayment,
  returnPayment,
  spreadCredit,
  undoCreditUse,
  undoReturn,
} from "../lib/account/paymentRules.js";
import { assertRefundsFunded, upsertRefund } from "../lib/account/refundRules.js";
import { editSale, voidSale } from "../lib/account/saleRules.js";
import { assertNotVoid } from "../lib/invoiceStatus.js";
import { assertNotFuture, paymentSchema, returnSchema } from "../lib/paymentSchema.js";
import { readAccount, writeAccount } from "./accountStore.js";
import { requireInvoice } from "./invoiceStore.js";
import { readPayment, readPaymentChoices } from "./paymentQueries.js";
import {
  applyClientCredit,
  insertClientPayment,
  insertPayment,
  insertRefund,
  requirePayment,
} from "./paymentRows.js";
import writePaymentFee, { readFee } from "./writePaymentFee.js";

/** Calls `callback({ transaction, account, payment, today, saveAccount })` in a transaction. */
const runPaymentTransaction = ({ database, clock }, paymentId, callback) =>
  database.runTransaction(async (transaction) => {
    const payment = await requirePayment(transaction, paymentId);
    const { clientId, invoiceId } = payment;
    const account = await readAccount(transaction, {
      clientId,
      paymentId,
      invoiceIds: [invoiceId],
    });
    const today = toLocalDate(clock.getNow());
    const saveAccount = (nextAccount) => writeAccount(transaction, account, nextAccount, today);
    await callback({ transaction, account, payment, today, saveAccount });
  });

const assertNotReturned = ({ id, returnedDate }) => {
  if (!returnedDate) return;
  throw new AppError("PAYMENT_RETURNED", `Payment "${id}" has returnedDate ${returnedDate}`, {
    userMessage: "This payment is marked as returned. Undo that first.",
  });
};

const paymentApi = {
  getPayment: ({ database }, paymentId) => readPayment(database, paymentId),

  /** `request` is `{ clientId, paymentId? }`. */
  getPaymentChoices: ({ database }, request) => readPaymentChoices(database, request),

  recordPayment: (services, invoiceId, input) =>
    services.database.runTransaction((transaction) =>
      insertPayment(services, transaction, invoiceId, input),
    ),

  recordClientPayment: (services, clientId, input) =>
    services.database.runTransaction((transaction) =>
      insertClientPayment(services, transaction, clientId, input),
    ),

  /** `input.amountCents` is positive; the stored payment is negative. Resolves to its id. */
  recordRefund: (services, invoiceId, input) =>
    services.database.runTransaction(async (transaction) => {
      const { clientId } = await requireInvoice(transaction, invoiceId);
      return insertRefund(services, transaction, { clientId, invoiceId }, input);
    }),

  /** recordRefund from the credit of a payment, which needs no invoice. */
  refundCredit: (services, paymentId, input) =>
    services.database.runTransaction(async (transaction) => {
      const { clientId, invoiceId } = await requirePayment(transaction, paymentId);
      return insertRefund(services, transaction, { clientId, invoiceId }, input);
    }),

  /** Edits a payment or a refund. Omitted fields keep their values. */
  updatePayment: (services, paymentId, input) =>
    runPaymentTransaction(services, paymentId, async (context) => {
      const { transaction, account, payment, today, saveAccount } = context;
      const { amountCents, method, paidDate, note, feeCents, ...options } = parseInput(
        paymentSchema,
        {
          ...payment,
          amountCents: Math.abs(payment.amountCents),
          feeCents: (await readFee(transaction, paymentId))?.amountCents,
          ...input,
        },
      );
      const isRefund = payment.amountCents < 0;
      const isRedated = paidDate !== payment.paidDate;
      const nextPayment = {
        ...payment,
        method,
        paidDate,
        note,
        amountCents: isRefund ? -amountCents : amountCents,
      };
      assertNotReturned(payment);
      if (isRedated) assertNotFuture(nextPayment, "paidDate", today);
      const settledAccount = await saveAccount(
        isRefund
          ? upsertRefund(account, nextPayment, options.isTipRefund)
          : editPayment(editSale(account, payment, nextPayment), nextPayment, options),
      );
      assertRefundsFunded(account, settledAccount, isRedated ? "paidDate" : "amountCents");
      if (!isRefund)
        await writePaymentFee(services, transaction, nextPayment, { feeCents, isRedated });
    }),

  /** Deletes a payment or a refund, with its allocations and its fee, and voids its sale. */
  deletePayment: (services, paymentId) =>
    runPaymentTransaction(services, paymentId, async ({ account, payment, saveAccount }) =>
      assertRefundsFunded(
        account,
        await saveAccount(removePayment(voidSale(account, payment), payment)),
      ),
    ),

  /** Reverses a payment on `input.returnedDate`. Its refunds and its fee stay. */
  markReturned: (services, paymentId, input) =>
    runPaymentTransaction(services, paymentId, ({ account, payment, today, saveAccount }) => {
      const values = parseInput(returnSchema, input);
      requireRecord(payment.amountCents > 0, "payment", paymentId);
      assertNotReturned(payment);
      assertNotFuture(values, "returnedDate", today);
      return saveAccount(returnPayment(account, payment, values.returnedDate));
    }),

  undoReturn: (services, paymentId) =>
    runPaymentTransaction(services, paymentId, ({ account, payment, saveAccount }) =>
      saveAccount(undoReturn(account, payment)),
    ),

  /** applyClientCredit, which must use some credit. */
  applyCredit: (services, invoiceId, sourceInvoiceId) =>
    services.database.runTransaction(async (transaction) => {
      const cents = await applyClientCredit(services, transaction, invoiceId, { sourceInvoiceId });
      if (cents > 0) return cents;
      const { balanceCents } = await requireInvoice(transaction, invoiceId);
      throw new AppError(
        "NO_CREDIT_TO_APPLY",
        `balanceCents is ${balanceCents}; no credit applies`,
        {
          userMessage:
            balanceCents > 0 ? "This client has no credit." : "Nothing is owed on this invoice.",
        },
      );
    }),

  /** Pays the client's open invoices, oldest first, from their credit. */
  spreadCredit: ({ database, clock }, clientId) =>
    database.runTransaction(async (transaction) => {
      const today = toLocalDate(clock.getNow());
      const account = await readAccount(transaction, { clientId });
      await writeAccount(
        transaction,
        account,
        spreadCredit(account, listOpenParts(account), today),
        today,
      );
    }),

  /** Deletes the uses of a payment's credit on one invoice, so that it is credit again. */
  undoCreditUse: (services, paymentId, invoiceId) =>
    runPaymentTransaction(services, paymentId, async ({ account, payment, saveAccount }) => {
      assertNotReturned(payment);
      assertNotVoid(requireRecord(findById(account.invoices, invoiceId), "invoice", invoiceId));
      assertRefundsFunded(account, await saveAccount(undoCreditUse(account, payment, invoiceId)));
    }),
};

export default paymentApi;
