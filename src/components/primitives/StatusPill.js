import { memo } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "../../assets/theme/index.js";
import AppText from "./AppText.js";
import useToneStyles from "./useToneStyles.js";

const StatusPill = ({ label, tone = "neutral" }) => (
  <AppText
    variant="captionStrong"
    maxFontSizeMultiplier={1.4}
    style={[styles.pill, useToneStyles()[tone]]}
  >
    {label}
  </AppText>
);

export default memo(StatusPill);

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADII.pill },
});
