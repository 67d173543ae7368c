import { formatLongDate } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { MAX_AMOUNT_CENTS } from "../../../helpers/limits.js";
import { formatMoney } from "../../../helpers/money.js";
import { MAX_TOTAL_MESSAGE } from "../../pricing/lib/pricingSchema.js";
import { assertNotVoid, getCreditCents } from "./invoiceStatus.js";
import { settleInvoice, sortPaymentsByDate } from "./settleInvoice.js";

// Each exported function takes a settled invoice and returns the next one, or throws.

const formatAmount = (invoice, cents) => formatMoney(cents, invoice.parties.business.currency);

const findPayment = (invoice, paymentId) => invoice.payments.find(({ id }) => id === paymentId);

const mergePayment = (invoice, payment) =>
  findPayment(invoice, payment.id)
    ? invoice.payments.map((other) => (other.id === payment.id ? payment : other))
    : [...invoice.payments, payment];

// Rejects a history in which, on some date, more was refunded than had been paid.
const applyChanges = (invoice, changes, field) => {
  assertNotVoid(invoice);
  let netCents = 0;
  for (const { amountCents, paidDate } of sortPaymentsByDate(changes.payments)) {
    netCents += amountCents;
    if (netCents >= 0) continue;
    throw new AppError("REFUND_EXCEEDS_PAID", `netCents (${netCents}) is negative on ${paidDate}`, {
      userMessage: `The refund on ${formatLongDate(paidDate)} would be more than was paid by then.${field ? "" : " Delete that refund first."}`,
      field,
    });
  }
  return settleInvoice({ ...invoice, ...changes });
};

const addTip = (invoice, payment, addedTipCents) =>
  applyChanges(invoice, {
    tipCents: invoice.tipCents + addedTipCents,
    payments: mergePayment(invoice, { ...payment, addedTipCents }),
  });

/**
 * Adds `payment`, or replaces the one with its id. When that raises the invoice's credit,
 * `overpayment` must be "credit" or "tip".
 */
export const upsertPayment = (invoice, payment, overpayment) => {
  const previousPayment = findPayment(invoice, payment.id);
  if (previousPayment?.amountCents === payment.amountCents) {
    return applyChanges(invoice, { payments: mergePayment(invoice, payment) }, "paidDate");
  }

  const changes = {
    tipCents: invoice.tipCents - (previousPayment?.addedTipCents ?? 0),
    payments: mergePayment(invoice, { ...payment, addedTipCents: 0 }),
  };
  const nextInvoice = applyChanges(invoice, changes, "amountCents");
  const settledCents = nextInvoice.paidCents + nextInvoice.writeOffCents;
  if (settledCents > MAX_AMOUNT_CENTS) {
    const message = `settledCents (${settledCents}) exceeds ${MAX_AMOUNT_CENTS}`;
    throw new AppError("INVALID_INPUT", message, {
      userMessage: MAX_TOTAL_MESSAGE,
      field: "amountCents",
    });
  }

  const excessCents = getCreditCents(nextInvoice) - getCreditCents(invoice);
  if (excessCents <= 0 || overpayment === "credit") return nextInvoice;
  if (overpayment === "tip") return addTip(nextInvoice, payment, excessCents);
  const message = `amountCents (${payment.amountCents}) exceeds the balance by ${excessCents}`;
  throw new AppError("OVERPAYMENT", message, {
    userMessage: `That's ${formatAmount(invoice, excessCents)} more than the balance.`,
    field: "amountCents",
    details: { excessCents },
  });
};

/** Adds `refund`, a payment with a negative amount, or replaces the one with its id. */
export const upsertRefund = (invoice, refund) => {
  assertNotVoid(invoice);
  const previousCents = -(findPayment(invoice, refund.id)?.amountCents ?? 0);
  const increaseCents = -refund.amountCents - previousCents;
  if (increaseCents > invoice.paidCents) {
    const maxCents = invoice.paidCents + previousCents;
    const message = `amountCents (${-refund.amountCents}) exceeds the net paid (${maxCents})`;
    throw new AppError("REFUND_EXCEEDS_PAID", message, {
      userMessage: maxCents
        ? `You can refund at most ${formatAmount(invoice, maxCents)}.`
        : "There is nothing to refund.",
      field: "amountCents",
    });
  }
  const writeOffChangeCents =
    increaseCents > 0 ? Math.max(0, increaseCents - getCreditCents(invoice)) : increaseCents;
  const writeOffCents = Math.max(0, refund.writeOffCents + writeOffChangeCents);
  const payments = mergePayment(invoice, { ...refund, writeOffCents });
  return applyChanges(invoice, { payments }, "paidDate");
};

export const removePayment = (invoice, payment) =>
  applyChanges(invoice, {
    tipCents: invoice.tipCents - payment.addedTipCents,
    payments: invoice.payments.filter(({ id }) => id !== payment.id),
  });

/**
 * Takes up to `maxCents` of the invoice's credit out of its latest payments.
 * Returns `{ nextInvoice, movedPayments }`; each moved part keeps its date, method and note.
 */
export const withdrawCredit = (invoice, maxCents) => {
  let remainingCents = Math.min(maxCents, getCreditCents(invoice));
  const movedPaymentsById = new Map();
  for (const payment of sortPaymentsByDate(invoice.payments).reverse()) {
    const { id, method, paidDate, note } = payment;
    const amountCents = Math.min(remainingCents, payment.amountCents - payment.addedTipCents);
    if (amountCents <= 0) continue;
    movedPaymentsById.set(id, { amountCents, method, paidDate, note });
    remainingCents -= amountCents;
  }
  const payments = invoice.payments
    .map((payment) => ({
      ...payment,
      amountCents: payment.amountCents - (movedPaymentsById.get(payment.id)?.amountCents ?? 0),
    }))
    .filter(({ amountCents }) => amountCents !== 0);
  return {
    nextInvoice: applyChanges(invoice, { payments }),
    movedPayments: [...movedPaymentsById.values()].reverse(),
  };
};

/** Reverses withdrawCredit: merges `movedPayment` into the payment that it was split from. */
export const restoreCredit = (invoice, movedPayment) => {
  const originalPayment = invoice.payments.findLast(
    ({ amountCents, method, paidDate }) =>
      amountCents > 0 && method === movedPayment.method && paidDate === movedPayment.paidDate,
  );
  const payment = originalPayment
    ? { ...originalPayment, amountCents: originalPayment.amountCents + movedPayment.amountCents }
    : movedPayment;
  return applyChanges(invoice, { payments: mergePayment(invoice, payment) });
};
