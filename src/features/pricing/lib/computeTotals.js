import Big from "big.js";
import { roundCents } from "../../../helpers/money.js";
import { sumBy } from "../../../helpers/numbers.js";

// A whole quantity needs no decimal arithmetic, which the editor would repeat on each keystroke.
export const computeLineCents = ({ qty, unitPriceCents }) =>
  Number.isInteger(qty) ? qty * unitPriceCents : roundCents(new Big(qty).times(unitPriceCents));

/** A percentage of `baseCents`, or an amount in cents, capped at `baseCents`. */
export const computePortionCents = (baseCents, type, value) =>
  Math.min(
    baseCents,
    type === "pct" ? roundCents(new Big(baseCents).times(value).div(100)) : value,
  );

/** Each printed amount is rounded half-up once, and the total is the sum of the printed amounts. */
export const computeTotals = ({
  lines,
  discountType = "pct",
  discountValue = 0,
  taxPct = 0,
  tipCents = 0,
}) => {
  const subtotalCents = sumBy(lines, computeLineCents);
  const taxableCents = sumBy(lines, (line) => (line.taxable ? computeLineCents(line) : 0));
  const discountCents = computePortionCents(subtotalCents, discountType, discountValue);
  // The only division comes last, so the taxable share of the discount is never rounded.
  const taxCents =
    taxableCents === 0
      ? 0
      : roundCents(
          new Big(taxableCents)
            .times(subtotalCents - discountCents)
            .times(taxPct)
            .div(new Big(subtotalCents).times(100)),
        );
  const totalCents = subtotalCents - discountCents + taxCents + tipCents;
  return { subtotalCents, discountCents, taxCents, totalCents };
};
