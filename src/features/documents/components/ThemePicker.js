import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Icon, Touchable } from "../../../components/index.js";
import { isThemeAvailable, THEMES } from "../lib/themes/index.js";
import ThemeThumbnail from "./ThemeThumbnail.js";

/** Every theme can be selected, because a preview is free. A lock marks those that need Pro. */
const ThemePicker = ({ value, isPro, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.picker}>
      {Object.entries(THEMES).map(([themeName, { label }]) => {
        const isSelected = themeName === value;
        const isLocked = !isThemeAvailable(themeName, isPro);
        return (
          <Touchable
            key={themeName}
            role="radio"
            aria-checked={isSelected}
            aria-label={isLocked ? `${label}, Pro` : label}
            onPress={() => onChange(themeName)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <ThemeThumbnail themeName={themeName} />
            <AppText
              variant="captionStrong"
              color={isSelected ? "primaryText" : "text"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
            {isLocked ? (
              <Icon name="lock-closed" size={12} color="textMuted" style={styles.lock} />
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
};

export default ThemePicker;

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { flexDirection: "row", gap: 8 },
  option: {
    flex: 1,
    alignItems: "center",
    gap: 4,
    paddingTop: 8,
    paddingBottom: 5,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  lock: { position: "absolute", top: 6, right: 3 },
}));
