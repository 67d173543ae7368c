import { deleteInactiveDatabases } from "../../../database/databaseRegistry.js";
import { SCHEMA_VERSION } from "../../../database/migrateDatabase.js";
import { findMediaDirectoryUri, getDailyCopiesUri } from "../../../database/storagePaths.js";
import { UPGRADE_COPY_NAME } from "../../../database/upgradeDatabase.js";
import { readChunks } from "../../../helpers/bytes.js";
import { computeCrc32 } from "../../../helpers/checksums.js";
import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { toLocalDate } from "../../../helpers/dates.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import { buildFileName } from "../../../helpers/text.js";
import {
  assertEntryCrc32,
  listZipEntries,
  openZipEntry,
} from "../../../helpers/zip/readZipArchive.js";
import writeZipArchive from "../../../helpers/zip/writeZipArchive.js";
import { deleteTemporaryFiles } from "../../media/api/temporaryFiles.js";
import shotApi from "../../photos/api/shotApi.js";
import formatInvoiceNumber from "../../profile/lib/formatInvoiceNumber.js";
import { COUNTED_TABLES } from "../constants.js";
import { findBackupEntries } from "../lib/backupEntries.js";
import computeBackupStatus from "../lib/computeBackupStatus.js";
import { addLineOffsets, parseDataFile } from "../lib/dataFile.js";
import getRestoredNumbering from "../lib/restoredNumbering.js";
import applyBackup from "./applyBackup.js";
import { createSharedArchiveUri, readArchive } from "./archiveFiles.js";
import { clearBackupState, readBackupState, updateBackupState } from "./backupState.js";
import { exportRecords, RECORDS_END } from "./exportRecords.js";
import { addMediaEntries, describeMissingFiles, sumEntryBytes } from "./mediaFiles.js";
import { runOperation } from "./operationQueue.js";
import replaceAllData from "./replaceAllData.js";
import { loadRetainedState } from "./retainedState.js";
import { countRows } from "./tablePages.js";

const writeBackup = async (services, progress, isRecordsOnly) => {
  const stem = `Doneslip ${isRecordsOnly ? "records" : "backup"} ${toLocalDate(services.clock.getNow())}`;
  const uri = await createSharedArchiveUri(services, buildFileName(stem, "zip"));
  const reportProgress = createProgressReporter(progress, RECORDS_END, 1);
  const onFile = (fraction) => reportProgress(fraction, "Copying your photos");
  const volumeNames = isRecordsOnly ? null : [];

  return exportRecords(services, { progress, volumeNames }, async (records) => {
    const { createdAt, mediaFiles, addDataEntry } = records;
    await requireFreeSpace(services, sumEntryBytes(mediaFiles), "This backup");
    let missingMedia;
    await writeZipArchive(services, uri, async (addEntry, addStreamedEntry) => {
      missingMedia = await addMediaEntries(services, mediaFiles, addEntry, onFile);
      await addDataEntry(addStreamedEntry, { isRecordsOnly, missingMedia });
    });
    return {
      uri,
      createdAt,
      isRecordsOnly,
      ...(await describeMissingFiles(services.database, missingMedia)),
    };
  });
};

const deleteAllData = async (services) => {
  const { fileStore, sqlite } = services;
  const deleteReplacedData = async () => {
    await fileStore.deleteDirectory(await findMediaDirectoryUri(services));
    await sqlite.deleteDatabase(UPGRADE_COPY_NAME);
    await deleteInactiveDatabases(services, { keepsPrevious: false });
  };
  // These go first, because no later launch would know to delete them.
  await fileStore.deleteDirectory(getDailyCopiesUri(services));
  await clearBackupState(services);
  await replaceAllData(services, { keepsPhotos: false });
  // storeShots drops the camera files that have no job. The next launch deletes whatever remains.
  await Promise.allSettled([
    deleteTemporaryFiles(services),
    deleteReplacedData(),
    shotApi.storeShots(services),
  ]);
};

