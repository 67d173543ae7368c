import { View } from "react-native";
import { createThemedStyles, useTheme } from "../../assets/theme/index.js";
import { clampNumber } from "../../helpers/numbers.js";

/** `fraction` is from 0 to 1. Without `label` the bar is decorative. */
const ProgressBar = ({ fraction, label, color = "brand" }) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const percentage = Math.round(clampNumber(fraction || 0, 0, 1) * 100);
  const accessibilityProps = label
    ? { role: "progressbar", "aria-label": label, "aria-valuetext": `${percentage}%` }
    : { "aria-hidden": true };
  return (
    <View style={styles.track} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor }]} />
    </View>
  );
};

export default ProgressBar;

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.border, overflow: "hidden" },
  fill: { height: 6, borderRadius: 3 },
}));
