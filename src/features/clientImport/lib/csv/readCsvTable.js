import { validateRowCount } from "../fileErrors.js";
import { hasContactCell } from "./cells.js";
import inferColumns from "./inferColumns.js";
import { detectCsvLayout, visitCsvRows } from "./readCsvRows.js";

const COUNTED_NOUN = "(?:rows?|records?|clients?|customers?|contacts?|results?|items?)";
const TOTAL_PATTERN = new RegExp(
  `^(?:(?:grand |sub-?)?totals?|sum|count)(?: ${COUNTED_NOUN})?[\\s:\\d,.()]*(?:${COUNTED_NOUN}\\)?)?$`,
  "i",
);
const REMARK_PATTERN = new RegExp(
  [
    "^(?:# |//|end of |page \\d|(?:source|notes?|filters?):|confidential$)",
    "^(?:report |data )?(?:generated|exported|printed|downloaded|prepared|created|(?:last )?updated)(?::| (?:on|at|by|from|with|\\d))",
    `^\\(?[\\d,]+ ${COUNTED_NOUN}\\b`,
    "\\b(?:19|20)\\d\\d\\b.{0,12}\\d:\\d\\d",
  ].join("|"),
  "i",
);

// A total, timestamp or page number that a report prints around its rows.
const isReportLine = (cells) => {
  const firstIndex = cells.findIndex(Boolean);
  const firstCell = cells[firstIndex];
  if (TOTAL_PATTERN.test(firstCell)) return /total/i.test(firstCell) || !hasContactCell(cells);
  return (
    REMARK_PATTERN.test(firstCell) &&
    !cells.slice(firstIndex + 1).some((cell) => /\p{L}{3}/u.test(cell)) &&
    !hasContactCell(cells)
  );
};

const toHeaderKey = (cell) => cell.toLowerCase();

/**
 * Follows header rows that recur, as where two exports were pasted together. A later header can
 * reorder the columns or add some, so `alignCells` moves cells to the columns of `headers`.
 */
const createHeaderTracker = (firstHeaders) => {
  const headers = [...firstHeaders];
  const headerKeys = new Set(headers.filter(Boolean).map(toHeaderKey));
  let sourceIndexes = null;

  const isHeaderRow = (cells) => {
    if (!headerKeys.has(toHeaderKey(cells.find(Boolean)))) return false;
    const knownCount = cells.filter((cell) => headerKeys.has(toHeaderKey(cell))).length;
    return knownCount >= Math.min(2, headerKeys.size) && !hasContactCell(cells);
  };

  const applyHeaderRow = (cells) => {
    const addedHeaders = cells.filter((cell) => cell && !headerKeys.has(toHeaderKey(cell)));
    headers.push(...addedHeaders);
    addedHeaders.forEach((header) => headerKeys.add(toHeaderKey(header)));
    const unusedKeys = cells.map(toHeaderKey);
    const indexes = headers.map((header) => {
      const index = unusedKeys.indexOf(toHeaderKey(header));
      if (index !== -1) unusedKeys[index] = null;
      return index;
    });
    sourceIndexes = indexes.every((sourceIndex, index) => sourceIndex === index) ? null : indexes;
  };

  const alignCells = (cells) => sourceIndexes?.map((index) => cells[index] ?? "") ?? cells;

  return { headers, isHeaderRow, applyHeaderRow, alignCells };
};

/** The task that returns `{ columns, rows }`. A row is `{ rowNumber, cells, reason? }`. */
export default function* readCsvTable(text) {
  // Excel's "sep=;" line is not a row.
  const csvText = text.replace(/^"?sep=.+\n/i, "");
  const { delimiter, headerIndex } = detectCsvLayout(csvText);
  const rows = [];
  const dataRows = [];
  let tracker = createHeaderTracker([]);
  let nextRowIndex = 0;

  yield* visitCsvRows(csvText, delimiter, (cells, rowNumber) => {
    const rowIndex = nextRowIndex++;
    if (rowIndex < headerIndex) {
      if (hasContactCell(cells))
        rows.push({ rowNumber, cells, reason: "It's above the column headings." });
    } else if (rowIndex === headerIndex) {
      tracker = createHeaderTracker(cells);
    } else if (tracker.isHeaderRow(cells)) {
      tracker.applyHeaderRow(cells);
    } else if (isReportLine(cells)) {
      rows.push({ rowNumber, cells, reason: "It's a total, date or remark, not a client." });
    } else {
      const row = { rowNumber, cells: tracker.alignCells(cells) };
      rows.push(row);
      validateRowCount(dataRows.push(row));
    }
  });

  const maxCellCount = dataRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const headers = headerIndex === -1 ? Array(maxCellCount).fill("") : tracker.headers;
  return { columns: inferColumns(headers, dataRows), rows };
}
