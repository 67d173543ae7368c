// Each flow resolves to true once the data is replaced.
import {
  confirmAction,
  runWithProgress,
  showActionSheet,
  showToast,
} from "../../../components/index.js";
import { formatLongDate, formatLongDateTime } from "../../../helpers/dates.js";
import { rejectOnAbort } from "../../../helpers/promises.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import { createTemporaryUri, runWithTemporaryFiles } from "../../media/api/temporaryFiles.js";
import profileApi from "../../profile/api/profileApi.js";
import backupApi from "../api/backupApi.js";
import backupDirectoryApi from "../api/backupDirectoryApi.js";
import recoveryApi from "../api/recoveryApi.js";
import { getIsCorrupt } from "../api/validateRecords.js";
import { describeBackupGaps, describeDataLoss, describeRowCounts } from "../lib/backupText.js";
import { runLargeTask, showFailureDialog, showMissingFiles } from "./archiveDialogs.js";

const describeCurrentData = async (services) => {
  if (getIsCorrupt(services)) {
    return [
      "What you entered after that is lost, and needs entering again. Photos taken since are kept, and Today will offer them.",
    ];
  }
  if (!(await profileApi.getProfile(services))) return [];
  return [
    `It replaces everything now on this phone (${describeRowCounts(await backupApi.countRecords(services))}).`,
    describeDataLoss(await backupApi.getBackupStatus(services)),
  ];
};

const confirmAndRestore = async (services, backup) => {
  const { businessName, createdAt, rowCounts } = backup.manifest;
  const warnings = await describeCurrentData(services);
  const paragraphs = [
    `${businessName}, saved ${formatLongDateTime(createdAt)}: ${describeRowCounts(rowCounts)}.`,
    ...describeBackupGaps(backup),
    ...warnings,
    `Your next invoice will be ${await backupApi.getRestoredInvoiceNumber(services, backup)}.`,
  ];
  const isDestructive = warnings.length > 0 && !getIsCorrupt(services);
  const isConfirmed = await confirmAction({
    title: backup.isDailyCopy ? "Go back to this copy?" : "Restore this backup?",
    message: paragraphs.filter(Boolean).join("\n\n"),
    confirmLabel: isDestructive ? "Replace and restore" : "Restore",
    isDestructive,
  });
  if (!isConfirmed) return false;

  const missingFiles = await runLargeTask(services, "Restoring", (taskServices, progress) =>
    backupApi.restoreBackup(taskServices, backup, progress),
  );
  await showMissingFiles(missingFiles, "Everything else is restored.");
  showToast(backup.isDailyCopy ? "Records restored" : "Backup restored");
  return true;
};

// `source` is `{ directory, volumes }` for a records file of a backup directory.
const restoreExternalFile = (services, { uri: externalUri, size }, source) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const backup = await runLargeTask(
      services,
      "Reading the backup",
      async (taskServices, progress) => {
        await requireFreeSpace(taskServices, size, "Reading this backup");
        const uri = trackUri(await createTemporaryUri(services, "backup.zip"));
        await rejectOnAbort(services.fileStore.copyFile(externalUri, uri), progress.signal);
        return backupApi.openBackup(services, uri, progress);
      },
    );
    return confirmAndRestore(services, { ...backup, ...source });
  });

const defineFlow = (failureTitle, runFlow) => (services) =>
  runFlow(services).catch((error) =>
    error.code === "ABORTED"
      ? showToast("Restore cancelled. Nothing was changed.")
      : showFailureDialog(failureTitle, error),
  );

export const restoreFromFile = defineFlow("Can't restore this file", async (services) => {
  const file = await services.documentPicker.pickDocument();
  return file && restoreExternalFile(services, file);
});

const chooseRecordsFile = (recordsFiles) =>
  showActionSheet({
    title: "Which backup?",
    actions: recordsFiles.map((file, index) => ({
      key: file.name,
      label: formatLongDate(file.date),
      subtitle:
        index === 0
          ? "The latest"
          : recordsFiles[index - 1].date === file.date && "Earlier that day",
      icon: "archive",
      onPress: () => file,
    })),
  });

export const restoreFromDirectory = defineFlow("Can't restore this folder", async (services) => {
  const directory = await services.externalStorage.pickDirectory();
  if (!directory) return false;
  const { recordsFiles, volumes } = await runWithProgress("Reading the folder", (progress) =>
    backupDirectoryApi.listBackups(services, directory, progress),
  );
  const file = recordsFiles.length > 1 ? await chooseRecordsFile(recordsFiles) : recordsFiles[0];
  return (
    file &&
    restoreExternalFile(services, { uri: file.uri, size: file.byteCount }, { directory, volumes })
  );
});

export const restoreDailyCopy = defineFlow("Can't use this copy", async (services) =>
  confirmAndRestore(
    services,
    await runWithProgress("Reading the copy", (progress) =>
      recoveryApi.openDailyCopy(services, progress),
    ),
  ),
);
