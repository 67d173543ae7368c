import { memo } from "react";
import { Divider, ListRow, RowAmount, useCurrency } from "../../../components/index.js";
import { computeLineCents } from "../lib/computeTotals.js";
import { describeLine } from "../lib/describeLine.js";
import { OPTION_TYPE_LABELS } from "../lib/lineOptions.js";

const LineRow = ({ line, index, hasTaxNote, onPress }) => {
  const { formatAmount } = useCurrency();
  const taxNote = hasTaxNote && !line.taxable && "No tax";
  return (
    <>
      <ListRow
        {...describeLine(line, formatAmount, taxNote, OPTION_TYPE_LABELS[line.optionType])}
        value={<RowAmount amountCents={computeLineCents(line)} />}
        {...(onPress && { onPress: () => onPress(index) })}
      />
      <Divider />
    </>
  );
};

// Compared by value, because the form clones its lines on every change.
export default memo(
  LineRow,
  (previous, next) =>
    previous.onPress === next.onPress && JSON.stringify(previous) === JSON.stringify(next),
);
