import Big from "big.js";
import { roundCents } from "../../../helpers/money.js";
import { clampNumber, sumBy } from "../../../helpers/numbers.js";
import { computeTotals } from "../../pricing/lib/computeTotals.js";

/** Date order, with a day's refunds after its payments. Ties keep the order of entry. */
export const sortPaymentsByDate = (payments) =>
  [...payments].sort(
    (first, second) =>
      Date.parse(first.paidDate) - Date.parse(second.paidDate) ||
      Math.sign(second.amountCents) - Math.sign(first.amountCents),
  );

// Payments cover the bill first, then the tip. Each takes the change in the cumulative amounts.
const allocatePayments = (payments, { taxCents, tipCents, totalCents }) => {
  const billCents = totalCents - tipCents;
  const getCumulativeTax = (netCents) =>
    taxCents &&
    roundCents(new Big(taxCents).times(clampNumber(netCents, 0, billCents)).div(billCents));
  const getCumulativeTip = (netCents) => clampNumber(netCents - billCents, 0, tipCents);

  const allocations = new Map();
  let netCents = 0;
  let remainingTipCents = tipCents;
  for (const payment of sortPaymentsByDate(payments)) {
    const nextNetCents = netCents + payment.amountCents;
    // Lowering the invoice's tip also lowers what its payments added to it.
    const addedTipCents = Math.min(payment.addedTipCents, remainingTipCents);
    allocations.set(payment, {
      taxCents: getCumulativeTax(nextNetCents) - getCumulativeTax(netCents),
      tipCents: getCumulativeTip(nextNetCents) - getCumulativeTip(netCents),
      addedTipCents,
    });
    netCents = nextNetCents;
    remainingTipCents -= addedTipCents;
  }
  return payments.map((payment) => ({ ...payment, ...allocations.get(payment) }));
};

// What the refunds would write off if the payments were entered again as they are now.
const computeWriteOffLimit = (payments, totalCents) => {
  let netCents = 0;
  let writeOffCents = 0;
  for (const { amountCents } of payments) {
    const creditCents = Math.max(0, netCents + writeOffCents - totalCents);
    writeOffCents += Math.max(0, -amountCents - creditCents);
    netCents += amountCents;
  }
  return Math.min(writeOffCents, totalCents);
};

// A later correction can shrink a write-off, so that it does not turn into credit, but never grow
// it: when a check bounces after its duplicate was refunded, the client owes again.
const limitWriteOffs = (payments, totalCents) => {
  let remainingCents = computeWriteOffLimit(payments, totalCents);
  return payments.map((payment) => {
    const writeOffCents = Math.min(payment.writeOffCents, remainingCents);
    remainingCents -= writeOffCents;
    return { ...payment, writeOffCents };
  });
};

const getSettledStatus = (status, paidCents, balanceCents) => {
  if (status === "draft" || status === "void") return status;
  if (balanceCents <= 0) return "paid";
  return paidCents > 0 ? "partly_paid" : "issued";
};

/**
 * Returns `invoice` with every derived value: its totals, balance and status, and the tax and tip
 * of each payment. `invoice.payments` is in order of entry.
 */
export const settleInvoice = (invoice) => {
  const totals = computeTotals(invoice);
  const payments = limitWriteOffs(invoice.payments, totals.totalCents);
  const paidCents = sumBy(payments, (payment) => payment.amountCents);
  const refundWriteOffCents = sumBy(payments, (payment) => payment.writeOffCents);
  const unpaidCents =
    invoice.status === "void" ? 0 : totals.totalCents - paidCents - refundWriteOffCents;
  // A later payment or a lower total shrinks the write-off, so that it does not turn into credit.
  const balanceWriteOffCents = clampNumber(unpaidCents, 0, invoice.balanceWriteOffCents ?? 0);
  const balanceCents = unpaidCents - balanceWriteOffCents;
  return {
    ...invoice,
    ...totals,
    paidCents,
    writeOffCents: refundWriteOffCents + balanceWriteOffCents,
    balanceWriteOffCents,
    balanceCents,
    status: getSettledStatus(invoice.status, paidCents, balanceCents),
    payments: allocatePayments(payments, { ...totals, tipCents: invoice.tipCents }),
  };
};
