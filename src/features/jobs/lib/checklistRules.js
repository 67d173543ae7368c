import { z } from "zod";
import { createRequiredTextSchema } from "../../../helpers/validation.js";

export const skipSchema = z.object({
  skipReason: createRequiredTextSchema("Say why it couldn't be done."),
});

export const describeSkip = ({ skipReason }) => skipReason && `Couldn't do: ${skipReason}`;

/** Neither checked nor marked "Couldn't do". */
export const isOpenItem = ({ isDone, skipReason }) => !isDone && !skipReason;

/** A job's item without its progress, for another job or a recurrence. */
export const toReusableItem = ({
  text,
  heading = null,
  isRequired = false,
  isCustom = false,
  templateText,
}) => ({
  text,
  heading,
  isRequired,
  isCustom,
  templateText,
});

/** The `items` that `existingItems` lacks. An existing item without a heading matches by text. */
const listAbsentItems = (items, existingItems) =>
  items.filter(
    (item) =>
      !existingItems.some(
        ({ text, templateText, heading }) =>
          [text, templateText].includes(item.text) && (!heading || heading === item.heading),
      ),
  );

/** A change of template replaces only the items that the user has not touched. */
export const planTemplateChange = (items, templateItems) => {
  const keptItems = items.filter((item) => item.isCustom || !isOpenItem(item));
  return { keptItems, addedItems: listAbsentItems(templateItems, keptItems) };
};

/** The checklist for a repeat of `job`: its `template` as it is now, and the job's own items. */
export const buildRebookedItems = ({ checklistItems, createdAt }, template) => {
  const customItems = checklistItems.filter(({ isCustom }) => isCustom);
  const isTemplateEdited = template?.updatedAt >= createdAt;
  // The job's own list also keeps the items that the user renamed or removed that way.
  const usesJobItems = !template || (customItems.length > 0 && !isTemplateEdited);
  const items = usesJobItems
    ? checklistItems
    : [...listAbsentItems(template.items, customItems), ...customItems];
  return items.map(toReusableItem);
};
