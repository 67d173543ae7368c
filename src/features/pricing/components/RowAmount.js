import { AppText, useCurrency } from "../../../components/index.js";

/** An amount as the `value` of a ListRow. */
const RowAmount = ({ amountCents }) => (
  <AppText variant="bodyStrong" isTabular>
    {useCurrency().formatAmount(amountCents)}
  </AppText>
);

export default RowAmount;
