import createProgressReporter from "../helpers/createProgressReporter.js";
import { AppError } from "../helpers/errors.js";
import { assertForeignKeys, recordSchema } from "./integrityChecks.js";
import MIGRATIONS from "./migrations/index.js";

export const SCHEMA_VERSION = MIGRATIONS.length;

export const getSchemaVersion = (executor) => executor.getValue("PRAGMA user_version");

const applyMigrations = async (transaction, migrations, fromVersion, progress = {}) => {
  const pendingMigrations = migrations.slice(fromVersion);
  for (const [index, applyMigration] of pendingMigrations.entries()) {
    const range = [index, index + 1].map((bound) => bound / pendingMigrations.length);
    await applyMigration(transaction, createProgressReporter(progress, ...range));
  }
  // Version 1 has no column for it.
  if (migrations.length > 1) await recordSchema(transaction);
  await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
};

/**
 * Applies every pending migration in one transaction, so a failure changes nothing. Unless the
 * database is new, `upgrade` is called in that transaction: `onStart()` before the first write,
 * `onProgress(fraction)`, and `onFinish(transaction)` after the last write.
 */
export const migrateDatabase = async (database, migrations = MIGRATIONS, upgrade = {}) => {
  if ((await getSchemaVersion(database)) === migrations.length) return;

  await database.runSchemaTransaction(async (transaction) => {
    // Read again under the write lock: a background task has its own connection.
    const schemaVersion = await getSchemaVersion(transaction);
    if (schemaVersion === migrations.length) return;
    if (schemaVersion > migrations.length) {
      throw new AppError(
        "NEWER_SCHEMA",
        `schemaVersion (${schemaVersion}) exceeds the supported version (${migrations.length})`,
        { userMessage: "Your data was saved by a newer Doneslip. Update the app to open it." },
      );
    }
    const { onStart, onProgress, onFinish } = schemaVersion > 0 ? upgrade : {};
    await onStart?.();
    await applyMigrations(transaction, migrations, schemaVersion, { onProgress });
    await onFinish?.(transaction);
  });
};

/**
 * In an empty database, creates the schema as it was at `schemaVersion`, awaits `insertRows()`, and
 * applies the later migrations. Rows of an older version thus take the same path as an app update.
 * `transaction` must come from runSchemaTransaction.
 */
export const buildDatabase = async (
  transaction,
  schemaVersion,
  insertRows,
  migrations = MIGRATIONS,
) => {
  if (await transaction.getValue("SELECT foreign_keys FROM pragma_foreign_keys")) {
    throw new Error("foreign_keys (1) must be 0: call buildDatabase in runSchemaTransaction");
  }
  await applyMigrations(transaction, migrations.slice(0, schemaVersion), 0);
  await insertRows();
  if (schemaVersion === migrations.length) return;
  // A join in a migration would silently drop a row that has no parent.
  await assertForeignKeys(transaction);
  await applyMigrations(transaction, migrations, schemaVersion);
};
