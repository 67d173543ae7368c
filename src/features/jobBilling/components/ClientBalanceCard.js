import { AmountRow, Card } from "../../../components/index.js";
import BalanceRow from "../../invoices/components/BalanceRow.js";
import { useClientBalance } from "../../invoices/index.js";
import BillableJobsButton from "./BillableJobsButton.js";

/** What a client owes or has in credit, and the way to bill their completed jobs together. */
const ClientBalanceCard = ({ clientId, onBillJobs }) => {
  const { data } = useClientBalance(clientId);
  if (!data) return null;
  const { balanceCents, owedCents, creditCents } = data;

  return (
    <Card>
      {owedCents > 0 && creditCents > 0 && (
        <>
          <AmountRow label="Unpaid invoices" amountCents={owedCents} />
          <AmountRow label="Unused credit" amountCents={-creditCents} />
        </>
      )}
      <BalanceRow balanceCents={balanceCents} />
      <BillableJobsButton clientId={clientId} onPress={() => onBillJobs(clientId)} />
    </Card>
  );
};

export default ClientBalanceCard;
