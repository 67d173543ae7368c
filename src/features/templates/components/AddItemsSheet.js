import { FormSheet, TextField, useValidatedForm } from "../../../components/index.js";
import { listHeadings } from "../lib/headings.js";
import { createItemLinesSchema } from "../lib/templateSchema.js";
import HeadingField from "./HeadingField.js";
import RequiredField from "./RequiredField.js";

/** Calls `onSave(services, [{ text, heading, isRequired }])` with an item for each typed or pasted line. */
const AddItemsSheet = ({ existingItems, onSave, onClose }) => {
  const form = useValidatedForm({
    schema: createItemLinesSchema(existingItems.length),
    defaultValues: { text: "", heading: "", isRequired: false },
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
        hint="To add several, put each on its own line or paste a list. A line like “Kitchen:” starts a heading."
        type="multiline"
        autoFocus
      />
      <HeadingField form={form} headings={listHeadings(existingItems)} />
      <RequiredField control={form.control} />
    </FormSheet>
  );
};

export default AddItemsSheet;
