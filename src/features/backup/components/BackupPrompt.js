import { Banner } from "../../../components/index.js";
import { formatLongDate } from "../../../helpers/dates.js";
import useBackupAction from "../hooks/useBackupAction.js";
import useBackupStatus from "../hooks/useBackupStatus.js";

const BackupPrompt = () => {
  const { status, refreshStatus } = useBackupStatus();
  const backupAction = useBackupAction(refreshStatus);

  if (!status?.isDue) return null;
  return (
    <Banner
      tone="warning"
      icon="shield-half"
      title="Time for a backup"
      message={
        status.lastBackupAt
          ? `Your last one is from ${formatLongDate(status.lastBackupAt)}.`
          : "This phone has the only copy of your records."
      }
      action={{ label: "Back up now", onPress: backupAction.run }}
    />
  );
};

export default BackupPrompt;
