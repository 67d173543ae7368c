import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const MAX_CACHED_STATEMENT_COUNT = 200;
// A statement keeps its bound values in memory, and a bulk insert has megabytes of them.
const MAX_CACHED_PARAMETER_COUNT = 500;
// expo-sqlite deletes only the file that it is given. After a crash, the others hold rows too.
const FILE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

/**
 * Reuses the most recent prepared statements, which saves two native calls of each. A statement has
 * one cursor, so it leaves the map while it runs, and an overlapping call prepares its own.
 */
const createStatementRunner = (connection) => {
  const idleStatements = new Map();
  const takeStatement = (sql) => {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  };

  return async (sql, params) => {
    const statement = takeStatement(sql) ?? (await connection.prepareAsync(sql));
    try {
      const result = await statement.executeAsync(params);
      const rows = await result.getAllAsync();
      if (idleStatements.size >= MAX_CACHED_STATEMENT_COUNT)
        await takeStatement(idleStatements.keys().next().value).finalizeAsync();
      if (idleStatements.has(sql) || params.length > MAX_CACHED_PARAMETER_COUNT)
        await statement.finalizeAsync();
      else idleStatements.set(sql, statement);
      return { rows, changeCount: result.changes };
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
    const runStatement = createStatementRunner(connection);
    return {
      executeScript: (sql) => connection.execAsync(sql),
      getAll: async (sql, params) => (await runStatement(sql, params)).rows,
      run: async (sql, params) => (await runStatement(sql, params)).changeCount,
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
