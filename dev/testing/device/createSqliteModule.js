import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Database from "better-sqlite3";
import { Platform } from "react-native";

// Android binds a whole number as INTEGER. iOS, like better-sqlite3, binds every number as REAL.
const encodeParam = (value) =>
  Platform.OS === "android" && Number.isInteger(value) ? BigInt(value) : value;

const decodeValue = (value) => (Buffer.isBuffer(value) ? Uint8Array.from(value) : value);

const openDatabases = new Set();

class NativeDatabase {
  constructor(databasePath) {
    this.databasePath = databasePath;
  }

  async initAsync() {
    this.connection = new Database(this.databasePath);
    openDatabases.add(this);
    // expo-sqlite's default; better-sqlite3 enables them.
    this.connection.pragma("foreign_keys = OFF");
  }

  async execAsync(sql) {
    this.connection.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.connection.prepare(sql);
  }

  async closeAsync() {
    this.connection.close();
    openDatabases.delete(this);
  }
}

class NativeStatement {
  async runAsync(nativeDatabase, primitiveParams, blobParams) {
    const params = Object.values({ ...primitiveParams, ...blobParams }).map(encodeParam);
    this.rows = [];
    if (!this.statement.reader) return { ...this.statement.run(params), firstRowValues: [] };
    const rows = this.statement.raw().all(params);
    this.rows = Array.from(rows, (row) => Array.from(row, decodeValue));
    return { changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  async getAllAsync() {
    return this.rows;
  }

  async getColumnNamesAsync() {
    return this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  }

  async finalizeAsync() {}
}

// As on both platforms, it deletes only the named file.
const deleteDatabaseAsync = async (databasePath) => {
  if ([...openDatabases].some((database) => database.databasePath === databasePath)) {
    throw new Error(`Unable to delete database '${databasePath}' that is currently open`);
  }
  if (!existsSync(databasePath)) throw new Error(`Database '${databasePath}' not found`);
  rmSync(databasePath);
};

/** expo-sqlite's native module over better-sqlite3, in a directory that lasts for one test file. */
const createSqliteModule = () => {
  const directory = mkdtempSync(path.join(tmpdir(), "doneslip-"));
  afterAll(() => rmSync(directory, { recursive: true }));
  return {
    defaultDatabaseDirectory: directory,
    ensureDatabasePathExistsAsync: async () => {},
    backupDatabaseAsync: (target, targetName, source) =>
      source.connection.backup(target.databasePath),
    deleteDatabaseAsync,
    NativeDatabase,
    NativeStatement,
  };
};

export default createSqliteModule;
