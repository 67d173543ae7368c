import { z } from "zod";
import { computeLineCents } from "./computeTotals.js";

// A line of an estimate can be an option: an "addOn", or a "choice", of which the client picks
// one. `isSelected` is the client's answer.

export const OPTION_TYPE_LABELS = { addOn: "Add-on", choice: "Choice" };

export const OPTION_FIELDS = {
  optionType: z
    .enum(Object.keys(OPTION_TYPE_LABELS))
    .nullish()
    .transform((optionType) => optionType ?? undefined),
  isSelected: z.boolean().optional(),
};

export const hasOptions = (lines) => lines.some((line) => line.optionType);

/** The lines that count in the total. Until a choice is selected, the cheapest one counts. */
export const listChosenLines = (lines) => {
  const choices = lines
    .filter((line) => line.optionType === "choice")
    .sort((first, second) => computeLineCents(first) - computeLineCents(second));
  const choice = choices.find((line) => line.isSelected) ?? choices[0];
  return lines.filter(
    (line) => !line.optionType || (line.optionType === "addOn" ? line.isSelected : line === choice),
  );
};

/** Returns `lines` with only the options at `selectedIndexes` selected. */
export const selectOptions = (lines, selectedIndexes) =>
  lines.map((line, index) =>
    line.optionType ? { ...line, isSelected: selectedIndexes.includes(index) } : line,
  );

/** The indexes of the options that count in the total. */
export const listChosenIndexes = (lines) =>
  listChosenLines(lines).flatMap((line) => (line.optionType ? [lines.indexOf(line)] : []));

/** `selectedIndexes` after a tap on the option at `index`. A choice replaces the other choices. */
export const toggleOption = (lines, selectedIndexes, index) => {
  if (lines[index].optionType === "choice") {
    return [...selectedIndexes.filter((other) => lines[other].optionType !== "choice"), index];
  }
  return selectedIndexes.includes(index)
    ? selectedIndexes.filter((other) => other !== index)
    : [...selectedIndexes, index];
};

/** `[{ heading, optionType, lines }]`, as the client sees them, without the empty groups. */
export const groupLinesByOption = (lines) =>
  [
    { heading: "Included" },
    { heading: "Choose one", optionType: "choice" },
    { heading: "Add if you like", optionType: "addOn" },
  ]
    .map((group) => ({
      ...group,
      lines: lines.filter((line) => line.optionType === group.optionType),
    }))
    .filter((group) => group.lines.length > 0);

/** Says which options an unsigned estimate's total counts, or returns null when it has none. */
export const describeCountedOptions = (lines) => {
  if (!hasOptions(lines)) return null;
  return lines.some((line) => line.isSelected)
    ? "With the options chosen last time. The client can change them."
    : "The lowest total. The client picks options before signing.";
};
