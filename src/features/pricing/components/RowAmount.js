import { AppText, Icon, Row, useCurrency } from "../../../components/index.js";

/** An amount as the `trailing` element of a ListRow. */
const RowAmount = ({ amountCents, hasChevron }) => (
  <Row gap={4}>
    <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4}>
      {useCurrency().formatAmount(amountCents)}
    </AppText>
    {hasChevron ? <Icon name="chevron-forward" size={18} color="textMuted" /> : null}
  </Row>
);

export default RowAmount;
