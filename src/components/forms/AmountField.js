import { memo } from "react";
import { formatPlainAmount } from "../../helpers/money.js";
import { useCurrency } from "../CurrencyProvider.js";
import TextField from "./TextField.js";

/** Its form value is integer cents until it is edited, then text: see createAmountSchema. */
const AmountField = (props) => (
  <TextField
    type="decimal"
    placeholder="0.00"
    prefix={useCurrency().symbol}
    formatValue={formatPlainAmount}
    {...props}
  />
);

export default memo(AmountField);
