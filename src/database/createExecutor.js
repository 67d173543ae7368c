const BOOLEAN_COLUMN_PATTERN = /^(?:is|has)[A-Z]/;
const WRITTEN_TABLE_PATTERN = /\b(?:INTO|UPDATE(?:\s+OR\s+\w+)?|DELETE\s+FROM)\s+(?:\w+\.)?"?(\w+)/;
const IDENTIFIER_PATTERN = /^[A-Za-z]\w*$/;
const MAX_PARAMETER_COUNT = 32_766;
const MAX_ROWS_PER_INSERT = 500;

const encodeParams = (params = []) =>
  params.map((value) => (typeof value === "boolean" ? Number(value) : (value ?? null)));

const decodeRows = (rows) => {
  const columns = Object.keys(rows[0] ?? {}).filter((name) => BOOLEAN_COLUMN_PATTERN.test(name));
  for (const column of columns) {
    for (const row of rows) row[column] = Boolean(row[column]);
  }
  return rows;
};

export const quoteIdentifier = (identifier) => {
  if (IDENTIFIER_PATTERN.test(identifier)) return `"${identifier}"`;
  throw new Error(`identifier (${JSON.stringify(identifier)}) is not a table or column name`);
};

/**
 * Statement methods over a driver connection. Columns named `isX` or `hasX` are read as booleans.
 * `onWrite(table)` is called for each statement that changes a row.
 */
const createExecutor = (connection, onWrite) => {
  const getAll = async (sql, params) =>
    decodeRows(await connection.getAll(sql, encodeParams(params)));
  const getFirst = async (sql, params) => (await getAll(sql, params))[0] ?? null;

  /** Returns the count of changed rows. */
  const run = async (sql, params) => {
    const changeCount = await connection.run(sql, encodeParams(params));
    if (changeCount > 0) onWrite(WRITTEN_TABLE_PATTERN.exec(sql)?.[1]);
    return changeCount;
  };

  /** Every row must have the columns of the first. */
  const insertRows = async (table, rows) => {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]);
    const insertSql = `INSERT INTO ${quoteIdentifier(table)} (${columns.map(quoteIdentifier)})`;
    const rowSql = `(${columns.map(() => "?")})`;
    const batchSize = Math.min(
      MAX_ROWS_PER_INSERT,
      Math.floor(MAX_PARAMETER_COUNT / columns.length),
    );
    for (let offset = 0; offset < rows.length; offset += batchSize) {
      const batch = rows.slice(offset, offset + batchSize);
      await run(
        `${insertSql} VALUES ${batch.map(() => rowSql)}`,
        batch.flatMap((row) => columns.map((column) => row[column])),
      );
    }
  };

  return {
    getAll,
    getFirst,
    /** The first column of the first row, or null. */
    getValue: async (sql, params) => Object.values((await getFirst(sql, params)) ?? {})[0] ?? null,
    run,
    executeScript: (sql) => connection.executeScript(sql),
    insertRows,
    insertRow: (table, row) => insertRows(table, [row]),
    updateRow: (table, id, changes) => {
      const assignments = Object.keys(changes).map((column) => `${quoteIdentifier(column)} = ?`);
      return run(`UPDATE ${quoteIdentifier(table)} SET ${assignments} WHERE id = ?`, [
        ...Object.values(changes),
        id,
      ]);
    },
    deleteRow: (table, id) => run(`DELETE FROM ${quoteIdentifier(table)} WHERE id = ?`, [id]),
  };
};

export default createExecutor;
