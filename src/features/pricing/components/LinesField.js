import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, Field, FieldRow, Section } from "../../../components/index.js";
import { moveItem } from "../../../helpers/arrays.js";
import { MAX_DOCUMENT_LINE_COUNT } from "../../../helpers/limits.js";
import { SavedItemSheet } from "../../savedItems/index.js";
import { MAX_LINE_COUNT_MESSAGE } from "../lib/pricingSchema.js";
import LinePositionRow from "./LinePositionRow.js";
import LineRow from "./LineRow.js";
import LineSheet from "./LineSheet.js";

/**
 * The `lines` field. Only the line in the sheet has inputs, which keeps 200 lines fast.
 * With `firstLine` it opens on a new line that lacks only its price.
 */
const LinesField = ({ control, canHaveOptions, firstLine }) => {
  const { field, fieldState } = useController({ control, name: "lines" });
  const lines = field.value;
  // The index past the last line is a new line.
  const [editedIndex, setEditedIndex] = useState(firstLine ? 0 : null);
  // A new key clears the sheet for the next line. Moving a line keeps what is typed in it.
  const [sheetKey, setSheetKey] = useState(0);
  const [isPickingSavedItem, setIsPickingSavedItem] = useState(false);
  // "Add another" continues a run of choices or add-ons.
  const [nextOptionType, setNextOptionType] = useState();
  const isFull = lines.length >= MAX_DOCUMENT_LINE_COUNT;

  const replaceEditedLine = (newLines, nextIndex) => {
    field.onChange([...lines.slice(0, editedIndex), ...newLines, ...lines.slice(editedIndex + 1)]);
    setEditedIndex(nextIndex);
    setSheetKey(sheetKey + 1);
  };
  const moveEditedLine = (toIndex) => {
    field.onChange(moveItem(lines, editedIndex, toIndex));
    setEditedIndex(toIndex);
  };
  const saveLine = (line, { isAddingAnother }) => {
    const nextIndex = editedIndex + 1;
    setNextOptionType(isAddingAnother ? line.optionType : undefined);
    replaceEditedLine(
      [line],
      isAddingAnother && nextIndex < MAX_DOCUMENT_LINE_COUNT ? nextIndex : null,
    );
  };

  return (
    <Section title="Line items">
      <Card gap={12}>
        {lines.length === 0 ? (
          <AppText color="textMuted">Add your work and materials.</AppText>
        ) : (
          <View style={styles.lines}>
            {lines.map((line, index) => (
              <LineRow key={index} line={line} index={index} hasTaxNote onPress={setEditedIndex} />
            ))}
          </View>
        )}
        <Field
          errorMessage={fieldState.error?.message}
          hint={isFull ? MAX_LINE_COUNT_MESSAGE : null}
        >
          <FieldRow>
            <Button
              label="Add line"
              icon="add"
              variant="tinted"
              isCompact
              isDisabled={isFull}
              onPress={() => setEditedIndex(lines.length)}
            />
            <Button
              label="Saved items"
              variant="secondary"
              isCompact
              isDisabled={isFull}
              onPress={() => setIsPickingSavedItem(true)}
            />
          </FieldRow>
        </Field>
      </Card>
      {editedIndex !== null && (
        <LineSheet
          key={sheetKey}
          line={lines[editedIndex]}
          defaultValues={{ ...(lines.length === 0 && firstLine), optionType: nextOptionType }}
          canHaveOptions={canHaveOptions}
          onSave={saveLine}
          onRemove={() => replaceEditedLine([], null)}
          onClose={() => setEditedIndex(null)}
        >
          {lines.length > 1 && editedIndex < lines.length && (
            <LinePositionRow index={editedIndex} lineCount={lines.length} onMove={moveEditedLine} />
          )}
        </LineSheet>
      )}
      {isPickingSavedItem ? (
        <SavedItemSheet
          onSelect={(line) => field.onChange([...lines, line])}
          onClose={() => setIsPickingSavedItem(false)}
        />
      ) : null}
    </Section>
  );
};

export default LinesField;

const styles = StyleSheet.create({ lines: { marginTop: -11 } });
