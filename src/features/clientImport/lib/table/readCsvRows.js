import Papa from "papaparse";
import { MAX_COLUMN_COUNT, MAX_NON_CLIENT_ROW_COUNT } from "../../constants.js";
import { createFileError, validateColumnCount, validateRowCount } from "../fileErrors.js";
import { hasContactCell } from "./cells.js";
import findHeaderRow from "./findHeaderRow.js";

// Papa reads a quote as syntax only right after the delimiter, so ", " is a delimiter of its own.
const DELIMITERS = [",", ";", "\t", "|", ", ", "; ", " | ", ":", "~", "^"];
const SAMPLE_LENGTH = 100_000;
export const SAMPLE_ROW_COUNT = 30;
const MIN_BATCH_ROW_COUNT = 500;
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
  const { index: headerIndex, roleCount } = findHeaderRow(rows);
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
  return {
    delimiter,
    score,
    isClientTable: columnCount > 1 && (roleCount > 1 || contactRowCount > 0),
  };
};

const detectDelimiter = (text) => {
  const sample = text.slice(0, SAMPLE_LENGTH);
  // Tab is always tried: where it is absent, it reads the file as a single column.
  return DELIMITERS.filter((delimiter) => delimiter === "\t" || sample.includes(delimiter))
    .map((delimiter) => evaluateDelimiter(sample, delimiter))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
};

function* splitRows(text, delimiter) {
  const rows = [];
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
      if (row.length > MAX_COLUMN_COUNT) validateColumnCount(row.findLastIndex(Boolean) + 1);
      const cells = trimCells(row);
      rowCount++;
      if (cells.some(Boolean)) rows.push({ rowNumber: rowCount, cells });
    }
    validateRowCount(
      Math.max(rows.length - MAX_NON_CLIENT_ROW_COUNT, rowCount - MAX_GRID_ROW_COUNT),
    );
    offset = meta.truncated ? offset + meta.cursor : text.length;
  }
  return rows;
}

/** The task that returns `[{ rowNumber, cells }]` for the rows that are not empty. */
export function* readCsvRows(text) {
  // Excel's "sep=;" line is not a row.
  const csvText = text.replace(/^"?sep=.+\n/i, "");
  return yield* splitRows(csvText, detectDelimiter(csvText).delimiter);
}

/**
 * A spreadsheet that opens a CSV with the wrong separator puts each line in one cell. This task
 * splits such `rows` again, and returns any others as they are.
 */
export function* splitSingleColumn(rows) {
  if (rows.some(({ cells }) => cells.findLastIndex(Boolean) > 0)) return rows;
  const lines = [];
  for (const { rowNumber, cells } of rows) lines[rowNumber - 1] = cells[0];
  const text = lines.join("\n");
  const { delimiter, isClientTable } = detectDelimiter(text);
  return isClientTable ? yield* splitRows(text, delimiter) : rows;
}
