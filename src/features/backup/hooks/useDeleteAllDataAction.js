import { confirmAction, showToast, useAction } from "../../../components/index.js";
import backupApi from "../api/backupApi.js";
import { getIsCorrupt } from "../api/validateRecords.js";
import { describeDataLoss, describeRowCounts } from "../lib/backupText.js";

const useDeleteAllDataAction = () =>
  useAction(async (services) => {
    const isCorrupt = getIsCorrupt(services);
    const recordsText = isCorrupt
      ? "all records and photos"
      : describeRowCounts(await backupApi.countRecords(services));
    const isConfirmed = await confirmAction({
      title: "Delete all data?",
      message: `This erases your business profile and settings, with ${recordsText}. Your plan and your saved backups stay.`,
      confirmLabel: "Delete everything",
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const lossWarning = {
      title: "This can't be undone",
      message: isCorrupt
        ? "Your damaged records can still be recovered, but not after this."
        : describeDataLoss(await backupApi.getBackupStatus(services)),
      confirmLabel: "Delete anyway",
      isDestructive: true,
    };
    if (lossWarning.message && !(await confirmAction(lossWarning))) return;

    await backupApi.deleteAllData(services);
    showToast("All data deleted");
  });

export default useDeleteAllDataAction;
