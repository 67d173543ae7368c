import { useNavigation } from "@react-navigation/native";
import { EmptyCard, QueryBoundary, Section, TextButton } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatNumber } from "../../../helpers/numbers.js";
import ROUTES from "../../../navigators/routeNames.js";
import jobApi from "../api/jobApi.js";
import JobCard from "./JobCard.js";

const PREVIEW_JOB_COUNT = 3;

// The latest jobs of a recurring client are weeks ahead; those around today are the useful ones.
const loadPreview = async (services, clientId) => {
  const jobs = await jobApi.listNearestJobs(services, { clientId, limit: PREVIEW_JOB_COUNT });
  return {
    jobs: jobs.sort((first, second) => second.startAt - first.startAt),
    jobCount: await jobApi.countClientJobs(services, clientId),
  };
};

const ClientJobsSection = ({ clientId }) => {
  const navigation = useNavigation();
  const query = useDatabaseQuery(["clientJobPreview", clientId], (services) =>
    loadPreview(services, clientId),
  );

  return (
    <QueryBoundary query={query} isInline>
      {({ jobs, jobCount }) => (
        <Section title={jobCount > 0 ? `Jobs · ${formatNumber(jobCount)}` : "Jobs"}>
          {jobs.map((job) => (
            <JobCard key={job.id} job={job} hasClientName={false} />
          ))}
          {jobCount > jobs.length && (
            <TextButton
              label="See all jobs"
              onPress={() => navigation.navigate(ROUTES.JOB_LIST, { clientId })}
            />
          )}
          {jobCount === 0 && <EmptyCard message="No jobs yet." />}
        </Section>
      )}
    </QueryBoundary>
  );
};

export default ClientJobsSection;
