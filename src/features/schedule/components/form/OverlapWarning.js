import { Banner } from "../../../../components/index.js";
import { formatCount, joinDetails } from "../../../../helpers/text.js";
import { formatJobTimeRange } from "../../../jobs/lib/jobText.js";
import useOverlaps from "../../hooks/useOverlaps.js";

const MAX_LISTED_COUNT = 3;

/** `range` is `{ startAt, endAt }`. `isPaused` keeps a job that is being saved out of the list. */
const OverlapWarning = ({ range, target, isPaused }) => {
  const { data: entries = [] } = useOverlaps({ range, target, isPaused });

  if (entries.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="warning"
      title={`Overlaps ${entries.length === 1 ? "another job" : formatCount(entries.length, "other job")}`}
      message={entries
        .slice(0, MAX_LISTED_COUNT)
        .map((entry) => joinDetails(formatJobTimeRange(entry), entry.title, entry.clientName))
        .join("\n")}
    />
  );
};

export default OverlapWarning;
