// SQLite itself converts rows to and from JSON, which avoids passing each value through the
// JavaScript interpreter and the native bridge.
import { quoteIdentifier } from "../../../database/createExecutor.js";
import { listTables } from "../../../database/migrations/replaceSchema.js";
import { EXCLUDED_TABLES } from "../constants.js";

const PAGE_ROW_COUNT = 1000;

export const listBackupTables = async (executor) =>
  (await listTables(executor)).filter((table) => !EXCLUDED_TABLES[table]);

export const countRows = (executor, tables) =>
  executor.getFirst(
    `SELECT ${tables.map(quoteIdentifier).map((table) => `(SELECT COUNT(*) FROM ${table}) AS ${table}`)}`,
  );

/** Awaits `onPage({ table, columns, rowsJson, rowCount })` for each page, in rowid order. */
export const readTablePages = async (transaction, table, onPage) => {
  const columnRows = await transaction.getAll("SELECT name FROM pragma_table_info(?)", [table]);
  const columns = columnRows.map(({ name }) => name);
  let page = { lastRowId: Number.MIN_SAFE_INTEGER };
  do {
    page = await transaction.getFirst(
      `SELECT json_group_array(json_array(${columns.map(quoteIdentifier)})) AS rowsJson,
         COUNT(*) AS rowCount, MAX(pageRowId) AS lastRowId
       FROM (SELECT rowid AS pageRowId, * FROM ${quoteIdentifier(table)}
             WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROW_COUNT})`,
      [page.lastRowId],
    );
    if (page.rowCount > 0) await onPage({ table, columns, ...page });
  } while (page.rowCount === PAGE_ROW_COUNT);
};

export const insertTablePage = (transaction, { table, columns, json }) =>
  transaction.run(
    `INSERT INTO ${quoteIdentifier(table)} (${columns.map(quoteIdentifier)})
     SELECT ${columns.map((column, index) => `value ->> ${index}`)} FROM json_each(?, '$.rows')`,
    [json],
  );

export const readDatabaseBytes = (executor) =>
  executor.getValue(
    `SELECT (page_count - freelist_count) * page_size
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );

/** A business is identified by the instant at which its profile was created. */
export const readBusinessId = (executor) =>
  executor.getValue("SELECT createdAt FROM businessProfile");
