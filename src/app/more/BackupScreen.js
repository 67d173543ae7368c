import {
  Button,
  HeroCard,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import {
  useBackupAction,
  useBackupStatus,
  useDeleteAllDataAction,
  useRestoreAction,
} from "../../features/backup/index.js";
import { formatLongDate } from "../../helpers/dates.js";
import ROUTES from "../../routes/routeNames.js";

const describeStatus = ({ lastBackupAt, hasChanges }) => {
  if (!lastBackupAt) return "This phone has the only copy of your records.";
  return hasChanges ? "You've made changes since then." : "Nothing has changed since then.";
};

const BackupScreen = ({ navigation }) => {
  const { status, refreshStatus } = useBackupStatus();
  const backupAction = useBackupAction(refreshStatus);
  const restoreAction = useRestoreAction(() =>
    navigation.reset({ routes: [{ name: ROUTES.TABS }] }),
  );
  const deleteAction = useDeleteAllDataAction();

  return (
    <Screen
      title="Backup and restore"
      footer={<Button label="Back up now" icon="share-outline" onPress={backupAction.run} />}
    >
      <ScreenScrollView>
        {status ? (
          <HeroCard
            label="Last saved backup"
            title={status.lastBackupAt ? formatLongDate(status.lastBackupAt) : "None yet"}
            detail={describeStatus(status)}
          />
        ) : null}
        <RowGroup>
          <ListRow
            icon="archive"
            title="One file holds everything"
            subtitle="Clients, jobs, photos, invoices, trips, expenses and settings."
          />
          <ListRow
            icon="key"
            title="Keep it off this phone, and private"
            subtitle="Save it to a cloud drive or a computer. Anyone with the file can read it."
          />
        </RowGroup>
        <Section title="Replace what's on this phone">
          <RowGroup>
            <ListRow
              icon="refresh"
              title="Restore from a backup"
              subtitle="You'll see what's in it before anything changes."
              onPress={restoreAction.run}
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
