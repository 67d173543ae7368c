import { formatNumber } from "../../../helpers/numbers.js";

/** "Deposit (25%)" for a percentage, and "Deposit" for an amount. */
export const formatPortionLabel = (label, type, value) =>
  type === "pct" ? `${label} (${formatNumber(value)}%)` : label;

/** The rows under a document's lines. The last one is the total, and a discount is negative. */
export const listTotalRows = (pricedDocument, taxLabel) => {
  const { subtotalCents, discountCents, taxCents, tipCents, totalCents } = pricedDocument;
  const { discountType, discountValue, taxPct, isTaxIncluded } = pricedDocument;
  const taxRateLabel = `${taxLabel} (${formatNumber(taxPct)}%)`;
  return [
    { label: "Subtotal", amountCents: subtotalCents },
    discountCents > 0 && {
      label: formatPortionLabel("Discount", discountType, discountValue),
      amountCents: -discountCents,
    },
    taxPct > 0 && {
      label: isTaxIncluded ? `${taxRateLabel} included` : taxRateLabel,
      amountCents: taxCents,
    },
    tipCents > 0 && { label: "Tip", amountCents: tipCents },
    { label: "Total", amountCents: totalCents },
  ].filter(Boolean);
};
