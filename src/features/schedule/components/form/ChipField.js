import { StyleSheet, View } from "react-native";
import { Field } from "../../../../components/index.js";

/** A labelled, wrapping group of Chips. */
const ChipField = ({ label, role = "group", children }) => (
  <Field label={label}>
    <View role={role} aria-label={label} style={styles.chips}>
      {children}
    </View>
  </Field>
);

export default ChipField;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
