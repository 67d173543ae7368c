import { AppError } from "../helpers/errors.js";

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
