import { useNavigation } from "@react-navigation/native";
import { Section } from "../../components/index.js";
import { JobCard } from "../../features/jobs/index.js";
import { formatNumber } from "../../helpers/numbers.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

/** `jobs` are the first of `jobCount`. Until it is completed, a job is on no list to invoice. */
const UnfinishedJobsSection = ({ jobs, jobCount }) => {
  const { openJob } = useRecordNavigation();
  const navigation = useNavigation();
  if (jobCount === 0) return null;

  const listAction = {
    label: "See all",
    "aria-label": "See all jobs not completed",
    onPress: () => navigation.navigate(ROUTES.JOB_LIST, { filter: "unfinished" }),
  };

  return (
    <Section
      title={`Not completed · ${formatNumber(jobCount)}`}
      action={jobCount > jobs.length ? listAction : null}
    >
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} onPress={openJob} />
      ))}
    </Section>
  );
};

export default UnfinishedJobsSection;
