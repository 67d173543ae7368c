import { FormSheet, TextField, useValidatedForm } from "../../../components/index.js";
import { checklistItemSchema } from "../lib/templateSchema.js";
import RequiredField from "./RequiredField.js";

/** Calls `onSave(services, { text, isRequired })`. */
const EditItemSheet = ({ item, onSave, onClose }) => {
  const form = useValidatedForm({
    schema: checklistItemSchema,
    defaultValues: { text: item.text, isRequired: item.isRequired },
    onSubmit: async (services, values) => {
      await onSave(services, values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Edit item"
      icon="create"
      submitLabel="Save item"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label="What needs doing"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <RequiredField control={form.control} />
    </FormSheet>
  );
};

export default EditItemSheet;
