import Database from "better-sqlite3";
import { Platform } from "react-native";

// Android binds a whole number as INTEGER. iOS, like better-sqlite3, binds every number as REAL.
const encodeParam = (value) =>
  Platform.OS === "android" && Number.isInteger(value) ? BigInt(value) : value;

const decodeValue = (value) => (Buffer.isBuffer(value) ? Uint8Array.from(value) : value);

class NativeDatabase {
  async initAsync() {
    this.connection = new Database(":memory:");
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

/** expo-sqlite's native module over better-sqlite3. Each connection is a new, in-memory database. */
const createSqliteModule = () => ({
  defaultDatabaseDirectory: "/SQLite",
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
});

export default createSqliteModule;
