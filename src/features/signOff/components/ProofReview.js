import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { RADII } from "../../../assets/theme/index.js";
import {
  AppText,
  Card,
  EmptyState,
  PagedList,
  QueryBoundary,
  Section,
  Touchable,
  useArrayPages,
} from "../../../components/index.js";
import { clampNumber } from "../../../helpers/numbers.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ChecklistItem } from "../../jobs/index.js";
import { MediaImage } from "../../media/index.js";
import { flattenPhotos, getPhotoName, groupPhotos } from "../../photos/index.js";
import { describeProblem } from "../../problems/index.js";
import { useProfile } from "../../profile/index.js";
import { ChecklistGroups } from "../../templates/index.js";
import { useShownProof } from "../hooks/useSignOffs.js";

const PAGE_ROW_COUNT = 12;

const PhotoCard = ({ photo }) => {
  const navigation = useNavigation();
  const { id: photoId, jobId, width, height } = photo;
  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTES.PHOTO_VIEWER, { jobId, photoId, isReadOnly: true })}
      style={styles.photo}
    >
      <MediaImage
        fileName={photo.sharedFile}
        contentFit="contain"
        style={[styles.image, { aspectRatio: clampNumber(width / height, 0.75, 2) }]}
      />
      <AppText variant="secondary" color="textMuted">
        {joinDetails(getPhotoName(photo), photo.caption)}
      </AppText>
    </Touchable>
  );
};

const TextCard = ({ title, text }) => (
  <Card gap={4}>
    {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
    {text ? <AppText>{text}</AppText> : null}
  </Card>
);

const ChecklistCard = ({ items }) => (
  <Card gap={0} style={styles.checklist}>
    <ChecklistGroups
      items={items}
      renderItem={(item) => <ChecklistItem key={item.id} item={item} />}
    />
  </Card>
);

const buildRows = ({ checklistItems, notes, problems, photos }, { waiverText, today }) => {
  const toPhotoRow = (photo) => ({ id: photo.id, Component: PhotoCard, photo });
  const toTextRows = (id, text) => (text ? [{ id, Component: TextCard, text }] : []);
  const rowsByHeading = {
    // First, so that it is on screen however many photos follow.
    Terms: toTextRows("waiver", waiverText),
    Problems: problems.flatMap((problem) => [
      {
        id: problem.id,
        Component: TextCard,
        title: describeProblem(problem, today),
        text: problem.note,
      },
      ...problem.photos.map(toPhotoRow),
    ]),
    Checklist:
      checklistItems.length > 0
        ? [{ id: "checklist", Component: ChecklistCard, items: checklistItems }]
        : [],
    Notes: toTextRows("notes", notes),
    Photos: flattenPhotos(groupPhotos(photos.filter(({ problemId }) => !problemId))).map(
      toPhotoRow,
    ),
  };
  return Object.entries(rowsByHeading).flatMap(([heading, rows]) =>
    rows.map((row, index) => ({ ...row, heading: index === 0 && heading })),
  );
};

const renderRow = ({ item: { id, heading, Component, ...props } }) =>
  heading ? (
    <Section title={heading}>
      <Component {...props} />
    </Section>
  ) : (
    <Component {...props} />
  );

const ProofList = ({ rows }) => (
  <PagedList
    query={useArrayPages(rows, PAGE_ROW_COUNT)}
    renderItem={renderRow}
    emptyState={
      <EmptyState
        icon="images-outline"
        title="Nothing to look through"
        message="This job has no photos or problems yet."
      />
    }
  />
);

/** Everything that a signature of `stage` covers, for the client to look through. */
const ProofReview = ({ jobId, stage }) => {
  const profile = useProfile();
  const today = useToday();
  const waiverText = stage === "before" && profile.waiverText;
  return (
    <QueryBoundary query={useShownProof(jobId, stage)}>
      {(proof) => <ProofList rows={buildRows(proof, { waiverText, today })} />}
    </QueryBoundary>
  );
};

export default ProofReview;

const styles = StyleSheet.create({
  photo: { gap: 4 },
  image: { borderRadius: RADII.card },
  checklist: { paddingVertical: 4 },
});
