import { useNavigation } from "@react-navigation/native";
import { EmptyCard, RowGroup, Section } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { NO_JOB_PROFITS_MESSAGE } from "../constants.js";
import JobProfitRow from "./JobProfitRow.js";

const JobProfitsSection = ({ jobs }) => {
  const { openJob } = useRecordNavigation();
  const navigation = useNavigation();
  const today = useToday();

  return (
    <Section
      title="Profit per job"
      action={{ label: "See all", onPress: () => navigation.navigate(ROUTES.JOB_PROFITS) }}
    >
      {jobs.length > 0 ? (
        <RowGroup>
          {jobs.map((job) => (
            <JobProfitRow key={job.id} job={job} today={today} onPress={openJob} />
          ))}
        </RowGroup>
      ) : (
        <EmptyCard message={NO_JOB_PROFITS_MESSAGE} />
      )}
    </Section>
  );
};

export default JobProfitsSection;
