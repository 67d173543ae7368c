import { View } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from "../../assets/theme/index.js";
import { formatNumber } from "../../helpers/numbers.js";
import AppText from "../primitives/AppText.js";
import Touchable from "../primitives/Touchable.js";

const Chip = ({ label, count, countColor, isSelected, ...props }) => {
  const styles = useStyles();
  const color = isSelected ? "primaryText" : "text";
  return (
    <Touchable style={styles.touchTarget} {...props}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {count > 0 && (
          <AppText variant="label" color={countColor ?? color}>
            {formatNumber(count)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

export default Chip;

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 260,
    paddingVertical: 4,
    justifyContent: "center",
  },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
