import { memo } from "react";
import { AppText, IconBox, RecordCard, useCurrency } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import describeStatementEvent from "../lib/describeStatementEvent.js";

const StatementEventCard = ({ event, onPressInvoice, onPressPayment }) => {
  const today = useToday();
  const { formatAmount } = useCurrency();
  const { title, detail, icon, tone } = describeStatementEvent(event, formatAmount);
  return (
    <RecordCard
      leading={<IconBox icon={icon} tone={tone} />}
      title={title}
      subtitle={joinDetails(formatShortDate(event.date, today), detail)}
      amountCents={event.kind === "credit" ? null : event.amountCents}
      trailing={
        <AppText variant="secondary" color="textMuted" isTabular>
          Balance {formatAmount(event.balanceCents)}
        </AppText>
      }
      onPress={() =>
        event.paymentId ? onPressPayment(event.paymentId) : onPressInvoice(event.invoiceId)
      }
    />
  );
};

export default memo(StatementEventCard);
