import {
  Button,
  HeroCard,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  useAction,
} from "../../components/index.js";
import {
  BackupMethodsSection,
  backUpNow,
  useBackupStatus,
  useDeleteAllDataAction,
  useRestoreActions,
} from "../../features/backup/index.js";
import { formatLongDate } from "../../helpers/dates.js";
import ROUTES from "../../routes/routeNames.js";

const describeStatus = ({ lastBackupAt, hasChanges, isLastBackupRecordsOnly }) => {
  if (!lastBackupAt) return "This phone has the only copy of your records.";
  const changesText = hasChanges
    ? "You've made changes since then."
    : "Nothing has changed since then.";
  return isLastBackupRecordsOnly ? `Records only, without photos. ${changesText}` : changesText;
};

const BackupScreen = ({ navigation }) => {
  const status = useBackupStatus();
  const backupAction = useAction(backUpNow);
  const { restoreFile, restoreDirectory } = useRestoreActions(() =>
    navigation.reset({ routes: [{ name: ROUTES.TABS }] }),
  );
  const deleteAction = useDeleteAllDataAction();

  return (
    <Screen
      title="Backup and restore"
      footer={
        <Button label="Back up now" icon="shield-checkmark-outline" onPress={backupAction.run} />
      }
    >
      <ScreenScrollView>
        {status ? (
          <>
            <HeroCard
              label="Last saved backup"
              title={status.lastBackupAt ? formatLongDate(status.lastBackupAt) : "None yet"}
              detail={describeStatus(status)}
            />
            <BackupMethodsSection status={status} />
          </>
        ) : null}
        <Section title="Replace what's on this phone">
          <RowGroup>
            <ListRow
              icon="refresh"
              title="Restore from a backup"
              subtitle="One ZIP file. You'll see what's in it before anything changes."
              onPress={restoreFile}
            />
            <ListRow
              icon="folder-open"
              title="Restore from a folder"
              subtitle="The latest backup in it, or an earlier one."
              onPress={restoreDirectory}
            />
            <ListRow
              icon="trash"
              tone="danger"
              title="Delete all data"
              onPress={deleteAction.run}
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
};

export default BackupScreen;
