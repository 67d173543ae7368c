import { useNavigation } from "@react-navigation/native";
import { ListRow, RowAmount, RowGroup, Section, useCurrency } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { PAYMENT_METHOD_LABELS } from "../constants.js";
import usePaymentMenu from "../hooks/usePaymentMenu.js";

/** The invoice's payments and refunds, and the credit that moved from it to other invoices. */
const PaymentsSection = ({ invoice }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { formatAmount } = useCurrency();
  const paymentMenu = usePaymentMenu(invoice);
  const { payments, creditTransfers } = invoice;
  const outgoingTransfers = creditTransfers.filter(({ invoiceId }) => invoiceId !== invoice.id);
  const isEditable = invoice.status !== "void";
  if (payments.length + outgoingTransfers.length === 0) return null;

  const renderPayment = (payment) => {
    const isRefund = payment.amountCents < 0;
    const transfer = creditTransfers.find(({ paymentId }) => paymentId === payment.id);
    return (
      <ListRow
        key={payment.id}
        icon={isRefund ? "arrow-undo" : "cash"}
        tone={isRefund ? "warning" : "success"}
        title={joinDetails(isRefund && "Refund", PAYMENT_METHOD_LABELS[payment.method])}
        subtitle={joinDetails(
          formatShortDate(payment.paidDate, today),
          payment.tipCents > 0 && `${formatAmount(payment.tipCents)} tip`,
          transfer && `credit from ${transfer.sourceNumber}`,
          payment.note,
        )}
        value={<RowAmount amountCents={payment.amountCents} />}
        {...(isEditable && { onPress: () => paymentMenu.run(payment) })}
      />
    );
  };

  return (
    <Section title="Payments">
      <RowGroup>
        {payments.map(renderPayment)}
        {outgoingTransfers.map(({ paymentId, invoiceId, number, amountCents }) => (
          <ListRow
            key={paymentId}
            icon="swap-horizontal"
            tone="info"
            title={`${formatAmount(amountCents)} credit`}
            subtitle={`Moved to ${number}`}
            onPress={() => navigation.push(ROUTES.INVOICE_DETAIL, { invoiceId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default PaymentsSection;
