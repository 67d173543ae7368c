import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Button, Card, Row, Touchable, useAction } from "../../../components/index.js";
import { formatShortDateTime } from "../../../helpers/dates.js";
import { clampNumber } from "../../../helpers/numbers.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { MediaImage } from "../../media/index.js";
import { MISSING_PHOTO_MESSAGE, PHOTO_ROLE_LABELS } from "../constants.js";
import { getPhotoName } from "../lib/photoLabels.js";
import { capturePhotos } from "./capturePhotos.js";
import PhotoToolbar from "./PhotoToolbar.js";

/** The Before or the After slot of the pair editor. `photo` is absent for an empty slot. */
const PairSlotCard = ({ jobId, pairId, role, photo, onPressPhoto }) => {
  const styles = useStyles();
  const today = useToday();
  const name = getPhotoName({ role });
  const captureAction = useAction((services, source) =>
    capturePhotos(services, { jobId, role, pairIds: [pairId] }, source),
  );

  return (
    <Card gap={8} style={photo ? styles.filledCard : null}>
      <Row style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {PHOTO_ROLE_LABELS[role]}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {photo ? formatShortDateTime(photo.takenAt, today) : "No photo yet"}
        </AppText>
      </Row>
      {photo ? (
        <>
          <Touchable aria-label={`View ${name}`} onPress={() => onPressPhoto(jobId, photo.id)}>
            <MediaImage
              fileName={photo.sharedFile}
              contentFit="contain"
              missingMessage={MISSING_PHOTO_MESSAGE}
              style={[styles.image, { aspectRatio: clampNumber(photo.width / photo.height, 1, 2) }]}
            />
          </Touchable>
          {photo.caption ? <AppText>{photo.caption}</AppText> : null}
          <PhotoToolbar photo={photo} />
        </>
      ) : (
        <>
          <Button
            label={`Take ${name}`}
            icon="camera"
            variant="tinted"
            onPress={() => captureAction.run("camera")}
            style={styles.cameraButton}
          />
          <Button
            label="Choose from library"
            aria-label={`Choose from library: ${name}`}
            icon="images-outline"
            variant="secondary"
            onPress={() => captureAction.run("library")}
          />
        </>
      )}
    </Card>
  );
};

export default PairSlotCard;

const useStyles = createThemedStyles(({ colors }) => ({
  filledCard: { paddingBottom: 4 },
  header: { justifyContent: "space-between", flexWrap: "wrap" },
  image: { borderRadius: RADII.field, backgroundColor: colors.background },
  cameraButton: { minHeight: 130, flexDirection: "column" },
}));
