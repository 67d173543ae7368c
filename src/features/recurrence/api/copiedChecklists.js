import {
  appendChecklistItems,
  readChecklistItems,
  readRebookedItems,
} from "../../jobs/api/checklistRows.js";
import { toReusableItem } from "../../jobs/lib/checklistRules.js";
import { readTemplate } from "../../templates/api/templateRows.js";
import { addRevision } from "../lib/revisions.js";
import summarizeState from "../lib/summarizeState.js";
import { updateRecurrence } from "./recurrenceRows.js";
import { readRecurrenceState } from "./recurrenceState.js";

const readReusableItems = async (executor, jobId) =>
  (await readChecklistItems(executor, jobId)).map(toReusableItem);

/** The checklist of a new booking: the template's, or that of the job `jobId` if it has the same. */
export const readCopiedChecklist = async (executor, templateId, jobId) => {
  const job = jobId && (await executor.getFirst("SELECT * FROM jobs WHERE id = ?", [jobId]));
  if (job?.templateId === templateId) return readRebookedItems(executor, job);
  return (await readTemplate(executor, templateId))?.items ?? [];
};

/**
 * Gives the later occurrences the checklist of `job`. An item that was added to one of them alone
 * stays. Resolves to summarizeState's result.
 */
export const copyChecklistToRecurrence = async (services, transaction, job) => {
  const { templateId } = job;
  const state = await readRecurrenceState(services, transaction, job);
  const { recurrence, anchor, fromDate } = state;
  const checklistItems = await readReusableItems(transaction, job.id);
  const previousItems = recurrence.revisions.flatMap(({ changes }) => changes.checklistItems ?? []);
  const recurringTexts = new Set([...previousItems, ...checklistItems].map(({ text }) => text));

  for (const { id: jobId, date, isLocked } of state.jobs) {
    if (isLocked || jobId === job.id || date < anchor.date) continue;
    const ownItems = (await readReusableItems(transaction, jobId)).filter(
      ({ text, isCustom }) => isCustom && !recurringTexts.has(text),
    );
    await transaction.run("DELETE FROM checklistItems WHERE jobId = ?", [jobId]);
    await appendChecklistItems(services, transaction, {
      jobId,
      items: [...checklistItems, ...ownItems],
    });
    await transaction.updateRow("jobs", jobId, { templateId });
  }

  const revisions = addRevision(recurrence.revisions, {
    effectiveDate: anchor.date,
    changes: { templateId, checklistItems },
  });
  await updateRecurrence(transaction, { ...recurrence, revisions }, fromDate);
  return summarizeState(state);
};
