import { StyleSheet } from "react-native";
import Row from "../layout/Row.js";
import { confirmDiscard } from "../overlays/dialogs.js";
import Sheet from "../overlays/Sheet.js";
import Button from "../primitives/Button.js";

/** A Sheet over the result of useValidatedForm. Call `onClose` at the end of `onSubmit`. */
const FormSheet = ({ form, submitLabel = "Save", onClose, ...sheetProps }) => {
  const cancelForm = async () => {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={
        <Row>
          <Button label="Cancel" variant="secondary" onPress={cancelForm} style={styles.cancel} />
          <Button
            label={submitLabel}
            isPending={form.isPending}
            onPress={form.submit}
            style={styles.submit}
          />
        </Row>
      }
      {...sheetProps}
    />
  );
};

export default FormSheet;

const styles = StyleSheet.create({ cancel: { flex: 1 }, submit: { flex: 2 } });
