import { SCHEMA_VERSION } from "../../../database/migrateDatabase.js";
import createProgressReporter from "../../../helpers/createProgressReporter.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import { openZipEntry } from "../../../helpers/zip/readZipArchive.js";
import { parseDataFile } from "../lib/dataFile.js";
import { updateBackupState } from "./backupState.js";
import { describeMissingFiles } from "./mediaFiles.js";
import replaceAllData from "./replaceAllData.js";
import restoreMedia from "./restoreMedia.js";
import restoreRecords from "./restoreRecords.js";

// Rows with their indexes. A migration holds the rows twice.
const DATABASE_BYTES_PER_JSON_BYTE = 3;

const buildRestoredState = ({ manifest, directory }, now) => ({
  lastBackupAt: manifest.createdAt,
  lastChangeAt: manifest.createdAt,
  isLastBackupRecordsOnly: manifest.isRecordsOnly && !directory,
  lastCheckDate: null,
  // No automatic run today: it would store an earlier backup as the latest, and expire a newer one.
  ...(directory && { backupDirectory: directory, lastDirectoryRun: { endedAt: now } }),
});

/** Replaces all data with an opened backup and its `reader`, or rejects with nothing changed. */
const applyBackup = async (services, backup, progress) => {
  const { reader, dataEntry, lineOffsets, isDailyCopy } = backup;
  await requireFreeSpace(
    services,
    dataEntry.size * DATABASE_BYTES_PER_JSON_BYTE,
    "Restoring this backup",
  );
  let missingFiles;
  const fillStorage = async (storage) => {
    const dataFile = await parseDataFile(
      await openZipEntry(reader, dataEntry),
      lineOffsets,
      SCHEMA_VERSION,
    );
    await restoreRecords(storage.database, dataFile, createProgressReporter(progress, 0, 0.3));
    const missingNames = await restoreMedia(services, storage, backup, progress);
    missingFiles = await describeMissingFiles(storage.database, missingNames);
    await createProgressReporter(progress)(1, "Finishing");
  };
  await replaceAllData(services, { fillStorage, isDailyCopy, progress });

  // A daily copy is on this phone, so it is not a saved backup. The state only drives reminders.
  if (!isDailyCopy)
    await updateBackupState(services, buildRestoredState(backup, services.clock.getNow())).catch(
      console.error,
    );
  return missingFiles;
};

export default applyBackup;
