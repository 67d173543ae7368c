import { MAX_NAME_LENGTH } from "../../../helpers/limits.js";
import { computeLineCents } from "../../pricing/lib/computeTotals.js";
import { splitDescription } from "../../savedItems/lib/describeItem.js";

// Words that name a type of cost, not the work.
const COST_WORD_PATTERN =
  /\b(?:labou?r|material|part|supplies|service|call(?:.?out)?|trip|travel|disposal|minimum|charge|fee|rate|hour(?:ly)?|hr|and)s?\b/gi;

const isDescriptive = (title) => /\p{L}{2}/u.test(title.replace(COST_WORD_PATTERN, ""));

const getLineTitle = (line) =>
  splitDescription(line?.description ?? "").title.slice(0, MAX_NAME_LENGTH);

/**
 * The first line, or else the largest, if it describes the work. Otherwise "": a minor line such as
 * "Screws" is no better a title than "Labor".
 */
const suggestJobTitle = (lines) => {
  const [largestLine] = [...lines].sort(
    (first, second) => computeLineCents(second) - computeLineCents(first),
  );
  return [lines[0], largestLine].map(getLineTitle).find(isDescriptive) ?? "";
};

export default suggestJobTitle;
