import { AppError } from "../helpers/errors.js";
import MIGRATIONS from "./migrations/index.js";

export const SCHEMA_VERSION = MIGRATIONS.length;

const getSchemaVersion = (executor) => executor.getValue("PRAGMA user_version");

/** Applies every pending migration in one transaction, so a failure changes nothing. */
export const migrateDatabase = async (database, migrations = MIGRATIONS) => {
  if ((await getSchemaVersion(database)) === migrations.length) return;

  await database.runTransaction(async (transaction) => {
    // Read again under the write lock: a background task has its own connection.
    const schemaVersion = await getSchemaVersion(transaction);
    if (schemaVersion > migrations.length) {
      throw new AppError(
        "NEWER_SCHEMA",
        `schemaVersion (${schemaVersion}) exceeds the supported version (${migrations.length})`,
        { userMessage: "Your data was saved by a newer Doneslip. Update the app to open it." },
      );
    }
    for (const applyMigration of migrations.slice(schemaVersion)) await applyMigration(transaction);
    await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
};
