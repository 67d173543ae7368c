import { CACHE_PRAGMA } from "./createDatabase.js";
import createExecutor from "./createExecutor.js";
import { readRegistry } from "./databaseRegistry.js";

/**
 * Runs `callback(executor)` in one read transaction on a second connection. It sees the rows of one
 * moment, reads them from the file rather than from the app's page cache, and delays no screen.
 */
const runWithSnapshot = async (services, callback) => {
  const { active } = await readRegistry(services);
  let connection;
  try {
    // Under the write lock, so that it never opens on a half-written transaction.
    await services.database.runTransaction(async () => {
      connection = await services.sqlite.openConnection(active.databaseName);
    });
    await connection.executeScript(`${CACHE_PRAGMA} BEGIN`);
    return await callback(createExecutor(connection));
  } finally {
    await connection?.close();
  }
};

export default runWithSnapshot;
