import { clientFormSchema, clientSchema } from "../../clients/lib/clientSchema.js";
import { NAME_ROLES } from "../constants.js";
import { buildClientValues, parseClientValues } from "./clientValues.js";
import { createFileError } from "./fileErrors.js";
import { runTaskSync, visitItems } from "./incrementalTasks.js";
import { readTextTable } from "./readClientFile.js";
import createRowReader from "./table/createRowReader.js";
import { buildExcerpt } from "./words.js";

export const hasNameColumn = ({ columns }) =>
  columns === null || columns.some(({ role }) => NAME_ROLES.includes(role));

/**
 * The task that returns `entries`, `[{ rowNumber, client, isArchived }]`, and `skippedRows`,
 * `[{ rowNumber, reason, excerpt }]`. `countryCode` is the business's.
 */
export function* convertRows({ columns, rows }, countryCode) {
  const readRow = columns ? createRowReader(columns) : (row) => row;
  const convertRow = (row) => {
    const { record, values, reason } = row.reason ? row : readRow(row);
    if (reason) return { reason };
    return values
      ? parseClientValues(values, clientFormSchema)
      : parseClientValues(buildClientValues(record, countryCode), clientSchema);
  };
  const entries = [];
  const skippedRows = [];
  yield* visitItems(rows, (row) => {
    const { rowNumber, cells } = row;
    const { client, isArchived, reason } = convertRow(row);
    if (client) {
      entries.push({ rowNumber, client, isArchived });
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
  const table = runTaskSync(readTextTable(text));
  if (!hasNameColumn(table)) {
    throw createFileError(
      "No column has a name role",
      "No column holds names. Put a heading such as “Name” above them.",
    );
  }
  const { entries, skippedRows } = runTaskSync(convertRows(table));
  return { clients: entries.map(({ client }) => client), skippedRows };
};
