import { StyleSheet, Text } from "react-native";
import { TEXT_STYLES, useTheme } from "../../assets/theme/index.js";

/** `variant` is a key of TEXT_STYLES and `color` a key of the theme's colors. */
const AppText = ({ variant = "body", color = "text", isTabular, isCentered, style, ...props }) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

export default AppText;

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // As on a phone, a word that is wider than its row breaks instead of overflowing.
  text: { minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
