import { z } from "zod";
import { MAX_CHECKLIST_ITEM_COUNT, MAX_NAME_LENGTH } from "../../../helpers/limits.js";
import { createRequiredTextSchema } from "../../../helpers/validation.js";

const ITEM_TEXT_MESSAGE = "Enter what needs doing.";
export const CHECKLIST_LIMIT_MESSAGE = `The limit is ${MAX_CHECKLIST_ITEM_COUNT} checklist items.`;

export const checklistItemSchema = z.object({
  text: createRequiredTextSchema(ITEM_TEXT_MESSAGE),
  isRequired: z.boolean().default(false),
});

export const templateSchema = z.object({
  name: createRequiredTextSchema("Enter a name."),
  items: z
    .array(checklistItemSchema)
    .min(1, "Add at least one item.")
    .max(MAX_CHECKLIST_ITEM_COUNT, CHECKLIST_LIMIT_MESSAGE),
});

// A bullet or a number that a pasted list carries: "- ", "• ", "[ ] ", "12. ".
const LIST_MARKER_PATTERN = /^\s*(?:(?:[-*•◦☐]|\[[ x]?\]|\d{1,3}[.)])\s+)+/;

const splitItemTexts = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.replace(LIST_MARKER_PATTERN, "").trim())
    .filter(Boolean);

/** Parses `{ text, isRequired }` into one item for each line of `text`. */
export const createItemLinesSchema = (existingItemCount) =>
  z
    .object({
      text: z
        .string()
        .transform(splitItemTexts)
        .refine((texts) => texts.length > 0, ITEM_TEXT_MESSAGE)
        .refine(
          (texts) => existingItemCount + texts.length <= MAX_CHECKLIST_ITEM_COUNT,
          CHECKLIST_LIMIT_MESSAGE,
        )
        .refine(
          (texts) => texts.every((text) => text.length <= MAX_NAME_LENGTH),
          `The limit is ${MAX_NAME_LENGTH} characters on a line.`,
        ),
      isRequired: z.boolean(),
    })
    .transform(({ text: texts, isRequired }) => ({
      items: texts.map((text) => ({ text, isRequired })),
    }));
