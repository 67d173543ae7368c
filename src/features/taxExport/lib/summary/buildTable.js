import { formatMoney } from "../../../../helpers/money.js";

/** The label of a column that only a US summary has. */
export const LINE_COLUMN = "Schedule C";

export const formatLine = (line) => (line.startsWith("Part") ? line : `Line ${line}`);

/**
 * A table section for printBrandedPdf. `columns` maps each label to its width in pixels, null for
 * the first. A row is an array of cells, in which a number is cents. A falsy row is omitted.
 */
export const buildTable = ({ region, currency }, table) => {
  const { heading, columns, rows, totalRow, trailingRow } = table;
  const omittedIndex = region.usesIrsRules ? -1 : Object.keys(columns).indexOf(LINE_COLUMN);
  const isIncluded = (_, index) => index !== omittedIndex;
  const formatCell = (cell) => (typeof cell === "number" ? formatMoney(cell, currency) : cell);
  return {
    type: "table",
    heading,
    isKeptTogether: true,
    columns: Object.entries(columns)
      .filter(isIncluded)
      .map(([label, width]) => ({ label, width })),
    rows: [...rows, totalRow, trailingRow].filter(Boolean).map((row) => ({
      cells: row.filter(isIncluded).map(formatCell),
      isStrong: row === totalRow,
    })),
  };
};
