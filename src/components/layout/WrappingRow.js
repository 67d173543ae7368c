import { PixelRatio, StyleSheet, View } from "react-native";

/**
 * Text beside a `trailing` element, such as an amount or a status. `trailing` moves under the text
 * when the text would be narrower than `minTextWidth`, which grows with the system's text size.
 */
const WrappingRow = ({ minTextWidth = 96, trailing, style, children }) => (
  <View style={[styles.row, style]}>
    <View style={[styles.text, { flexBasis: minTextWidth * PixelRatio.getFontScale() }]}>
      {children}
    </View>
    {trailing}
  </View>
);

export default WrappingRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 2 },
  // No flexShrink: Yoga zeroes the basis of the only child that grows and shrinks, so nothing wraps.
  text: { flexGrow: 1, maxWidth: "100%" },
});
