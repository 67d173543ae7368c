import { showDialog, showToast, useAction } from "../../../components/index.js";
import bookingApi from "../api/bookingApi.js";
import { SCOPE_LABELS } from "../constants.js";
import { describeEditResult, describeJobDeletion } from "../lib/editMessages.js";

const RECURRENCE_NOTE =
  "Future visits with notes, photos, costs or documents are cancelled, not deleted.";

const chooseScope = (job) => {
  const message = describeJobDeletion(job);
  if (!job.recurrenceId) {
    const choices = [{ value: "single", label: "Delete", variant: "danger" }];
    return showDialog({ title: "Delete this job?", message, choices });
  }
  return showDialog({
    title: "Delete a repeating job?",
    message: `${message} ${RECURRENCE_NOTE}`,
    choices: Object.entries(SCOPE_LABELS).map(([value, label]) => ({
      value,
      label,
      variant: "danger",
    })),
  });
};

/** Confirms and deletes `job`, a result of jobApi.getJob, whether or not it repeats. */
const useDeleteJobAction = (job, { onDeleted }) =>
  useAction(async (services) => {
    const scope = await chooseScope(job);
    if (!scope) return;
    const summary = await bookingApi.deleteBooking(services, { jobId: job.id }, scope);
    showToast(describeEditResult(services, summary ? "Series ended" : "Job deleted", summary));
    onDeleted();
  });

export default useDeleteJobAction;
