import { rmSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";

const createNodeSqlite = (directory) => ({
  openConnection: async (databaseName) => {
    const connection = new Database(path.join(directory, databaseName));
    // expo-sqlite's default; better-sqlite3 enables them.
    connection.pragma("foreign_keys = OFF");
    return {
      executeScript: async (sql) => {
        connection.exec(sql);
      },
      getAll: async (sql, params) => connection.prepare(sql).all(params),
      run: async (sql, params) => connection.prepare(sql).run(params).changes,
      close: async () => {
        connection.close();
      },
    };
  },
  copyDatabase: async (sourceName, targetName) => {
    const source = new Database(path.join(directory, sourceName));
    await source.backup(path.join(directory, targetName)).finally(() => source.close());
  },
  deleteDatabase: async (databaseName) => {
    for (const suffix of ["", "-wal", "-shm", "-journal"]) {
      rmSync(path.join(directory, databaseName + suffix), { force: true });
    }
  },
});

export default createNodeSqlite;
