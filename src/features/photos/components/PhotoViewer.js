import { useState } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../../assets/theme/index.js";
import { AppText, IconButton, Row, Screen, useAction } from "../../../components/index.js";
import { formatShortDateTime } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ImagePager } from "../../media/index.js";
import { MISSING_PHOTO_MESSAGE } from "../constants.js";
import { getPhotoName } from "../lib/photoLabels.js";
import PhotoToolbar from "./PhotoToolbar.js";
import { sharePhoto } from "./sharePictures.js";

const toPagerImage = (photo) => ({
  fileName: photo.sharedFile,
  label: getPhotoName(photo),
  missingMessage: MISSING_PHOTO_MESSAGE,
  size: photo,
});

/** A whole screen over a non-empty list of `photos`. */
const PhotoViewer = ({ photos, initialPhotoId, isReadOnly }) => {
  const styles = useStyles();
  const today = useToday();
  const [selection, setSelection] = useState({ id: initialPhotoId, index: 0 });
  // The selection follows a moved photo. A deleted one gives way to the photo now at its index.
  const foundIndex = photos.findIndex(({ id }) => id === selection.id);
  const index = foundIndex < 0 ? Math.min(selection.index, photos.length - 1) : foundIndex;
  const photo = photos[index];
  const setIndex = (nextIndex) => setSelection({ id: photos[nextIndex].id, index: nextIndex });
  if (selection.id !== photo.id || selection.index !== index) setIndex(index);

  const shareAction = useAction((services) => sharePhoto(services, photo));

  const footer = (
    <>
      <Row gap={4}>
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <View style={styles.details}>
          {photo.caption ? (
            <AppText isCentered numberOfLines={3}>
              {photo.caption}
            </AppText>
          ) : null}
          <AppText variant="secondary" color="textMuted" isCentered>
            {joinDetails(
              `${index + 1} of ${photos.length}`,
              formatShortDateTime(photo.takenAt, today),
            )}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          isDisabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
      {isReadOnly ? null : <PhotoToolbar photo={photo} />}
    </>
  );

  return (
    <Screen
      title={getPhotoName(photo)}
      backButton="close"
      actions={[
        !isReadOnly && { icon: "share-outline", label: "Share photo", onPress: shareAction.run },
      ]}
      footer={footer}
    >
      <View style={styles.viewport}>
        <ImagePager images={photos.map(toPagerImage)} index={index} onIndexChange={setIndex} />
      </View>
    </Screen>
  );
};

export default PhotoViewer;

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, backgroundColor: colors.photoBackground },
  details: { flex: 1 },
}));
