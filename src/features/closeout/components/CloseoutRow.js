import { StyleSheet, View } from "react-native";
import { CheckboxRow, Row, TextButton } from "../../../components/index.js";

/** The checkbox of `row`, a row of planCloseout. `action` holds the props of a button beside it. */
const CloseoutRow = ({ form, row, action, ...props }) => (
  <Row gap={0}>
    <View style={styles.checkbox}>
      <CheckboxRow
        isChecked={row.isChecked}
        onPress={() => form.setChecked([row.key], !row.isChecked)}
        {...props}
      />
    </View>
    {action ? <TextButton {...action} /> : null}
  </Row>
);

export default CloseoutRow;

const styles = StyleSheet.create({ checkbox: { flex: 1 } });
