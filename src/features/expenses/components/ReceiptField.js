import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../../assets/theme/index.js";
import { Button, Field, Row, Touchable, useAction } from "../../../components/index.js";
import { chooseImageSource, MediaImage, pickImages } from "../../media/index.js";
import ReceiptViewer from "./ReceiptViewer.js";

/** Edits `receiptUri` and `isReceiptRemoved`. The stored file changes only when the form is saved. */
const ReceiptField = ({
  form: { control, getValues },
  expense: { id, receiptFile: storedFile },
}) => {
  const { field: uriField, fieldState } = useController({ control, name: "receiptUri" });
  const { field: removalField } = useController({ control, name: "isReceiptRemoved" });
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const source = { uri: uriField.value, fileName: removalField.value ? null : storedFile };

  const pickAction = useAction(async (services) => {
    const imageSource = await chooseImageSource("Receipt photo");
    if (!imageSource) return;
    const target = { expenseId: id, expenseDraft: getValues() };
    const [image] = await pickImages(services, { source: imageSource, target });
    if (image) uriField.onChange(image.uri);
  });

  const removeReceipt = () => {
    uriField.onChange(null);
    removalField.onChange(Boolean(storedFile));
  };

  return (
    <Field label="Receipt (optional)" errorMessage={fieldState.error?.message}>
      {source.uri || source.fileName ? (
        <Row gap={12}>
          <Touchable aria-label="View receipt" onPress={() => setIsViewerOpen(true)}>
            <MediaImage {...source} style={styles.thumbnail} />
          </Touchable>
          <View style={styles.actions}>
            <Button label="Replace photo" variant="tinted" isCompact onPress={pickAction.run} />
            <Button label="Remove photo" variant="secondary" isCompact onPress={removeReceipt} />
          </View>
        </Row>
      ) : (
        <Button label="Add receipt photo" icon="camera" variant="tinted" onPress={pickAction.run} />
      )}
      {isViewerOpen ? (
        <ReceiptViewer source={source} onClose={() => setIsViewerOpen(false)} />
      ) : null}
    </Field>
  );
};

export default ReceiptField;

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 96, borderRadius: RADII.field },
  actions: { flex: 1, gap: 8 },
});
