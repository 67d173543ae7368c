import { validateRowCount } from "../fileErrors.js";
import { visitItems } from "../incrementalTasks.js";
import { hasContactCell, isGroupLabel } from "./cells.js";
import createHeaderTracker from "./createHeaderTracker.js";
import findHeaderRow from "./findHeaderRow.js";
import inferColumns from "./inferColumns.js";
import { SAMPLE_ROW_COUNT, splitSingleColumn } from "./readCsvRows.js";
import { isExportHeaderRow, readExportedTable } from "./readExportedTable.js";
import { isInactiveStatus } from "./statuses.js";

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

const isUpperCase = (text) => text === text.toUpperCase() && text !== text.toLowerCase();

// One cell that is worded as a heading, or stands like one: directly above a fuller row, and after
// an empty row or in capitals under the header.
const isSectionRow = ([previousRow, { rowNumber, cells }, nextRow], isFirstRow) => {
  const index = cells.findIndex(Boolean);
  if (index !== cells.findLastIndex(Boolean)) return false;
  const text = cells[index];
  if (text.endsWith(":") || isGroupLabel(text)) return true;
  if (nextRow?.rowNumber !== rowNumber + 1 || nextRow.cells.filter(Boolean).length < 2)
    return false;
  return isFirstRow
    ? isUpperCase(text) && !isUpperCase(nextRow.cells[index] ?? "")
    : previousRow.rowNumber < rowNumber - 1;
};

/**
 * The task that returns the table of a spreadsheet's non-empty `fileRows`, `[{ rowNumber, cells }]`.
 * A row of the table that is no client has a `reason`.
 */
export default function* buildTable(fileRows) {
  if (isExportHeaderRow(fileRows[0])) return readExportedTable(fileRows);
  const sourceRows = yield* splitSingleColumn(fileRows);
  const sampleRows = sourceRows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells);
  const { index: headerIndex, headers, roleCount } = findHeaderRow(sampleRows);
  const rows = [];
  const dataRows = [];
  // A report repeats its title on every page.
  const titleTexts = new Set();
  const tracker = createHeaderTracker(headers);
  let isInInactiveSection = false;

  const isTitleRow = (cells) =>
    headerIndex === -1
      ? dataRows.length === 0 &&
        cells.filter(Boolean).length === 1 &&
        sampleRows.find(hasContactCell)?.length > 1
      : titleTexts.size > 0 && titleTexts.has(cells.join(""));

  yield* visitItems(sourceRows, (row, index) => {
    const { rowNumber, cells } = row;
    const skipRow = (reason) => rows.push({ rowNumber, cells, reason });
    if (index < headerIndex) {
      if (hasContactCell(cells)) skipRow("It's above the column headings.");
      else titleTexts.add(cells.join(""));
    } else if (index === headerIndex) {
      if (roleCount === 0) skipRow("It looks like the column headings.");
    } else if (tracker.isHeaderRow(cells)) {
      tracker.applyHeaderRow(cells);
    } else if (isReportLine(cells)) {
      skipRow("It's a total, date or remark, not a client.");
    } else if (
      isTitleRow(cells) ||
      isSectionRow([sourceRows[index - 1], row, sourceRows[index + 1]], dataRows.length === 0)
    ) {
      skipRow("It looks like a title or a section heading.");
      isInInactiveSection = isInactiveStatus(cells.join(""));
    } else {
      Object.assign(row, { cells: tracker.alignCells(cells), isInInactiveSection });
      rows.push(row);
      validateRowCount(dataRows.push(row));
    }
  });

  const maxCellCount = dataRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const allHeaders = headerIndex === -1 ? Array(maxCellCount).fill("") : tracker.headers;
  return { format: "spreadsheet", columns: inferColumns(allHeaders, dataRows), rows };
}
