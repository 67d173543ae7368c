import { AppError } from "../../../helpers/errors.js";
import { MAX_CHECKLIST_ITEM_COUNT } from "../../../helpers/limits.js";
import { readTemplate } from "../../templates/api/templateRows.js";
import { CHECKLIST_LIMIT_MESSAGE } from "../../templates/lib/templateSchema.js";
import { buildRebookedItems, planTemplateChange, toReusableItem } from "../lib/checklistRules.js";
import { listMissingItems } from "../lib/completionGate.js";

export const readChecklistItems = (executor, jobId) =>
  executor.getAll(
    `SELECT id, text, heading, isRequired, isDone, skipReason, isCustom, templateText, sortIndex
     FROM checklistItems WHERE jobId = ? ORDER BY sortIndex`,
    [jobId],
  );

/** The checklist that "Book again" gives a copy of `job`, a row of jobs. */
export const readRebookedItems = async (executor, job) =>
  buildRebookedItems(
    { ...job, checklistItems: await readChecklistItems(executor, job.id) },
    await readTemplate(executor, job.templateId),
  );

/** Inserts `items`, unchecked, after the job's `existingItems`. Returns the ids. */
export const appendChecklistItems = async (
  { crypto },
  transaction,
  { jobId, items, existingItems = [] },
) => {
  const itemCount = existingItems.length + items.length;
  if (itemCount > MAX_CHECKLIST_ITEM_COUNT) {
    throw new AppError(
      "LIMIT_EXCEEDED",
      `itemCount (${itemCount}) exceeds ${MAX_CHECKLIST_ITEM_COUNT}`,
      { userMessage: CHECKLIST_LIMIT_MESSAGE },
    );
  }
  const firstSortIndex = (existingItems.at(-1)?.sortIndex ?? -1) + 1;
  const rows = items.map((item, index) => ({
    id: crypto.createId(),
    jobId,
    ...toReusableItem(item),
    sortIndex: firstSortIndex + index,
  }));
  await transaction.insertRows("checklistItems", rows);
  return rows.map((row) => row.id);
};

/** A completed job never has a missing item. Resolves to true if it was reopened. */
export const reopenJobIfGated = async (transaction, jobId) => {
  if (listMissingItems(await readChecklistItems(transaction, jobId)).length === 0) return false;
  const changeCount = await transaction.run(
    `UPDATE jobs SET status = 'in_progress', completedAt = NULL
     WHERE id = ? AND status = 'completed'`,
    [jobId],
  );
  return changeCount > 0;
};

export const replaceTemplateItems = async (services, transaction, jobId, templateItems) => {
  const { keptItems, addedItems } = planTemplateChange(
    await readChecklistItems(transaction, jobId),
    templateItems,
  );
  await transaction.run(
    "DELETE FROM checklistItems WHERE jobId = ? AND id NOT IN (SELECT value FROM json_each(?))",
    [jobId, JSON.stringify(keptItems.map(({ id }) => id))],
  );
  await appendChecklistItems(services, transaction, {
    jobId,
    items: addedItems,
    existingItems: keptItems,
  });
  await reopenJobIfGated(transaction, jobId);
};
