import { buildSearchText } from "../../../helpers/searchText.js";

const PAGE_SIZE = 2_000;
// Version 1's import kept a client's further contact details in these lines of its notes.
const EXTRA_VALUE_PATTERN = /(?<=^(?:Other (?:phone|email|address)|Phone): ).+/gm;

const SEARCHED_COLUMNS = {
  clients: "name, phone, email, address, notes",
  jobs: "title, coalesce(address, startedAddress)",
  savedLineItems: "description",
};

// Version 1 removed the spaces between words, so "anna" matched "Dan Nash".
const convertRows = async (transaction) => {
  for (const [table, columnsSql] of Object.entries(SEARCHED_COLUMNS)) {
    const maxRowId = await transaction.getValue(`SELECT max(rowid) FROM ${table}`);
    for (let lastRowId = 0; lastRowId < maxRowId; lastRowId += PAGE_SIZE) {
      const rows = await transaction.getAll(
        `SELECT rowid, ${columnsSql} FROM ${table} WHERE rowid > ? AND rowid <= ?`,
        [lastRowId, lastRowId + PAGE_SIZE],
      );
      const updates = rows.map(({ rowid, notes, ...values }) => [
        rowid,
        buildSearchText(...Object.values(values), ...(notes?.match(EXTRA_VALUE_PATTERN) ?? [])),
      ]);
      await transaction.run(
        `UPDATE ${table} SET searchText = value ->> 1 FROM json_each(?)
         WHERE ${table}.rowid = value ->> 0`,
        [JSON.stringify(updates)],
      );
    }
  }
};

export default { tablesSql: "", convertRows };
