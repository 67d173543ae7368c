import { useWatch } from "react-hook-form";
import {
  Banner,
  confirmDeletion,
  DateField,
  DeleteButton,
  FieldRow,
  FormSheet,
  openOverlay,
  TimeField,
  useAction,
  useValidatedForm,
} from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { getEntryMinutes } from "../../jobs/lib/timerRules.js";
import { describeBilledSource, formatMinutes } from "../../pricing/lib/describeLine.js";
import timeEntryApi from "../api/timeEntryApi.js";
import { getEntrySchema, toEntryRange, toEntryValues } from "../lib/timeEntryRules.js";
import { formatEntryRange } from "../lib/timeText.js";

const describeDuration = (values) => {
  if (values.endMinute === null) return "Running";
  const durationText = formatMinutes(getEntryMinutes(toEntryRange(values)));
  return joinDetails(durationText, values.endMinute < values.startMinute && "Ends the next day");
};

const TimeEntrySheet = ({ entry, onClose }) => {
  const form = useValidatedForm({
    schema: getEntrySchema(entry),
    defaultValues: toEntryValues(entry),
    onSubmit: async (services, values) => {
      if (entry.id) await timeEntryApi.updateEntry(services, entry.id, values);
      else await timeEntryApi.createEntry(services, entry.jobId, values);
      onClose();
    },
  });
  const { control } = form;
  const billedNotice = describeBilledSource(entry);
  const deleteAction = useAction(async (services) => {
    const title = `Delete ${entry.endedAt === null ? "the running time" : formatEntryRange(entry)}?`;
    if (
      !(await confirmDeletion({ title, message: billedNotice || "It comes off this job's time." }))
    )
      return;
    await timeEntryApi.deleteEntry(services, entry.id);
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={entry.id ? "Edit time" : "Add time"}
      subtitle={describeDuration(useWatch({ control }))}
      icon="stopwatch"
      submitLabel="Save time"
      onClose={onClose}
    >
      {billedNotice ? <Banner tone="warning" message={billedNotice} /> : null}
      <DateField control={control} name="date" label="Date" />
      <FieldRow>
        <TimeField control={control} name="startMinute" label="Start" />
        <TimeField control={control} name="endMinute" label="End" placeholder="Running" />
      </FieldRow>
      {entry.id ? <DeleteButton label="Delete time" onPress={deleteAction.run} /> : null}
    </FormSheet>
  );
};

/** Edits `entry`, or adds it when it has no `id`. Resolves when the sheet closes. */
const showTimeEntrySheet = (entry) =>
  openOverlay((close) => <TimeEntrySheet entry={entry} onClose={close} />);

export default showTimeEntrySheet;
