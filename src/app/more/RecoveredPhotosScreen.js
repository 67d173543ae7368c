import { useState } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "../../assets/theme/index.js";
import {
  AppText,
  Button,
  Card,
  CheckboxIcon,
  confirmDeletion,
  EmptyState,
  openOverlay,
  PagedList,
  QueryBoundary,
  runWithProgress,
  Screen,
  Section,
  showActionSheet,
  showToast,
  Touchable,
  useAction,
  useArrayPages,
} from "../../components/index.js";
import {
  recoveredPhotoApi,
  runLargeTask,
  useRecoveredPhotos,
} from "../../features/backup/index.js";
import { JobPickerSheet } from "../../features/jobs/index.js";
import { MediaImage, shareArchive } from "../../features/media/index.js";
import { formatCount } from "../../helpers/text.js";

const TITLE = "Recovered photos";

const moveToJob = async (services, fileNames) => {
  const job = await openOverlay((close) => <JobPickerSheet onSelect={close} onClose={close} />);
  if (!job) return;
  await runWithProgress("Adding photos", (progress) =>
    recoveredPhotoApi.movePhotosToJob(services, fileNames, job.id, progress),
  );
  showToast(`${formatCount(fileNames.length, "photo")} added to the job`);
};

const saveAsArchive = async (services, fileNames) => {
  const { uri } = await runLargeTask(services, "Making the ZIP", (taskServices, progress) =>
    recoveredPhotoApi.createArchive(taskServices, fileNames, progress),
  );
  await shareArchive(services, uri, "Save your photos", {
    title: "Did you save the ZIP?",
    message: "The photos also stay here until you delete them.",
  });
};

const deletePhotos = async (services, fileNames) => {
  const dialog = {
    title: `Delete ${formatCount(fileNames.length, "photo")}?`,
    message: "This can't be undone.",
  };
  if (await confirmDeletion(dialog)) await recoveredPhotoApi.deletePhotos(services, fileNames);
};

const showMenu = (services, fileNames) =>
  showActionSheet({
    title: formatCount(fileNames.length, "photo"),
    actions: [
      {
        label: "Save as a ZIP",
        icon: "archive",
        onPress: () => saveAsArchive(services, fileNames),
      },
      {
        label: "Delete photos",
        icon: "trash",
        isDestructive: true,
        onPress: () => deletePhotos(services, fileNames),
      },
    ],
  });

const PhotoSelection = ({ fileNames }) => {
  const [checkedNames, setCheckedNames] = useState(new Set());
  const pages = useArrayPages(fileNames);
  const moveAction = useAction(moveToJob);
  const menuAction = useAction(showMenu);
  const selectedNames = fileNames.filter((name) => checkedNames.has(name));
  const hasSelection = selectedNames.length > 0;
  const hasPhotos = fileNames.length > 0;

  const togglePhoto = (fileName) => {
    const nextNames = new Set(checkedNames);
    if (!nextNames.delete(fileName)) nextNames.add(fileName);
    setCheckedNames(nextNames);
  };
  const renderPhoto = ({ item: fileName, index }) => (
    <Card>
      <Touchable
        role="checkbox"
        aria-checked={checkedNames.has(fileName)}
        onPress={() => togglePhoto(fileName)}
        style={styles.row}
      >
        <MediaImage fileName={fileName} style={styles.image} />
        <AppText style={styles.label}>Photo {index + 1}</AppText>
        <CheckboxIcon isChecked={checkedNames.has(fileName)} />
      </Touchable>
    </Card>
  );
  const header = (
    <Section
      title={formatCount(fileNames.length, "photo")}
      action={{
        label: hasSelection ? "Clear" : "Select all",
        onPress: () => setCheckedNames(new Set(hasSelection ? [] : fileNames)),
      }}
    >
      <AppText variant="secondary" color="textMuted">
        These were on the phone, but not in the records that you went back to.
      </AppText>
    </Section>
  );
  const openMenu = () => menuAction.run(hasSelection ? selectedNames : fileNames);

  return (
    <Screen
      title={TITLE}
      actions={[
        hasPhotos && { label: "More actions", icon: "ellipsis-horizontal", onPress: openMenu },
      ]}
      footer={
        hasPhotos ? (
          <Button
            label="Add to a job"
            disabled={!hasSelection}
            onPress={() => moveAction.run(selectedNames)}
          />
        ) : null
      }
    >
      <PagedList
        query={pages}
        header={hasPhotos ? header : null}
        keyExtractor={String}
        renderItem={renderPhoto}
        emptyState={
          <EmptyState
            icon="images-outline"
            title="All sorted"
            message="No recovered photo is waiting for a job."
          />
        }
      />
    </Screen>
  );
};

const RecoveredPhotosScreen = () => (
  <QueryBoundary query={useRecoveredPhotos()} screenTitle={TITLE}>
    {(fileNames) => <PhotoSelection fileNames={fileNames} />}
  </QueryBoundary>
);

export default RecoveredPhotosScreen;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  image: { width: 136, height: 102, borderRadius: RADII.field },
  label: { flex: 1 },
});
