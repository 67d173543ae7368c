import { memo } from "react";
import { Avatar, RecordCard, useCurrency } from "../../../../components/index.js";
import { formatCount, joinDetails } from "../../../../helpers/text.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import { formatDueDate, formatOverdueDays } from "../../lib/describeInvoice.js";

const getStatus = ({ balanceCents, overdueCents, firstDueDate: dueDate }, today) => {
  if (balanceCents <= 0) return { label: "Credit", tone: "success" };
  if (overdueCents > 0) return { label: formatOverdueDays({ dueDate }, today), tone: "danger" };
  return dueDate && { label: `Due ${formatDueDate({ dueDate }, today)}`, tone: "info" };
};

/** `account` is a row of receivableApi.listClientAccounts. */
const ClientAccountCard = ({ account, onPress }) => {
  const { formatAmount } = useCurrency();
  const { clientName, balanceCents, invoiceCount, owedCents, overdueCents, creditCents } = account;
  return (
    <RecordCard
      leading={<Avatar name={clientName} />}
      title={clientName}
      subtitle={joinDetails(
        invoiceCount > 0 ? formatCount(invoiceCount, "invoice") : "No open invoice",
        overdueCents > 0 && overdueCents < owedCents && `${formatAmount(overdueCents)} overdue`,
        account.debtCents > 0 && "returned payment",
        creditCents > 0 && owedCents > 0 && `less ${formatAmount(creditCents)} credit`,
      )}
      amountCents={Math.abs(balanceCents)}
      status={getStatus(account, useToday())}
      onPress={() => onPress(account.clientId)}
    />
  );
};

export default memo(ClientAccountCard);
