import { removeDuplicates } from "../../../../helpers/arrays.js";
import { formatLongDate, getMaxDate } from "../../../../helpers/dates.js";
import { AppError, requireRecord } from "../../../../helpers/errors.js";
import { clampNumber } from "../../../../helpers/numbers.js";
import { allocatePayment } from "./allocatePayment.js";
import {
  addAllocation,
  allocateCredit,
  computePayableCents,
  coverDebts,
  findById,
  listAllocations,
  removeAllocations,
  sumCents,
  upsertRecord,
} from "./ledger.js";
import { sumRefundedTipCents } from "./refundRules.js";

// Each function takes an account and returns the next one for settleAccount, or throws.

/** Adds `payment`, which covers the client's debt first. `options` are those of allocatePayment. */
export const addPayment = (account, payment, options) =>
  allocatePayment(
    coverDebts(upsertRecord(account, "payments", payment), [payment], payment.paidDate),
    payment,
    options,
  );

/** Removes a payment or a refund. */
export const removePayment = (account, { id }) => ({
  ...removeAllocations(account, (row) => row.paymentId === id || row.refundId === id),
  payments: account.payments.filter((payment) => payment.id !== id),
});

// The parts that allocate `payment` as it is now. A use of its credit keeps its date, and never grows.
const listCurrentParts = (account, payment) => {
  const allocations = listAllocations(account, "paymentId", payment.id);
  const sources = [...allocations, payment].filter(({ invoiceId }) => invoiceId);
  return removeDuplicates(sources, ({ invoiceId }) => invoiceId).map(
    ({ invoiceId, kind, date, sequenceNo }) => ({
      invoiceId,
      sequenceNo,
      ...(kind === "credit" && {
        creditDate: date,
        maxCents: sumCents(listAllocations({ allocations }, "invoiceId", invoiceId)),
      }),
    }),
  );
};

/** Replaces the payment with the id of `payment`. A new amount or `allocations` allocates it again. */
export const editPayment = (previousAccount, payment, { allocations, ...options }) => {
  const previousPayment = findById(previousAccount.payments, payment.id);
  const isOwn = ({ paymentId }) => paymentId === payment.id;
  const moveAllocation = (row) => {
    const date = getMaxDate(payment.paidDate, row.kind !== "payment" && row.date);
    return isOwn(row) && date !== row.date ? { ...row, date } : row;
  };
  const account = {
    ...upsertRecord(previousAccount, "payments", payment),
    allocations: previousAccount.allocations.map(moveAllocation),
  };
  if (!allocations && payment.amountCents === previousPayment.amountCents) return account;

  // The refunds that it funds stay funded, unless it is now too small for them.
  const fundedCents = sumCents(account.allocations.filter((row) => isOwn(row) && row.refundId));
  const isReplaced = (row) => isOwn(row) && (row.invoiceId || fundedCents > payment.amountCents);
  const currentParts = listCurrentParts(account, payment);
  const chosenParts = allocations?.map((part) => ({
    ...currentParts.find(({ invoiceId }) => invoiceId === part.invoiceId),
    ...part,
  }));
  return allocatePayment(removeAllocations(account, isReplaced), payment, {
    ...options,
    isEdit: true,
    parts: chosenParts ?? currentParts,
    allowedCreditCents: previousPayment.creditCents,
  });
};

// The tip that a returned payment added is not owed, unless it was refunded.
const computeRemovedTipCents = (account, invoiceId, allocations) => {
  const invoice = findById(account.invoices, invoiceId);
  if (!invoice || invoice.status === "void") return 0;
  const refundedCents = sumRefundedTipCents(listAllocations(account, "invoiceId", invoiceId));
  // A larger cut would overpay the invoice, and so trim the allocations of earlier days.
  const reopenedCents = computePayableCents(account, invoice) + sumCents(allocations);
  const maxCents = Math.min(invoice.tipCents - refundedCents, reopenedCents);
  return clampNumber(maxCents, 0, sumCents(allocations, "addedTipCents"));
};

/** Reverses all of `payment` on `returnedDate`. Its credit cannot have been used after that date. */
export const returnPayment = (previousAccount, payment, returnedDate) => {
  const { id: paymentId, paidDate } = payment;
  if (returnedDate < paidDate) {
    throw new AppError("INVALID_INPUT", `returnedDate (${returnedDate}) precedes ${paidDate}`, {
      userMessage: `It was paid on ${formatLongDate(paidDate)}. Pick that day or a later one.`,
      field: "returnedDate",
    });
  }
  const account = removeAllocations(
    upsertRecord(previousAccount, "payments", { ...payment, returnedDate }),
    (row) => row.paymentId === paymentId && row.date > returnedDate,
  );
  const allocations = listAllocations(account, "paymentId", paymentId);
  const getTargetId = ({ invoiceId, refundId }) => invoiceId ?? refundId;
  return removeDuplicates(allocations, getTargetId).reduce((nextAccount, target) => {
    const { invoiceId, refundId } = target;
    const rows = allocations.filter((row) => getTargetId(row) === getTargetId(target));
    return addAllocation(nextAccount, {
      paymentId,
      invoiceId,
      refundId,
      kind: "return",
      date: returnedDate,
      amountCents: -sumCents(rows),
      addedTipCents: -computeRemovedTipCents(account, invoiceId, rows),
    });
  }, account);
};

export const undoReturn = (account, payment) =>
  removeAllocations(
    upsertRecord(account, "payments", { ...payment, returnedDate: null }),
    ({ paymentId, kind }) => paymentId === payment.id && kind === "return",
  );

/** Pays an invoice from credit, oldest first. `sourceInvoiceId` limits it to that invoice's credit. */
export const applyCredit = (account, { invoiceId, sourceInvoiceId, maxCents = Infinity, date }) => {
  const invoice = requireRecord(findById(account.invoices, invoiceId), "invoice", invoiceId);
  return allocateCredit(account, {
    payments: account.payments.filter(
      (row) => !sourceInvoiceId || row.invoiceId === sourceInvoiceId,
    ),
    target: { invoiceId },
    maxCents: Math.min(
      maxCents,
      computePayableCents(account, invoice) - invoice.balanceWriteOffCents,
    ),
    date,
  });
};

/** Pays the invoices of `parts`, in order, from credit. A part of 0 is skipped. */
export const spreadCredit = (account, parts, date) =>
  parts
    .filter(({ amountCents }) => amountCents !== 0)
    .reduce((nextAccount, { invoiceId }) => applyCredit(nextAccount, { invoiceId, date }), account);

export const undoCreditUse = (account, payment, invoiceId) =>
  removeAllocations(
    account,
    (row) => row.paymentId === payment.id && row.invoiceId === invoiceId && row.kind === "credit",
  );
