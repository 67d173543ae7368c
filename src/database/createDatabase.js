import { Mutex } from "async-mutex";
import createEmitter from "../helpers/createEmitter.js";
import createExecutor from "./createExecutor.js";
import { assertForeignKeys } from "./integrityChecks.js";

// SQLite ignores `PRAGMA foreign_keys` inside a transaction, so it is set around one.
const FOREIGN_KEY_SUSPENSION = {
  beforeSql: "PRAGMA foreign_keys = OFF;",
  afterSql: "PRAGMA foreign_keys = ON;",
};

/**
 * Serializes all access to one connection. Reads wait in the same queue as transactions, so they
 * never see uncommitted rows. Inside `runTransaction`, use only its `transaction` argument: a call
 * on the database itself would deadlock.
 */
const createDatabase = (connection) => {
  const queue = new Mutex();
  const commitEmitter = createEmitter();
  const reader = createExecutor(connection);

  const executeTransaction = async (callback, onWrite, { beforeSql = "", afterSql = "" }) => {
    try {
      await connection.executeScript(`${beforeSql}BEGIN IMMEDIATE`);
      const result = await callback(createExecutor(connection, onWrite));
      await connection.executeScript(`COMMIT;${afterSql}`);
      return result;
    } catch (error) {
      // SQLite rolls back by itself on SQLITE_FULL and SQLITE_IOERR; ROLLBACK then fails.
      await connection.executeScript("ROLLBACK").catch(() => {});
      if (afterSql) await connection.executeScript(afterSql);
      throw error;
    }
  };

  const runTransaction = async (callback, { isSilent = false, ...pragmas } = {}) => {
    const changedTables = new Set();
    const result = await queue.runExclusive(() =>
      executeTransaction(callback, (table) => changedTables.add(table), pragmas),
    );
    if (changedTables.size > 0 && !isSilent) commitEmitter.emit(changedTables);
    return result;
  };

  return {
    getAll: (sql, params) => queue.runExclusive(() => reader.getAll(sql, params)),
    getFirst: (sql, params) => queue.runExclusive(() => reader.getFirst(sql, params)),
    getValue: (sql, params) => queue.runExclusive(() => reader.getValue(sql, params)),

    /** `isSilent` skips the commit listeners, for writes that no query displays. */
    runTransaction,

    /**
     * A transaction that may drop and rebuild tables. Foreign keys are off in it, because DROP TABLE
     * would otherwise cascade to child rows, and all of them are checked before the commit.
     */
    runSchemaTransaction: (callback) =>
      runTransaction(async (transaction) => {
        const result = await callback(transaction);
        await assertForeignKeys(transaction);
        return result;
      }, FOREIGN_KEY_SUSPENSION),

    /**
     * `listener(changedTables)` runs after each commit that changed a row. The Set names the
     * tables that statements wrote directly, not those changed by a cascade or a trigger.
     */
    subscribeToCommits: commitEmitter.subscribe,
    close: () => queue.runExclusive(() => connection.close()),
  };
};

export default createDatabase;
