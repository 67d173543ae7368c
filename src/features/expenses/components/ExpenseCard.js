import { memo } from "react";
import { AppText, Icon, IconBox, RecordCard, Row } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { EXPENSE_CATEGORIES } from "../constants.js";

const ReceiptBadge = () => (
  <Row gap={2}>
    <Icon name="attach" size={15} color="textMuted" />
    <AppText variant="caption" color="textMuted">
      Receipt
    </AppText>
  </Row>
);

const ExpenseCard = ({ expense, onPress }) => {
  const today = useToday();
  const { label, icon } = EXPENSE_CATEGORIES[expense.category];
  return (
    <RecordCard
      leading={<IconBox icon={icon} />}
      title={expense.vendor ?? label}
      subtitle={joinDetails(
        formatShortDate(expense.date, today),
        expense.vendor && !expense.isCovered && label,
        expense.recurrenceId && "Monthly",
        expense.isInvoiced ? "Billed" : expense.jobId && expense.markupPct !== null && "To bill",
        expense.isCovered
          ? "Covered by mileage"
          : expense.deductiblePct < 100 && `${expense.deductiblePct}%\u00a0deductible`,
      )}
      amountCents={expense.amountCents}
      trailing={expense.receiptCount > 0 ? <ReceiptBadge /> : null}
      onPress={() => onPress(expense.id)}
    />
  );
};

export default memo(ExpenseCard);
