import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Card, QueryBoundary, Section, TextButton } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { useServices } from "../../../services/hooks/useServices.js";
import useJobPhotos from "../hooks/useJobPhotos.js";
import { buildGridRows, flattenPhotos } from "../lib/groupPhotos.js";
import CaptureButtons from "./CaptureButtons.js";
import PhotoGridRow from "./PhotoGridRow.js";

// The job screen is not virtualized, so the rest is left to the JOB_PHOTOS list.
const MAX_PAIR_ROW_COUNT = 4;
const MAX_EXTRA_ROW_COUNT = 2;

const JobPhotosSection = ({ jobId }) => {
  const { openPair, openPhoto } = useRecordNavigation();
  const navigation = useNavigation();
  const { crypto } = useServices();
  const query = useJobPhotos(jobId);
  const photoCount = query.data ? flattenPhotos(query.data).length : 0;
  const openNewPair = () =>
    navigation.navigate(ROUTES.PHOTO_PAIR, { jobId, pairId: crypto.createId() });

  const renderPhotos = (jobPhotos) => {
    const { pairRows, extraRows } = buildGridRows(jobPhotos);
    const rows = [
      ...pairRows.slice(0, MAX_PAIR_ROW_COUNT),
      ...extraRows.slice(0, MAX_EXTRA_ROW_COUNT),
    ];
    return (
      <Card gap={8} style={styles.card}>
        {rows.length === 0 && (
          <AppText variant="secondary" color="textMuted" style={styles.hint}>
            Shoot all your Befores in one go. When the work is done, you match an After to each.
          </AppText>
        )}
        {rows.map(({ id, ...row }) => (
          <PhotoGridRow
            key={id}
            jobId={jobId}
            {...row}
            onPressPair={openPair}
            onPressPhoto={openPhoto}
          />
        ))}
        {rows.length < pairRows.length + extraRows.length && (
          <TextButton
            label={`See all ${photoCount} photos`}
            onPress={() => navigation.navigate(ROUTES.JOB_PHOTOS, { jobId })}
          />
        )}
        <CaptureButtons jobId={jobId} pairs={jobPhotos.pairs} />
      </Card>
    );
  };

  return (
    <Section
      title={joinDetails("Photos", photoCount)}
      action={{ label: "Add pair", onPress: openNewPair }}
    >
      <QueryBoundary query={query} isInline>
        {renderPhotos}
      </QueryBoundary>
    </Section>
  );
};

export default JobPhotosSection;

const styles = StyleSheet.create({ card: { padding: 10 }, hint: { padding: 4 } });
