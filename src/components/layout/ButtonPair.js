import { StyleSheet, View } from "react-native";
import Button from "../primitives/Button.js";

/** A footer's `primary` button, after an optional `secondary` one. Both are Button props. */
const ButtonPair = ({ primary, secondary }) => (
  <View style={styles.row}>
    {secondary ? <Button variant="secondary" style={styles.secondary} {...secondary} /> : null}
    <Button style={styles.primary} {...primary} />
  </View>
);

export default ButtonPair;

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  secondary: { minWidth: "33%", maxWidth: "55%" },
  primary: { flex: 1 },
});
