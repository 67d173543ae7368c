import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button, Field, showActionSheet, useAction } from "../../../components/index.js";
import { pickImages, RECEIPT_ENCODING } from "../../media/index.js";
import { importReceiptPdf } from "../api/receiptFiles.js";
import { MAX_RECEIPT_COUNT } from "../constants.js";
import { isPdfReceipt } from "../lib/expenseSchema.js";
import ReceiptTile from "./ReceiptTile.js";
import ReceiptViewer from "./ReceiptViewer.js";

const PDF_MIME_TYPE = "application/pdf";

const pickPdf = async (services) => {
  const file = await services.documentPicker.pickDocument({ type: PDF_MIME_TYPE });
  return file && [{ uri: await importReceiptPdf(services, file.uri) }];
};

/** Edits `receipts`. The stored files change only when the form is saved. */
const ReceiptField = ({ form: { control, getValues }, expenseId }) => {
  const { field, fieldState } = useController({ control, name: "receipts" });
  const receipts = field.value;
  const [viewedReceipt, setViewedReceipt] = useState(null);

  const addAction = useAction(async (services) => {
    const pickPhotos = (source) =>
      pickImages(services, {
        source,
        encoding: RECEIPT_ENCODING,
        target: { expenseId, expenseDraft: getValues() },
        selectionLimit: MAX_RECEIPT_COUNT - receipts.length,
      });
    const files = await showActionSheet({
      title: "Add receipt",
      actions: [
        { label: "Take photo", icon: "camera", onPress: () => pickPhotos("camera") },
        { label: "Choose from library", icon: "images", onPress: () => pickPhotos("library") },
        { label: "Choose a PDF", icon: "document-text", onPress: () => pickPdf(services) },
      ],
    });
    if (files) field.onChange([...receipts, ...files.map(({ uri }) => ({ uri }))]);
  });

  // Android's WebView cannot show a PDF, so the share sheet hands it to a viewer.
  const viewAction = useAction(({ mediaStore, shareSheet }, receipt) =>
    isPdfReceipt(receipt)
      ? shareSheet.shareFile(receipt.uri ?? mediaStore.getUri(receipt.fileName), {
          mimeType: PDF_MIME_TYPE,
          title: "Receipt",
        })
      : setViewedReceipt(receipt),
  );

  return (
    <Field label="Receipt (optional)" errorMessage={fieldState.error?.message}>
      {receipts.length > 0 && (
        <View style={styles.tiles}>
          {receipts.map((receipt, index) => (
            <ReceiptTile
              key={index}
              receipt={receipt}
              name={receipts.length > 1 ? `receipt ${index + 1}` : "receipt"}
              onPress={() => viewAction.run(receipt)}
              onRemove={() => field.onChange(receipts.filter((other) => other !== receipt))}
            />
          ))}
        </View>
      )}
      {receipts.length < MAX_RECEIPT_COUNT && (
        <Button
          label={receipts.length > 0 ? "Add another page" : "Add photo or PDF"}
          icon="camera"
          variant="tinted"
          isCompact={receipts.length > 0}
          onPress={addAction.run}
        />
      )}
      {viewedReceipt ? (
        <ReceiptViewer receipt={viewedReceipt} onClose={() => setViewedReceipt(null)} />
      ) : null}
    </Field>
  );
};

export default ReceiptField;

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginBottom: 2 },
});
