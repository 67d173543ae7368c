import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import {
  EmptyState,
  FloatingButton,
  HeroCard,
  PagedList,
  Screen,
  useCurrency,
} from "../../components/index.js";
import { useClient } from "../../features/clients/index.js";
import { useUninvoicedJobs, useUninvoicedSummary } from "../../features/jobBilling/index.js";
import { JobCard, useClientJobs, useUnfinishedJobs } from "../../features/jobs/index.js";
import { useProperty } from "../../features/properties/index.js";
import { formatCount, joinDetails } from "../../helpers/text.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";
import { useToday } from "../../services/hooks/useClock.js";
import UninvoicedJobCard from "./UninvoicedJobCard.js";

const ClientJobList = ({ clientId, propertyId }) => {
  const { openJob } = useRecordNavigation();
  const renderClientJob = useCallback(
    ({ item }) => <JobCard job={item} hasClientName={false} onPress={openJob} />,
    [openJob],
  );
  const navigation = useNavigation();
  const { data: client } = useClient(clientId);
  const { data: property } = useProperty(propertyId);
  const query = useClientJobs(clientId, propertyId);

  return (
    <Screen title={joinDetails("Jobs", (property ?? client)?.name)}>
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
        onPress={() => navigation.navigate(ROUTES.JOB_FORM, { clientId, propertyId })}
      />
    </Screen>
  );
};

const UninvoicedJobList = ({ year }) => {
  const { openJob, openJobBilling } = useRecordNavigation();
  const renderUninvoicedJob = useCallback(
    ({ item }) => <UninvoicedJobCard job={item} onPress={openJob} onBillJobs={openJobBilling} />,
    [openJob, openJobBilling],
  );
  const { formatAmount } = useCurrency();
  const query = useUninvoicedJobs(year);
  const { data: summary } = useUninvoicedSummary(year);

  const header = summary?.jobCount > 0 && (
    <HeroCard
      label="Done, not yet invoiced"
      figure={formatAmount(summary.totalCents)}
      detail={formatCount(summary.jobCount, "completed job")}
    />
  );

  return (
    <Screen title={joinDetails("To invoice", year)}>
      <PagedList
        query={query}
        header={header}
        renderItem={renderUninvoicedJob}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing to invoice"
            message="Completed jobs wait here until you invoice them."
          />
        }
      />
    </Screen>
  );
};

const UnfinishedJobList = () => {
  const { openJob } = useRecordNavigation();
  const renderUnfinishedJob = useCallback(
    ({ item }) => <JobCard job={item} onPress={openJob} />,
    [openJob],
  );
  const date = useToday();
  const query = useUnfinishedJobs(date);

  return (
    <Screen title="Not completed">
      <PagedList
        query={query}
        renderItem={renderUnfinishedJob}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title="All caught up"
            message="Jobs from earlier days wait here until you complete, move or cancel them."
          />
        }
      />
    </Screen>
  );
};

const LISTS_BY_FILTER = { uninvoiced: UninvoicedJobList, unfinished: UnfinishedJobList };

/** Its params are `{ clientId, propertyId? }` or `{ filter, year? }`, with a key of LISTS_BY_FILTER. */
const JobListScreen = ({ route: { params } }) => {
  const JobList = LISTS_BY_FILTER[params.filter] ?? ClientJobList;
  return <JobList {...params} />;
};

export default JobListScreen;
