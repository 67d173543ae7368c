import { useWatch } from "react-hook-form";
import {
  DateField,
  FormSheet,
  openOverlay,
  showToast,
  TimeField,
  useValidatedForm,
} from "../../../../components/index.js";
import { formatJobTitle } from "../../../jobs/index.js";
import { toLocalTimes } from "../../../recurrence/lib/jobTimes.js";
import batchBookingApi from "../../api/batchBookingApi.js";
import { getMovedTimes, moveSchema } from "../../lib/moveSchema.js";
import ConflictWarnings from "../form/ConflictWarnings.js";

const MoveJobSheet = ({ job, target, onClose }) => {
  const targets = [target];
  const form = useValidatedForm({
    schema: moveSchema,
    defaultValues: toLocalTimes(job),
    onSubmit: async (services, move) => {
      await batchBookingApi.moveBookings(services, targets, move);
      showToast("Job moved");
      onClose();
    },
  });
  const { control, isPending } = form;
  const times = getMovedTimes(job, useWatch({ control }));

  return (
    <FormSheet
      form={form}
      title={job.recurrenceId ? "Move this visit" : "Move job"}
      subtitle={formatJobTitle(job)}
      icon="swap-horizontal"
      submitLabel="Move"
      onClose={onClose}
    >
      <DateField control={control} name="date" label="Date" />
      <TimeField control={control} name="startMinute" label="Start" />
      <ConflictWarnings localTimes={[times]} exclusions={{ targets }} isPaused={isPending} />
    </FormSheet>
  );
};

/** `job` can be a pending occurrence. `target` names it for bookingApi. */
const showMoveJobSheet = (job, target) =>
  openOverlay((close) => <MoveJobSheet job={job} target={target} onClose={close} />);

export default showMoveJobSheet;
