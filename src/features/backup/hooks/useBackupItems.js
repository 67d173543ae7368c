import { useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { useAction } from "../../../components/index.js";
import { formatLongDate } from "../../../helpers/dates.js";
import { formatCount } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { backUpNow, setUpDirectory } from "../components/backupFlow.js";
import { OpenRecoveryContext } from "../components/RecoveryGate.js";
import useBackupStatus from "./useBackupStatus.js";
import useRecoveredPhotos from "./useRecoveredPhotos.js";

/** The items for Today: the most urgent risk of data loss, and any recovered photos. */
const useBackupItems = () => {
  const { navigate } = useNavigation();
  const openRecovery = useContext(OpenRecoveryContext);
  const status = useBackupStatus() ?? {};
  const recoveredCount = useRecoveredPhotos().data?.length;
  const backupAction = useAction(backUpNow);
  const setupAction = useAction((services) => setUpDirectory(services, { isOffer: true }));
  const failureMessage = status.lastDirectoryRun?.failureMessage;

  const riskItem = [
    openRecovery && {
      tone: "danger",
      title: "Your records are damaged",
      subtitle: "Nothing you enter can be backed up until you recover them.",
      onPress: openRecovery,
    },
    status.isLowOnSpace && {
      tone: "danger",
      title: "This phone is almost full",
      subtitle: "There was no room for today's copy of your records.",
      onPress: () => navigate(ROUTES.STORAGE),
    },
    failureMessage && {
      tone: "danger",
      title: "Automatic backup failed",
      subtitle: failureMessage,
      onPress: () => navigate(ROUTES.BACKUP),
    },
    status.isDue && {
      tone: "warning",
      title: "Time for a backup",
      subtitle: status.lastBackupAt
        ? `Your last one is from ${formatLongDate(status.lastBackupAt)}.`
        : "This phone has the only copy of your records.",
      onPress: backupAction.run,
    },
    status.shouldOfferSetup && {
      title: "Set up backups",
      subtitle: "Keep your work safe if this phone is lost.",
      onPress: setupAction.run,
    },
  ].find(Boolean);

  return [
    riskItem && { key: "backup", icon: "shield-half", ...riskItem },
    recoveredCount > 0 && {
      key: "recoveredPhotos",
      icon: "images",
      title: `${formatCount(recoveredCount, "recovered photo")} with no job`,
      subtitle: "Add them to a job, save them or delete them.",
      onPress: () => navigate(ROUTES.RECOVERED_PHOTOS),
    },
  ].filter(Boolean);
};

export default useBackupItems;
