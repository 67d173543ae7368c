import { openDatabaseAsync } from "expo-sqlite";

const sqlite = {
  openConnection: async (databaseName) => {
    // Android shares a cached handle between wrappers and closes it when any one is released.
    const connection = await openDatabaseAsync(databaseName, { useNewConnection: true });
    return {
      executeScript: (sql) => connection.execAsync(sql),
      getAll: (sql, params) => connection.getAllAsync(sql, params),
      run: async (sql, params) => (await connection.runAsync(sql, params)).changes,
      close: () => connection.closeAsync(),
    };
  },
};

export default sqlite;
