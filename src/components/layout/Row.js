import { StyleSheet, View } from "react-native";

/** A horizontal, vertically centered container. */
const Row = ({ gap = 10, style, ...props }) => (
  <View style={[styles.row, { gap }, style]} {...props} />
);

export default Row;

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" } });
