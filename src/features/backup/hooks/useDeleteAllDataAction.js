import { confirmAction, showToast, useAction } from "../../../components/index.js";
import backupApi from "../api/backupApi.js";
import describeRowCounts from "../lib/describeRowCounts.js";

const useDeleteAllDataAction = () =>
  useAction(async (services) => {
    const recordsText = describeRowCounts(await backupApi.countRecords(services));
    const isConfirmed = await confirmAction({
      title: "Delete all data?",
      message: `This erases your business profile and settings, with ${recordsText}. Your plan stays.`,
      confirmLabel: "Delete everything",
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { lastBackupAt, hasChanges } = await backupApi.getBackupStatus(services);
    const isRecoverable = lastBackupAt !== null && !hasChanges;
    const lossWarning = {
      title: "This can't be undone",
      message: lastBackupAt
        ? "What you changed since your last saved backup will be gone for good."
        : "You have no saved backup, so this phone has the only copy.",
      confirmLabel: "Delete anyway",
      isDestructive: true,
    };
    if (!isRecoverable && !(await confirmAction(lossWarning))) return;

    await backupApi.deleteAllData(services);
    showToast("All data deleted");
  });

export default useDeleteAllDataAction;
