import { AmountRow, Card, Divider } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ClientStatusRow } from "../../clients/index.js";
import { formatPortionLabel } from "../../pricing/lib/totalRows.js";
import { ESTIMATE_STATUS_CONFIG } from "../constants.js";
import { getTotalLabel, isEstimateExpired } from "../lib/estimateRules.js";

const EstimateSummaryCard = ({ estimate, onPressClient }) => {
  const today = useToday();
  const { client, createdAt, signedAt, depositCents, depositType, depositValue } = estimate;
  const isExpired = isEstimateExpired(estimate, today);
  const validityText =
    !signedAt &&
    estimate.validUntilDate &&
    `${isExpired ? "Expired" : "Valid until"} ${formatShortDate(estimate.validUntilDate, today)}`;

  return (
    <Card>
      <ClientStatusRow
        clientId={client.id}
        name={client.name}
        detail={joinDetails(
          `${signedAt ? "Signed" : "Created"} ${formatShortDate(signedAt ?? createdAt, today)}`,
          validityText,
        )}
        detailColor={isExpired ? "dangerText" : "textMuted"}
        status={ESTIMATE_STATUS_CONFIG[estimate.status]}
        onPress={onPressClient}
      />
      <Divider />
      <AmountRow label={getTotalLabel(estimate)} amountCents={estimate.totalCents} isEmphasized />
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
