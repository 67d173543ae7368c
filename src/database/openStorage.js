import createEmitter from "../helpers/createEmitter.js";
import createDatabase from "./createDatabase.js";
import openMediaStore from "./openMediaStore.js";
import { revertUpgrade, upgradeDatabase } from "./upgradeDatabase.js";

export const DATABASE_NAME = "doneslip.db";

// expo-sqlite sets none of these by default.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 8388608;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
`;

const storagePromises = new WeakMap();
const upgradeEmitter = createEmitter();

/** `listener(fraction)` runs while openStorage upgrades a database of an older version. */
export const subscribeToUpgradeProgress = upgradeEmitter.subscribe;

const connectStorage = async (deviceServices) => {
  const connection = await deviceServices.sqlite.openConnection(DATABASE_NAME);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    const database = createDatabase(connection);
    await upgradeDatabase({ ...deviceServices, database }, DATABASE_NAME, upgradeEmitter.emit);
    const mediaStore = await openMediaStore({ ...deviceServices, database });
    return { ...deviceServices, database, mediaStore };
  } catch (error) {
    await connection.close();
    if (error.code === "UPGRADE_CORRUPT") await revertUpgrade(deviceServices, DATABASE_NAME);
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
