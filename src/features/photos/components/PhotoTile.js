import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Icon, Row, Touchable } from "../../../components/index.js";
import { MediaImage } from "../../media/index.js";
import { MISSING_PHOTO_MESSAGE, PHOTO_ROLE_LABELS } from "../constants.js";
import { describePhoto } from "../lib/photoLabels.js";

/** A thumbnail in the grid, or an empty slot of `role` when `photo` is null. */
const PhotoTile = ({ photo, role, number, onPress }) => {
  const styles = useStyles();
  const roleLabel = PHOTO_ROLE_LABELS[role];
  const isExtra = role === "extra";

  if (!photo) {
    return (
      <Touchable
        aria-label={`Add ${roleLabel} photo ${number}`}
        onPress={onPress}
        style={styles.tile}
      >
        <View style={[styles.frame, styles.emptyFrame]}>
          <Icon name="camera-outline" size={24} color="primaryText" />
          <AppText variant="label" color="primaryText">{`Add ${roleLabel}`}</AppText>
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable aria-label={describePhoto(photo, number)} onPress={onPress} style={styles.tile}>
      <View style={[styles.frame, isExtra && styles.squareFrame]}>
        <MediaImage
          fileName={photo.thumbnailFile}
          missingMessage={MISSING_PHOTO_MESSAGE}
          style={styles.image}
        />
      </View>
      <Row gap={4}>
        {isExtra ? null : <AppText variant="captionStrong">{`${roleLabel} ${number}`}</AppText>}
        {photo.markedFile ? <Icon name="brush" size={12} color="textMuted" /> : null}
        {photo.caption ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
            {photo.caption}
          </AppText>
        ) : null}
      </Row>
    </Touchable>
  );
};

export default PhotoTile;

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flex: 1, gap: 4 },
  frame: { aspectRatio: 7 / 5, borderRadius: RADII.field, overflow: "hidden" },
  squareFrame: { aspectRatio: 1 },
  emptyFrame: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.strongBorder,
    backgroundColor: colors.inputBackground,
  },
  image: { flex: 1, backgroundColor: colors.border },
  caption: { flex: 1 },
}));
