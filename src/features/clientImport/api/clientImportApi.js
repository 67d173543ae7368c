import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { parseInput } from "../../../helpers/validation.js";
import { buildClientRow } from "../../clients/api/clientRows.js";
import { clientSchema } from "../../clients/lib/clientSchema.js";
import { decodeClientFile } from "../lib/decodeClientFile.js";
import { buildMatchKeys, indexClients, markDuplicates } from "../lib/duplicates.js";
import { validateByteCount } from "../lib/fileErrors.js";
import { runTask } from "../lib/incrementalTasks.js";
import { convertRows, readClientTable } from "../lib/parseClientFile.js";

const INSERT_BATCH_SIZE = 500;

const readSavedClients = (executor) =>
  executor.getAll("SELECT name, phone, email, address FROM clients");

/** `progress` is the `{ signal, onProgress }` of runWithProgress. */
const clientImportApi = {
  /** Resolves to the preview of the file: see previewTable. */
  previewFile: async (services, uri, progress = {}) => {
    validateByteCount(await services.fileStore.getFileSize(uri));
    const text = decodeClientFile(await services.fileStore.readBytes(uri));
    const table = await runTask(readClientTable(text), progress, [0, 0.25]);
    return clientImportApi.previewTable(services, table, progress);
  },

  /** Resolves to `{ table, entries, skippedRows }`. Call it again after changing a column's role. */
  previewTable: async ({ database }, table, progress = {}) => {
    const { entries, skippedRows } = await runTask(convertRows(table), progress, [0.25, 0.75]);
    const savedIndex = await runTask(
      indexClients(await readSavedClients(database)),
      progress,
      [0.75, 0.8],
    );
    const markedEntries = await runTask(markDuplicates(entries, savedIndex), progress, [0.8, 1]);
    return { table, entries: markedEntries, skippedRows };
  },

  /**
   * Adds those of `entries`, `[{ client, isArchived? }]`, that are not saved yet: all of them or,
   * after a failure or an abort, none. Resolves to the count of added clients.
   */
  importClients: (services, entries, progress = {}) =>
    services.database.runTransaction(async (transaction) => {
      const savedIndex = await runTask(
        indexClients(await readSavedClients(transaction)),
        progress,
        [0, 0],
      );
      const reportProgress = createProgressReporter(progress);
      let addedCount = 0;
      for (let offset = 0; offset < entries.length; offset += INSERT_BATCH_SIZE) {
        const rows = entries
          .slice(offset, offset + INSERT_BATCH_SIZE)
          .map(({ client, isArchived = false }) => ({
            ...buildClientRow(services, parseInput(clientSchema, client)),
            isArchived,
          }))
          .filter((row) => !savedIndex.findDuplicate(buildMatchKeys(row)));
        await transaction.insertRows("clients", rows);
        addedCount += rows.length;
        await reportProgress((offset + INSERT_BATCH_SIZE) / entries.length);
      }
      return addedCount;
    }),
};

export default clientImportApi;
