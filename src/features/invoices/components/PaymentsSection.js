import { ListRow, RowAmount, RowGroup, Section, useCurrency } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { PAYMENT_EVENTS } from "../constants.js";
import {
  describeSourcePayment,
  formatEventTitle,
  getEventCents,
} from "../lib/describePaymentEvent.js";

/** The invoice's payments, refunds, returned payments and uses of credit. */
const PaymentsSection = ({ invoice, onPress }) => {
  const today = useToday();
  const { formatAmount } = useCurrency();
  const formatDate = (date) => formatShortDate(date, today);
  if (invoice.payments.length === 0) return null;

  return (
    <Section title="Payments">
      <RowGroup>
        {invoice.payments.map((event) => (
          <ListRow
            key={`${event.paymentId} ${event.sequenceNo}`}
            icon={PAYMENT_EVENTS[event.kind].icon}
            tone={PAYMENT_EVENTS[event.kind].tone}
            title={formatEventTitle(event)}
            subtitle={joinDetails(
              formatDate(event.date),
              event.tipCents > 0 && `${formatAmount(event.tipCents)} tip`,
              describeSourcePayment(event, formatAmount, formatDate),
              event.note,
            )}
            value={<RowAmount amountCents={getEventCents(event)} />}
            onPress={() => onPress(event.paymentId)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default PaymentsSection;
