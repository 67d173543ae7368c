import useAction from "../feedback/useAction.js";
import ButtonPair from "../layout/ButtonPair.js";

/** A form's submit button, after an optional `secondaryAction` of `{ label, onPress }`. */
const FormButtons = ({ form, submitLabel = "Save", secondaryAction }) => {
  // Not form.isPending, which would render the whole form.
  const { run, isPending } = useAction(() => form.submit());
  return (
    <ButtonPair
      primary={{ label: submitLabel, isPending, onPress: run }}
      secondary={secondaryAction}
    />
  );
};

export default FormButtons;
