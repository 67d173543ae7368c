import { memo } from "react";
import { AppText, Divider, Icon, ListRow, Row, useCurrency } from "../../../components/index.js";
import { formatNumber } from "../../../helpers/numbers.js";
import { joinDetails } from "../../../helpers/text.js";
import { computeLineCents } from "../lib/computeTotals.js";

// The line's values are separate props because the form clones its lines on every change.
const LineRow = ({ index, description, qty, unitPriceCents, taxable, hasTaxNote, onPress }) => {
  const { formatAmount } = useCurrency();
  return (
    <>
      <ListRow
        title={description}
        subtitle={joinDetails(
          `${formatNumber(qty)} × ${formatAmount(unitPriceCents)}`,
          hasTaxNote && !taxable && "No tax",
        )}
        trailing={
          <Row gap={4}>
            <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4}>
              {formatAmount(computeLineCents({ qty, unitPriceCents }))}
            </AppText>
            {onPress ? <Icon name="chevron-forward" size={18} color="textMuted" /> : null}
          </Row>
        }
        {...(onPress && { onPress: () => onPress(index) })}
      />
      <Divider />
    </>
  );
};

export default memo(LineRow);
