import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import { createThemedStyles, TEXT_STYLES } from "../../assets/theme/index.js";

/** `variant` is a key of TEXT_STYLES and `color` a key of the theme's colors. */
const AppText = ({ variant = "body", color = "text", isTabular, isCentered, style, ...props }) => {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        styles[variant],
        colorStyles[color],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

export default memo(AppText);

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // As on a phone, a word that is wider than its row breaks instead of overflowing.
  text: { minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
