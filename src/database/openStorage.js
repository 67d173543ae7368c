import createEmitter from "../helpers/createEmitter.js";
import { AppError } from "../helpers/errors.js";
import createDatabase, { CONNECTION_PRAGMAS } from "./createDatabase.js";
import { readRegistry } from "./databaseRegistry.js";
import { getSchemaVersion } from "./migrateDatabase.js";
import openMediaStore from "./openMediaStore.js";
import { finishReplacement } from "./replaceStorage.js";
import { findMediaDirectoryUri, getDailyCopiesUri } from "./storagePaths.js";
import { revertUpgrade, upgradeDatabase } from "./upgradeDatabase.js";

const storagePromises = new WeakMap();
const upgradeEmitter = createEmitter();

/** `listener(fraction)` runs while openStorage upgrades a database of an older version. */
export const subscribeToUpgradeProgress = upgradeEmitter.subscribe;

// Such a database stays empty, so every launch reports it until it is recovered.
const assertNotEmptied = async (deviceServices, database) => {
  if ((await getSchemaVersion(database)) > 0) return;
  const uris = [await findMediaDirectoryUri(deviceServices), getDailyCopiesUri(deviceServices)];
  for (const uri of uris) {
    if ((await deviceServices.fileStore.listDirectory(uri)).length === 0) continue;
    throw new AppError("DATABASE_MISSING", `The database is empty, but ${uri} holds files`);
  }
};

const connectStorage = async (deviceServices) => {
  const registry = await readRegistry(deviceServices);
  const { databaseName } = registry.active;
  const connection = await deviceServices.sqlite.openConnection(databaseName);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    const database = createDatabase(connection);
    await assertNotEmptied(deviceServices, database);
    await upgradeDatabase({ ...deviceServices, database }, databaseName, upgradeEmitter.emit);
    const mediaStore = await openMediaStore({ ...deviceServices, database });
    const services = { ...deviceServices, database, mediaStore };
    await finishReplacement(services, registry);
    return services;
  } catch (error) {
    await connection.close();
    if (error.code === "UPGRADE_CORRUPT") await revertUpgrade(deviceServices, databaseName);
    throw error;
  }
};

/**
 * Resolves to `services`: the device services plus `database` and `mediaStore`. The app and the
 * background tasks of one JavaScript context share the result. A failed call can be retried.
 */
export const openStorage = (deviceServices) => {
  if (!storagePromises.has(deviceServices)) {
    const storagePromise = connectStorage(deviceServices);
    storagePromises.set(deviceServices, storagePromise);
    storagePromise.catch(() => storagePromises.delete(deviceServices));
  }
  return storagePromises.get(deviceServices);
};
