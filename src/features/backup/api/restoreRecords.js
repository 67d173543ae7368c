import { quoteIdentifier } from "../../../database/createExecutor.js";
import { buildDatabase, SCHEMA_VERSION } from "../../../database/migrateDatabase.js";
import { createBackupError, isTransientError } from "../lib/backupErrors.js";
import { countRows, insertTablePage, listBackupTables } from "./tablePages.js";
import { validateRecords } from "./validateRecords.js";

const insertPages = async (transaction, { manifest, pageCount, readPage }, reportProgress) => {
  const restorableTables = await listBackupTables(transaction);
  const tables = Object.keys(manifest.rowCounts);
  if (!tables.every((table) => restorableTables.includes(table))) {
    throw new Error(`Unexpected tables: ${tables}`);
  }

  // Removes the rows that a migration seeds.
  await transaction.executeScript(
    tables.map((table) => `DELETE FROM ${quoteIdentifier(table)};`).join(""),
  );
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = await readPage(pageIndex);
    if (!tables.includes(page.table)) throw new Error(`rowCounts lacks table ${page.table}`);
    await insertTablePage(transaction, page);
    await reportProgress((pageIndex + 1) / pageCount, "Restoring your records");
  }

  const rowCounts = await countRows(transaction, tables);
  for (const [table, expectedCount] of Object.entries(manifest.rowCounts)) {
    if (rowCounts[table] === expectedCount) continue;
    throw new Error(`${table} has ${rowCounts[table]} rows; expected ${expectedCount}`);
  }
};

/** Fills the empty `database` from `dataFile`, the result of parseDataFile, and validates it. */
const restoreRecords = async (database, dataFile, reportProgress) => {
  const { schemaVersion } = dataFile.manifest;
  try {
    await database.runSchemaTransaction(async (transaction) => {
      await buildDatabase(transaction, schemaVersion, async () => {
        await insertPages(transaction, dataFile, reportProgress);
        // Before the migrations too, which could turn an invalid value into a wrong valid one.
        await validateRecords(transaction);
      });
      if (schemaVersion < SCHEMA_VERSION) await validateRecords(transaction);
    });
  } catch (error) {
    if (error.userMessage || isTransientError(error)) throw error;
    throw createBackupError("BACKUP_CORRUPT", `Cannot restore the rows: ${error.message}`, error);
  }
};

export default restoreRecords;
