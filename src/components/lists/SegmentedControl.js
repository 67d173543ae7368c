import { View } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";
import Touchable from "../primitives/Touchable.js";

/** `options` is `[{ value, label }]`. */
const SegmentedControl = ({ options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? "text" : "textMuted"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: 3,
    borderRadius: RADII.field,
    backgroundColor: colors.border,
  },
  // A longer label gets a wider segment, so that four of them fit on a 320 px screen.
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 3 },
  segment: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 10 },
  selectedSegment: { backgroundColor: colors.raisedSurface, boxShadow: shadows.card },
}));
