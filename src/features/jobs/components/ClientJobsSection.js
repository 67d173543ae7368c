import { useNavigation } from "@react-navigation/native";
import { EmptyCard, QueryBoundary, Section, TextButton } from "../../../components/index.js";
import { formatNumber } from "../../../helpers/numbers.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import useClientJobPreview from "../hooks/useClientJobPreview.js";
import JobCard from "./JobCard.js";

/** `propertyId` limits it to one of the client's properties. */
const ClientJobsSection = ({ clientId, propertyId }) => {
  const { openJob } = useRecordNavigation();
  const navigation = useNavigation();
  const query = useClientJobPreview(clientId, propertyId);

  return (
    <QueryBoundary query={query} isInline>
      {({ jobs, jobCount }) => (
        <Section title={jobCount > 0 ? `Jobs · ${formatNumber(jobCount)}` : "Jobs"}>
          {jobs.map((job) => (
            <JobCard key={job.id} job={job} hasClientName={false} onPress={openJob} />
          ))}
          {jobCount > jobs.length && (
            <TextButton
              label="See all jobs"
              onPress={() => navigation.navigate(ROUTES.JOB_LIST, { clientId, propertyId })}
            />
          )}
          {jobCount === 0 && <EmptyCard message="No jobs yet." />}
        </Section>
      )}
    </QueryBoundary>
  );
};

export default ClientJobsSection;
