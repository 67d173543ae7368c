import {
  ChoiceField,
  DeleteButton,
  FormSheet,
  TextField,
  useAction,
  useValidatedForm,
} from "../../../components/index.js";
import { rebookIntervalSchema } from "../lib/rebookIntervals.js";

const UNIT_OPTIONS = [
  { value: "week", label: "Weeks" },
  { value: "month", label: "Months" },
];

/** `onSave` gets the interval, or null for none. */
const RebookSheet = ({ defaultValues, hasRule, onSave, onClose }) => {
  const saveInterval = async (services, values) => {
    await onSave(values);
    onClose();
  };
  const form = useValidatedForm({
    schema: rebookIntervalSchema,
    defaultValues,
    onSubmit: saveInterval,
  });
  const removeAction = useAction((services) => saveInterval(services, null));

  return (
    <FormSheet
      form={form}
      title="Remind me to book again"
      subtitle="On Today, if nothing is booked."
      icon="repeat"
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="interval"
        label="Time after each visit"
        type="integer"
      />
      <ChoiceField
        control={form.control}
        name="unit"
        label="Counted in"
        options={UNIT_OPTIONS}
        columnCount={2}
      />
      {hasRule ? <DeleteButton label="Stop reminding me" onPress={removeAction.run} /> : null}
    </FormSheet>
  );
};

export default RebookSheet;
