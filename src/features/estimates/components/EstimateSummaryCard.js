import { AmountRow, Card, Divider } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ClientStatusRow } from "../../clients/index.js";
import { formatPortionLabel } from "../../pricing/lib/totalRows.js";
import { ESTIMATE_STATUS_CONFIG } from "../constants.js";

const EstimateSummaryCard = ({ estimate, onPressClient }) => {
  const today = useToday();
  const { client, createdAt, signedAt, depositCents, depositType, depositValue } = estimate;

  return (
    <Card>
      <ClientStatusRow
        clientId={client.id}
        name={client.name}
        detail={`${signedAt ? "Signed" : "Created"} ${formatShortDate(signedAt ?? createdAt, today)}`}
        status={ESTIMATE_STATUS_CONFIG[estimate.status]}
        onPress={onPressClient}
      />
      <Divider />
      <AmountRow label="Total" amountCents={estimate.totalCents} isEmphasized />
      {depositCents > 0 && (
        <AmountRow
          label={formatPortionLabel("Deposit", depositType, depositValue)}
          amountCents={depositCents}
        />
      )}
    </Card>
  );
};

export default EstimateSummaryCard;
