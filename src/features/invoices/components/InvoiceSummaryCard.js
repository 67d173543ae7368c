import { AmountRow, Card, Divider, ProgressBar } from "../../../components/index.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ClientStatusRow } from "../../clients/index.js";
import { INVOICE_STATUS_CONFIG } from "../constants.js";
import { describeDates } from "../lib/describeInvoice.js";

const InvoiceSummaryCard = ({ invoice, onPressClient }) => {
  const today = useToday();
  const { displayStatus, totalCents, paidCents, creditCents, balanceCents, balanceWriteOffCents } =
    invoice;
  const unpaidCents = balanceCents + balanceWriteOffCents;
  const refundedCents = invoice.writeOffCents - balanceWriteOffCents;

  return (
    <Card gap={8}>
      <ClientStatusRow
        clientId={invoice.clientId}
        name={invoice.parties.client.name}
        detail={describeDates(invoice, today)}
        detailColor={displayStatus === "overdue" ? "dangerText" : "textMuted"}
        status={INVOICE_STATUS_CONFIG[displayStatus]}
        onPress={onPressClient}
      />
      {paidCents > 0 ? (
        <ProgressBar
          fraction={unpaidCents > 0 ? 1 - unpaidCents / totalCents : 1}
          color={unpaidCents > 0 ? "brand" : "successText"}
        />
      ) : (
        <Divider />
      )}
      <AmountRow label="Total" amountCents={totalCents} />
      <AmountRow label="Paid" amountCents={paidCents + creditCents} />
      {refundedCents > 0 && <AmountRow label="Refunded, not owed" amountCents={refundedCents} />}
      {balanceWriteOffCents > 0 && (
        <AmountRow label="Written off" amountCents={balanceWriteOffCents} />
      )}
      {creditCents > 0 ? (
        <AmountRow label="Credit" amountCents={creditCents} color="successText" isEmphasized />
      ) : (
        <AmountRow label="Balance" amountCents={balanceCents} isEmphasized />
      )}
      {invoice.depositDueCents > 0 && (
        <AmountRow label="Deposit due now" amountCents={invoice.depositDueCents} isEmphasized />
      )}
    </Card>
  );
};

export default InvoiceSummaryCard;
