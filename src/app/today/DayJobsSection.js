import { Section, useCurrency } from "../../components/index.js";
import { sumJobPrices } from "../../features/properties/index.js";
import { BlockedOccurrenceCard } from "../../features/recurrence/index.js";
import { formatWeekdayDate } from "../../helpers/dates.js";
import { formatCount, joinDetails } from "../../helpers/text.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";
import DayJobCard from "./DayJobCard.js";

/** The day in start order. Its count and total leave out cancelled jobs and blocked occurrences. */
const DayJobsSection = ({ date, jobs, blockedOccurrences, flags }) => {
  const { openJob } = useRecordNavigation();
  const { formatAmount } = useCurrency();
  const activeJobs = jobs.filter((job) => job.status !== "cancelled");
  const totalCents = sumJobPrices(jobs);
  const entries = [...jobs, ...blockedOccurrences].sort(
    (first, second) => first.startAt - second.startAt,
  );

  return (
    <Section
      title={joinDetails(
        formatWeekdayDate(date, date),
        activeJobs.length > 0 && formatCount(activeJobs.length, "job"),
      )}
      detail={totalCents > 0 ? formatAmount(totalCents) : null}
    >
      {entries.map((entry) =>
        blockedOccurrences.includes(entry) ? (
          <BlockedOccurrenceCard key={entry.id} occurrence={entry} />
        ) : (
          <DayJobCard
            key={entry.id}
            job={entry}
            date={date}
            flag={flags[entry.id]}
            onPress={openJob}
          />
        ),
      )}
    </Section>
  );
};

export default DayJobsSection;
