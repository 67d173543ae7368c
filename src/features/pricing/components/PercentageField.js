import { TextField } from "../../../components/index.js";

export const formatOptionalPercentage = (percentage) => (percentage ? String(percentage) : "");

const PercentageField = (props) => (
  <TextField
    type="decimal"
    placeholder="0"
    suffix="%"
    formatValue={formatOptionalPercentage}
    {...props}
  />
);

export default PercentageField;
