import { FormSheet, TextField, useValidatedForm } from "../../../components/index.js";
import { checklistItemSchema, headingRowSchema } from "../lib/templateSchema.js";
import HeadingField from "./HeadingField.js";
import RequiredField from "./RequiredField.js";

/**
 * Edits an item, or a heading row of the template editor, and calls `onSave(services, values)`.
 * With `headings`, the item can be put under another heading.
 */
const EditItemSheet = ({ item, headings, onSave, onClose }) => {
  const noun = item.isHeading ? "heading" : "item";
  const form = useValidatedForm({
    schema: item.isHeading ? headingRowSchema : checklistItemSchema,
    defaultValues: { text: item.text, heading: item.heading ?? "", isRequired: item.isRequired },
    onSubmit: async (services, values) => {
      await onSave(services, values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={`Edit ${noun}`}
      icon="create"
      submitLabel={`Save ${noun}`}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={item.isHeading ? "Heading" : "What needs doing"}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {headings ? <HeadingField form={form} headings={headings} /> : null}
      {item.isHeading ? null : <RequiredField control={form.control} />}
    </FormSheet>
  );
};

export default EditItemSheet;
