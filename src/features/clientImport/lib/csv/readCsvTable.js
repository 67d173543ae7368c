import { validateRowCount } from "../fileErrors.js";
import { hasContactCell } from "./cells.js";
import createHeaderTracker from "./createHeaderTracker.js";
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

/** The task that returns `{ columns, rows }`. A row is `{ rowNumber, cells, reason? }`. */
export default function* readCsvTable(text) {
  // Excel's "sep=;" line is not a row.
  const csvText = text.replace(/^"?sep=.+\n/i, "");
  const { delimiter, headerIndex, headers, isHeaderKnown, columnCount } = detectCsvLayout(csvText);
  const rows = [];
  const dataRows = [];
  // A report repeats its title on every page.
  const titleTexts = new Set();
  const tracker = createHeaderTracker(headers);
  let nextRowIndex = 0;

  const isTitleRow = (cells) =>
    headerIndex === -1
      ? dataRows.length === 0 && cells.length === 1 && columnCount > 1
      : titleTexts.size > 0 && titleTexts.has(cells.join(""));

  yield* visitCsvRows(csvText, delimiter, (cells, rowNumber) => {
    const rowIndex = nextRowIndex++;
    const skipRow = (reason) => rows.push({ rowNumber, cells, reason });
    if (rowIndex < headerIndex) {
      if (hasContactCell(cells)) skipRow("It's above the column headings.");
      else titleTexts.add(cells.join(""));
    } else if (rowIndex === headerIndex) {
      if (!isHeaderKnown) skipRow("It looks like the column headings.");
    } else if (tracker.isHeaderRow(cells)) {
      tracker.applyHeaderRow(cells);
    } else if (isReportLine(cells)) {
      skipRow("It's a total, date or remark, not a client.");
    } else if (isTitleRow(cells)) {
      skipRow("It looks like a title.");
    } else {
      const row = { rowNumber, cells: tracker.alignCells(cells) };
      rows.push(row);
      validateRowCount(dataRows.push(row));
    }
  });

  const maxCellCount = dataRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const allHeaders = headerIndex === -1 ? Array(maxCellCount).fill("") : tracker.headers;
  return { columns: inferColumns(allHeaders, dataRows), rows };
}
