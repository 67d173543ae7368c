import { useCurrency } from "../CurrencyProvider.js";
import AppText from "../primitives/AppText.js";

/** The amount at the end of a row or a card. */
const RowAmount = ({ amountCents }) => (
  <AppText variant="bodyStrong" isTabular>
    {useCurrency().formatAmount(amountCents)}
  </AppText>
);

export default RowAmount;
