import { useReducer } from "react";
import {
  AmountRow,
  Banner,
  Button,
  EmptyState,
  QueryBoundary,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import {
  BillableJobRow,
  groupJobsByMonth,
  toggleJobIds,
  useBillableJobs,
  useJobsInvoiceAction,
} from "../../features/jobBilling/index.js";
import { MAX_DOCUMENT_LINE_COUNT } from "../../helpers/limits.js";
import { sumBy } from "../../helpers/numbers.js";
import { formatCount } from "../../helpers/text.js";
import { useToday } from "../../services/hooks/useClock.js";

const TITLE = "Invoice visits";

const JobPicker = ({ clientId, jobs }) => {
  const today = useToday();
  const [clearedIds, toggleJobs] = useReducer(toggleJobIds, []);
  const isJobSelected = (job) => !clearedIds.includes(job.id);
  const selectedJobs = jobs.filter(isJobSelected);
  const unpricedCount = selectedJobs.filter((job) => job.unbilledCents === null).length;

  const createAction = useJobsInvoiceAction();

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <AmountRow
            label={formatCount(selectedJobs.length, "visit")}
            amountCents={sumBy(selectedJobs, (job) => job.unbilledCents ?? 0)}
            isEmphasized
          />
          <Button
            label="Create invoice"
            isDisabled={selectedJobs.length === 0}
            isPending={createAction.isPending}
            onPress={() =>
              createAction.run(
                clientId,
                selectedJobs.map((job) => job.id),
              )
            }
          />
        </>
      }
    >
      <ScreenScrollView>
        {jobs.length === MAX_DOCUMENT_LINE_COUNT && (
          <Banner
            message={`One invoice holds ${MAX_DOCUMENT_LINE_COUNT} visits. Any older ones show here next time.`}
          />
        )}
        {groupJobsByMonth(jobs).map(([monthLabel, monthJobs]) => (
          <Section
            key={monthLabel}
            title={monthLabel}
            action={{
              label: monthJobs.every(isJobSelected) ? "Select none" : "Select all",
              onPress: () => toggleJobs(monthJobs.map((job) => job.id)),
            }}
          >
            <RowGroup>
              {monthJobs.map((job) => (
                <BillableJobRow
                  key={job.id}
                  job={job}
                  today={today}
                  isSelected={isJobSelected(job)}
                  onToggle={toggleJobs}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        {unpricedCount > 0 && (
          <Banner
            tone="warning"
            icon="pricetag"
            message={`${formatCount(unpricedCount, "visit has", "visits have")} no price. Edit the draft to fill that in.`}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
};

/** One invoice for many of a client's completed jobs. */
const JobBillingScreen = ({ route }) => {
  const { clientId } = route.params;
  const query = useBillableJobs(clientId);
  return (
    <QueryBoundary query={query} screenTitle={TITLE}>
      {(jobs) =>
        jobs.length > 0 ? (
          <JobPicker clientId={clientId} jobs={jobs} />
        ) : (
          <Screen title={TITLE}>
            <EmptyState
              icon="checkmark-done-outline"
              title="Nothing to invoice"
              message="This client's completed visits show here until they're on an invoice."
            />
          </Screen>
        )
      }
    </QueryBoundary>
  );
};

export default JobBillingScreen;
