import { AmountRow, AppText, Card, Divider } from "../../../../components/index.js";
import { formatLongDate } from "../../../../helpers/dates.js";
import { joinDetails } from "../../../../helpers/text.js";
import { ClientStatusRow } from "../../../clients/index.js";
import { PAYMENT_METHOD_LABELS } from "../../constants.js";

const getStatus = ({ amountCents, returnedDate }) => {
  if (returnedDate) return { label: "Returned", tone: "danger" };
  return amountCents > 0
    ? { label: "Received", tone: "success" }
    : { label: "Refunded", tone: "warning" };
};

const PaymentSummaryCard = ({ payment, onPressClient }) => {
  const { amountCents, creditCents, feeCents, note } = payment;
  return (
    <Card gap={8}>
      <ClientStatusRow
        clientId={payment.clientId}
        name={payment.clientName}
        detail={joinDetails(
          PAYMENT_METHOD_LABELS[payment.method],
          formatLongDate(payment.paidDate),
        )}
        status={getStatus(payment)}
        onPress={onPressClient}
      />
      <Divider />
      <AmountRow label="Amount" amountCents={Math.abs(amountCents)} isEmphasized />
      {feeCents > 0 && <AmountRow label="Fee, booked as an expense" amountCents={feeCents} />}
      {creditCents > 0 && (
        <AmountRow label="Unused credit" amountCents={creditCents} color="successText" />
      )}
      {creditCents < 0 && (
        <AmountRow label="Owed back to you" amountCents={-creditCents} color="dangerText" />
      )}
      {note ? (
        <AppText color="textMuted" selectable>
          {note}
        </AppText>
      ) : null}
    </Card>
  );
};

export default PaymentSummaryCard;
