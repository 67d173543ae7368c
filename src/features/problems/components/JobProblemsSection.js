import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../../assets/theme/index.js";
import {
  AppText,
  IconBox,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Section,
  Touchable,
  useAction,
} from "../../../components/index.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { MediaImage } from "../../media/index.js";
import { photoApi, shareCollage } from "../../photos/index.js";
import { PROBLEM_KINDS } from "../constants.js";
import useProblems from "../hooks/useProblems.js";
import computeProblemLayout from "../lib/computeProblemLayout.js";
import { describeProblem, getProblemTitle } from "../lib/problemText.js";
import ProblemSheet from "./ProblemSheet.js";

const THUMBNAIL_SIZE = 48;

const ProblemRow = ({ problem, onPress, onShare }) => {
  const today = useToday();
  const [photo] = problem.photos;
  const title = problem.note ?? getProblemTitle(problem);

  return (
    <Row gap={0}>
      <Touchable onPress={() => onPress(problem)} style={styles.row}>
        {photo ? (
          <MediaImage fileName={photo.thumbnailFile} style={styles.thumbnail} />
        ) : (
          <IconBox icon={PROBLEM_KINDS[problem.kind].icon} tone="warning" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {describeProblem(problem, today)}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="share-outline"
        label={`Share ${title}`}
        color="primaryText"
        onPress={() => onShare(problem)}
        style={styles.shareButton}
      />
    </Row>
  );
};

const JobProblemsSection = ({ job }) => {
  const problems = useProblems(job.id).data ?? [];
  const [editedProblem, setEditedProblem] = useState(null);
  const createAction = { label: "Report a problem", onPress: () => setEditedProblem({}) };
  const shareAction = useAction(async (services, problem) => {
    const photos = await photoApi.reloadPhotos(services, problem.photos);
    const layout = computeProblemLayout({ ...problem, photos }, job);
    await shareCollage(services, layout, getProblemTitle(problem));
  });

  return (
    <>
      {problems.length > 0 ? (
        <Section title={`Problems · ${problems.length}`} action={createAction}>
          <RowGroup>
            {problems.map((problem) => (
              <ProblemRow
                key={problem.id}
                problem={problem}
                onPress={setEditedProblem}
                onShare={shareAction.run}
              />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <RowGroup>
          <ListRow icon="warning" title={createAction.label} onPress={createAction.onPress} />
        </RowGroup>
      )}
      {editedProblem ? (
        <ProblemSheet
          jobId={job.id}
          problem={editedProblem}
          onClose={() => setEditedProblem(null)}
        />
      ) : null}
    </>
  );
};

export default memo(JobProblemsSection);

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 8 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.field },
  text: { flex: 1 },
  shareButton: { marginRight: -8 },
});
