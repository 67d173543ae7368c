import { useNavigation } from "@react-navigation/native";
import {
  DeferredChildren,
  EmptyState,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import { useBackupItems } from "../../features/backup/index.js";
import { useInvoiceSummary } from "../../features/invoices/index.js";
import { useUninvoicedSummary } from "../../features/jobBilling/index.js";
import { JobCard, useDayOverview } from "../../features/jobs/index.js";
import {
  BlockedOccurrenceCard,
  buildDayAgenda,
  useBlockedOccurrences,
} from "../../features/recurrence/index.js";
import { useTurnoverFlags } from "../../features/turnovers/index.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";
import { useToday } from "../../services/hooks/useClock.js";
import AttentionSection from "./AttentionSection.js";
import DayJobsSection from "./DayJobsSection.js";
import MoneyTiles from "./MoneyTiles.js";
import QuickActions from "./QuickActions.js";
import TodayHero from "./TodayHero.js";

const TodayScreen = () => {
  const { openJob } = useRecordNavigation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useDayOverview(today);
  const invoiceQuery = useInvoiceSummary();
  const uninvoicedQuery = useUninvoicedSummary();
  const blockedQuery = useBlockedOccurrences(today);
  const isDataAtRisk = useBackupItems()[0]?.tone === "danger";
  const turnoverFlags = useTurnoverFlags(today, today);
  const allBlockedOccurrences = blockedQuery.data ?? [];
  // Rendering sooner would flash "No jobs today", or move the quick actions.
  const isPending = [
    invoiceQuery.isPending,
    uninvoicedQuery.isPending,
    blockedQuery.isPending,
  ].includes(true);

  const emptyState = (
    <EmptyState
      icon="sunny-outline"
      title="No jobs today"
      message="Add a job to get its checklist, photos and invoice in one place."
      actions={[
        {
          label: "Add job",
          "aria-label": "Add job for today",
          icon: "add",
          onPress: () => navigation.navigate(ROUTES.JOB_FORM),
        },
      ]}
    />
  );

  const renderOverview = ({ jobs, nextJob }) => {
    const { blockedOccurrences, isEmpty, hasWork, isNextBlocked, nextEntry } = buildDayAgenda(
      { jobs, nextJob },
      allBlockedOccurrences,
      today,
    );
    const isAttentionFirst = isEmpty || isDataAtRisk;
    return (
      <ScreenScrollView>
        <TodayHero
          jobs={jobs}
          nextJob={nextEntry}
          hasBlockedOccurrence={blockedOccurrences.length > 0}
        />
        <MoneyTiles invoiceSummary={invoiceQuery.data} uninvoiced={uninvoicedQuery.data} />
        <QuickActions />
        {isAttentionFirst ? <AttentionSection /> : null}
        {isEmpty ? (
          emptyState
        ) : (
          <DayJobsSection
            date={today}
            jobs={jobs}
            blockedOccurrences={blockedOccurrences}
            flags={turnoverFlags}
          />
        )}
        {isAttentionFirst ? null : (
          <DeferredChildren>
            <AttentionSection />
          </DeferredChildren>
        )}
        {nextEntry && !hasWork ? (
          <Section title="Next job">
            {isNextBlocked ? (
              <BlockedOccurrenceCard occurrence={nextEntry} />
            ) : (
              <JobCard job={nextEntry} onPress={openJob} />
            )}
          </Section>
        ) : null}
      </ScreenScrollView>
    );
  };

  return (
    <Screen
      title="Today"
      isTab
      actions={[
        {
          icon: "people-outline",
          label: "Clients",
          onPress: () => navigation.navigate(ROUTES.CLIENTS),
        },
        {
          icon: "search-outline",
          label: "Search",
          onPress: () => navigation.navigate(ROUTES.SEARCH),
        },
      ]}
    >
      <QueryBoundary query={query} isPending={isPending}>
        {renderOverview}
      </QueryBoundary>
    </Screen>
  );
};

export default TodayScreen;
