import { AppError } from "../helpers/errors.js";
import MIGRATIONS from "./migrations/index.js";

export const SCHEMA_VERSION = MIGRATIONS.length;

const getSchemaVersion = (executor) => executor.getValue("PRAGMA user_version");

const applyMigrations = async (transaction, migrations, fromVersion, toVersion) => {
  for (const applyMigration of migrations.slice(fromVersion, toVersion))
    await applyMigration(transaction);
  await transaction.executeScript(`PRAGMA user_version = ${toVersion}`);
};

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
    await applyMigrations(transaction, migrations, schemaVersion, migrations.length);
  });
};

/**
 * Discards every table, creates the schema as it was at `schemaVersion`, awaits `insertRows()`, and
 * applies the later migrations. Rows of an older version thus take the same path as an app update.
 */
export const rebuildDatabase = async (
  transaction,
  schemaVersion,
  insertRows,
  migrations = MIGRATIONS,
) => {
  // Triggers go first, so that none fires; tables in reverse, so that most children precede parents.
  const schemaObjects = await transaction.getAll(
    `SELECT type, name FROM sqlite_schema WHERE type != 'index' AND name NOT LIKE 'sqlite%'
     ORDER BY type = 'table', rowid DESC`,
  );
  const dropStatements = schemaObjects.map(({ type, name }) => `DROP ${type} "${name}";`);
  await transaction.executeScript(`PRAGMA defer_foreign_keys = ON; ${dropStatements.join("")}`);
  await applyMigrations(transaction, migrations, 0, schemaVersion);
  await insertRows();
  await applyMigrations(transaction, migrations, schemaVersion, migrations.length);
};
