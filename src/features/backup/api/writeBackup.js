import { SCHEMA_VERSION } from "../../../database/migrateDatabase.js";
import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { MAX_BACKUP_DATA_BYTES } from "../../../helpers/limits.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import writeZipArchive from "../../../helpers/zip/writeZipArchive.js";
import { createTemporaryUri } from "../../media/api/temporaryFiles.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { DATA_ENTRY_NAME } from "../constants.js";
import { createBackupError } from "../lib/backupErrors.js";
import { encodeDataFooter, encodeDataHeader, encodeDataPage } from "../lib/dataFile.js";
import archiveMediaFiles from "./archiveMediaFiles.js";
import {
  countRows,
  listBackupTables,
  listReferencedMediaFiles,
  readTablePages,
} from "./tablePages.js";

// Two ZIP headers and a cache row for each file.
const ENTRY_OVERHEAD_BYTES = 400;

const inspectMediaFiles = async ({ fileStore, mediaStore }, fileNames, reportProgress) => {
  const media = { presentFiles: [], missingFiles: [], byteCount: 0 };
  for (const [index, fileName] of fileNames.entries()) {
    const size = await fileStore.getFileSize(mediaStore.getUri(fileName));
    (size === null ? media.missingFiles : media.presentFiles).push(fileName);
    media.byteCount += size + ENTRY_OVERHEAD_BYTES;
    await reportProgress(index / fileNames.length, "Checking your photos");
  }
  return media;
};

const writeRecords = async ({ clock }, transaction, writeText, reportProgress) => {
  const { name, invoicePrefix, nextInvoiceNo, numberPadding } = await readProfile(transaction);
  const rowCounts = await countRows(transaction, await listBackupTables(transaction));
  await writeText(
    encodeDataHeader({
      schemaVersion: SCHEMA_VERSION,
      createdAt: clock.getNow(),
      businessName: name,
      invoicePrefix,
      nextInvoiceNo,
      numberPadding,
      rowCounts,
    }),
  );

  const totalRowCount = Object.values(rowCounts).reduce((sum, count) => sum + count);
  let writtenRowCount = 0;
  for (const table of Object.keys(rowCounts)) {
    await readTablePages(transaction, table, async (page) => {
      await writeText(encodeDataPage(page, writtenRowCount === 0));
      writtenRowCount += page.rowCount;
      await reportProgress(writtenRowCount / totalRowCount, "Copying your records");
    });
  }
};

// One transaction, so the rows and the list of media files describe the same moment.
const writeSnapshot = (services, writeText, progress) =>
  services.database.runTransaction(
    async (transaction) => {
      const fileNames = await listReferencedMediaFiles(transaction);
      const media = await inspectMediaFiles(
        services,
        fileNames,
        createProgressReporter(progress, 0, 0.05),
      );
      // data.json is smaller than the database, and exists twice until the archive is closed.
      const databaseBytes = await transaction.getValue(
        "SELECT (page_count - freelist_count) * page_size FROM pragma_page_count, pragma_freelist_count, pragma_page_size",
      );
      await requireFreeSpace(services, media.byteCount + 2 * databaseBytes, "This backup");
      await writeRecords(
        services,
        transaction,
        writeText,
        createProgressReporter(progress, 0.05, 0.15),
      );
      await transaction.run(
        "DELETE FROM backupEntryCache WHERE fileName NOT IN referencedMediaFiles",
      );
      return media;
    },
    { isSilent: true },
  );

const writeDataFile = async ({ fileStore }, uri, writeContent) => {
  const writer = await fileStore.openWriter(uri);
  let byteCount = 0;
  const writeText = async (text) => {
    const bytes = new TextEncoder().encode(text);
    byteCount += bytes.length;
    // Restore has the same limit, and must accept every backup that the app writes.
    if (byteCount > MAX_BACKUP_DATA_BYTES) {
      throw createBackupError(
        "BACKUP_TOO_LARGE",
        `data.json exceeds ${MAX_BACKUP_DATA_BYTES} bytes`,
      );
    }
    await writer.write(bytes);
  };
  return writeContent(writeText).finally(writer.close);
};

/** Writes the backup ZIP to `uri`. Resolves to the count of missing or unreadable media files. */
const writeBackup = async (services, uri, progress) => {
  const { fileStore, mediaStore } = services;
  const dataUri = await createTemporaryUri(services, DATA_ENTRY_NAME);
  const reportProgress = createProgressReporter(progress, 0.15, 1);
  let missingFiles;

  // data.json is the last entry, because it lists the files that turn out to be unreadable.
  const addEntries = async (addEntry) => {
    await writeDataFile(services, dataUri, async (writeText) => {
      const media = await writeSnapshot(services, writeText, progress);
      const unreadableFiles = await archiveMediaFiles(
        services,
        media.presentFiles,
        addEntry,
        (fileCount) => reportProgress(fileCount / media.presentFiles.length, "Copying your photos"),
      );
      missingFiles = [...media.missingFiles, ...unreadableFiles];
      await writeText(encodeDataFooter(missingFiles));
    });
    await addEntry(DATA_ENTRY_NAME, await fileStore.readBytes(dataUri));
    await reportProgress(1, "Finishing");
  };

  await mediaStore
    .suspendCleanup(() => writeZipArchive(services, uri, addEntries))
    .finally(() => fileStore.deleteFile(dataUri));
  return missingFiles.length;
};

export default writeBackup;
