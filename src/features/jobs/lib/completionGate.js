import { isOpenItem } from "./checklistRules.js";

/** The items that block completion. */
export const listMissingItems = (checklistItems) =>
  checklistItems.filter((item) => item.isRequired && isOpenItem(item));

/** "Still to do: Mop; Lock up; and 3 more". Item texts often hold commas of their own. */
export const describeMissingItems = (missingItems, maxNamedCount) => {
  const texts = missingItems.slice(0, maxNamedCount).map((item) => item.text);
  const unnamedCount = missingItems.length - texts.length;
  return `Still to do: ${texts.join("; ")}${unnamedCount > 0 ? `; and ${unnamedCount} more` : ""}`;
};
