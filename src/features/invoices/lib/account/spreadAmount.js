import { clampNumber, sumBy } from "../../../../helpers/numbers.js";

/**
 * Gives each of `parts` its `amountCents`. A part that already has one keeps it, and the others
 * share the rest of `totalCents` in order, each up to its `maxCents`.
 */
const spreadAmount = (totalCents, parts) => {
  let remainingCents = totalCents - sumBy(parts, (part) => part.amountCents ?? 0);
  return parts.map((part) => {
    if (Number.isInteger(part.amountCents)) return part;
    const amountCents = clampNumber(remainingCents, 0, part.maxCents);
    remainingCents -= amountCents;
    return { ...part, amountCents };
  });
};

export default spreadAmount;
