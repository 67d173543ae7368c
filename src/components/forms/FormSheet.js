import { confirmDiscard } from "../overlays/dialogs.js";
import Sheet from "../overlays/Sheet.js";
import FormButtons from "./FormButtons.js";

/** A Sheet over the result of useValidatedForm. Call `onClose` at the end of `onSubmit`. */
const FormSheet = ({ form, submitLabel, onClose, ...sheetProps }) => {
  const cancelForm = async () => {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  };
  const cancelAction = { label: "Cancel", onPress: cancelForm };

  return (
    <Sheet
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={<FormButtons form={form} submitLabel={submitLabel} secondaryAction={cancelAction} />}
      {...sheetProps}
    />
  );
};

export default FormSheet;
