import {
  ListRow,
  RowAmount,
  RowGroup,
  Section,
  useCurrency,
} from "../../../../components/index.js";
import { formatShortDate } from "../../../../helpers/dates.js";
import { joinDetails } from "../../../../helpers/text.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import { PAYMENT_EVENTS } from "../../constants.js";

/** What a payment paid, or what a refund was taken from. */
const AllocationsSection = ({ payment, onPressInvoice, onPressPayment }) => {
  const today = useToday();
  const { formatAmount } = useCurrency();
  const isRefund = payment.amountCents < 0;
  // A return reverses every row, which the screen says once.
  const allocations = payment.allocations.filter(({ kind }) => isRefund || kind !== "return");
  if (allocations.length === 0) return null;

  const renderAllocation = ({ id, kind, date, invoiceId, amountCents, tipCents, ...row }) => (
    <ListRow
      key={id}
      icon={invoiceId ? "receipt" : "wallet"}
      title={row.number ?? (isRefund ? "A payment's credit" : "A refund")}
      subtitle={joinDetails(
        formatShortDate(date, today),
        kind !== "payment" && kind !== "refund" && PAYMENT_EVENTS[kind].label,
        tipCents !== 0 && `${formatAmount(Math.abs(tipCents))} tip`,
      )}
      value={<RowAmount amountCents={isRefund && invoiceId ? -amountCents : amountCents} />}
      onPress={() =>
        invoiceId
          ? onPressInvoice(invoiceId)
          : onPressPayment(isRefund ? row.paymentId : row.refundId)
      }
    />
  );

  return (
    <Section title={isRefund ? "Taken from" : "What it paid"}>
      <RowGroup>{allocations.map(renderAllocation)}</RowGroup>
    </Section>
  );
};

export default AllocationsSection;
