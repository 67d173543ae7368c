import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { CLIENT_NUMBER_HEADER } from "../../clientExport/lib/exportColumns.js";
import {
  createFileError,
  decodeText,
  validateByteCount,
  validateTextFormat,
} from "./fileErrors.js";
import { runTask, visitItems } from "./incrementalTasks.js";
import readWorkbook from "./readWorkbook.js";
import buildTable from "./table/buildTable.js";
import { readCsvRows } from "./table/readCsvRows.js";
import { isVCardText, readVCards } from "./vCard/readVCards.js";

// A table is `{ format, columns, rows }`. `columns` is null unless `format` is "spreadsheet".

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// Byte order marks, zero-width spaces, direction marks and the DOS end-of-file character.
const INVISIBLE_CHARACTER_PATTERN =
  /[\ufeff\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\x1a]/g;

const normalizeText = (text) =>
  /[^\n -~]/.test(text)
    ? text
        .replace(INVISIBLE_CHARACTER_PATTERN, "")
        .replace(/\r\r?\n|\r/g, "\n")
        .replace(/[\u00a0\u202f]/g, " ")
        .normalize()
    : text;

const createEmptyFileError = () =>
  createFileError("The file has no data rows", "There are no clients in this file.");

/** The task that returns the table of CSV or vCard text. */
export function* readTextTable(fileText) {
  validateByteCount(fileText.length);
  const ownText = fileText.replace(/^\ufeff/, "");
  const isExport = ownText.startsWith(CLIENT_NUMBER_HEADER);
  const text = isExport ? ownText.replace(/\r\n?/g, "\n") : normalizeText(fileText);
  if (!isExport) validateTextFormat(text);
  yield 0;
  const table = yield* isVCardText(text) ? readVCards(text) : buildTable(yield* readCsvRows(text));
  if (table.rows.length === 0) throw createEmptyFileError();
  return table;
}

const countRoles = ({ columns }) =>
  columns
    ? new Set(
        columns
          .filter(({ example, role }) => example && role !== "ignored")
          .map(({ role }) => role),
      ).size
    : Infinity;

function* readSheetTables(sheets) {
  const tables = [];
  for (const { name, grid } of sheets) {
    const rows = [];
    yield* visitItems(grid, (texts, index) => {
      const cells = texts.map((text) => normalizeText(text).trim());
      if (cells.some(Boolean)) rows.push({ rowNumber: index + 1, cells });
    });
    const table = yield* buildTable(rows);
    if (table.rows.length > 0) tables.push({ ...table, sheetName: name });
  }
  if (tables.length === 0) throw createEmptyFileError();
  return tables.sort((left, right) => countRoles(right) - countRoles(left));
}

/**
 * Resolves to the tables in the `bytes` of a file: one for each sheet of a workbook, with the most
 * likely client list first, and otherwise one. It reports `progress` up to `endFraction`.
 */
export const readFileTables = async (bytes, progress, endFraction) => {
  if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return [await runTask(readTextTable(decodeText(bytes)), progress, [0, endFraction])];
  }
  const sheets = await readWorkbook(bytes, createProgressReporter(progress, 0, endFraction / 2));
  return runTask(readSheetTables(sheets), progress, [endFraction / 2, endFraction]);
};
