import { confirmAction } from "../../../components/index.js";
import { formatLongDateTime } from "../../../helpers/dates.js";
import { createAbortError } from "../../../helpers/errors.js";
import { templateApi } from "../../templates/index.js";
import jobApi from "../api/jobApi.js";
import { planTemplateChange } from "../lib/checklistRules.js";
import { listMissingItems } from "../lib/completionGate.js";

// Each rejects with ABORTED when the user declines, which ends an action or a form's submission
// without a message.

/** Asks before a job is reopened. It does nothing for a job that is not completed. */
export const confirmReopening = async ({ completedAt }, reason = "") => {
  if (completedAt === null) return;
  const isConfirmed = await confirmAction({
    title: "Reopen this job?",
    message:
      `${reason} The job goes back to In progress and loses its completion time, ${formatLongDateTime(completedAt)}.`.trim(),
    confirmLabel: "Reopen",
    cancelLabel: "Keep completed",
  });
  if (!isConfirmed) throw createAbortError();
};

/** Asks when writing `items` to the checklist would reopen `job`. */
export const confirmChecklistChange = async (job, items) => {
  if (listMissingItems(items).length > 0) {
    await confirmReopening(job, "This leaves a must-do item unchecked.");
  }
};

export const confirmTemplateChange = async (services, jobId, templateId) => {
  const job = await jobApi.getJob(services, jobId);
  const template = await templateApi.getTemplate(services, templateId);
  const { addedItems } = planTemplateChange(job.checklistItems, template?.items ?? []);
  await confirmChecklistChange(job, addedItems);
};
