import { clientFormSchema, clientSchema } from "../../clients/lib/clientSchema.js";
import { NAME_ROLES } from "../constants.js";
import { buildClientValues, parseClientValues } from "./clientValues.js";
import { createFileError } from "./fileErrors.js";
import { runTaskSync, visitItems } from "./incrementalTasks.js";
import { readTextTable } from "./readClientFile.js";
import { createClientMerger } from "./sites.js";
import createRowReader from "./table/createRowReader.js";
import { buildExcerpt } from "./words.js";

export const hasNameColumn = ({ columns }) =>
  columns === null || columns.some(({ role }) => NAME_ROLES.includes(role));

// A client's further properties can follow its row, with the name and contact cells left empty.
const isContinuation = (record) =>
  record.contactTexts.length === 0 &&
  NAME_ROLES.every((role) => !record[role]) &&
  record.addresses.some(({ streetLines, propertyName }) => streetLines[0] || propertyName);

/**
 * The task that returns `entries`, `[{ rowNumber, client, isArchived }]`, and `skippedRows`,
 * `[{ rowNumber, reason, excerpt }]`. `countryCode` is the business's.
 */
export function* convertRows({ columns, rows }, countryCode) {
  const readRow = columns ? createRowReader(columns) : (row) => row;
  const convertRow = ({ record, values, reason }) => {
    if (reason) return { reason };
    return values
      ? parseClientValues(values, clientFormSchema)
      : parseClientValues(buildClientValues(record, countryCode), clientSchema);
  };
  const entries = [];
  const skippedRows = [];
  const merger = createClientMerger(countryCode);
  let lastClientRowNumber;

  const mergeContinuation = (rowNumber, record) => {
    if (!columns || rowNumber !== lastClientRowNumber + 1 || !isContinuation(record)) return false;
    const target = entries.at(-1).client;
    const { client } = convertRow({ record: { ...record, fullName: target.name } });
    return client && merger.mergeClient(target, client);
  };

  yield* visitItems(rows, (row) => {
    const { rowNumber, cells } = row;
    const content = row.reason ? row : readRow(row);
    const { client, isArchived, reason } = convertRow(content);
    if (client) entries.push({ rowNumber, client, isArchived });
    if (client || (content.record && mergeContinuation(rowNumber, content.record))) {
      lastClientRowNumber = rowNumber;
    } else {
      const excerpt = buildExcerpt(cells.filter(Boolean).join(", "));
      skippedRows.push({ rowNumber, reason, excerpt });
    }
  });
  yield* merger.assignSites();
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
