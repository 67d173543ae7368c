import { buildLookupText } from "../../../helpers/lookupText.js";
import { buildSearchText } from "../../../helpers/searchText.js";

const PAGE_SIZE = 2_000;
// Version 1's import kept a client's further contact details in these lines of its notes.
const EXTRA_VALUE_PATTERNS = {
  phone: /(?<=^(?:Other phone|Phone): ).+/gm,
  email: /(?<=^Other email: ).+/gm,
  address: /(?<=^Other address: ).+/gm,
};

const buildClientTexts = (client) => {
  const [phones, emails, addresses] = Object.entries(EXTRA_VALUE_PATTERNS).map(([field, pattern]) =>
    [client[field], ...(client.notes?.match(pattern) ?? [])].filter(Boolean),
  );
  return {
    searchText: buildSearchText(client.name, ...phones, ...emails, ...addresses),
    lookupText: buildLookupText({ name: client.name, phones, emails }),
  };
};

const buildRowTexts = (values) => ({ searchText: buildSearchText(...Object.values(values)) });

const CONVERSIONS = [
  ["clients", "name, phone, email, address, notes", buildClientTexts],
  ["jobs", "title, coalesce(address, startedAddress)", buildRowTexts],
  ["savedLineItems", "description", buildRowTexts],
];

// Version 1 removed the spaces between words, so "anna" matched "Dan Nash".
const convertRows = async (transaction) => {
  for (const [table, columnsSql, buildTexts] of CONVERSIONS) {
    const maxRowId = await transaction.getValue(`SELECT max(rowid) FROM ${table}`);
    for (let lastRowId = 0; lastRowId < maxRowId; lastRowId += PAGE_SIZE) {
      const rows = await transaction.getAll(
        `SELECT rowid, ${columnsSql} FROM ${table} WHERE rowid > ? AND rowid <= ?`,
        [lastRowId, lastRowId + PAGE_SIZE],
      );
      if (rows.length === 0) continue;
      const updates = rows.map(({ rowid, ...values }) => [rowid, buildTexts(values)]);
      const assignments = Object.keys(updates[0][1]).map(
        (column) => `${column} = value ->> '$[1].${column}'`,
      );
      await transaction.run(
        `UPDATE ${table} SET ${assignments} FROM json_each(?) WHERE ${table}.rowid = value ->> 0`,
        [JSON.stringify(updates)],
      );
    }
  }
};

export default { tablesSql: "", convertRows };
