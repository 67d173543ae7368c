import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { readMatchCandidates } from "../../clients/api/clientMatches.js";
import { buildClientRow } from "../../clients/api/clientRows.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { insertProperties } from "../../properties/api/propertyRows.js";
import { assignMatchKeys, indexClients, markDuplicates } from "../lib/duplicates.js";
import { validateByteCount } from "../lib/fileErrors.js";
import { runTask } from "../lib/incrementalTasks.js";
import { convertRows } from "../lib/parseClientFile.js";
import { readFileTables } from "../lib/readClientFile.js";

const INSERT_BATCH_SIZE = 500;

/** Resolves to the index of the saved clients that can match one of `entries`. */
const indexSavedClients = async (executor, entries, progress, progressRange) => {
  const [{ countryCode }, clients] = await Promise.all([
    readProfile(executor),
    readMatchCandidates(
      executor,
      entries.map(({ keys }) => keys),
    ),
  ]);
  return runTask(indexClients(clients, countryCode), progress, progressRange);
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

  /** Resolves to `{ table, entries, skippedRows }`. Call it again after changing a column's role. */
  previewTable: async ({ database }, table, progress = {}) => {
    const { countryCode } = await readProfile(database);
    const { entries, skippedRows } = await runTask(
      convertRows(table, countryCode),
      progress,
      [0.25, 0.75],
    );
    await runTask(assignMatchKeys(entries, countryCode), progress, [0.75, 0.85]);
    const savedIndex = await indexSavedClients(database, entries, progress, [0.85, 0.9]);
    const options = { savedIndex, countryCode, areDistinct: table.format === "export" };
    await runTask(markDuplicates(entries, options), progress, [0.9, 1]);
    return { table, entries, skippedRows };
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
