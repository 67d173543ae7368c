import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { parseInput } from "../../../helpers/validation.js";
import { buildClientRow } from "../../clients/api/clientRows.js";
import { clientSchema } from "../../clients/lib/clientSchema.js";
import { addMatchKeys, indexClients, markDuplicates } from "../lib/duplicates.js";
import { validateByteCount } from "../lib/fileErrors.js";
import { runTask } from "../lib/incrementalTasks.js";
import { convertRows, readClientTable } from "../lib/parseClientFile.js";

const INSERT_BATCH_SIZE = 500;

/** The index of the saved clients that share a name, phone or email with one of `keyedEntries`. */
const indexSavedClients = async (executor, keyedEntries, progress, progressRange) => {
  const clients = await executor.getAll(
    `SELECT name, phone, email, address FROM clients
     WHERE nameKey IN (SELECT value FROM json_each(?))
       OR phoneKey IN (SELECT value FROM json_each(?))
       OR emailKey IN (SELECT value FROM json_each(?))`,
    ["name", "phone", "email"].map((field) =>
      JSON.stringify(keyedEntries.map(({ keys }) => keys[field])),
    ),
  );
  return runTask(indexClients(clients), progress, progressRange);
};

/** `progress` is the `{ signal, onProgress }` of runWithProgress. */
const clientImportApi = {
  /** Resolves to the preview of the file: see previewTable. */
  previewFile: async (services, uri, progress = {}) => {
    validateByteCount(await services.fileStore.getFileSize(uri));
    const text = new TextDecoder().decode(await services.fileStore.readBytes(uri));
    const table = await runTask(readClientTable(text), progress, [0, 0.25]);
    return clientImportApi.previewTable(services, table, progress);
  },

  /** Resolves to `{ table, entries, skippedRows }`. Call it again after changing a column's role. */
  previewTable: async ({ database }, table, progress = {}) => {
    const { entries, skippedRows } = await runTask(convertRows(table), progress, [0.25, 0.75]);
    const keyedEntries = await runTask(addMatchKeys(entries), progress, [0.75, 0.85]);
    const savedIndex = await indexSavedClients(database, keyedEntries, progress, [0.85, 0.9]);
    await runTask(markDuplicates(keyedEntries, savedIndex), progress, [0.9, 1]);
    return { table, entries: keyedEntries, skippedRows };
  },

  /**
   * Adds those of a preview's `entries` that are not saved yet: all of them or, after a failure or
   * an abort, none. Resolves to the count of added clients.
   */
  importClients: (services, entries, progress = {}) =>
    services.database.runTransaction(async (transaction) => {
      const savedIndex = await indexSavedClients(transaction, entries, progress, [0, 0]);
      const reportProgress = createProgressReporter(progress);
      let addedCount = 0;
      for (let offset = 0; offset < entries.length; offset += INSERT_BATCH_SIZE) {
        const rows = entries
          .slice(offset, offset + INSERT_BATCH_SIZE)
          .filter(({ keys }) => !savedIndex.findDuplicate(keys))
          .map(({ client, isArchived = false }) => ({
            ...buildClientRow(services, parseInput(clientSchema, client)),
            isArchived,
          }));
        await transaction.insertRows("clients", rows);
        addedCount += rows.length;
        await reportProgress((offset + INSERT_BATCH_SIZE) / entries.length);
      }
      return addedCount;
    }),
};

export default clientImportApi;
