import { getMaxDate } from "../../../../helpers/dates.js";
import { AppError, requireRecord } from "../../../../helpers/errors.js";
import { MAX_AMOUNT_CENTS } from "../../../../helpers/limits.js";
import { formatMoney } from "../../../../helpers/money.js";
import { sumBy } from "../../../../helpers/numbers.js";
import { MAX_TOTAL_MESSAGE } from "../../../pricing/lib/pricingSchema.js";
import { isInvoiceOpen } from "../invoiceStatus.js";
import {
  addAllocation,
  computeCreditCents,
  computePayableCents,
  findById,
  sumCents,
  upsertRecord,
} from "./ledger.js";
import spreadAmount from "./spreadAmount.js";

/** A part for each open invoice of the account that `parts` lacks, oldest first. */
export const listOpenParts = (account, parts = []) =>
  account.invoices
    .filter(
      (invoice) => isInvoiceOpen(invoice) && !parts.some((part) => part.invoiceId === invoice.id),
    )
    .map(({ id, balanceCents }) => ({ invoiceId: id, maxCents: balanceCents }));

const createPartError = (index, amountCents, maxCents, userMessage) =>
  new AppError("INVALID_ALLOCATION", `amountCents (${amountCents}) exceeds ${maxCents}`, {
    userMessage,
    field: `allocations.${index}.amountCents`,
  });

// Adds `invoice` and `maxCents` to each part, and rejects a chosen amount that is too large.
const resolveParts = (account, parts, availableCents) => {
  let remainingCents = availableCents;
  return parts.map((part, index) => {
    const invoice = requireRecord(
      findById(account.invoices, part.invoiceId),
      "invoice",
      part.invoiceId,
    );
    const payableCents = Math.max(0, computePayableCents(account, invoice));
    if (part.amountCents > payableCents) {
      const userMessage = `Only ${formatMoney(payableCents, account.currency)} is owed.`;
      throw createPartError(index, part.amountCents, payableCents, userMessage);
    }
    if (part.amountCents > remainingCents) {
      const userMessage = `Only ${formatMoney(remainingCents, account.currency)} of the payment is left.`;
      throw createPartError(index, part.amountCents, remainingCents, userMessage);
    }
    remainingCents -= part.amountCents ?? 0;
    return {
      ...part,
      invoice,
      payableCents,
      maxCents: Math.min(payableCents, part.maxCents ?? Infinity),
    };
  });
};

const createOverpaymentError = (account, parts, excessCents, tipPart) => {
  const paidParts = parts.filter((part) => part.amountCents > 0 || part === tipPart);
  const otherParts = listOpenParts(account, parts);
  const isFullyPaid = parts.every((part) => part.amountCents >= part.maxCents);
  return new AppError("OVERPAYMENT", `amountCents exceeds its allocations by ${excessCents}`, {
    userMessage: `That's ${formatMoney(excessCents, account.currency)} more than ${isFullyPaid ? "the balance" : "the parts you chose"}.`,
    field: "amountCents",
    details: {
      excessCents,
      isTipAllowed: Boolean(tipPart),
      billCents: sumBy(paidParts, ({ invoice }) => invoice.totalCents - invoice.tipCents),
      otherInvoiceCount: otherParts.length,
    },
  });
};

const assertTipWithinLimit = ({ totalCents }, tipCents) => {
  if (totalCents + tipCents <= MAX_AMOUNT_CENTS) return;
  const message = `totalCents (${totalCents}) plus tipCents (${tipCents}) exceeds ${MAX_AMOUNT_CENTS}`;
  throw new AppError("INVALID_INPUT", message, {
    userMessage: MAX_TOTAL_MESSAGE,
    field: "amountCents",
  });
};

// An edit that pays an invoice made after the payment uses credit, on that invoice's issue date.
const getCreditDate = ({ invoice, creditDate, sequenceNo }, { paidDate, createdAt }) => {
  const isLater = invoice.issuedAt > createdAt && invoice.issueDate > paidDate;
  return sequenceNo === undefined && isLater ? invoice.issueDate : creditDate;
};

/**
 * Allocates the credit of `payment` to `parts`: `[{ invoiceId, amountCents?, maxCents? }]`. A part
 * that replaces an allocation has its `sequenceNo`, and its `creditDate` if that was a use of credit.
 * When more than `allowedCreditCents` is left, `overpayment` must be "credit" or "tip".
 */
export const allocatePayment = (account, payment, options) => {
  const { parts: chosenParts, isEdit, isSpread, overpayment, allowedCreditCents = 0 } = options;
  const { id: paymentId, paidDate } = payment;
  const availableCents = computeCreditCents(account, payment);
  const allParts = [...chosenParts, ...(isSpread ? listOpenParts(account, chosenParts) : [])];
  const parts = spreadAmount(availableCents, resolveParts(account, allParts, availableCents));

  // The invoice that takes the tip or shows the credit.
  const isPaid = ({ invoice, amountCents, payableCents }) =>
    amountCents > 0 || (payableCents === 0 && invoice.status !== "void");
  const mainPart =
    parts.find((part) => part.invoiceId === payment.invoiceId && isPaid(part)) ??
    parts.findLast(isPaid);
  const tipPart = mainPart?.amountCents === mainPart?.payableCents ? mainPart : undefined;
  const excessCents = availableCents - sumCents(parts) - allowedCreditCents;
  const tipCents = excessCents > 0 && overpayment !== "credit" ? excessCents : 0;
  if (tipCents > 0) {
    if (overpayment !== "tip" || !tipPart) {
      throw createOverpaymentError(account, parts, excessCents, tipPart);
    }
    assertTipWithinLimit(tipPart.invoice, tipCents);
  }

  return parts.reduce(
    (nextAccount, part) => {
      const addedTipCents = part === tipPart ? tipCents : 0;
      const creditDate = isEdit && getCreditDate(part, payment);
      return addAllocation(nextAccount, {
        paymentId,
        invoiceId: part.invoiceId,
        kind: creditDate ? "credit" : "payment",
        date: getMaxDate(paidDate, creditDate),
        sequenceNo: part.sequenceNo,
        amountCents: part.amountCents + addedTipCents,
        addedTipCents,
      });
    },
    upsertRecord(account, "payments", { ...payment, invoiceId: mainPart?.invoiceId ?? null }),
  );
};
