import { Children } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

const MIN_COLUMN_WIDTH = 110;

/** Fields side by side in equal columns. They stack when large text needs the width. */
const FieldRow = ({ children }) => {
  const flexBasis = MIN_COLUMN_WIDTH * PixelRatio.getFontScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
};

export default FieldRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  column: { flexGrow: 1, flexShrink: 1 },
});
