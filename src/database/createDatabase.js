import { Semaphore } from "async-mutex";
import createEmitter from "../helpers/createEmitter.js";
import createStore from "../helpers/createStore.js";
import createExecutor from "./createExecutor.js";
import { assertForeignKeys, isCorruptionError } from "./integrityChecks.js";
import { listTables } from "./migrations/replaceSchema.js";

export const CACHE_PRAGMA = "PRAGMA cache_size = -32000;";

// expo-sqlite sets none of these by default.
export const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 8388608;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  ${CACHE_PRAGMA}
`;

// SQLite ignores `PRAGMA foreign_keys` inside a transaction, so it is set around one.
const FOREIGN_KEY_SUSPENSION = {
  beforeSql: "PRAGMA foreign_keys = OFF;",
  afterSql: "PRAGMA foreign_keys = ON;",
};

const MAX_CONCURRENT_READ_COUNT = 16;

/**
 * Orders all access to one connection. Consecutive reads overlap, but wait in the same queue as
 * transactions, so they never see uncommitted rows. Inside `runTransaction`, use only its
 * `transaction` argument: a call on the database itself would deadlock.
 */
const createDatabase = (initialConnection) => {
  const queue = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  const runWithWriteLock = (callback) => queue.runExclusive(callback, MAX_CONCURRENT_READ_COUNT);
  const commitEmitter = createEmitter();
  const corruptionStore = createStore({ isCorrupt: false });
  let activeConnection = initialConnection;

  const rethrowError = (error) => {
    if (isCorruptionError(error)) corruptionStore.updateState({ isCorrupt: true });
    throw error;
  };
  const connection = {
    executeScript: (sql) => activeConnection.executeScript(sql).catch(rethrowError),
    getAll: (sql, params) => activeConnection.getAll(sql, params).catch(rethrowError),
    run: (sql, params) => activeConnection.run(sql, params).catch(rethrowError),
  };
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
    const result = await runWithWriteLock(() =>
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

    /** `isCorrupt` is set by a statement or a check that finds corruption. */
    corruptionStore,

    /**
     * Awaits `beforeSwitch(executor)` in the queue, then runs every later call on `nextConnection`
     * and notifies the commit listeners of all its tables.
     */
    replaceConnection: async (nextConnection, beforeSwitch) => {
      const tables = await listTables(createExecutor(nextConnection));
      await runWithWriteLock(async () => {
        await beforeSwitch(reader);
        // A corrupt database can fail to close.
        await activeConnection.close().catch(() => {});
        activeConnection = nextConnection;
        corruptionStore.updateState({ isCorrupt: false });
      });
      commitEmitter.emit(new Set(tables));
    },
    close: () => runWithWriteLock(() => activeConnection.close()),
  };
};

export default createDatabase;
