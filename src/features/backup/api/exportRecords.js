import { SCHEMA_VERSION } from "../../../database/migrateDatabase.js";
import runWithSnapshot from "../../../database/runWithSnapshot.js";
import { computeCrc32 } from "../../../helpers/checksums.js";
import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { MAX_BACKUP_DATA_BYTES } from "../../../helpers/limits.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import { createTemporaryUri, runWithTemporaryFiles } from "../../media/api/temporaryFiles.js";
import { DATA_ENTRY_NAME } from "../constants.js";
import { createBackupError } from "../lib/backupErrors.js";
import { encodeDataFooter, encodeDataHeader, encodeDataPage } from "../lib/dataFile.js";
import { addMissingChecksums, listMediaFiles } from "./mediaFiles.js";
import { countRows, listBackupTables, readDatabaseBytes, readTablePages } from "./tablePages.js";
import { checkDatabase, rethrowAsCorruption } from "./validateRecords.js";

/** The fraction of a backup's progress at which its records are written. */
export const RECORDS_END = 0.2;

const openDataWriter = async ({ fileStore }, uri) => {
  const writer = await fileStore.openWriter(uri);
  let byteCount = 0;
  let crc32 = 0;
  let closePromise;
  return {
    writeText: async (text) => {
      const bytes = new TextEncoder().encode(text);
      byteCount += bytes.length;
      // Restore has the same limit, and must accept every backup that the app writes.
      if (byteCount > MAX_BACKUP_DATA_BYTES) {
        throw createBackupError(
          "BACKUP_TOO_LARGE",
          `data.json exceeds ${MAX_BACKUP_DATA_BYTES} bytes`,
        );
      }
      crc32 = computeCrc32(bytes, crc32);
      await writer.write(bytes);
    },
    getCrc32: () => crc32,
    close: () => (closePromise ??= writer.close()),
  };
};

const writePages = async (snapshot, createdAt, writeText, reportProgress) => {
  const profile = await snapshot.getFirst(
    "SELECT name AS businessName, invoicePrefix, nextInvoiceNo, numberPadding FROM businessProfile",
  );
  const rowCounts = await countRows(snapshot, await listBackupTables(snapshot));
  await writeText(
    encodeDataHeader({ schemaVersion: SCHEMA_VERSION, createdAt, ...profile, rowCounts }),
  );

  const totalRowCount = Object.values(rowCounts).reduce((sum, count) => sum + count);
  let writtenRowCount = 0;
  for (const table of Object.keys(rowCounts)) {
    await readTablePages(snapshot, table, async (page) => {
      await writeText(encodeDataPage(page, writtenRowCount === 0));
      writtenRowCount += page.rowCount;
      await reportProgress(writtenRowCount / totalRowCount, "Copying your records");
    });
  }
};

/**
 * The one writer of data.json. Checks the database and writes the records of one moment, then runs
 * `writeArchives({ createdAt, mediaFiles, addDataEntry })` while no media file can be deleted.
 *
 * - `mediaFiles` lists that moment's files outside the volumes `volumeNames`; none without those.
 * - `addDataEntry(addStreamedEntry, manifest)` adds data.json to a ZIP. It comes last, because
 *   `manifest.missingMedia` lists the files that turn out to be unreadable.
 */
export const exportRecords = (services, { progress, volumeNames }, writeArchives) => {
  const createdAt = services.clock.getNow();
  const reportProgress = createProgressReporter(progress, RECORDS_END / 2, RECORDS_END);

  const writeSnapshot = async (snapshot, { writeText }) => {
    await reportProgress(0, "Checking your records");
    await checkDatabase(services, snapshot);
    // data.json is about half of the database, and exists twice until its archive is closed.
    await requireFreeSpace(services, await readDatabaseBytes(snapshot), "A copy of your records");
    await writePages(snapshot, createdAt, writeText, reportProgress);
    return volumeNames ? listMediaFiles(snapshot, volumeNames) : [];
  };

  const writeFiles = async (trackUri) => {
    await addMissingChecksums(services, createProgressReporter(progress, 0, RECORDS_END / 2)).catch(
      (error) => rethrowAsCorruption(services, error),
    );
    const uri = trackUri(await createTemporaryUri(services, DATA_ENTRY_NAME));
    const writer = await openDataWriter(services, uri);

    const addDataEntry = async (addStreamedEntry, manifest) => {
      await writer.writeText(encodeDataFooter({ missingMedia: [], ...manifest }));
      await writer.close();
      const reader = await services.fileStore.openReader(uri);
      const read = async (offset, length) => {
        await createProgressReporter(progress)(1, "Finishing");
        return reader.read(offset, length);
      };
      await addStreamedEntry(DATA_ENTRY_NAME, { ...reader, read }, writer.getCrc32()).finally(
        reader.close,
      );
    };
    try {
      const mediaFiles = await runWithSnapshot(services, (snapshot) =>
        writeSnapshot(snapshot, writer),
      );
      return await writeArchives({ createdAt, mediaFiles, addDataEntry });
    } finally {
      await writer.close();
    }
  };
  return services.mediaStore.suspendCleanup(() => runWithTemporaryFiles(services, writeFiles));
};
