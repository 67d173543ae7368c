import { memo } from "react";
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, Text } from "react-native";
import { useTheme } from "../../assets/theme/index.js";

/**
 * A decorative Ionicon. `color` is a key of the theme's colors; `tone` overrides it. App has loaded
 * the font, so the glyph needs neither of the library's two wrapper components.
 */
const Icon = ({ name, size = 20, color = "text", tone, style }) => {
  const { colors, tones } = useTheme();
  const glyphStyle = { fontSize: size, color: tone ? tones[tone].text : colors[color] };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, glyphStyle, style]}>
      {String.fromCharCode(Ionicons.glyphMap[name])}
    </Text>
  );
};

export default memo(Icon);

const styles = StyleSheet.create({
  icon: {
    fontFamily: Ionicons.getFontFamily(),
    fontWeight: "normal",
    fontStyle: "normal",
    userSelect: "none",
  },
});
