import { toLocalDate } from "../../../helpers/dates.js";
import { appendChecklistItems, readChecklistItems } from "../../jobs/api/checklistRows.js";
import { changeTemplates } from "../lib/recurrenceSetEdits.js";
import { readRecurrenceSet, updateRecurrenceSet } from "./recurrenceSetRows.js";

/**
 * Gives the later occurrences the checklist of the job of `source`, a result of readTarget. An
 * item that was added to one of them alone stays. Resolves to the count of protected jobs.
 */
const copyChecklistToRecurrence = async (services, transaction, source) => {
  const { id, templateId, startAt } = source.occurrence;
  const checklistItems = (await readChecklistItems(transaction, id)).map(
    ({ text, isRequired, isCustom }) => ({ text, isRequired, isCustom }),
  );
  const previousItems = source.recurrences.flatMap(
    ({ jobTemplate }) => jobTemplate.checklistItems ?? [],
  );
  const recurringTexts = new Set([...previousItems, ...checklistItems].map(({ text }) => text));

  const { jobs } = await readRecurrenceSet(services, transaction, source);
  for (const { id: jobId } of jobs.filter((job) => job.isEditable && !job.isAnchor)) {
    const ownItems = (await readChecklistItems(transaction, jobId)).filter(
      ({ text, isCustom }) => isCustom && !recurringTexts.has(text),
    );
    await transaction.run("DELETE FROM checklistItems WHERE jobId = ?", [jobId]);
    await appendChecklistItems(services, transaction, {
      jobId,
      items: [...checklistItems, ...ownItems],
    });
    await transaction.updateRow("jobs", jobId, { templateId });
  }

  const edit = { today: toLocalDate(services.clock.getNow()), createId: services.crypto.createId };
  await updateRecurrenceSet(services, transaction, source, (recurrenceSet) =>
    changeTemplates(recurrenceSet, { templateId, checklistItems }, toLocalDate(startAt), edit),
  );
  const minStartAt = Math.max(startAt, services.clock.getNow());
  return jobs.filter((job) => job.isProtected && job.startAt > minStartAt).length;
};

export default copyChecklistToRecurrence;
