import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../assets/theme/index.js";
import {
  Button,
  Card,
  DeferredChildren,
  Divider,
  QueryBoundary,
  Screen,
  ScreenScrollView,
} from "../../components/index.js";
import { useJobCompletion } from "../../features/closeout/index.js";
import { LinkEstimateBanners } from "../../features/jobBilling/index.js";
import {
  ChecklistSection,
  JobClientDetails,
  JobNotesSection,
  JobTimeRow,
  ProofScore,
  useJob,
  useOptimisticChecklist,
} from "../../features/jobs/index.js";
import { JobPhotosSection } from "../../features/photos/index.js";
import { JobProblemsSection } from "../../features/problems/index.js";
import { RecurrenceSummary, RecurrenceChecklistButton } from "../../features/recurrence/index.js";
import { JobSignOffSection } from "../../features/signOff/index.js";
import { OverrunBanner, TimerRow, TrackedTimeRow } from "../../features/timeEntries/index.js";
import { useTripOffers } from "../../features/trips/index.js";
import { TurnoverBanner } from "../../features/turnovers/index.js";
import ROUTES from "../../routes/routeNames.js";
import JobCostsSection from "./JobCostsSection.js";
import JobDocumentsSection from "./JobDocumentsSection.js";
import JobFooter from "./JobFooter.js";
import useAreSectionsPending from "./useAreSectionsPending.js";
import useJobMenu from "./useJobMenu.js";

const isOpenJob = ({ status }) => status === "scheduled" || status === "in_progress";

/** An open job leads with the work, and a closed one with its proof score and documents. */
const JobDetail = ({ storedJob, onComplete }) => {
  const navigation = useNavigation();
  const { items, setItemDone } = useOptimisticChecklist(storedJob);
  const job = { ...storedJob, checklistItems: items };
  const isOpen = isOpenJob(job);
  const openMenu = useJobMenu(job, onComplete);
  const { offerTripStart } = useTripOffers(job.id, job.status);
  const openReport = () =>
    navigation.navigate(ROUTES.DOCUMENT_PREVIEW, { type: "report", id: job.id });
  // Not derived from the status: a checklist tap that starts the job must not move the list.
  const [isExpanded, setIsExpanded] = useState(job.status === "scheduled");

  return (
    <Screen
      title={job.title}
      actions={[{ icon: "ellipsis-horizontal", label: "More actions", onPress: openMenu }]}
      footer={
        <JobFooter
          job={job}
          isOpen={isOpen}
          onOpenReport={openReport}
          onComplete={onComplete}
          onStart={() => setIsExpanded(false)}
        />
      }
    >
      <ScreenScrollView hasInputs>
        <Card gap={8} style={styles.topCard}>
          <JobClientDetails
            job={job}
            confirmDirections={offerTripStart}
            isExpanded={isExpanded}
            onToggle={() => setIsExpanded(!isExpanded)}
          >
            {isOpen ? <RecurrenceSummary job={storedJob} /> : null}
          </JobClientDetails>
          <Divider />
          <View style={styles.timeRow}>
            {job.status === "in_progress" ? <TimerRow job={storedJob} /> : <JobTimeRow job={job} />}
          </View>
          {job.status === "in_progress" ? null : <TrackedTimeRow job={storedJob} />}
        </Card>
        <OverrunBanner job={storedJob} />
        <TurnoverBanner job={storedJob} />
        <LinkEstimateBanners jobId={job.id} />
        <DeferredChildren initialCount={2}>
          {isOpen ? null : (
            <Card>
              <ProofScore job={job} />
              <RecurrenceSummary job={storedJob} />
              <Button
                label="Book again"
                icon="calendar-outline"
                variant="secondary"
                isCompact
                onPress={() => navigation.navigate(ROUTES.JOB_FORM, { copyJobId: job.id })}
              />
            </Card>
          )}
          {isOpen ? null : <JobDocumentsSection jobId={job.id} />}
          {isOpen ? null : <JobSignOffSection job={storedJob} stage="after" />}
          <JobPhotosSection jobId={job.id} hasCameraButton={job.status === "in_progress"} />
          <ChecklistSection job={job} onSetDone={setItemDone}>
            {job.recurrenceId ? <RecurrenceChecklistButton job={storedJob} /> : null}
          </ChecklistSection>
          <JobProblemsSection job={storedJob} />
          <JobSignOffSection job={storedJob} stage="before" />
          <JobNotesSection jobId={job.id} notes={job.notes} />
          {isOpen ? (
            <>
              <JobSignOffSection job={storedJob} stage="after" />
              <Card>
                <ProofScore job={job} />
                <Button label="Report PDF" variant="secondary" isCompact onPress={openReport} />
              </Card>
              <JobDocumentsSection jobId={job.id} />
            </>
          ) : null}
          <JobCostsSection jobId={job.id} />
        </DeferredChildren>
      </ScreenScrollView>
    </Screen>
  );
};

const JobDetailScreen = ({ route }) => {
  const { jobId } = route.params;
  const { completeJob, closeoutSheet } = useJobCompletion(jobId);
  const query = useJob(jobId);
  const areSectionsPending = useAreSectionsPending(jobId);
  // The key opens each of the two layouts at its top.
  return (
    <>
      <QueryBoundary query={query} isPending={areSectionsPending} screenTitle="Job">
        {(job) => (
          <JobDetail key={`${job.id}:${isOpenJob(job)}`} storedJob={job} onComplete={completeJob} />
        )}
      </QueryBoundary>
      {closeoutSheet}
    </>
  );
};

export default JobDetailScreen;

const styles = StyleSheet.create({
  topCard: { paddingTop: 8, paddingBottom: 10 },
  // A checklist tap can start the job, and the rows below must not move under the finger.
  timeRow: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
