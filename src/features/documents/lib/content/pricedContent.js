import { formatMoney } from "../../../../helpers/money.js";
import { computeLineCents } from "../../../pricing/lib/computeTotals.js";
import { formatQuantity } from "../../../pricing/lib/describeLine.js";
import { listDocumentTexts } from "../../../pricing/lib/documentTexts.js";
import { listTotalRows } from "../../../pricing/lib/totalRows.js";
import { getTaxRegion } from "../../../profile/lib/taxRegions.js";
import { splitDescription } from "../../../savedItems/lib/describeItem.js";

// Shared by invoices and estimates. The currency and the tax label come from the document's parties.

export const AMOUNT_COLUMN = { label: "Amount", width: 104 };
const LINE_COLUMNS = [
  { label: "Description" },
  { label: "Qty", width: 56 },
  { label: "Unit price", width: 104 },
  AMOUNT_COLUMN,
];

export const formatAmount = ({ parties }, cents) => formatMoney(cents, parties.business.currency);

export const buildAmountRow = (pricedDocument, label, cents) => ({
  label,
  amount: formatAmount(pricedDocument, cents),
});

export const buildAmountFact = (pricedDocument, label, cents) => {
  const value = formatAmount(pricedDocument, cents);
  // The column grows with the amount, which must not wrap.
  return { label, value, widthRatio: Math.max(0.8, value.length / 12) };
};

export const buildLinesSection = (pricedDocument) => ({
  type: "table",
  columns: LINE_COLUMNS,
  rows: pricedDocument.lines.map((line) => {
    const { title, detail } = splitDescription(line.description);
    return {
      cells: [
        pricedDocument.taxPct > 0 && !line.taxable ? `${title} (no tax)` : title,
        formatQuantity(line),
        formatAmount(pricedDocument, line.unitPriceCents),
        formatAmount(pricedDocument, computeLineCents(line)),
      ],
      detail,
    };
  }),
});

/** The notes and the terms. */
export const buildTextSections = (pricedDocument) =>
  listDocumentTexts(pricedDocument).map((section) => ({ type: "text", ...section }));

/** From the subtotal to the total. */
export const buildTotalRows = (pricedDocument) =>
  listTotalRows(pricedDocument, getTaxRegion(pricedDocument.parties.business).taxLabel).map(
    ({ label, amountCents }, index, rows) => ({
      ...buildAmountRow(pricedDocument, label, amountCents),
      isStrong: index === rows.length - 1,
    }),
  );
