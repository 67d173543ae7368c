import { StyleSheet } from "react-native";
import Row from "../layout/Row.js";
import Button from "../primitives/Button.js";

/** A form's submit button, after an optional `secondaryAction` of `{ label, onPress }`. */
const FormButtons = ({ form, submitLabel = "Save", secondaryAction }) => (
  <Row>
    {secondaryAction ? (
      <Button variant="secondary" style={styles.secondary} {...secondaryAction} />
    ) : null}
    <Button
      label={submitLabel}
      isPending={form.isPending}
      onPress={form.submit}
      style={styles.submit}
    />
  </Row>
);

export default FormButtons;

const styles = StyleSheet.create({ secondary: { flex: 1 }, submit: { flex: 2 } });
