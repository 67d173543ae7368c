const STEP_MULTIPLIERS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];
const MIN_STEP_CENTS = 1_000;
const UNITS = [
  { unitCents: 100_000_000, suffix: "M" },
  { unitCents: 100_000, suffix: "k" },
  { unitCents: 100, suffix: "" },
];

/** Two to four evenly spaced round amounts, highest first, that span `amounts` and include 0. */
export const listAxisTicks = (amounts) => {
  const maxCents = Math.max(0, ...amounts);
  const minCents = Math.min(0, ...amounts);
  const minStepCents = Math.max((maxCents - minCents) / 2, MIN_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(minStepCents));
  const stepCents = magnitude * STEP_MULTIPLIERS.find((value) => value * magnitude >= minStepCents);
  const bottomIndex = Math.floor(minCents / stepCents);
  const topIndex = Math.max(Math.ceil(maxCents / stepCents), bottomIndex + 1);
  return Array.from(
    { length: topIndex - bottomIndex + 1 },
    (_, index) => (topIndex - index) * stepCents,
  );
};

/** "$1.5k". Intl.NumberFormat has no compact notation on iOS. */
export const formatAxisTick = (cents, currencySymbol) => {
  const { unitCents, suffix } =
    UNITS.find((unit) => Math.abs(cents) >= unit.unitCents) ?? UNITS.at(-1);
  return `${cents < 0 ? "−" : ""}${currencySymbol}${Math.abs(cents) / unitCents}${suffix}`;
};
