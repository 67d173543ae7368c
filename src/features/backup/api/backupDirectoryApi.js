import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { createBackupError } from "../lib/backupErrors.js";
import { updateBackupState } from "./backupState.js";
import { listDirectoryFiles } from "./directoryFiles.js";
import { runOperation } from "./operationQueue.js";
import { openBackupDirectory, writeDirectoryBackup } from "./writeDirectoryBackup.js";

/** The caller holds the operation queue. */
export const runDirectoryBackup = async (services, directory, progress) => {
  const target = await openBackupDirectory(services, directory, progress);
  // Stored now, so that an automatic run finishes a first backup that is interrupted.
  await updateBackupState(services, { backupDirectory: directory, lastDirectoryRun: null });
  const { createdAt, ...missingFiles } = await writeDirectoryBackup(services, target, progress);
  await updateBackupState(services, {
    lastBackupAt: createdAt,
    isLastBackupRecordsOnly: false,
    lastDirectoryRun: { endedAt: services.clock.getNow(), ...missingFiles },
  });
  return missingFiles;
};

// A `directory` is the result of externalStorage.pickDirectory.
const backupDirectoryApi = {
  /** Makes `directory` the backup directory. Resolves to `{ missingFileCount, missingFileLabels }`. */
  createDirectoryBackup: (services, directory, progress = {}) =>
    runOperation(() => runDirectoryBackup(services, directory, progress)),

  /** Its files stay as they are. */
  forgetDirectory: (services) =>
    runOperation(() =>
      updateBackupState(services, {
        backupDirectory: null,
        lastDirectoryRun: null,
        isSetupOfferDismissed: true,
      }),
    ),

  /**
   * Resolves to the complete `{ recordsFiles, volumes }`, newest first. To restore, open a records
   * file as a backup, and add `directory` and `volumes` to the result.
   */
  listBackups: async (services, directory, progress = {}) => {
    const listing = await listDirectoryFiles(services, directory, createProgressReporter(progress));
    if (listing.recordsFiles.length > 0) return listing;
    throw createBackupError("BACKUP_NOT_IN_DIRECTORY", `${directory.uri} has no records file`);
  },
};

export default backupDirectoryApi;
