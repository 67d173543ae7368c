import { FormSheet, TextField, useValidatedForm } from "../../../components/index.js";
import photoApi from "../api/photoApi.js";
import { captionSchema } from "../lib/photoSchema.js";

const CaptionSheet = ({ photo, onClose }) => {
  const form = useValidatedForm({
    schema: captionSchema,
    defaultValues: { caption: photo.caption ?? "" },
    onSubmit: async (services, values) => {
      await photoApi.updateCaption(services, photo.id, values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      icon="chatbox-ellipses"
      title="Photo caption"
      subtitle="Printed under the photo in the report"
      submitLabel="Save caption"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="Oil stain by the garage door"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => form.submit()}
      />
    </FormSheet>
  );
};

export default CaptionSheet;
