import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Avatar, IconBox, RecordCard } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../navigators/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ESTIMATE_STATUS_CONFIG } from "../constants.js";

/** `estimate` is a row with `clientName`. `isClientHidden` is for a screen that names the client. */
const EstimateCard = ({ estimate, isClientHidden }) => {
  const navigation = useNavigation();
  const { id, number, clientName } = estimate;
  const dateText = formatShortDate(estimate.createdAt, useToday());

  return (
    <RecordCard
      leading={isClientHidden ? <IconBox icon="document-text" /> : <Avatar name={clientName} />}
      title={isClientHidden ? number : clientName}
      subtitle={joinDetails(isClientHidden ? "Estimate" : number, dateText)}
      amountCents={estimate.totalCents}
      status={ESTIMATE_STATUS_CONFIG[estimate.status]}
      onPress={() => navigation.navigate(ROUTES.ESTIMATE_DETAIL, { estimateId: id })}
    />
  );
};

export default memo(EstimateCard);
