import { getDailyCopiesUri } from "../../../database/storagePaths.js";
import { MS_PER_HOUR, toLocalDate } from "../../../helpers/dates.js";
import { isLowSpaceError } from "../../../helpers/requireFreeSpace.js";
import { getNextSequenceNo, parseBackupFiles } from "../lib/backupFiles.js";
import { writeNamedArchive } from "./archiveFiles.js";
import { runDirectoryBackup } from "./backupDirectoryApi.js";
import { readBackupState, updateBackupState } from "./backupState.js";
import { exportRecords } from "./exportRecords.js";
import { runAutomaticOperation } from "./operationQueue.js";
import { readBusinessId } from "./tablePages.js";
import { getIsCorrupt } from "./validateRecords.js";

const DAILY_COPY_COUNT = 2;
const RETRY_INTERVAL_MS = MS_PER_HOUR;

/** Resolves to `[{ uri, date, … }]`, newest first. It needs no database. */
const listDailyCopies = async (services) => {
  const directoryUri = getDailyCopiesUri(services);
  const names = await services.fileStore.listDirectory(directoryUri);
  return parseBackupFiles(
    names.map((name) => ({ name, uri: directoryUri + encodeURIComponent(name) })),
  );
};

const writeDailyCopy = async (services, businessId, progress) => {
  const { fileStore, clock } = services;
  const directoryUri = getDailyCopiesUri(services);
  const copies = await listDailyCopies(services);
  const sequenceNo = getNextSequenceNo(copies, clock.getNow());

  await fileStore.createDirectory(directoryUri);
  await exportRecords(services, { progress }, ({ addDataEntry }) =>
    writeNamedArchive(
      services,
      { kind: "records", businessId, sequenceNo },
      (addEntry, addStreamedEntry) => addDataEntry(addStreamedEntry, { isRecordsOnly: true }),
      (uri, name) => fileStore.moveFile(uri, directoryUri + encodeURIComponent(name)),
    ),
  );
  for (const { uri } of copies.slice(DAILY_COPY_COUNT - 1)) await fileStore.deleteFile(uri);
};

const isDirectoryRunDue = (lastRun, now) => {
  if (!lastRun || toLocalDate(lastRun.endedAt) !== toLocalDate(now)) return true;
  return Boolean(lastRun.failureMessage) && now - lastRun.endedAt >= RETRY_INTERVAL_MS;
};

const recordDirectoryFailure = (services, error) => {
  if (error.code === "ABORTED") throw error;
  const failureMessage =
    error.userMessage ?? "Check the backup folder and this phone's free space.";
  return updateBackupState(services, {
    lastDirectoryRun: { endedAt: services.clock.getNow(), failureMessage },
  });
};

const runDueTasks = async (services, progress) => {
  const { lastCheckDate, backupDirectory, lastDirectoryRun } = await readBackupState(services);
  const now = services.clock.getNow();
  const businessId = await readBusinessId(services.database);
  if (businessId === null) return;

  if (lastCheckDate !== toLocalDate(now)) {
    let isLowOnSpace = false;
    // A copy that fails after a passed check must not stop the backup.
    await writeDailyCopy(services, businessId, progress).catch((error) => {
      if (error.code === "ABORTED" || getIsCorrupt(services)) throw error;
      isLowOnSpace = isLowSpaceError(error);
      if (!isLowOnSpace) console.error(error);
    });
    await updateBackupState(services, { lastCheckDate: toLocalDate(now), isLowOnSpace });
  }
  // iOS forgets the directory when the app closes.
  if (
    backupDirectory &&
    services.platform === "android" &&
    isDirectoryRunDue(lastDirectoryRun, now)
  ) {
    await runDirectoryBackup(services, backupDirectory, progress).catch((error) =>
      recordDirectoryFailure(services, error),
    );
  }
};

const dailyBackupApi = {
  listDailyCopies,

  /**
   * Once a day: checks the database, keeps a copy of its records on the phone, and backs up to the
   * directory. Corruption is reported through `database.corruptionStore`.
   */
  runDailyTasks: async (services) => {
    if (getIsCorrupt(services)) return;
    await runAutomaticOperation((progress) => runDueTasks(services, progress)).catch((error) => {
      if (!getIsCorrupt(services)) throw error;
    });
  },
};

export default dailyBackupApi;
