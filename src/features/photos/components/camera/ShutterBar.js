import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../../assets/theme/index.js";
import { AppText, Button, Icon, Row, Touchable } from "../../../../components/index.js";
import { MediaImage } from "../../../media/index.js";

const SHUTTER_SIZE = 76;

/**
 * The shutter between Back and `forwardAction`, which is `{ label, onPress }`. `previousPhoto` is
 * absent until the previous shot has been stored.
 */
const ShutterBar = ({
  step,
  previousPhoto,
  isDisabled,
  isBackDisabled,
  forwardAction,
  onShoot,
  onBack,
}) => {
  const styles = useStyles();
  const backLabel = step.previousPhotoId ? "Retake" : "Back";

  return (
    <Row>
      <View style={styles.side}>
        {step.canGoBack ? (
          <Touchable
            aria-label={backLabel}
            disabled={isBackDisabled}
            onPress={onBack}
            style={styles.backButton}
          >
            {previousPhoto ? (
              <MediaImage fileName={previousPhoto.thumbnailFile} style={styles.thumbnail} />
            ) : (
              <View style={styles.thumbnail}>
                <Icon name="arrow-undo" size={22} />
              </View>
            )}
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
              {backLabel}
            </AppText>
          </Touchable>
        ) : null}
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={isDisabled}
        onPress={onShoot}
        style={[styles.shutter, isDisabled && styles.disabled]}
      >
        <View style={styles.shutterFill} />
      </Touchable>
      <View style={[styles.side, styles.rightSide]}>
        <Button variant="secondary" style={styles.forwardButton} {...forwardAction} />
      </View>
    </Row>
  );
};

export default ShutterBar;

const useStyles = createThemedStyles(({ colors }) => ({
  side: { flex: 1, alignItems: "flex-start" },
  rightSide: { alignItems: "flex-end" },
  backButton: { alignItems: "center", gap: 2 },
  forwardButton: { minWidth: 76 },
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
    backgroundColor: colors.border,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 4,
    borderColor: colors.onPrimary,
    borderRadius: SHUTTER_SIZE,
  },
  shutterFill: { flex: 1, borderRadius: SHUTTER_SIZE, backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
}));
