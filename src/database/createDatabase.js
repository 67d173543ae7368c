import { Mutex } from "async-mutex";
import createEmitter from "../helpers/createEmitter.js";
import createExecutor from "./createExecutor.js";

/**
 * Serializes all access to one connection. Reads wait in the same queue as transactions, so they
 * never see uncommitted rows. Inside `runTransaction`, use only its `transaction` argument: a call
 * on the database itself would deadlock.
 */
const createDatabase = (connection) => {
  const queue = new Mutex();
  const commitEmitter = createEmitter();
  const reader = createExecutor(connection);

  const executeTransaction = async (callback, onWrite) => {
    await connection.executeScript("BEGIN IMMEDIATE");
    try {
      const result = await callback(createExecutor(connection, onWrite));
      await connection.executeScript("COMMIT");
      return result;
    } catch (error) {
      // SQLite rolls back by itself on SQLITE_FULL and SQLITE_IOERR; ROLLBACK then fails.
      await connection.executeScript("ROLLBACK").catch(() => {});
      throw error;
    }
  };

  return {
    getAll: (sql, params) => queue.runExclusive(() => reader.getAll(sql, params)),
    getFirst: (sql, params) => queue.runExclusive(() => reader.getFirst(sql, params)),
    getValue: (sql, params) => queue.runExclusive(() => reader.getValue(sql, params)),

    /** `isSilent` skips the commit listeners, for writes that no query displays. */
    runTransaction: async (callback, { isSilent = false } = {}) => {
      const changedTables = new Set();
      const result = await queue.runExclusive(() =>
        executeTransaction(callback, (table) => changedTables.add(table)),
      );
      if (changedTables.size > 0 && !isSilent) commitEmitter.emit(changedTables);
      return result;
    },

    /**
     * `listener(changedTables)` runs after each commit that changed a row. The Set names the
     * tables that statements wrote directly, not those changed by a cascade or a trigger.
     */
    subscribeToCommits: commitEmitter.subscribe,
    close: () => queue.runExclusive(() => connection.close()),
  };
};

export default createDatabase;
