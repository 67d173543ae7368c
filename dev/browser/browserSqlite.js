import sqlite from "../../src/services/sqlite.js";

const SNAPSHOT_NAME = "snapshot.db";

const openNames = new Set();

const openConnection = async (databaseName, afterClose) => {
  const connection = await sqlite.openConnection(databaseName);
  return { ...connection, close: () => connection.close().finally(afterClose) };
};

/**
 * expo-sqlite has no write-ahead log and no locks in a browser. A second connection to a database,
 * which on a phone reads a snapshot, therefore reads a copy.
 */
const browserSqlite = {
  ...sqlite,
  openConnection: async (databaseName) => {
    if (openNames.has(databaseName)) {
      await sqlite.copyDatabase(databaseName, SNAPSHOT_NAME);
      return openConnection(SNAPSHOT_NAME, () => sqlite.deleteDatabase(SNAPSHOT_NAME));
    }
    const connection = await openConnection(databaseName, () => openNames.delete(databaseName));
    openNames.add(databaseName);
    return connection;
  },
};

export default browserSqlite;
