import ButtonPair from "../layout/ButtonPair.js";

/** A form's submit button, after an optional `secondaryAction` of `{ label, onPress }`. */
const FormButtons = ({ form, submitLabel = "Save", secondaryAction }) => (
  <ButtonPair
    primary={{ label: submitLabel, isPending: form.isPending, onPress: form.submit }}
    secondary={secondaryAction}
  />
);

export default FormButtons;
