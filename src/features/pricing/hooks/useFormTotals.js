import { useWatch } from "react-hook-form";
import { computeFormTotals } from "../lib/pricingSchema.js";

const FIELD_NAMES = ["lines", "discountType", "discountValue", "taxPct", "tipCents"];

/** The live totals of an invoice or estimate form. Only the calling component re-renders. */
const useFormTotals = (control) => {
  const [lines, discountType, discountValue, taxPct, tipCents] = useWatch({
    control,
    name: FIELD_NAMES,
  });
  return computeFormTotals({ lines, discountType, discountValue, taxPct, tipCents });
};

export default useFormTotals;
