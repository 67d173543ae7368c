import { ListRow, RowGroup, useAction } from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { useChannelChoice } from "../../contact/index.js";
import { useProfile } from "../../profile/index.js";
import reviewApi from "../api/reviewApi.js";

/** Renders nothing unless `invoice` was paid with money and the profile has a review link. */
const ReviewRequestCard = ({ invoice: { client, status, paidCents } }) => {
  const today = useToday();
  const { reviewLink } = useProfile();
  const chooseChannel = useChannelChoice(client, "review request");
  const requestAction = useAction(async (services) => {
    const channel = await chooseChannel();
    if (channel) await reviewApi.requestReview(services, client.id, channel);
  });

  if (!reviewLink || status !== "paid" || paidCents === 0 || client.isWalkIn) return null;
  return (
    <RowGroup>
      <ListRow
        icon="star"
        title="Ask for a review"
        subtitle={
          client.reviewRequestedAt
            ? `Last asked: ${formatRelativeDate(client.reviewRequestedAt, today)}`
            : "You haven't asked this client yet"
        }
        onPress={requestAction.run}
      />
    </RowGroup>
  );
};

export default ReviewRequestCard;
