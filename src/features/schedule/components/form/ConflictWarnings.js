import { Banner } from "../../../../components/index.js";
import { formatDateRange, formatShortDate } from "../../../../helpers/dates.js";
import { formatCount, joinDetails } from "../../../../helpers/text.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import { formatJobTimeRange, formatJobTitle } from "../../../jobs/lib/jobText.js";
import { localTimesSchema } from "../../../recurrence/lib/bookingSchema.js";
import { toInstantRange } from "../../../recurrence/lib/jobTimes.js";
import useConflicts from "../../hooks/useConflicts.js";

const MAX_LISTED_COUNT = 3;

/**
 * The jobs and the time off that `localTimes`, an array, run into. `exclusions` is as for
 * scheduleApi.listConflicts. `isPaused` keeps a job that is being saved out of the list.
 */
const ConflictWarnings = ({ localTimes, exclusions, isPaused, overlapLabel = "Overlaps" }) => {
  const today = useToday();
  const ranges = localTimes
    .filter((times) => localTimesSchema.safeParse(times).success)
    .map(toInstantRange);
  const { entries = [], timeOffPeriods = [] } =
    useConflicts({ ranges, exclusions, isPaused }).data ?? {};
  const hasSeveralDates = localTimes.some(({ date }) => date !== localTimes[0].date);
  const describeEntry = (entry) =>
    joinDetails(
      hasSeveralDates && formatShortDate(entry.startAt, today),
      formatJobTimeRange(entry),
      formatJobTitle(entry),
      entry.clientName,
    );

  return (
    <>
      {timeOffPeriods.length > 0 && (
        <Banner
          tone="warning"
          icon="airplane"
          title="That's in your time off"
          message={joinDetails(
            ...timeOffPeriods.map(({ startDate, endDate }) =>
              formatDateRange(startDate, endDate, today),
            ),
          )}
        />
      )}
      {entries.length > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          title={`${overlapLabel} ${entries.length === 1 ? "another job" : formatCount(entries.length, "other job")}`}
          message={entries.slice(0, MAX_LISTED_COUNT).map(describeEntry).join("\n")}
        />
      )}
    </>
  );
};

export default ConflictWarnings;
