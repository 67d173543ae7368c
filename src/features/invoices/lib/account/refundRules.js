import { formatLongDate } from "../../../../helpers/dates.js";
import { AppError } from "../../../../helpers/errors.js";
import { formatMoney } from "../../../../helpers/money.js";
import { sumBy } from "../../../../helpers/numbers.js";
import {
  addAllocation,
  allocateCredit,
  computeCreditCents,
  findById,
  listAllocations,
  removeAllocations,
  sumCents,
  upsertRecord,
} from "./ledger.js";

export const sumRefundedTipCents = (allocations) =>
  sumBy(allocations, ({ kind, tipCents }) => (kind === "refund" ? -tipCents : 0));

const createUnfundedError = ({ id, paidDate }, field) =>
  new AppError("REFUND_EXCEEDS_PAID", `The net paid is negative after refund "${id}"`, {
    userMessage: `The refund on ${formatLongDate(paidDate)} would be more than was paid by then.${field ? "" : " Delete that refund first."}`,
    field,
  });

/**
 * Adds `refund`, a payment with a negative amount, or replaces the one with its id. It returns the
 * credit that its invoice shows, and then what was paid. With no invoice it returns the credit
 * that none shows.
 */
export const upsertRefund = (previousAccount, refund, isTipRefund) => {
  const { id, invoiceId, amountCents, paidDate } = refund;
  const previousRefund = findById(previousAccount.payments, id);
  const [previousRow] = listAllocations(previousAccount, "paymentId", id);
  const wasTipRefund = Boolean(previousRow?.isTipRefund);
  const row = { sequenceNo: previousRow?.sequenceNo, isTipRefund: isTipRefund ?? wasTipRefund };
  let account = upsertRecord(previousAccount, "payments", refund);
  const hasSameFigures =
    previousRefund?.amountCents === amountCents && previousRefund.paidDate === paidDate;
  if (hasSameFigures && row.isTipRefund === wasTipRefund) return account;

  account = removeAllocations(
    account,
    ({ paymentId, refundId }) => paymentId === id || refundId === id,
  );
  const sources = account.payments.filter(
    (payment) => payment.amountCents > 0 && payment.invoiceId === invoiceId,
  );
  const paidCents = invoiceId
    ? Math.max(0, sumCents(listAllocations(account, "invoiceId", invoiceId)))
    : 0;
  const maxCents = paidCents + sumBy(sources, (payment) => computeCreditCents(account, payment));
  if (-amountCents > maxCents) {
    const message = `amountCents (${-amountCents}) exceeds the net paid (${maxCents})`;
    throw new AppError("REFUND_EXCEEDS_PAID", message, {
      userMessage: maxCents
        ? `You can refund at most ${formatMoney(maxCents, account.currency)}.`
        : "There is nothing to refund.",
      field: "amountCents",
    });
  }

  account = allocateCredit(account, {
    payments: sources.filter((payment) => payment.paidDate <= paidDate),
    target: { refundId: id },
    maxCents: -amountCents,
    date: paidDate,
  });
  const writeOffCents = -computeCreditCents(account, refund);
  if (writeOffCents > paidCents) throw createUnfundedError(refund, "paidDate");
  return addAllocation(account, {
    ...row,
    paymentId: id,
    invoiceId,
    kind: "refund",
    date: paidDate,
    amountCents: -writeOffCents,
    writeOffCents,
  });
};

// The refund's debt, plus the part of it that had not been received by its date.
const computeShortfallCents = (account, refundId) => {
  const refund = findById(account.payments, refundId);
  if (!refund) return 0;
  const isReceived = ({ kind, date }) => kind !== "return" && date <= refund.paidDate;
  const invoiceRows = listAllocations(account, "invoiceId", refund.invoiceId).filter(isReceived);
  const history = invoiceRows.slice(
    0,
    invoiceRows.findIndex((row) => row.paymentId === refundId) + 1,
  );
  const refundedCreditCents = (history.at(-1)?.amountCents ?? 0) - refund.amountCents;
  const fundedCents = sumCents(listAllocations(account, "refundId", refundId).filter(isReceived));
  return (
    Math.max(0, -sumCents(history)) +
    Math.max(0, refundedCreditCents - fundedCents) -
    refund.creditCents
  );
};

/** Rejects a change between two settled accounts that takes away money which was refunded. */
export const assertRefundsFunded = (previousAccount, account, field) => {
  const refund = account.payments.find(
    ({ id, amountCents }) =>
      amountCents < 0 &&
      computeShortfallCents(account, id) > computeShortfallCents(previousAccount, id),
  );
  if (refund) throw createUnfundedError(refund, field);
};
