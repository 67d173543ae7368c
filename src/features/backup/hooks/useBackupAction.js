import {
  confirmAction,
  runWithProgress,
  showDialog,
  useAction,
} from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import backupApi from "../api/backupApi.js";

const useBackupAction = (onSaved) =>
  useAction(async (services) => {
    const { uri, createdAt, missingFileCount } = await runWithProgress("Backing up", (progress) =>
      backupApi.createBackup(services, progress),
    );
    if (missingFileCount > 0) {
      await showDialog({
        title: `${formatCount(missingFileCount, "image file")} couldn't be read`,
        message: "Everything else is in the backup, and it will restore normally.",
        cancelLabel: "Continue",
      });
    }
    await services.shareSheet.shareFile(uri, {
      mimeType: "application/zip",
      title: "Save your backup",
    });

    const isSaved = await confirmAction({
      title: "Did you save the backup?",
      message: "It only protects you once it's off this phone: in a cloud drive or on a computer.",
      confirmLabel: "Yes, it's saved",
      cancelLabel: "Not yet",
    });
    if (!isSaved) return;
    await backupApi.markBackupSaved(services, createdAt);
    await onSaved();
  });

export default useBackupAction;
