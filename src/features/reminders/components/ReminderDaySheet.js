import { FormSheet, TextField, useValidatedForm } from "../../../components/index.js";
import reminderApi from "../api/reminderApi.js";
import { reminderDaySchema } from "../lib/reminderDaySchema.js";

const ReminderDaySheet = ({ onClose }) => {
  const form = useValidatedForm({
    schema: reminderDaySchema,
    defaultValues: { day: "" },
    onSubmit: async (services, values) => {
      await reminderApi.addReminderDay(services, values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Add a reminder day"
      icon="notifications"
      submitLabel="Add day"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="day"
        label="Days after the due date"
        type="integer"
        placeholder="45"
      />
    </FormSheet>
  );
};

export default ReminderDaySheet;
