import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Icon } from "../../../components/index.js";
import { useServices } from "../../../services/hooks/useServices.js";

/**
 * Shows the stored `fileName`, or the cache file at `uri`. Without `label` it is decorative.
 * A missing or damaged file shows a placeholder, with `missingMessage` where it fits.
 * `isFullResolution` keeps the pixels that zooming needs.
 */
const MediaImage = ({
  fileName,
  uri,
  label,
  contentFit = "cover",
  isFullResolution,
  missingMessage,
  style,
  onLoad,
}) => {
  const styles = useStyles();
  const { mediaStore } = useServices();
  const sourceUri = uri ?? mediaStore.getUri(fileName);
  // A URI instead of a boolean, because a recycled list row keeps its state for another file.
  const [failedUri, setFailedUri] = useState(null);

  if (failedUri === sourceUri) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label ?? "Image"} is missing`}
        style={[style, styles.placeholder]}
      >
        <Icon name="image-outline" size={24} color="textMuted" />
        {missingMessage ? (
          <AppText variant="secondary" color="textMuted" isCentered>
            {missingMessage}
          </AppText>
        ) : null}
      </View>
    );
  }
  return (
    <Image
      source={{ uri: sourceUri }}
      recyclingKey={sourceUri}
      // The default disk cache would keep a copy of a photo after the user deletes it.
      cachePolicy="memory"
      contentFit={contentFit}
      allowDownscaling={!isFullResolution}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ""}
      draggable={false}
      onLoad={onLoad}
      onError={() => setFailedUri(sourceUri)}
      style={style}
    />
  );
};

export default MediaImage;

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.inputBackground,
  },
}));
