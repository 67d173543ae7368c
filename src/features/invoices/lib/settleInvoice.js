import Big from "big.js";
import { roundCents } from "../../../helpers/money.js";
import { sumBy } from "../../../helpers/numbers.js";
import { computeLineCents, computeTotals } from "../../pricing/lib/computeTotals.js";

/** The taxable lines less their share of the discount, without tax; 0 with no tax rate. */
export const computeTaxableCents = (invoice) => {
  const { lines, subtotalCents, discountCents, taxPct, taxCents, isTaxIncluded } = invoice;
  if (taxPct === 0 || subtotalCents === 0) return 0;
  const lineCents = new Big(sumBy(lines, (line) => (line.taxable ? computeLineCents(line) : 0)));
  const shareCents = roundCents(lineCents.times(subtotalCents - discountCents).div(subtotalCents));
  return isTaxIncluded ? shareCents - taxCents : shareCents;
};

const getSettledStatus = ({ status, paidCents }, balanceCents) => {
  if (status === "draft" || status === "void") return status;
  if (balanceCents <= 0) return "paid";
  return paidCents > 0 ? "partly_paid" : "issued";
};

/** Adds the totals, balance and status. `paidCents` and `writeOffCents` come from settleAccount. */
export const settleInvoice = (invoice) => {
  const { status, paidCents = 0, writeOffCents = 0 } = invoice;
  const totals = computeTotals(invoice);
  const balanceCents = status === "void" ? 0 : totals.totalCents - paidCents - writeOffCents;
  return { ...invoice, ...totals, balanceCents, status: getSettledStatus(invoice, balanceCents) };
};
