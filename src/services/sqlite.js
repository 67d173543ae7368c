import { openDatabaseAsync } from "expo-sqlite";

const MAX_CACHED_STATEMENT_COUNT = 200;

/**
 * Reuses prepared statements, which saves two of a query's five native calls. A statement has one
 * cursor, so calls must not overlap: createDatabase's queue ensures that.
 */
const createCachedReader = (connection) => {
  const statementsBySql = new Map();
  return async (sql, params) => {
    if (!statementsBySql.has(sql)) {
      if (statementsBySql.size === MAX_CACHED_STATEMENT_COUNT)
        return connection.getAllAsync(sql, params);
      statementsBySql.set(sql, await connection.prepareAsync(sql));
    }
    const statement = statementsBySql.get(sql);
    try {
      return await (await statement.executeAsync(params)).getAllAsync();
    } catch (error) {
      statementsBySql.delete(sql);
      // Finalizing reports the statement's error a second time.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  };
};

const sqlite = {
  openConnection: async (databaseName) => {
    // Android shares a cached handle between wrappers and closes it when any one is released.
    const connection = await openDatabaseAsync(databaseName, { useNewConnection: true });
    return {
      executeScript: (sql) => connection.execAsync(sql),
      getAll: createCachedReader(connection),
      run: async (sql, params) => (await connection.runAsync(sql, params)).changes,
      close: () => connection.closeAsync(),
    };
  },
};

export default sqlite;
