import Papa from "papaparse";
import { formatPlainAmount } from "../../../../helpers/money.js";

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";
// Where the list separator is a semicolon, Excel also starts a cell after each one.
const FORMULA_START_PATTERN = /(^|;)(?=[" ]*[=+\-@＝＋－＠])/g;
// After a tab, a spreadsheet reads these digits as text and keeps the zeros. Quotes do not.
const ZERO_PADDED_PATTERN = /^0\d+$/;

/**
 * User text as a one-line cell that a spreadsheet does not evaluate. Papa Parse's escapeFormulae
 * is not used: it misses multi-line text, and turns negative amounts into text.
 */
export const escapeText = (text) =>
  (text ?? "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .replace(FORMULA_START_PATTERN, "$1'")
    .replace(ZERO_PADDED_PATTERN, "\t$&");

/** UTF-8 bytes. `columns` maps each header to `getCell(record)`; a falsy value omits the column. */
export const encodeCsv = (columns, records) => {
  const headers = Object.keys(columns).filter((header) => columns[header]);
  const rows = records.map((record) => headers.map((header) => columns[header](record)));
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows])}\r\n`);
};

export const createTextColumn = (field) => (record) => escapeText(record[field]);
export const createAmountColumn = (field) => (record) => formatPlainAmount(record[field]);
