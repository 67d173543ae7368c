import { z } from "zod";
import { MAX_CHECKLIST_ITEM_COUNT, MAX_NAME_LENGTH } from "../../../helpers/limits.js";
import { createOptionalTextSchema, createRequiredTextSchema } from "../../../helpers/validation.js";
import { fromEditorRows } from "./headings.js";

const ITEM_TEXT_MESSAGE = "Enter what needs doing.";
export const CHECKLIST_LIMIT_MESSAGE = `The limit is ${MAX_CHECKLIST_ITEM_COUNT} checklist items.`;

export const checklistItemSchema = z.object({
  text: createRequiredTextSchema(ITEM_TEXT_MESSAGE),
  heading: createOptionalTextSchema(),
  isRequired: z.boolean().default(false),
});

export const headingRowSchema = z.object({ text: createRequiredTextSchema("Enter a heading.") });

export const templateSchema = z.object({
  name: createRequiredTextSchema("Enter a name."),
  items: z
    .array(checklistItemSchema)
    .min(1, "Add at least one item.")
    .max(MAX_CHECKLIST_ITEM_COUNT, CHECKLIST_LIMIT_MESSAGE),
});

/** Its `items` are the rows of toEditorRows. */
export const templateFormSchema = templateSchema.extend({
  items: z.preprocess(fromEditorRows, templateSchema.shape.items),
});

// A bullet or a number that a pasted list carries: "- ", "• ", "[ ] ", "12. ".
const LIST_MARKER_PATTERN = /^\s*(?:(?:[-*•◦☐]|\[[ x]?\]|\d{1,3}[.)])\s+)+/;

const HEADING_PATTERN = /^(.*\S)\s*:$/;

const parseLines = (text) =>
  fromEditorRows(
    text
      .split(/[\r\n]+/)
      .map((line) => line.replace(LIST_MARKER_PATTERN, "").trim())
      .filter(Boolean)
      .map((line, index, lines) => {
        // A line with no item under it stays an item, so no typed text is dropped.
        const hasItem = index + 1 < lines.length && !HEADING_PATTERN.test(lines[index + 1]);
        const heading = hasItem && HEADING_PATTERN.exec(line)?.[1];
        return heading ? { text: heading, isHeading: true } : { text: line };
      }),
  );

/**
 * Parses `{ text, heading?, isRequired }` into one item for each line of `text`. A line that ends
 * with a colon is the heading of the lines after it.
 */
export const createItemLinesSchema = (existingItemCount) =>
  checklistItemSchema
    .extend({
      text: z
        .string()
        .transform(parseLines)
        .refine((lines) => lines.length > 0, ITEM_TEXT_MESSAGE)
        .refine(
          (lines) => existingItemCount + lines.length <= MAX_CHECKLIST_ITEM_COUNT,
          CHECKLIST_LIMIT_MESSAGE,
        )
        .refine(
          (lines) =>
            lines.every(
              ({ text, heading }) => Math.max(text.length, heading?.length ?? 0) <= MAX_NAME_LENGTH,
            ),
          `The limit is ${MAX_NAME_LENGTH} characters on a line.`,
        ),
    })
    .transform(({ text: lines, heading, isRequired }) => ({
      items: lines.map((line) => ({ ...line, heading: line.heading ?? heading, isRequired })),
    }));
