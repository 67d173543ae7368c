import { toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { readTemplate } from "../../templates/api/templateRows.js";
import { checklistItemSchema } from "../../templates/lib/templateSchema.js";
import { isOpenItem, skipSchema } from "../lib/checklistRules.js";
import {
  appendChecklistItems,
  readChecklistItems,
  reopenJobIfGated,
  replaceTemplateItems,
} from "./checklistRows.js";
import { requireJob } from "./jobRows.js";
import { applyJobTransition } from "./jobStatusRows.js";

const requireItemJob = async (executor, itemId) => {
  const job = await executor.getFirst(
    "SELECT id, status, startAt FROM jobs WHERE id = (SELECT jobId FROM checklistItems WHERE id = ?)",
    [itemId],
  );
  return requireRecord(job, "checklist item", itemId);
};

const parseCustomItem = (input) => ({ ...parseInput(checklistItemSchema, input), isCustom: true });

/** Progress starts a scheduled job whose day has come. Resolves to `{ isReopened }`. */
const writeItemState = (services, id, state) =>
  services.database.runTransaction(async (transaction) => {
    const job = await requireItemJob(transaction, id);
    await transaction.updateRow("checklistItems", id, state);
    if (isOpenItem(state)) return { isReopened: await reopenJobIfGated(transaction, job.id) };
    const isDue = toLocalDate(job.startAt) <= toLocalDate(services.clock.getNow());
    if (isDue && job.status === "scheduled") {
      await applyJobTransition(services, transaction, job.id, "start");
    }
    return { isReopened: false };
  });

/** A write that leaves a required item unchecked reopens a completed job. */
const checklistApi = {
  /** Appends `inputs`, `[{ text, heading?, isRequired? }]`, and resolves to their ids. */
  createItems: (services, jobId, inputs) =>
    services.database.runTransaction(async (transaction) => {
      const items = inputs.map(parseCustomItem);
      await requireJob(transaction, jobId);
      const existingItems = await readChecklistItems(transaction, jobId);
      const ids = await appendChecklistItems(services, transaction, {
        jobId,
        items,
        existingItems,
      });
      await reopenJobIfGated(transaction, jobId);
      return ids;
    }),

  applyTemplate: (services, jobId, templateId) =>
    services.database.runTransaction(async (transaction) => {
      await requireJob(transaction, jobId);
      const template = await readTemplate(transaction, templateId);
      requireRecord(template, "template", templateId);
      await transaction.updateRow("jobs", jobId, { templateId });
      await replaceTemplateItems(services, transaction, jobId, template.items);
    }),

  updateItem: ({ database }, id, input) =>
    database.runTransaction(async (transaction) => {
      const job = await requireItemJob(transaction, id);
      await transaction.run(
        "UPDATE checklistItems SET templateText = text WHERE id = ? AND NOT isCustom",
        [id],
      );
      await transaction.updateRow("checklistItems", id, parseCustomItem(input));
      await reopenJobIfGated(transaction, job.id);
    }),

  /** Either value undoes skipItem. */
  setItemDone: (services, id, isDone) => writeItemState(services, id, { isDone, skipReason: null }),

  /** Marks the item "Couldn't do". `input` is `{ skipReason }`. */
  skipItem: async (services, id, input) =>
    writeItemState(services, id, { ...parseInput(skipSchema, input), isDone: false }),

  /** Required items are left for the user to confirm one by one. */
  checkOptionalItems: ({ database }, jobId) =>
    database.runTransaction(async (transaction) => {
      await transaction.run(
        `UPDATE checklistItems SET isDone = 1
         WHERE jobId = ? AND NOT isRequired AND skipReason IS NULL`,
        [jobId],
      );
    }),

  deleteItem: ({ database }, id) =>
    database.runTransaction(async (transaction) => {
      await transaction.deleteRow("checklistItems", id);
    }),
};

export default checklistApi;
