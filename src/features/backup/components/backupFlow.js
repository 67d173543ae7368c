import { showDialog, showToast } from "../../../components/index.js";
import { shareArchive } from "../../media/index.js";
import backupApi from "../api/backupApi.js";
import backupDirectoryApi from "../api/backupDirectoryApi.js";
import { runLargeTask, showFailureDialog, showMissingFiles } from "./archiveDialogs.js";

const RECORDS_ONLY_ALTERNATIVE = {
  label: "Back up records only",
  message:
    "You can still save your records without their photos. A backup folder takes the photos too, and needs little space.",
  task: backupApi.createRecordsBackup,
};

export const showFilesLeftOut = (missingFiles) =>
  showMissingFiles(missingFiles, "Everything else is in the backup, and it will restore normally.");

export const backUpToFile = async (services) => {
  const backup = await runLargeTask(
    services,
    "Backing up",
    backupApi.createBackup,
    RECORDS_ONLY_ALTERNATIVE,
  );
  await showFilesLeftOut(backup);
  const isSaved = await shareArchive(services, backup.uri, "Save your backup", {
    title: "Did you save the backup?",
    message:
      "It only protects you once it's off this phone: in a cloud drive or on a computer. Let an upload finish first.",
  });
  if (isSaved) await backupApi.markBackupSaved(services, backup.createdAt, backup.isRecordsOnly);
};

const backUpToDirectory = async (services, directory) => {
  if (!directory) return;
  try {
    const missingFiles = await runLargeTask(services, "Backing up", (taskServices, progress) =>
      backupDirectoryApi.createDirectoryBackup(taskServices, directory, progress),
    );
    await showFilesLeftOut(missingFiles);
    showToast("Backed up to your folder");
  } catch (error) {
    await showFailureDialog("The backup didn't finish", error);
  }
};

/** Explains the backup directory, asks for one and backs up to it. An offer can also be declined. */
export const setUpDirectory = async (services, { isOffer } = {}) => {
  const schedule =
    services.platform === "android"
      ? "Doneslip then backs up to it by itself, once a day while the app is open."
      : "After that, a backup is one button, and adds only what's new.";
  const choice = await showDialog({
    title: "Choose a backup folder",
    message:
      `Pick one on an SD card, a USB drive or a cloud drive. ${schedule}\n\n` +
      "A folder on this phone is lost with the phone. Anyone who has the files can read them.",
    choices: [
      { value: "pick", label: "Choose folder" },
      isOffer && { value: "decline", label: "Don't ask again", variant: "secondary" },
    ].filter(Boolean),
    cancelLabel: "Not now",
  });
  if (choice === "decline") await backupApi.dismissSetupOffer(services);
  if (choice === "pick")
    await backUpToDirectory(services, await services.externalStorage.pickDirectory());
};

/** Backs up to the backup directory if there is one, and otherwise to one file. */
export const backUpNow = async (services) => {
  const { backupDirectory } = await backupApi.getBackupStatus(services);
  if (!backupDirectory) return backUpToFile(services);
  if (services.platform === "android") return backUpToDirectory(services, backupDirectory);
  return backUpToDirectory(
    services,
    await services.externalStorage.pickDirectory(backupDirectory.uri),
  );
};
