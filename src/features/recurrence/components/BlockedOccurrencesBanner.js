import { Banner } from "../../../components/index.js";
import { formatShortDate, getMonthKey } from "../../../helpers/dates.js";
import { formatCount } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { FREE_QUOTAS, showUpgradeSheet } from "../../plan/index.js";

/** Counts the blocked `occurrences` that pass before the quota resets, and so never become jobs. */
const BlockedOccurrencesBanner = ({ occurrences }) => {
  const today = useToday();
  const dates = occurrences
    .map(({ occurrenceDate }) => occurrenceDate)
    .filter((date) => date.startsWith(getMonthKey(today)));
  if (dates.length === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title={`${formatCount(dates.length, "visit")} locked from ${formatShortDate(dates[0], today)}`}
      message={`This month's ${FREE_QUOTAS.jobs} free jobs are used.`}
      action={{ label: "See Pro", onPress: () => showUpgradeSheet("jobs") }}
    />
  );
};

export default BlockedOccurrencesBanner;
