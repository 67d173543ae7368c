import { Banner } from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import useMissingStayAction from "../hooks/useMissingStayAction.js";
import { useJobStay } from "../hooks/useStays.js";

/** Renders only for an open turnover whose stay is missing, or whose next guests arrive that day. */
const TurnoverBanner = ({ job }) => {
  const today = useToday();
  const { data: stay } = useJobStay(job);
  const missingStayAction = useMissingStayAction();

  if (stay?.isMissing) {
    return (
      <Banner
        tone="danger"
        icon="help-circle"
        message={`This stay is no longer in “${stay.feedTitle}”.`}
        action={{ label: "Decide", onPress: () => missingStayAction.run([stay]) }}
      />
    );
  }
  if (!stay?.isSameDay || !["scheduled", "in_progress"].includes(job.status)) return null;
  return (
    <Banner
      tone="warning"
      icon="time"
      title="Same-day turnover"
      message={`The next guests arrive: ${formatRelativeDate(stay.checkoutDate, today)}.`}
    />
  );
};

export default TurnoverBanner;
