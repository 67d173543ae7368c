export const listTables = async (executor) => {
  const rows = await executor.getAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  return rows.map(({ name }) => name);
};

/** `types` holds values of sqlite_schema.type, in the order in which to drop them. */
const dropSchemaObjects = async (transaction, types) => {
  const rows = await transaction.getAll(
    `SELECT sqlite_schema.type, name FROM json_each(?) CROSS JOIN sqlite_schema
     WHERE sqlite_schema.type = value AND name NOT LIKE 'sqlite%' ORDER BY key`,
    [JSON.stringify(types)],
  );
  await transaction.executeScript(rows.map(({ type, name }) => `DROP ${type} "${name}";`).join(""));
};

/**
 * Copies `old_<table>` into `table`, in the same order. A column of both tables keeps its values,
 * unless `expressions` gives the SQL for it.
 */
export const copyRows = async (transaction, table, expressions = {}) => {
  const commonColumns = await transaction.getAll(
    "SELECT name FROM pragma_table_info(?) INTERSECT SELECT name FROM pragma_table_info(?)",
    [table, `old_${table}`],
  );
  const values = {
    ...Object.fromEntries(commonColumns.map(({ name }) => [name, name])),
    ...expressions,
  };
  await transaction.executeScript(
    `INSERT INTO ${table} (${Object.keys(values)})
     SELECT ${Object.values(values)} FROM old_${table} NOT INDEXED`,
  );
};

/**
 * Rebuilds every table in the schema that `parts` declare. Foreign keys must be off. Until all rows
 * are converted, each previous table is readable as `old_<name>`, without its named indexes.
 *
 * A part has `tablesSql`, and optionally:
 * - `convertedTables`: previous tables that are not copied as they are;
 * - `convertRows(transaction)`: runs after all copies, in the order of `parts`;
 * - `indexesSql`: its indexes, views and triggers, which are created last.
 */
const replaceSchema = async (transaction, parts, reportProgress) => {
  const oldTables = await listTables(transaction);
  const convertedTables = parts.flatMap((part) => part.convertedTables ?? []);
  const executeForEach = (items, buildSql) =>
    transaction.executeScript(items.map(buildSql).join(""));

  const steps = [
    () => dropSchemaObjects(transaction, ["trigger", "view", "index"]),
    () => executeForEach(oldTables, (table) => `ALTER TABLE ${table} RENAME TO old_${table};`),
    () => executeForEach(parts, (part) => part.tablesSql),
    ...oldTables
      .filter((table) => !convertedTables.includes(table))
      .map((table) => () => copyRows(transaction, table)),
    ...parts.filter((part) => part.convertRows).map((part) => () => part.convertRows(transaction)),
    () => executeForEach(oldTables, (table) => `DROP TABLE old_${table};`),
    ...parts
      .filter((part) => part.indexesSql)
      .map((part) => () => transaction.executeScript(part.indexesSql)),
  ];
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    await reportProgress((index + 1) / steps.length);
  }
};

export default replaceSchema;
