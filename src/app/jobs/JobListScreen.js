import { useNavigation } from "@react-navigation/native";
import {
  AppText,
  EmptyState,
  FloatingButton,
  HeroCard,
  PagedList,
  Screen,
  useCurrency,
} from "../../components/index.js";
import { useDatabaseQuery, usePagedQuery } from "../../database/hooks/useDatabaseQuery.js";
import { useClient } from "../../features/clients/index.js";
import { jobApi, JobCard } from "../../features/jobs/index.js";
import { formatCount, joinDetails } from "../../helpers/text.js";
import ROUTES from "../../navigators/routeNames.js";
import UninvoicedJobCard from "./UninvoicedJobCard.js";

const renderClientJob = ({ item }) => <JobCard job={item} hasClientName={false} />;
const renderUninvoicedJob = ({ item }) => <UninvoicedJobCard job={item} />;

const ClientJobList = ({ clientId }) => {
  const navigation = useNavigation();
  const { data: client } = useClient(clientId);
  const query = usePagedQuery(["clientJobs", clientId], (services, page) =>
    jobApi.listClientJobs(services, { clientId, ...page }),
  );

  return (
    <Screen title={joinDetails("Jobs", client?.name)}>
      <PagedList
        query={query}
        renderItem={renderClientJob}
        emptyState={
          <EmptyState
            icon="briefcase-outline"
            title="No jobs yet"
            message="Jobs you add for this client show here."
          />
        }
      />
      <FloatingButton
        label="Add job"
        onPress={() => navigation.navigate(ROUTES.JOB_FORM, { clientId })}
      />
    </Screen>
  );
};

const UninvoicedJobList = () => {
  const { formatAmount } = useCurrency();
  const query = usePagedQuery(["uninvoicedJobs"], jobApi.listUninvoicedJobs);
  const { data: summary } = useDatabaseQuery(["uninvoicedSummary"], jobApi.getUninvoicedSummary);

  const header = summary?.jobCount > 0 && (
    <HeroCard>
      <AppText variant="label" color="onPrimary">
        Done, not yet invoiced
      </AppText>
      <AppText variant="figure" color="onPrimary" isTabular maxFontSizeMultiplier={1.3}>
        {formatAmount(summary.totalCents)}
      </AppText>
      <AppText variant="secondary" color="onPrimary">
        {formatCount(summary.jobCount, "completed job")}
      </AppText>
    </HeroCard>
  );

  return (
    <Screen title="To invoice">
      <PagedList
        query={query}
        header={header}
        renderItem={renderUninvoicedJob}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title="Nothing to invoice"
            message="Completed jobs wait here until you invoice them."
          />
        }
      />
    </Screen>
  );
};

/** Its params are `{ clientId }` or `{ filter: "uninvoiced" }`. */
const JobListScreen = ({ route: { params } }) =>
  params.filter === "uninvoiced" ? (
    <UninvoicedJobList />
  ) : (
    <ClientJobList clientId={params.clientId} />
  );

export default JobListScreen;
