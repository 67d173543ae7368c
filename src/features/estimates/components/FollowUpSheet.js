import { View } from "react-native";
import {
  AppText,
  Button,
  Divider,
  ListRow,
  Sheet,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import estimateApi from "../api/estimateApi.js";
import useUnansweredEstimates from "../hooks/useUnansweredEstimates.js";

const FollowUpRow = ({ estimate, onPress }) => {
  const { formatAmount } = useCurrency();
  const { id, number, clientName, hasPhone, hasEmail } = estimate;
  const followUpAction = useAction((services) => estimateApi.followUpEstimate(services, estimate));
  const label = `${hasPhone ? "Text" : "Email"} a follow-up`;
  return (
    <View>
      <Divider />
      <ListRow
        title={clientName}
        subtitle={joinDetails(
          number,
          formatAmount(estimate.totalCents),
          `Sent ${formatShortDate(estimate.sentAt, useToday())}`,
          !hasPhone && !hasEmail && "No phone or email",
        )}
        onPress={() => onPress(id)}
      />
      {hasPhone || hasEmail ? (
        <Button
          label={label}
          aria-label={`${label} on ${number}`}
          icon={hasPhone ? "chatbubble-outline" : "mail-outline"}
          variant="tinted"
          isCompact
          onPress={followUpAction.run}
        />
      ) : null}
    </View>
  );
};

/** The unanswered estimates. `onClose` receives the id of the one to open, if any. */
const FollowUpSheet = ({ onClose }) => {
  const { data: estimates } = useUnansweredEstimates();
  return (
    <Sheet
      title="Waiting for an answer"
      subtitle="Sent a week ago or more"
      icon="chatbubbles"
      onClose={() => onClose(null)}
    >
      {estimates?.map((estimate) => (
        <FollowUpRow key={estimate.id} estimate={estimate} onPress={onClose} />
      ))}
      {estimates?.length === 0 && (
        <AppText color="textMuted">
          All followed up. Any that stay unanswered come back in a week.
        </AppText>
      )}
    </Sheet>
  );
};

export default FollowUpSheet;
