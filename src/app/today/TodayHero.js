import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button, HeroCard, Row, useAction } from "../../components/index.js";
import { ContactButtons } from "../../features/contact/index.js";
import { findFeaturedJob, formatJobTitle, jobApi } from "../../features/jobs/index.js";
import { useJobMessageMenu } from "../../features/messages/index.js";
import { useTripOffers } from "../../features/trips/index.js";
import { formatRelativeDate, formatTime } from "../../helpers/dates.js";
import { formatCount, joinDetails } from "../../helpers/text.js";
import ROUTES from "../../routes/routeNames.js";
import { useCurrentMinute, useToday } from "../../services/hooks/useClock.js";

const FeaturedJobHero = ({ job, caption }) => {
  const navigation = useNavigation();
  const { offerTripStart, offerTripFinish } = useTripOffers(job.id);
  const isStarted = job.status === "in_progress";
  const { address } = job;
  const openMessageMenu = useJobMessageMenu(job);
  const openAction = useAction(async (services) => {
    if (!isStarted) await jobApi.startJob(services, job.id);
    navigation.navigate(ROUTES.JOB_DETAIL, { jobId: job.id });
    if (!isStarted) await offerTripFinish();
  });

  return (
    <HeroCard
      label={caption}
      title={formatJobTitle(job)}
      detail={joinDetails(job.clientName, address)}
    >
      <Row gap={8} style={styles.buttons}>
        <Button
          label={isStarted ? "Continue" : "Start job"}
          icon={isStarted ? "arrow-forward" : "play"}
          variant="inverse"
          isCompact
          onPress={openAction.run}
          style={styles.mainButton}
        />
        <ContactButtons
          variant="hero"
          confirmDirections={offerTripStart}
          clientName={job.clientName}
          phone={job.clientPhone}
          address={address}
          onText={openMessageMenu}
        />
      </Row>
    </HeroCard>
  );
};

/** The current or next job of `jobs`, or the summary of a finished day. */
const TodayHero = ({ jobs, nextJob, hasBlockedOccurrence }) => {
  const today = useToday();
  const featuredJob = findFeaturedJob(jobs, useCurrentMinute());
  if (featuredJob) return <FeaturedJobHero {...featuredJob} />;

  const completedCount = jobs.filter((job) => job.status === "completed").length;
  if (completedCount === 0 || hasBlockedOccurrence) return null;
  return (
    <HeroCard
      label={`${formatCount(completedCount, "job")} completed`}
      title="All done for today"
      detail={
        nextJob
          ? `Next job: ${formatRelativeDate(nextJob.startAt, today)} at ${formatTime(nextJob.startAt)}`
          : "Nothing else is booked yet."
      }
    />
  );
};

export default TodayHero;

const styles = StyleSheet.create({
  buttons: { flexWrap: "wrap", marginTop: 10 },
  mainButton: { flexGrow: 1, gap: 4, paddingHorizontal: 4 },
});
