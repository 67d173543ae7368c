import { AppError } from "../helpers/errors.js";
import createExecutor from "./createExecutor.js";
import { assertIntegrity } from "./integrityChecks.js";
import { getSchemaVersion, migrateDatabase } from "./migrateDatabase.js";
import MIGRATIONS from "./migrations/index.js";
import { getDirectoryUri } from "./storagePaths.js";

export const UPGRADE_COPY_NAME = "doneslip-before-upgrade.db";

// The fractions of an upgrade's progress at which its migrations start and end.
const MIGRATION_START = 0.1;
const MIGRATION_END = 0.8;

/**
 * Brings `database` to the current version. A copy of the previous version is kept until the
 * committed result has been checked, which the next launch does if the process is killed first.
 * After UPGRADE_CORRUPT, close the database and call revertUpgrade.
 */
export const upgradeDatabase = async (services, databaseName, onProgress) => {
  const { sqlite, database, fileStore } = services;
  const setIsUnverified = (transaction, isUpgradeUnverified) =>
    transaction.updateRow("storageState", 1, { isUpgradeUnverified });

  await migrateDatabase(database, MIGRATIONS, {
    onStart: () => {
      onProgress(0);
      return sqlite.copyDatabase(databaseName, UPGRADE_COPY_NAME);
    },
    onProgress: (fraction) =>
      onProgress(MIGRATION_START + fraction * (MIGRATION_END - MIGRATION_START)),
    onFinish: (transaction) => setIsUnverified(transaction, true),
  });

  if (!(await database.getValue("SELECT isUpgradeUnverified FROM storageState"))) return;
  onProgress(MIGRATION_END);
  await assertIntegrity(database).catch((cause) => {
    throw new AppError("UPGRADE_CORRUPT", `The upgraded database is invalid: ${cause.message}`, {
      cause,
    });
  });
  await sqlite.deleteDatabase(UPGRADE_COPY_NAME);
  for (const { name } of await database.getAll("SELECT name FROM unusedMediaDirectories")) {
    await fileStore.deleteDirectory(getDirectoryUri(services, name));
  }
  await database.runTransaction((transaction) => setIsUnverified(transaction, false));
  onProgress(1);
};

/** Overwrites the closed database with its copy, so that the next launch upgrades it again. */
export const revertUpgrade = async ({ sqlite }, databaseName) => {
  // Opening creates an empty database when the copy has already been deleted.
  const connection = await sqlite.openConnection(UPGRADE_COPY_NAME);
  const schemaVersion = await getSchemaVersion(createExecutor(connection)).finally(
    connection.close,
  );
  if (schemaVersion > 0) await sqlite.copyDatabase(UPGRADE_COPY_NAME, databaseName);
};
