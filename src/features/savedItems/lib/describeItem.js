import { joinDetails } from "../../../helpers/text.js";

/** Returns `{ title, detail }`: the first line of `description`, and the others. */
export const splitDescription = (description) => {
  const [title, ...detailLines] = description.split(/\s*\n\s*/);
  return { title, detail: detailLines.join("\n") };
};

/** "Per sq ft · Taxable" */
export const describeSavedItem = ({ unit, taxable }) =>
  joinDetails(unit && (unit === "each" ? "Each" : `Per ${unit}`), taxable ? "Taxable" : "No tax");
