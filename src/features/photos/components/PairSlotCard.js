import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Button, Card, Row, Touchable, useAction } from "../../../components/index.js";
import { formatShortDateTime } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { MediaImage } from "../../media/index.js";
import { MISSING_PHOTO_MESSAGE, PHOTO_ROLE_LABELS } from "../constants.js";
import { getPhotoName } from "../lib/photoLabels.js";
import { capturePhotos } from "./capturePhotos.js";
import PhotoToolbar from "./PhotoToolbar.js";

/**
 * The Before or the After slot of the pair editor, which share its height equally. `photo` is absent
 * for an empty slot.
 */
const PairSlotCard = ({ jobId, pairId, role, photo, onPressPhoto }) => {
  const styles = useStyles();
  const today = useToday();
  const name = getPhotoName({ role });
  const captureAction = useAction((services, source) =>
    capturePhotos(services, { jobId, role, pairIds: [pairId] }, source),
  );

  return (
    <Card gap={4} style={styles.card}>
      <Row>
        <AppText role="heading" variant="bodyStrong">
          {PHOTO_ROLE_LABELS[role]}
        </AppText>
        <AppText variant="secondary" numberOfLines={1} style={styles.fill}>
          {photo?.caption}
        </AppText>
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3}>
          {photo ? formatShortDateTime(photo.takenAt, today) : "No photo yet"}
        </AppText>
      </Row>
      {photo ? (
        <>
          <Touchable
            aria-label={`View ${name}`}
            onPress={() => onPressPhoto(jobId, photo.id)}
            style={styles.fill}
          >
            <MediaImage
              fileName={photo.sharedFile}
              contentFit="contain"
              missingMessage={MISSING_PHOTO_MESSAGE}
              style={styles.image}
            />
          </Touchable>
          <PhotoToolbar photo={photo} />
        </>
      ) : (
        <View style={styles.emptySlot}>
          <Button
            label={`Take ${name}`}
            icon="camera"
            variant="tinted"
            onPress={() => captureAction.run("camera")}
            style={styles.fill}
          />
          <Button
            label="Choose from library"
            aria-label={`Choose from library: ${name}`}
            icon="images-outline"
            variant="secondary"
            onPress={() => captureAction.run("library")}
          />
        </View>
      )}
    </Card>
  );
};

export default PairSlotCard;

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, minHeight: 190, paddingTop: 10, paddingHorizontal: 10, paddingBottom: 0 },
  fill: { flex: 1 },
  image: { flex: 1, borderRadius: RADII.field, backgroundColor: colors.background },
  emptySlot: { flex: 1, gap: 8, paddingTop: 4, paddingBottom: 10 },
}));
