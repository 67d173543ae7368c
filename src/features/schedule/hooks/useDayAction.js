import { useAction } from "../../../components/index.js";
import { formatShortDate, toLocalDate } from "../../../helpers/dates.js";
import { isUpcomingEntry } from "../../recurrence/lib/entries.js";
import moveOrSkipDay from "../components/move/moveOrSkipDay.js";

const LABEL = "Move or skip day";

/** The props of the button that moves `date`, or null when none of `entries` can leave it. */
const useDayAction = (date, entries) => {
  const movableEntries = entries.filter(
    (entry) => isUpcomingEntry(entry) && toLocalDate(entry.startAt) === date,
  );
  const { run } = useAction(() => moveOrSkipDay(date, movableEntries));
  if (movableEntries.length === 0) return null;
  return { label: LABEL, "aria-label": `${LABEL}: ${formatShortDate(date, date)}`, onPress: run };
};

export default useDayAction;
