import { AmountField } from "../../../components/index.js";
import { formatPlainAmount } from "../../../helpers/money.js";

export const formatOptionalAmount = (cents) => (cents ? formatPlainAmount(cents) : "");

/** Shows zero as an empty field, so there is nothing to clear before typing. */
const OptionalAmountField = (props) => (
  <AmountField formatValue={formatOptionalAmount} {...props} />
);

export default OptionalAmountField;
