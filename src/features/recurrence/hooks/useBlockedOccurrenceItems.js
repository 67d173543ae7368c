import { formatShortDate, getMonthKey } from "../../../helpers/dates.js";
import { formatCount } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { FREE_QUOTAS, showUpgradeSheet } from "../../plan/index.js";
import useBlockedOccurrences from "./useBlockedOccurrences.js";

/** Counts the blocked occurrences that pass before the quota resets, and so never become jobs. */
const useBlockedOccurrenceItems = () => {
  const today = useToday();
  const dates = (useBlockedOccurrences(today).data ?? [])
    .map(({ occurrenceDate }) => occurrenceDate)
    .filter((date) => date.startsWith(getMonthKey(today)));
  if (dates.length === 0) return [];

  return [
    {
      key: "blockedOccurrences",
      icon: "lock-closed",
      tone: "warning",
      title: `${formatCount(dates.length, "visit")} locked from ${formatShortDate(dates[0], today)}`,
      subtitle: `This month's ${FREE_QUOTAS.jobs} free jobs are used`,
      onPress: () => showUpgradeSheet("jobs"),
    },
  ];
};

export default useBlockedOccurrenceItems;
