import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Icon, Touchable } from "../../../components/index.js";
import { MediaImage } from "../../media/index.js";
import { describePhoto } from "../lib/photoLabels.js";

export const STRIP_COLUMN_COUNT = 4;

/** Small thumbnails in rows. `action`, which is `{ label, icon?, onPress }`, is a last tile. */
const PhotoStrip = ({ photos, action, onPressPhoto }) => {
  const styles = useStyles();
  const getNumber = (photo) => photos.filter(({ role }) => role === photo.role).indexOf(photo) + 1;

  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <Touchable
          key={photo.id}
          aria-label={describePhoto(photo, getNumber(photo))}
          onPress={() => onPressPhoto(photo)}
          style={styles.cell}
        >
          <MediaImage fileName={photo.thumbnailFile} style={[styles.tile, styles.image]} />
        </Touchable>
      ))}
      {action ? (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.cell, photos.length === 0 && styles.fullWidthCell]}
        >
          <View style={[styles.tile, styles.action]}>
            {action.icon ? <Icon name={action.icon} size={20} color="primaryText" /> : null}
            <AppText
              variant="captionStrong"
              color="primaryText"
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {action.label}
            </AppText>
          </View>
        </Touchable>
      ) : null}
    </View>
  );
};

export default PhotoStrip;

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  cell: { width: `${100 / STRIP_COLUMN_COUNT}%`, padding: 4 },
  fullWidthCell: { width: "100%" },
  tile: { height: 64, borderRadius: RADII.field },
  image: { backgroundColor: colors.border },
  action: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primaryText,
  },
}));
