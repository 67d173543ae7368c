import { AppError } from "../../../helpers/errors.js";
import { MAX_CHECKLIST_ITEM_COUNT } from "../../../helpers/limits.js";
import { CHECKLIST_LIMIT_MESSAGE } from "../../templates/lib/templateSchema.js";

export const readChecklistItems = (executor, jobId) =>
  executor.getAll(
    `SELECT id, text, isRequired, isDone, isCustom, sortIndex FROM checklistItems
     WHERE jobId = ? ORDER BY sortIndex`,
    [jobId],
  );

/** Inserts `items`, `[{ text, isRequired }]`, after the job's `existingItems`. Returns the ids. */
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
  const rows = items.map(({ text, isRequired = false, isCustom = false }, index) => ({
    id: crypto.createId(),
    jobId,
    text,
    isRequired,
    isCustom,
    sortIndex: firstSortIndex + index,
  }));
  await transaction.insertRows("checklistItems", rows);
  return rows.map((row) => row.id);
};

/** A completed job never has an unchecked required item. Resolves to true if it was reopened. */
export const reopenJobIfGated = async (transaction, jobId) => {
  const changeCount = await transaction.run(
    `UPDATE jobs SET status = 'in_progress', completedAt = NULL
     WHERE id = ? AND status = 'completed'
       AND EXISTS (SELECT 1 FROM checklistItems WHERE jobId = jobs.id AND isRequired AND NOT isDone)`,
    [jobId],
  );
  return changeCount > 0;
};

/** Replaces the untouched items of the previous template. Checked and custom items stay. */
export const replaceTemplateItems = async (services, transaction, jobId, templateItems) => {
  await transaction.run(
    "DELETE FROM checklistItems WHERE jobId = ? AND NOT isDone AND NOT isCustom",
    [jobId],
  );
  const existingItems = await readChecklistItems(transaction, jobId);
  const existingTexts = new Set(existingItems.map((item) => item.text));
  const items = templateItems.filter((item) => !existingTexts.has(item.text));
  await appendChecklistItems(services, transaction, { jobId, items, existingItems });
  await reopenJobIfGated(transaction, jobId);
};
