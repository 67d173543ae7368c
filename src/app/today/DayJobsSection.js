import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, RecordCard, Section, useCurrency } from "../../components/index.js";
import { formatJobDuration, JOB_STATUS_CONFIG } from "../../features/jobs/index.js";
import { BlockedOccurrenceCard } from "../../features/recurrence/index.js";
import { formatShortDate, formatTime, toLocalDate } from "../../helpers/dates.js";
import { sumBy } from "../../helpers/numbers.js";
import { formatCount, joinDetails } from "../../helpers/text.js";
import ROUTES from "../../navigators/routeNames.js";

const DayJobCard = ({ job, date }) => {
  const navigation = useNavigation();
  const startsOnDate = toLocalDate(job.startAt) === date;
  return (
    <RecordCard
      leading={
        <View style={styles.time}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.startTime}>
            {startsOnDate ? formatTime(job.startAt) : formatShortDate(job.startAt, date)}
          </AppText>
          <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3}>
            {formatJobDuration(job)}
          </AppText>
        </View>
      }
      title={job.title}
      subtitle={job.clientName}
      status={JOB_STATUS_CONFIG[job.status]}
      onPress={() => navigation.navigate(ROUTES.JOB_DETAIL, { jobId: job.id })}
    />
  );
};

const MemoizedDayJobCard = memo(DayJobCard);

/** The day in start order. Its count and total leave out cancelled jobs and blocked occurrences. */
const DayJobsSection = ({ date, jobs, blockedOccurrences }) => {
  const { formatAmount } = useCurrency();
  const activeJobs = jobs.filter((job) => job.status !== "cancelled");
  const totalCents = sumBy(activeJobs, (job) => job.priceCents ?? 0);
  const entries = [...jobs, ...blockedOccurrences].sort(
    (first, second) => first.startAt - second.startAt,
  );

  return (
    <Section
      title={joinDetails(
        dayjs(date).format("ddd, MMM D"),
        activeJobs.length > 0 && formatCount(activeJobs.length, "job"),
      )}
      detail={totalCents > 0 ? formatAmount(totalCents) : null}
    >
      {entries.map((entry) =>
        blockedOccurrences.includes(entry) ? (
          <BlockedOccurrenceCard key={entry.id} occurrence={entry} />
        ) : (
          <MemoizedDayJobCard key={entry.id} job={entry} date={date} />
        ),
      )}
    </Section>
  );
};

export default DayJobsSection;

const styles = StyleSheet.create({ time: { minWidth: 66 }, startTime: { fontSize: 14 } });
