import { useNavigation } from "@react-navigation/native";
import { AmountRow, Button, Card } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatCount } from "../../../helpers/text.js";
import ROUTES from "../../../navigators/routeNames.js";
import invoiceApi from "../api/invoiceApi.js";
import jobBillingApi from "../api/jobBillingApi.js";
import BalanceRow from "./BalanceRow.js";

/** What a client owes or has in credit, and the way to bill their completed jobs together. */
const ClientBalanceCard = ({ clientId }) => {
  const navigation = useNavigation();
  const { data } = useDatabaseQuery(["clientBalance", clientId], async (services) => ({
    ...(await invoiceApi.getClientBalance(services, clientId)),
    billableJobCount: await jobBillingApi.countBillableJobs(services, clientId),
  }));
  if (!data) return null;
  const { balanceCents, owedCents, creditCents, billableJobCount } = data;

  return (
    <Card>
      {owedCents > 0 && creditCents > 0 && (
        <>
          <AmountRow label="Unpaid invoices" amountCents={owedCents} />
          <AmountRow label="Unused credit" amountCents={-creditCents} />
        </>
      )}
      <BalanceRow balanceCents={balanceCents} />
      {billableJobCount > 0 && (
        <Button
          label={`Invoice ${formatCount(billableJobCount, "completed visit")}`}
          icon="receipt-outline"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate(ROUTES.JOB_BILLING, { clientId })}
        />
      )}
    </Card>
  );
};

export default ClientBalanceCard;
