import { FormSheet, TextField, useValidatedForm } from "../../../components/index.js";
import { createItemLinesSchema } from "../lib/templateSchema.js";
import RequiredField from "./RequiredField.js";

/** Calls `onSave(services, [{ text, isRequired }])` with an item for each typed or pasted line. */
const AddItemsSheet = ({ existingItemCount, onSave, onClose }) => {
  const form = useValidatedForm({
    schema: createItemLinesSchema(existingItemCount),
    defaultValues: { text: "", isRequired: false },
    onSubmit: async (services, { items }) => {
      await onSave(services, items);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Add to checklist"
      icon="checkbox"
      submitLabel="Add"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label="What needs doing"
        hint="To add several, put each on its own line or paste a list."
        type="multiline"
        autoFocus
      />
      <RequiredField control={form.control} />
    </FormSheet>
  );
};

export default AddItemsSheet;
