import { memo } from "react";
import { Card, Divider, QueryBoundary, Screen, ScreenScrollView } from "../../components/index.js";
import { LinkEstimateBanners } from "../../features/jobBilling/index.js";
import {
  ChecklistSection,
  JobClientDetails,
  JobNextStep,
  JobNotesSection,
  ProofScore,
  useJob,
  useOptimisticChecklist,
} from "../../features/jobs/index.js";
import { JobPhotosSection } from "../../features/photos/index.js";
import { RecurrenceSummary, RecurrenceChecklistButton } from "../../features/recurrence/index.js";
import { JobSignOffSection } from "../../features/signOff/index.js";
import JobCostsSection from "./JobCostsSection.js";
import JobDocumentsSection from "./JobDocumentsSection.js";
import JobFooter from "./JobFooter.js";
import useJobMenu from "./useJobMenu.js";

// A checklist tap renders this screen, and must not render the photos.
const MemoizedPhotosSection = memo(JobPhotosSection);

const JobDetail = ({ storedJob }) => {
  const { items, setItemDone } = useOptimisticChecklist(storedJob);
  const job = { ...storedJob, checklistItems: items };
  const openMenu = useJobMenu(job);

  return (
    <Screen
      title={job.title}
      actions={[{ icon: "ellipsis-horizontal", label: "More actions", onPress: openMenu }]}
      footer={<JobFooter job={job} />}
    >
      <ScreenScrollView>
        <Card>
          <JobClientDetails job={job}>
            <RecurrenceSummary job={storedJob} />
          </JobClientDetails>
          <JobNextStep job={job} />
          <Divider />
          <ProofScore job={job} />
        </Card>
        <LinkEstimateBanners jobId={job.id} />
        <JobSignOffSection job={storedJob} />
        <ChecklistSection job={job} onSetDone={setItemDone}>
          {job.recurrenceId ? <RecurrenceChecklistButton job={storedJob} /> : null}
        </ChecklistSection>
        <MemoizedPhotosSection jobId={job.id} />
        <JobNotesSection jobId={job.id} notes={job.notes} />
        <JobDocumentsSection jobId={job.id} />
        <JobCostsSection jobId={job.id} />
      </ScreenScrollView>
    </Screen>
  );
};

const JobDetailScreen = ({ route }) => (
  <QueryBoundary query={useJob(route.params.jobId)} screenTitle="Job">
    {(job) => <JobDetail key={job.id} storedJob={job} />}
  </QueryBoundary>
);

export default JobDetailScreen;
