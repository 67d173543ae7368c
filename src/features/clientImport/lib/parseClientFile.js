import { NAME_ROLES } from "../constants.js";
import { buildClient } from "./buildClient.js";
import createRowReader from "./csv/createRowReader.js";
import readCsvTable from "./csv/readCsvTable.js";
import { createFileError, validateByteCount, validateFileFormat } from "./fileErrors.js";
import { runTaskSync, visitItems } from "./incrementalTasks.js";
import { isVCardText, readVCards } from "./vCard/readVCards.js";
import { buildExcerpt } from "./words.js";

// Byte order marks, zero-width spaces, direction marks and the DOS end-of-file character.
const INVISIBLE_CHARACTER_PATTERN =
  /[\ufeff\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\x1a]/g;

/** The task that returns the table `{ columns, rows }`; `columns` is null for a vCard file. */
export function* readClientTable(fileText) {
  validateByteCount(fileText.length);
  validateFileFormat(fileText);
  const text = fileText
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(/\r\r?\n|\r/g, "\n")
    .replace(/[\u00a0\u202f]/g, " ")
    .normalize();
  yield 0;
  const table = yield* isVCardText(text) ? readVCards(text) : readCsvTable(text);
  if (table.rows.length === 0) {
    throw createFileError("The file has no data rows", "There are no clients in this file.");
  }
  return table;
}

export const hasNameColumn = ({ columns }) =>
  columns === null || columns.some(({ role }) => NAME_ROLES.includes(role));

/**
 * The task that returns `entries`, `[{ rowNumber, client, isArchived }]`, and `skippedRows`,
 * `[{ rowNumber, reason, excerpt }]`.
 */
export function* convertRows({ columns, rows }) {
  const readRow = columns ? createRowReader(columns) : (row) => row;
  const entries = [];
  const skippedRows = [];
  yield* visitItems(rows, (row) => {
    const { rowNumber, cells } = row;
    const { record, reason: rowReason } = row.reason ? row : readRow(row);
    const { client, reason } = rowReason ? { reason: rowReason } : buildClient(record);
    if (client) {
      entries.push({ rowNumber, client, isArchived: Boolean(record.isArchived) });
    } else {
      const excerpt = buildExcerpt(cells.filter(Boolean).join(", "));
      skippedRows.push({ rowNumber, reason, excerpt });
    }
  });
  return { entries, skippedRows };
}

/**
 * Reads CSV or vCard text in one call. Returns `{ clients, skippedRows }`, with duplicates
 * included, or throws INVALID_CLIENT_FILE.
 */
export const parseClientFile = (text) => {
  const table = runTaskSync(readClientTable(text));
  if (!hasNameColumn(table)) {
    throw createFileError(
      "No column has a name role",
      "No column holds names. Put a heading such as “Name” above them.",
    );
  }
  const { entries, skippedRows } = runTaskSync(convertRows(table));
  return { clients: entries.map(({ client }) => client), skippedRows };
};
