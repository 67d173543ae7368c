import { FormSheet, TextField, useValidatedForm } from "../../../components/index.js";
import signOffApi from "../api/signOffApi.js";
import { waiverSchema } from "../lib/waiverSchema.js";

const WaiverSheet = ({ waiverText, onClose }) => {
  const form = useValidatedForm({
    schema: waiverSchema,
    defaultValues: { waiverText: waiverText ?? "" },
    onSubmit: async (services, values) => {
      await signOffApi.updateWaiver(services, values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      icon="shield-checkmark"
      title="Your waiver"
      subtitle="Shown to every client who signs before work"
      submitLabel="Save waiver"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="waiverText"
        label="Waiver text"
        hint="Signatures that you already have keep the text that was signed."
        placeholder="Old stains may lighten and not vanish."
        type="multiline"
      />
    </FormSheet>
  );
};

export default WaiverSheet;
