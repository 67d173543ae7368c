import { openOverlay, useAction } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import FollowUpSheet from "../components/FollowUpSheet.js";
import useUnansweredEstimates from "./useUnansweredEstimates.js";

/** Today's item for the estimates that have waited a week for an answer. */
const useFollowUpItems = () => {
  const { openEstimate } = useRecordNavigation();
  const { data: estimates = [] } = useUnansweredEstimates();
  const sheetAction = useAction(async () => {
    const estimateId = await openOverlay((close) => <FollowUpSheet onClose={close} />);
    if (estimateId) openEstimate(estimateId);
  });
  if (estimates.length === 0) return [];
  return [
    {
      key: "unansweredEstimates",
      icon: "chatbubbles",
      title: `${formatCount(estimates.length, "estimate")} with no answer`,
      subtitle:
        estimates.length === 1
          ? `Follow up with ${estimates[0].clientName}`
          : "Send each a ready follow-up",
      onPress: sheetAction.run,
    },
  ];
};

export default useFollowUpItems;
