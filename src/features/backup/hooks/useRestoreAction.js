import {
  confirmAction,
  runWithProgress,
  showDialog,
  showToast,
  useAction,
} from "../../../components/index.js";
import { formatLongDateTime } from "../../../helpers/dates.js";
import { throwIfAborted } from "../../../helpers/errors.js";
import { createTemporaryUri } from "../../media/api/temporaryFiles.js";
import { useProfile } from "../../profile/index.js";
import formatInvoiceNumber from "../../profile/lib/formatInvoiceNumber.js";
import backupApi from "../api/backupApi.js";
import describeDataLoss from "../lib/describeDataLoss.js";
import describeRowCounts from "../lib/describeRowCounts.js";
import { getRestoredInvoiceNo } from "../lib/restoredProfile.js";

const confirmRestore = async (services, manifest, profile) => {
  const { businessName, createdAt, rowCounts } = manifest;
  const nextInvoiceNo = getRestoredInvoiceNo(manifest, profile);
  const paragraphs = [
    `${businessName}, saved ${formatLongDateTime(createdAt)}: ${describeRowCounts(rowCounts)}.`,
    profile &&
      `It replaces everything now on this phone (${describeRowCounts(await backupApi.countRecords(services))}).`,
    profile && describeDataLoss(await backupApi.getBackupStatus(services)),
    `Your next invoice will be ${formatInvoiceNumber({ ...manifest, nextInvoiceNo })}.`,
  ];
  return confirmAction({
    title: "Restore this backup?",
    message: paragraphs.filter(Boolean).join("\n\n"),
    confirmLabel: profile ? "Replace and restore" : "Restore",
    isDestructive: Boolean(profile),
  });
};

/** Picks a backup, shows what it holds, and restores it. */
const useRestoreAction = (onRestored) => {
  const profile = useProfile();

  const restoreFile = async (services, uri) => {
    const backup = await runWithProgress("Reading the backup", async ({ signal }) => {
      const openedBackup = await backupApi.openBackup(services, uri);
      throwIfAborted(signal);
      return openedBackup;
    });
    if (!(await confirmRestore(services, backup.manifest, profile))) return;
    await runWithProgress("Restoring", (progress) =>
      backupApi.restoreBackup(services, backup, progress),
    );
    showToast("Backup restored");
    onRestored?.();
  };

  return useAction(async (services) => {
    const file = await services.documentPicker.pickDocument();
    if (!file) return;
    const uri = await createTemporaryUri(services, "backup.zip");
    try {
      await services.fileStore.copyFile(file.uri, uri);
      await restoreFile(services, uri);
    } catch (error) {
      if (!error.userMessage) throw error;
      await showDialog({
        title: "Can't restore this file",
        message: error.userMessage,
        cancelLabel: "OK",
      });
    } finally {
      await services.fileStore.deleteFile(uri).catch(console.error);
    }
  });
};

export default useRestoreAction;
