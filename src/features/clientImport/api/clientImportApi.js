import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { readComparableClients } from "../../clients/api/clientMatches.js";
import { buildClientRow } from "../../clients/api/clientRows.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { insertProperties } from "../../properties/api/propertyRows.js";
import { indexClients, markDuplicates } from "../lib/duplicates.js";
import { validateByteCount } from "../lib/fileErrors.js";
import { runTask } from "../lib/incrementalTasks.js";
import { convertRows } from "../lib/parseClientFile.js";
import { readFileTables } from "../lib/readClientFile.js";

const INSERT_BATCH_SIZE = 500;

const indexSavedClients = async (executor, progress, progressRange) => {
  const { countryCode } = await readProfile(executor);
  const task = indexClients(await readComparableClients(executor), countryCode);
  return runTask(task, progress, progressRange);
};

const insertEntries = async (services, transaction, entries) => {
  const rows = entries.map(({ client, isArchived }) =>
    Object.assign(buildClientRow(services, client), { isArchived }),
  );
  await transaction.insertRows("clients", rows);
  const properties = entries.flatMap(
    ({ client }, index) =>
      client.properties?.map((property) => ({ ...property, clientId: rows[index].id })) ?? [],
  );
  await insertProperties(services, transaction, properties);
};

/** `progress` is the `{ signal, onProgress }` of runWithProgress. */
const clientImportApi = {
  /** Resolves to the file's `tables`, and the result of previewTable for the first. */
  previewFile: async (services, uri, progress = {}) => {
    validateByteCount(await services.fileStore.getFileSize(uri));
    const tables = await readFileTables(await services.fileStore.readBytes(uri), progress, 0.25);
    return { tables, ...(await clientImportApi.previewTable(services, tables[0], progress)) };
  },

  /**
   * Resolves to `{ table, entries, skippedRows, savedIndex }`. After changing a column's role, call it
   * again with that `savedIndex` as `previousIndex`.
   */
  previewTable: async ({ database }, table, progress = {}, previousIndex) => {
    const { countryCode } = await readProfile(database);
    const preview = await runTask(convertRows(table, countryCode), progress, [0.25, 0.75]);
    const savedIndex = previousIndex ?? (await indexSavedClients(database, progress, [0.75, 0.8]));
    const options = { savedIndex, countryCode, areDistinct: table.format === "export" };
    await runTask(markDuplicates(preview.entries, options), progress, [0.8, 1]);
    return { table, savedIndex, ...preview };
  },

  /**
   * Adds those of a preview's `entries` that are not saved yet: all of them or, after a failure or
   * an abort, none. Resolves to the count of added clients.
   */
  importClients: (services, entries, progress = {}) =>
    services.database.runTransaction(async (transaction) => {
      const savedIndex = await indexSavedClients(transaction, progress, [0, 0]);
      const reportProgress = createProgressReporter(progress);
      let addedCount = 0;
      for (let offset = 0; offset < entries.length; offset += INSERT_BATCH_SIZE) {
        const newEntries = entries
          .slice(offset, offset + INSERT_BATCH_SIZE)
          .filter(({ keys }) => !savedIndex.findMatch(keys)?.isSame);
        await insertEntries(services, transaction, newEntries);
        addedCount += newEntries.length;
        await reportProgress((offset + INSERT_BATCH_SIZE) / entries.length);
      }
      return addedCount;
    }),
};

export default clientImportApi;
