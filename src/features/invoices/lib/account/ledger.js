import { getMaxDate } from "../../../../helpers/dates.js";
import { sumBy } from "../../../../helpers/numbers.js";

// An `account` is the part of a client's records that one action can change:
// `{ clientId, currency, invoices, payments, allocations, writeOffs }`. Its allocations each name
// an invoice or a refund; the rows of a payment's credit are derived when it is written.

export const EMPTY_ALLOCATION = {
  invoiceId: null,
  refundId: null,
  sequenceNo: 0,
  taxCents: 0,
  tipCents: 0,
  taxableCents: 0,
  addedTipCents: 0,
  writeOffCents: 0,
  isTipRefund: false,
};

export const sumCents = (rows, field = "amountCents") => sumBy(rows, (row) => row[field]);

export const findById = (rows, id) => rows.find((row) => row.id === id);

/** Orders by date, and then by entry. */
export const compareAllocations = (first, second) =>
  Date.parse(first.date) - Date.parse(second.date) || first.sequenceNo - second.sequenceNo;

/** The allocations whose `field` is `id`, oldest first. */
export const listAllocations = ({ allocations }, field, id) =>
  allocations.filter((allocation) => allocation[field] === id).sort(compareAllocations);

/** Negative for a refund that no payment funds. */
export const computeCreditCents = (account, { id, amountCents, returnedDate }) =>
  (returnedDate ? 0 : amountCents) -
  sumCents(listAllocations(account, "paymentId", id)) +
  sumCents(listAllocations(account, "refundId", id));

/** What can still be allocated to `invoice`: its balance, and any balance that was written off. */
export const computePayableCents = (account, invoice) => {
  if (invoice.status === "void") return 0;
  const allocations = listAllocations(account, "invoiceId", invoice.id);
  return invoice.totalCents - sumCents(allocations) - sumCents(allocations, "writeOffCents");
};

/** Adds `row` to `account[collection]`, or replaces the one with its id. */
export const upsertRecord = (account, collection, row) => ({
  ...account,
  [collection]: findById(account[collection], row.id)
    ? account[collection].map((other) => (other.id === row.id ? row : other))
    : [...account[collection], row],
});

const shiftTips = (invoices, allocations, sign) =>
  invoices.map((invoice) => {
    const ownAllocations = allocations.filter(({ invoiceId }) => invoiceId === invoice.id);
    const cents = Math.max(sign * sumCents(ownAllocations, "addedTipCents"), -invoice.tipCents);
    if (cents === 0) return invoice;
    return {
      ...invoice,
      tipCents: invoice.tipCents + cents,
      totalCents: invoice.totalCents + cents,
    };
  });

/** Its `addedTipCents` joins the invoice's tip. An amount of 0 adds nothing. */
export const addAllocation = (account, values) => {
  if (values.amountCents === 0) return account;
  const { clientId, invoices, allocations } = account;
  const sequenceNo =
    values.sequenceNo ?? Math.max(0, ...allocations.map((row) => row.sequenceNo)) + 1;
  const allocation = { ...EMPTY_ALLOCATION, ...values, clientId, sequenceNo };
  return {
    ...account,
    invoices: shiftTips(invoices, [allocation], 1),
    allocations: [...allocations, allocation],
  };
};

/** The tips that the removed allocations added go with them. */
export const removeAllocations = (account, isRemoved) => ({
  ...account,
  invoices: shiftTips(account.invoices, account.allocations.filter(isRemoved), -1),
  allocations: account.allocations.filter((allocation) => !isRemoved(allocation)),
});

/**
 * Allocates up to `maxCents` of the credit of `payments`, in their order, to `target`, which is
 * `{ invoiceId }` or `{ refundId }`. No credit is used before the date on which it was received.
 */
export const allocateCredit = (account, { payments, target, maxCents, date }) => {
  let remainingCents = maxCents;
  return payments.reduce((nextAccount, payment) => {
    const amountCents = Math.min(remainingCents, computeCreditCents(nextAccount, payment));
    if (amountCents <= 0) return nextAccount;
    remainingCents -= amountCents;
    return addAllocation(nextAccount, {
      ...target,
      paymentId: payment.id,
      kind: "credit",
      date: getMaxDate(date, payment.paidDate),
      amountCents,
    });
  }, account);
};

/** Funds each refund that is a debt from the credit of `payments`. */
export const coverDebts = (account, payments, date) =>
  account.payments
    .filter(({ amountCents }) => amountCents < 0)
    .reduce(
      (nextAccount, refund) =>
        allocateCredit(nextAccount, {
          payments,
          target: { refundId: refund.id },
          maxCents: -computeCreditCents(nextAccount, refund),
          date: getMaxDate(date, refund.paidDate),
        }),
      account,
    );

/** The stored rows of `payment`: its allocations, and each event's change of its credit. */
export const buildAllocationRows = (account, payment) => {
  const { id: paymentId, clientId, amountCents, paidDate, returnedDate } = payment;
  const allocations = listAllocations(account, "paymentId", paymentId);
  const creditRowsByEvent = {};
  const addCredit = (kind, date, cents) => {
    const emptyRow = { ...EMPTY_ALLOCATION, paymentId, clientId, kind, date, amountCents: 0 };
    (creditRowsByEvent[kind + date] ??= emptyRow).amountCents += cents;
  };
  addCredit(amountCents > 0 ? "payment" : "refund", paidDate, amountCents);
  if (returnedDate) addCredit("return", returnedDate, -amountCents);
  for (const row of allocations) addCredit(row.kind, row.date, -row.amountCents);
  return [
    ...allocations,
    ...Object.values(creditRowsByEvent).filter((row) => row.amountCents !== 0),
  ];
};
