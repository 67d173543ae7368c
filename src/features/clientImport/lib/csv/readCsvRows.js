import Papa from "papaparse";
import { createFileError, validateRowCount } from "../fileErrors.js";
import { hasContactCell } from "./cells.js";
import findHeaderRow from "./findHeaderRow.js";

// Papa reads a quote as syntax only right after the delimiter, so ", " is a delimiter of its own.
const DELIMITERS = [",", ";", "\t", "|", ", ", "; ", " | ", ":", "~", "^"];
const SAMPLE_LENGTH = 100_000;
const SAMPLE_ROW_COUNT = 30;
const MIN_BATCH_ROW_COUNT = 500;
const MAX_COLUMN_COUNT = 2_000;
// A spreadsheet can save every empty row of its grid, and none has more rows than this.
const MAX_GRID_ROW_COUNT = 2 ** 20;

const trimCells = (cells) => cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());

// Papa's own guess counts delimiters, which title rows and lists inside cells mislead.
const evaluateDelimiter = (sample, delimiter) => {
  const { data } = Papa.parse(sample, {
    delimiter,
    newline: "\n",
    preview: MIN_BATCH_ROW_COUNT,
    skipEmptyLines: "greedy",
  });
  const rows = data.slice(0, SAMPLE_ROW_COUNT).map(trimCells);
  const { index: headerIndex, headers, roleCount } = findHeaderRow(rows);
  const columnCount = (rows[headerIndex] ?? rows.find(hasContactCell) ?? rows[0])?.length;
  const isSplit = headerIndex !== -1 || columnCount > 1;
  const alignedRowCount = isSplit ? rows.filter((cells) => cells.length === columnCount).length : 0;
  const contactRowCount = rows.filter(hasContactCell).length;
  const unparsedQuoteCount = rows.filter((cells) => cells.some((cell) => cell[0] === '"')).length;
  // One recognized header needs no delimiter; each further one outweighs the rest.
  const score =
    Math.max(roleCount - 1, 0) * 4 * SAMPLE_ROW_COUNT +
    contactRowCount +
    alignedRowCount -
    2 * unparsedQuoteCount;
  return { delimiter, headerIndex, headers, isHeaderKnown: roleCount > 0, columnCount, score };
};

/**
 * Returns `{ delimiter, headerIndex, headers, isHeaderKnown, columnCount }`. `headerIndex` counts
 * the rows that are not empty, and is -1 when there is no header.
 */
export const detectCsvLayout = (text) => {
  const sample = text.slice(0, SAMPLE_LENGTH);
  // Tab is always tried: where it is absent, it reads the file as a single column.
  return DELIMITERS.filter((delimiter) => delimiter === "\t" || sample.includes(delimiter))
    .map((delimiter) => evaluateDelimiter(sample, delimiter))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
};

/** The task that calls `visitRow(cells, rowNumber)` for each row that is not empty. */
export function* visitCsvRows(text, delimiter, visitRow) {
  let rowCount = 0;
  for (let offset = 0; offset < text.length;) {
    yield offset / text.length;
    // Each batch copies the remaining text, so batches grow in a file with a million empty rows.
    const preview = Math.max(MIN_BATCH_ROW_COUNT, Math.ceil(rowCount / 10));
    const { data, errors, meta } = Papa.parse(text.slice(offset), {
      delimiter,
      newline: "\n",
      fastMode: false,
      preview,
    });
    if (errors.length > 0) {
      // An unbalanced quote joins the following rows into one cell, so no later row is reliable.
      const rowNumber = rowCount + errors[0].row + 1;
      throw createFileError(
        `${errors[0].message} at rowNumber (${rowNumber})`,
        `Row ${rowNumber} has a quotation mark (") out of place. Remove it, or export the file again.`,
      );
    }
    for (const row of data) {
      const cells = trimCells(row);
      rowCount++;
      if (cells.some(Boolean)) visitRow(cells, rowCount);
    }
    validateRowCount(rowCount - MAX_GRID_ROW_COUNT);
    offset = meta.truncated ? offset + meta.cursor : text.length;
  }
}
