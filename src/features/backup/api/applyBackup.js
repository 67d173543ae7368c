import { quoteIdentifier } from "../../../database/createExecutor.js";
import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { CURRENCIES } from "../../../helpers/currencies.js";
import { sumBy } from "../../../helpers/numbers.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import { readZipEntry } from "../../../helpers/zip/readZipArchive.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { getTaxRegion } from "../../profile/lib/taxRegions.js";
import { EXCLUDED_TABLES } from "../constants.js";
import { isMediaFileName } from "../lib/backupEntries.js";
import { createBackupError } from "../lib/backupErrors.js";
import replaceAllData from "./replaceAllData.js";
import { countRows, insertTablePage, listReferencedMediaFiles } from "./tablePages.js";

// Rows with their indexes, in the database and once more in its write-ahead log.
const DATABASE_BYTES_PER_JSON_BYTE = 4;
// The messages of SQLITE_FULL, SQLITE_IOERR and SQLITE_NOMEM.
const DEVICE_ERROR_PATTERN = /disk is full|disk I\/O error|out of memory/;

const requireValid = (isValid, message) => {
  if (!isValid) throw createBackupError("BACKUP_CORRUPT", message);
};

const extractMedia = async (
  { fileStore },
  { reader, mediaEntries },
  directoryUri,
  reportProgress,
) => {
  let fileCount = 0;
  for (const [fileName, entry] of mediaEntries) {
    await fileStore.writeBytes(directoryUri + fileName, await readZipEntry(reader, entry));
    await reportProgress(++fileCount / mediaEntries.size, "Checking and copying photos");
  }
};

const insertPages = async (transaction, { manifest, pageCount, readPage }, reportProgress) => {
  const schemaRows = await transaction.getAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const isRestorable = (table) =>
    schemaRows.some(({ name }) => name === table) && !Object.hasOwn(EXCLUDED_TABLES, table);
  const tables = Object.keys(manifest.rowCounts);
  requireValid(tables.length > 0 && tables.every(isRestorable), `Unexpected tables: ${tables}`);

  // Removes the rows that a migration seeds.
  await transaction.executeScript(
    tables.map((table) => `DELETE FROM ${quoteIdentifier(table)};`).join(""),
  );
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = readPage(pageIndex);
    requireValid(tables.includes(page.table), `rowCounts lacks table ${page.table}`);
    try {
      await insertTablePage(transaction, page);
    } catch (error) {
      // Reported as damaged, an intact backup could be discarded.
      if (DEVICE_ERROR_PATTERN.test(error.message)) throw error;
      throw createBackupError("BACKUP_CORRUPT", `Cannot insert rows into ${page.table}`, error);
    }
    await reportProgress((pageIndex + 1) / pageCount, "Restoring your records");
  }

  const rowCounts = await countRows(transaction, tables);
  for (const [table, expectedCount] of Object.entries(manifest.rowCounts)) {
    requireValid(
      rowCounts[table] === expectedCount,
      `${table} has ${rowCounts[table]} rows; expected ${expectedCount}`,
    );
  }
};

const verifyProfile = async (transaction) => {
  const profile = await readProfile(transaction);
  requireValid(
    profile && CURRENCIES[profile.currency] && getTaxRegion(profile),
    "businessProfile is missing, or has an unknown currency or countryCode",
  );
};

// Queries compare dates as text, so a row with another format would drop out of every total.
const verifyDates = async (transaction) => {
  const dateColumns = await transaction.getAll(
    `SELECT tables.name AS tableName, columns.name AS columnName
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.type = 'TEXT'
       AND (columns.name = 'date' OR columns.name GLOB '*Date')`,
  );
  for (const { tableName, columnName } of dateColumns) {
    const column = quoteIdentifier(columnName);
    const invalidDate = await transaction.getValue(
      `SELECT ${column} FROM ${quoteIdentifier(tableName)} WHERE ${column} NOT GLOB '????-??-??' LIMIT 1`,
    );
    requireValid(
      invalidDate === null,
      `${tableName}.${columnName} (${invalidDate}) is not YYYY-MM-DD`,
    );
  }
};

const verifyMediaReferences = async (transaction, { manifest, mediaEntries }) => {
  const missingFiles = new Set(manifest.missingMedia);
  const unreferencedFiles = new Set(mediaEntries.keys());
  for (const fileName of await listReferencedMediaFiles(transaction)) {
    if (!isMediaFileName(fileName)) {
      throw createBackupError("BACKUP_UNSAFE_PATH", `A row names the media file ${fileName}`);
    }
    if (!unreferencedFiles.delete(fileName) && !missingFiles.has(fileName)) {
      throw createBackupError("BACKUP_MEDIA_MISSING", `The archive lacks media/${fileName}`);
    }
  }
  await transaction.insertRows(
    "mediaCleanupQueue",
    [...unreferencedFiles].map((fileName) => ({ fileName })),
  );
};

/** Replaces all data with an opened backup, or rejects with nothing changed. */
const applyBackup = async (services, backup, progress) => {
  const mediaBytes = sumBy([...backup.mediaEntries.values()], ({ size }) => size);
  const databaseBytes = backup.dataEntry.size * DATABASE_BYTES_PER_JSON_BYTE;
  await requireFreeSpace(services, mediaBytes + databaseBytes, "Restoring this backup");

  await replaceAllData(services, {
    schemaVersion: backup.manifest.schemaVersion,
    writeMedia: (directoryUri) =>
      extractMedia(services, backup, directoryUri, createProgressReporter(progress, 0, 0.8)),
    insertRows: (transaction) =>
      insertPages(transaction, backup, createProgressReporter(progress, 0.8, 1)),
    verifyRows: async (transaction) => {
      await verifyProfile(transaction);
      await verifyDates(transaction);
      await verifyMediaReferences(transaction, backup);
    },
  });
};

export default applyBackup;
