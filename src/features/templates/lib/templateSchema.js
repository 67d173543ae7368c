import { z } from "zod";
import { MAX_CHECKLIST_ITEM_COUNT } from "../../../helpers/limits.js";
import { createRequiredTextSchema } from "../../../helpers/validation.js";

export const CHECKLIST_LIMIT_MESSAGE = `The limit is ${MAX_CHECKLIST_ITEM_COUNT} checklist items.`;

export const checklistItemSchema = z.object({
  text: createRequiredTextSchema("Enter what needs doing."),
  isRequired: z.boolean().default(false),
});

export const templateSchema = z.object({
  name: createRequiredTextSchema("Enter a name."),
  items: z
    .array(checklistItemSchema)
    .min(1, "Add at least one item.")
    .max(MAX_CHECKLIST_ITEM_COUNT, CHECKLIST_LIMIT_MESSAGE),
});
