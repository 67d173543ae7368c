import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const MAX_CACHED_STATEMENT_COUNT = 200;
// expo-sqlite deletes only the file that it is given. After a crash, the others hold rows too.
const FILE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

/**
 * Reuses prepared statements, which saves two of a query's five native calls. A statement has one
 * cursor, so it leaves the map while it runs, and an overlapping call prepares its own.
 */
const createCachedReader = (connection) => {
  const idleStatements = new Map();
  return async (sql, params) => {
    const idleStatement = idleStatements.get(sql);
    idleStatements.delete(sql);
    const statement = idleStatement ?? (await connection.prepareAsync(sql));
    try {
      const rows = await (await statement.executeAsync(params)).getAllAsync();
      if (idleStatements.has(sql) || idleStatements.size === MAX_CACHED_STATEMENT_COUNT)
        await statement.finalizeAsync();
      else idleStatements.set(sql, statement);
      return rows;
    } catch (error) {
      // Finalizing reports the statement's error a second time.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  };
};

// Android shares a cached handle between wrappers and closes it when any one is released.
const openDatabase = (databaseName) => openDatabaseAsync(databaseName, { useNewConnection: true });

const runWithDatabase = async (databaseName, callback) => {
  const connection = await openDatabase(databaseName);
  return callback(connection).finally(() => connection.closeAsync());
};

const sqlite = {
  openConnection: async (databaseName) => {
    const connection = await openDatabase(databaseName);
    return {
      executeScript: (sql) => connection.execAsync(sql),
      getAll: createCachedReader(connection),
      run: async (sql, params) => (await connection.runAsync(sql, params)).changes,
      close: () => connection.closeAsync(),
    };
  },

  /** Replaces the target with the source's committed content, atomically. */
  copyDatabase: (sourceName, targetName) =>
    runWithDatabase(sourceName, (sourceDatabase) =>
      runWithDatabase(targetName, (destDatabase) =>
        backupDatabaseAsync({ sourceDatabase, destDatabase }),
      ),
    ),

  /** Rejects while the database is open. A missing database is ignored. */
  deleteDatabase: async (databaseName) => {
    for (const suffix of FILE_SUFFIXES) {
      await deleteDatabaseAsync(databaseName + suffix).catch((error) => {
        if (!/Database .* not found/.test(error.message)) throw error;
      });
    }
  },
};

export default sqlite;
