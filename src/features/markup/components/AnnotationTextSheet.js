import { FormSheet, TextField, useValidatedForm } from "../../../components/index.js";
import { annotationTextSchema } from "../lib/annotationSchema.js";

const AnnotationTextSheet = ({ initialText, onSubmit, onClose }) => {
  const form = useValidatedForm({
    schema: annotationTextSchema,
    defaultValues: { text: initialText },
    onSubmit: (services, { text }) => onSubmit(text),
  });

  return (
    <FormSheet
      form={form}
      icon="text"
      title="Text on the photo"
      submitLabel={initialText ? "Change text" : "Add text"}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label="Text"
        placeholder="Crack was already there"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => form.submit()}
      />
    </FormSheet>
  );
};

export default AnnotationTextSheet;
