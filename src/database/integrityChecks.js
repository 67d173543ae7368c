import { AppError } from "../helpers/errors.js";

// The messages of SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|is not a database/;
const SCHEMA_TEXT_SQL = `(SELECT group_concat(sql) FROM sqlite_schema
  WHERE type IN ('table', 'view') AND name NOT LIKE 'sqlite%')`;

export const isCorruptionError = (error) =>
  error.code === "DATABASE_CORRUPT" || CORRUPTION_PATTERN.test(error.message);

export const assertForeignKeys = async (executor) => {
  const violation = await executor.getFirst("SELECT * FROM pragma_foreign_key_check LIMIT 1");
  if (!violation) return;
  const message = `A row of ${violation.table} has no parent in ${violation.parent}`;
  throw new AppError("FOREIGN_KEY_VIOLATION", message);
};

/** Reads every page, and compares each index and constraint with its table. */
export const assertIntegrity = async (executor) => {
  const result = await executor.getValue("PRAGMA integrity_check(1)");
  if (result !== "ok") throw new AppError("DATABASE_CORRUPT", `integrity_check failed: ${result}`);
};

/** Keeps a second copy of the schema's text for assertSchema. */
export const recordSchema = (transaction) =>
  transaction.executeScript(`UPDATE storageState SET schemaText = ${SCHEMA_TEXT_SQL}`);

/** integrity_check passes a damaged schema that still parses, such as one with a renamed column. */
export const assertSchema = async (executor) => {
  if (await executor.getValue(`SELECT schemaText = ${SCHEMA_TEXT_SQL} FROM storageState`)) return;
  throw new AppError("DATABASE_CORRUPT", "sqlite_schema differs from storageState.schemaText");
};
