import createDatabase from "./createDatabase.js";
import { migrateDatabase } from "./migrateDatabase.js";
import openMediaStore from "./openMediaStore.js";

export const DATABASE_NAME = "doneslip.db";

// expo-sqlite sets none of these by default.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
`;

const storagePromises = new WeakMap();

const connectStorage = async (deviceServices) => {
  const connection = await deviceServices.sqlite.openConnection(DATABASE_NAME);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    const database = createDatabase(connection);
    await migrateDatabase(database);
    const mediaStore = await openMediaStore({ ...deviceServices, database });
    return { ...deviceServices, database, mediaStore };
  } catch (error) {
    await connection.close();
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
