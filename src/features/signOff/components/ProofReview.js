import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "../../../assets/theme/index.js";
import {
  AppText,
  Card,
  PagedList,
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
import { ChecklistGroups } from "../../templates/index.js";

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

const buildRows = ({ waiverText, checklistItems, notes, problems, photos }, today) => {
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

/** Everything that a signature covers. `proof` is a result of signOffApi.getShownProof. */
const ProofReview = ({ proof }) => {
  const today = useToday();
  const rows = useMemo(() => buildRows(proof, today), [proof, today]);
  return <PagedList query={useArrayPages(rows, PAGE_ROW_COUNT)} renderItem={renderRow} />;
};

export default ProofReview;

const styles = StyleSheet.create({
  photo: { gap: 4 },
  image: { borderRadius: RADII.card },
  checklist: { paddingVertical: 4 },
});
