import Big from "big.js";
import { roundCents } from "../../../../helpers/money.js";
import { clampNumber } from "../../../../helpers/numbers.js";
import { computeTaxableCents } from "../settleInvoice.js";
import { sumCents } from "./ledger.js";

// A refund takes the bill before the tip, and a reversal takes back its own payment's tip.
const computeTipChange = (allocation, earlierAllocations) => {
  const { kind, paymentId, amountCents, isTipRefund } = allocation;
  if (kind === "payment" || kind === "credit") return 0;
  if (kind !== "refund") {
    const ownAllocations = earlierAllocations.filter((row) => row.paymentId === paymentId);
    return -sumCents(ownAllocations, "tipCents");
  }
  const paidTipCents = sumCents(earlierAllocations, "tipCents");
  const paidBillCents = isTipRefund ? 0 : Math.max(0, sumCents(earlierAllocations) - paidTipCents);
  return -clampNumber(-amountCents - paidBillCents, 0, paidTipCents);
};

/**
 * Sets the tax, tip and taxable sales of an invoice's `allocations`, which are in date order, from
 * `startIndex` on. Each takes the difference between the cumulative amount and the earlier rows.
 */
const splitAllocations = (invoice, allocations, startIndex) => {
  const billCents = invoice.totalCents - invoice.tipCents;
  const agreedTipCents = invoice.tipCents - sumCents(allocations, "addedTipCents");
  const taxableCents = computeTaxableCents(invoice);
  const rows = allocations.slice(0, startIndex);

  for (const allocation of allocations.slice(startIndex)) {
    const history = [...rows, { ...allocation, tipCents: computeTipChange(allocation, rows) }];
    const paidCents = sumCents(history);
    const refunds = history.filter(({ writeOffCents }) => writeOffCents > 0);
    const refundedBillCents = sumCents(refunds, "writeOffCents") + sumCents(refunds, "tipCents");
    // What exceeds the part of the bill that is still owed is tip.
    const paidTipCents = clampNumber(
      sumCents(history, "tipCents"),
      Math.max(0, paidCents - (billCents - refundedBillCents)),
      Math.max(0, Math.min(paidCents, agreedTipCents + sumCents(history, "addedTipCents"))),
    );
    const coveredCents = clampNumber(paidCents - paidTipCents, 0, billCents);
    const computeShare = (cents) =>
      coveredCents && roundCents(new Big(cents).times(coveredCents).div(billCents));
    rows.push({
      ...allocation,
      tipCents: paidTipCents - sumCents(rows, "tipCents"),
      taxCents: computeShare(invoice.taxCents) - sumCents(rows, "taxCents"),
      taxableCents: computeShare(taxableCents) - sumCents(rows, "taxableCents"),
    });
  }
  return rows;
};

export default splitAllocations;
