import { AppError } from "../helpers/errors.js";
import createDatabase, { CACHE_PRAGMA, CONNECTION_PRAGMAS } from "./createDatabase.js";
import {
  activateDatabase,
  deleteInactiveDatabases,
  getHasSwitched,
  registerDatabase,
} from "./databaseRegistry.js";
import { assertIntegrity } from "./integrityChecks.js";
import { findMediaDirectoryUri, getStagingUri } from "./storagePaths.js";
import { UPGRADE_COPY_NAME } from "./upgradeDatabase.js";

const moveStagedFiles = async (services, databaseName) => {
  const { fileStore } = services;
  const stagingUri = getStagingUri(services, databaseName);
  const mediaUri = await findMediaDirectoryUri(services);
  await fileStore.createDirectory(mediaUri);
  for (const fileName of await fileStore.listDirectory(stagingUri)) {
    await fileStore.deleteFile(mediaUri + fileName);
    await fileStore.moveFile(stagingUri + fileName, mediaUri + fileName);
  }
  await fileStore.deleteDirectory(stagingUri);
};

/**
 * Builds a new database beside the active one and switches to it in one step, or rejects with
 * nothing changed. `services` has no `database` when the active one did not open. Both databases
 * share the media directory, so a file that the phone already has needs no second copy.
 *
 * - `fillStorage({ database, stagingUri, mediaUri })` writes the rows, and the files that
 *   `mediaUri` lacks to `stagingUri`.
 * - `beforeSwitch(database, previousExecutor)` runs once the active database takes no more writes.
 */
export const replaceStorage = async (services, { fillStorage, beforeSwitch }) => {
  await deleteInactiveDatabases(services, { keepsPrevious: true });
  const databaseName = await registerDatabase(services);
  const stagingUri = getStagingUri(services, databaseName);
  const connection = await services.sqlite.openConnection(databaseName);
  const database = createDatabase(connection);

  const switchDatabase = async (previousExecutor) => {
    await beforeSwitch(database, previousExecutor);
    await activateDatabase(services, databaseName);
    // The next launch moves any file that remains.
    await moveStagedFiles(services, databaseName).catch(() => {});
  };
  try {
    await services.fileStore.createDirectory(stagingUri);
    // No write-ahead log yet: it would hold a second copy of every page.
    await connection.executeScript(CACHE_PRAGMA);
    await fillStorage({ database, stagingUri, mediaUri: await findMediaDirectoryUri(services) });
    await connection.executeScript(CONNECTION_PRAGMAS);
    if (services.database) await services.database.replaceConnection(connection, switchDatabase);
    else await switchDatabase(null);
  } catch (error) {
    await connection.close();
    await deleteInactiveDatabases(services, { keepsPrevious: true }).catch(() => {});
    throw error;
  }
};

// No call syncs a file to disk, so a power loss soon after a restore can leave its files short.
const assertRestoredFiles = async ({ database, fileStore, mediaStore }) => {
  const files = await database.getAll(
    "SELECT * FROM unverifiedMediaFiles WHERE fileName IN referencedMediaFiles",
  );
  let incompleteCount = 0;
  for (const { fileName, byteCount } of files) {
    if ((await fileStore.getFileSize(mediaStore.getUri(fileName))) !== byteCount) incompleteCount++;
  }
  // The failure is reported once, so that the user can also go on without those files.
  await database.runTransaction((transaction) =>
    transaction.run("DELETE FROM unverifiedMediaFiles"),
  );
  if (incompleteCount === 0) return;
  throw new AppError("RESTORE_INCOMPLETE", `${incompleteCount} restored files have the wrong size`);
};

/**
 * Runs at launch. Deletes what an interrupted replaceStorage left, and, once the active database
 * and its files are verified, the data that it replaced. The second argument is from readRegistry.
 */
export const finishReplacement = async (services, { active, previous, inactiveEntries }) => {
  if (inactiveEntries.length === 0 || getHasSwitched(services)) return;
  const { database, fileStore, mediaStore, sqlite } = services;
  if (previous) {
    await moveStagedFiles(services, active.databaseName);
    await assertIntegrity(database);
    await assertRestoredFiles(services);
    const fileNames = await fileStore.listDirectory(mediaStore.getUri(""));
    await database.runTransaction((transaction) =>
      transaction.run(
        `INSERT INTO mediaCleanupQueue (fileName)
         SELECT value FROM json_each(?) WHERE value NOT IN referencedMediaFiles`,
        [JSON.stringify(fileNames)],
      ),
    );
    await sqlite.deleteDatabase(UPGRADE_COPY_NAME);
  }
  await deleteInactiveDatabases(services, { keepsPrevious: false });
};
