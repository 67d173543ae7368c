import { StyleSheet, View } from "react-native";
import { RADII, useTheme } from "../../assets/theme/index.js";
import AppText from "./AppText.js";

const StatusPill = ({ label, tone = "neutral" }) => {
  const { background, text } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.4} style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
};

export default StatusPill;

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADII.pill },
});
