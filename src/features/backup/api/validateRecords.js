import { quoteIdentifier } from "../../../database/createExecutor.js";
import {
  assertForeignKeys,
  assertIntegrity,
  assertSchema,
} from "../../../database/integrityChecks.js";
import { AppError } from "../../../helpers/errors.js";
import { createBackupError, isTransientError } from "../lib/backupErrors.js";
import buildColumnRule from "../lib/columnRules.js";
import { listBackupTables } from "./tablePages.js";

// Selects the name of a column that holds an invalid value, or NULL, in one scan of the table.
const buildTableSql = ({ table, columnsJson }) => {
  const cases = JSON.parse(columnsJson).flatMap((column) => {
    const ruleSql = buildColumnRule(table, column);
    const isSetSql = `${quoteIdentifier(column.name)} IS NOT NULL`;
    return ruleSql
      ? [`WHEN ${isSetSql} AND (${ruleSql}) IS NOT 1 THEN '${table}.${column.name}'`]
      : [];
  });
  return cases.length > 0
    ? `(SELECT MAX(CASE ${cases.join(" ")} END) FROM ${quoteIdentifier(table)})`
    : "NULL";
};

/** Rejects unless the backed-up tables hold only values that the app can read. */
export const validateRecords = async (executor) => {
  const tables = await executor.getAll(
    `SELECT value AS "table", (SELECT json_group_array(json_object('name', name, 'type', type))
       FROM pragma_table_info(value)) AS columnsJson FROM json_each(?)`,
    [JSON.stringify(await listBackupTables(executor))],
  );
  const column = await executor.getValue(`SELECT COALESCE(${tables.map(buildTableSql)}) AS name`);
  if (!column) return;
  const code = column.endsWith("File") ? "BACKUP_UNSAFE_PATH" : "BACKUP_CORRUPT";
  throw createBackupError(code, `${column} holds an invalid value`);
};

/** True when the active database is known to be corrupt, or did not open. */
export const getIsCorrupt = ({ database }) =>
  database?.corruptionStore.getState().isCorrupt ?? true;

/** Rethrows the failure of a read of the active database, which it marks as corrupt. */
export const rethrowAsCorruption = ({ database }, cause) => {
  if (isTransientError(cause)) throw cause;
  database.corruptionStore.updateState({ isCorrupt: true });
  throw new AppError("DATABASE_CORRUPT", `The database fails its check: ${cause.message}`, {
    userMessage: "Your records are damaged, so no backup was made. Earlier backups are untouched.",
    cause,
  });
};

/** Checks the active database, by the rules of a restore too, so that every backup restores. */
export const checkDatabase = async (services, executor) => {
  try {
    await assertIntegrity(executor);
    await assertSchema(executor);
    await assertForeignKeys(executor);
    await validateRecords(executor);
  } catch (error) {
    rethrowAsCorruption(services, error);
  }
};
