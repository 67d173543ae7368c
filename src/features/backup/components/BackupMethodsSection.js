import {
  ListRow,
  RowGroup,
  Section,
  showActionSheet,
  useAction,
} from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import { useServices } from "../../../services/hooks/useServices.js";
import backupDirectoryApi from "../api/backupDirectoryApi.js";
import { backUpToFile, setUpDirectory, showFilesLeftOut } from "./backupFlow.js";

const SCHEDULE_TEXTS = {
  android: "Backs up by itself every day, while the app is open.",
  ios: "Each backup adds only what's new. You confirm the folder each time.",
};

const showDirectoryMenu = (services) =>
  showActionSheet({
    title: "Backup folder",
    actions: [
      {
        label: "Choose another folder",
        icon: "folder-open",
        onPress: () => setUpDirectory(services),
      },
      {
        label: "Stop using this folder",
        subtitle: "The backups in it stay there.",
        icon: "close-circle",
        isDestructive: true,
        onPress: () => backupDirectoryApi.forgetDirectory(services),
      },
    ],
  });

/** The two ways to back up. `status` is the result of useBackupStatus. */
const BackupMethodsSection = ({ status: { backupDirectory, lastDirectoryRun } }) => {
  const { platform } = useServices();
  const directoryAction = useAction((services) =>
    backupDirectory ? showDirectoryMenu(services) : setUpDirectory(services),
  );
  const fileAction = useAction(backUpToFile);
  const directoryTitle = ["Backup folder", backupDirectory?.name].filter(Boolean).join(": ");

  return (
    <Section title="Back up">
      <RowGroup>
        <ListRow
          icon="folder"
          tone={lastDirectoryRun?.failureMessage ? "danger" : undefined}
          title={backupDirectory ? directoryTitle : "Choose a backup folder"}
          subtitle={lastDirectoryRun?.failureMessage ?? SCHEDULE_TEXTS[platform]}
          onPress={directoryAction.run}
        />
        {lastDirectoryRun?.missingFileCount > 0 && (
          <ListRow
            icon="image"
            tone="warning"
            title={`${formatCount(lastDirectoryRun.missingFileCount, "image")} couldn't be backed up`}
            onPress={() => showFilesLeftOut(lastDirectoryRun)}
          />
        )}
        <ListRow
          icon="archive"
          title="Save everything as one file"
          subtitle="A ZIP for a cloud drive or a computer."
          onPress={fileAction.run}
        />
        <ListRow
          icon="key"
          title="Keep it off this phone, and private"
          subtitle="A folder on this phone is lost with it. Anyone who has the files can read them."
        />
      </RowGroup>
    </Section>
  );
};

export default BackupMethodsSection;