// `progress` is the argument of a runWithProgress task. Restoring and deleting also take
// device services whose database did not open.
const backupApi = {
  /** Resolves to `{ uri, createdAt, isRecordsOnly, missingFileCount, missingFileLabels }`. */
  createBackup: (services, progress = {}) =>
    runOperation(() => writeBackup(services, progress, false)),

  /** Like createBackup, without the media files. */
  createRecordsBackup: (services, progress = {}) =>
    runOperation(() => writeBackup(services, progress, true)),

  /** Checks the archive's index and data.json. Resolves to the argument of restoreBackup. */
  openBackup: (services, uri, progress = {}) =>
    readArchive(services, uri, async (reader) => {
      const entries = findBackupEntries(await listZipEntries(reader));
      const content = await openZipEntry(reader, entries.dataEntry);
      const lineOffsets = [];
      let crc32 = 0;
      await readChunks(content, (chunk, offset) => {
        crc32 = computeCrc32(chunk, crc32);
        addLineOffsets(lineOffsets, chunk, offset);
        return createProgressReporter(progress)(offset / content.size);
      });
      assertEntryCrc32(entries.dataEntry, crc32);
      const { manifest } = await parseDataFile(content, lineOffsets, SCHEMA_VERSION);
      return { uri, ...entries, lineOffsets, manifest };
    }),

  /** The number that the first invoice after restoring an opened backup will have. */
  getRestoredInvoiceNumber: async (services, { manifest, isDailyCopy }) => {
    const { numberings } = await loadRetainedState(services, services.database);
    return formatInvoiceNumber({
      ...manifest,
      ...getRestoredNumbering(manifest, numberings, { isDailyCopy }),
    });
  },

  /** Resolves to `{ missingFileCount, missingFileLabels }`, or rejects with nothing changed. */
  restoreBackup: (services, backup, progress = {}) =>
    runOperation(() =>
      readArchive(services, backup.uri, (reader) =>
        applyBackup(services, { ...backup, reader }, progress),
      ),
    ),

  /** Also deletes every copy on the phone, and forgets the backup directory. */
  deleteAllData: (services) => runOperation(() => deleteAllData(services)),

  countRecords: ({ database }) => countRows(database, Object.keys(COUNTED_TABLES)),

  /** The share sheet does not report whether the file was saved, so the user confirms it. */
  markBackupSaved: (services, createdAt, isRecordsOnly = false) =>
    updateBackupState(services, {
      lastBackupAt: createdAt,
      isLastBackupRecordsOnly: isRecordsOnly,
    }),

  markDataChanged: async (services) => {
    const { keyValueStore, clock } = services;
    const now = clock.getNow();
    // Issued together, so that a later write, such as that of a restore, comes after this one.
    const [{ lastBackupAt, lastChangeAt }] = await Promise.all([
      readBackupState(services, ["lastBackupAt", "lastChangeAt"]),
      keyValueStore.setItem("lastChangeAt", now),
    ]);
    // The second case is a clock that was set back.
    if (lastChangeAt <= lastBackupAt || lastChangeAt > now)
      await keyValueStore.setItem("firstChangeAt", now);
  },

  dismissSetupOffer: (services) => updateBackupState(services, { isSetupOfferDismissed: true }),

  getBackupStatus: async (services) => {
    const [state, { hasTripRecording, ...business }] = await Promise.all([
      readBackupState(services),
      services.database.getFirst(
        `SELECT (SELECT createdAt FROM businessProfile) AS createdAt,
           EXISTS (SELECT 1 FROM jobs WHERE status = 'completed') AS hasCompletedJob,
           EXISTS (SELECT 1 FROM tripRecording) AS hasTripRecording`,
      ),
    ]);
    return { ...computeBackupStatus(state, business, services.clock.getNow()), hasTripRecording };
  },
};

export default backupApi;
