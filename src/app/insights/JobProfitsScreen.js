import { AppText, EmptyState, PagedList, RowGroup, Screen } from "../../components/index.js";
import {
  JobProfitRow,
  NO_JOB_PROFITS_MESSAGE,
  useJobProfits,
} from "../../features/insights/index.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";
import { useToday } from "../../services/hooks/useClock.js";

const JobProfitsScreen = ({ navigation }) => {
  const { openJob } = useRecordNavigation();
  const query = useJobProfits();
  const today = useToday();
  const openUninvoicedJobs = () => navigation.navigate(ROUTES.JOB_LIST, { filter: "uninvoiced" });

  return (
    <Screen title="Profit per job">
      <PagedList
        query={query}
        header={
          query.items.length > 0 && (
            <AppText variant="secondary" color="textMuted">
              What each job was paid, without tax, less its expenses and mileage. Newest first.
            </AppText>
          )
        }
        renderItem={({ item }) => (
          <RowGroup>
            <JobProfitRow job={item} today={today} onPress={openJob} />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="trending-up-outline"
            title="No job profits yet"
            message={NO_JOB_PROFITS_MESSAGE}
            actions={[{ label: "See jobs to invoice", onPress: openUninvoicedJobs }]}
          />
        }
      />
    </Screen>
  );
};

export default JobProfitsScreen;
