import { AmountRow } from "../../../components/index.js";
import useFormTotals from "../hooks/useFormTotals.js";

/** The live total, for the `summary` of a FormScreen. */
const PricingSummary = ({ form }) => (
  <AmountRow label="Total" amountCents={useFormTotals(form.control).totalCents} isEmphasized />
);

export default PricingSummary;
