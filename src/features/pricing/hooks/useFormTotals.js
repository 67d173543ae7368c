import { useWatch } from "react-hook-form";
import { computeFormTotals } from "../lib/pricingSchema.js";

const FIELD_NAMES = [
  "lines",
  "discountType",
  "discountValue",
  "taxPct",
  "isTaxIncluded",
  "tipCents",
];

/** The live totals of an invoice or estimate form. Only the calling component re-renders. */
const useFormTotals = (control) => {
  const values = useWatch({ control, name: FIELD_NAMES });
  return computeFormTotals(
    Object.fromEntries(FIELD_NAMES.map((name, index) => [name, values[index]])),
  );
};

export default useFormTotals;
