import { memo } from "react";
import { Avatar, IconBox, RecordCard } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ESTIMATE_STATUS_CONFIG } from "../constants.js";
import { getEstimateKindLabel } from "../lib/estimateRules.js";

/** `estimate` is a row with `clientName`. `hasClientName` is false in one client's list. */
const EstimateCard = ({ estimate, hasClientName = true, onPress }) => {
  const { id, number, clientName } = estimate;
  const dateText = formatShortDate(estimate.createdAt, useToday());

  return (
    <RecordCard
      leading={hasClientName ? <Avatar name={clientName} /> : <IconBox icon="document-text" />}
      title={hasClientName ? clientName : number}
      subtitle={joinDetails(hasClientName ? number : getEstimateKindLabel(estimate), dateText)}
      amountCents={estimate.totalCents}
      status={ESTIMATE_STATUS_CONFIG[estimate.status]}
      onPress={() => onPress(id)}
    />
  );
};

export default memo(EstimateCard);
