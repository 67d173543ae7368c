import { AmountField } from "../../../components/index.js";
import { formatPlainUnitPrice } from "../../../helpers/money.js";
import { getDecimalSeparator, useProfile } from "../../profile/index.js";

const UnitPriceField = ({ control }) => {
  const decimalSeparator = getDecimalSeparator(useProfile());
  return (
    <AmountField
      control={control}
      name="unitPriceCents"
      label="Unit price"
      formatValue={(cents) => formatPlainUnitPrice(cents, decimalSeparator)}
    />
  );
};

export default UnitPriceField;
