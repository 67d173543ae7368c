import {
  AppText,
  EmptyState,
  ListRow,
  QueryBoundary,
  RowGroup,
  Screen,
  ScreenScrollView,
} from "../../components/index.js";
import {
  HourlyEarningsSection,
  JobProfitsSection,
  RevenueCard,
  TopClientsSection,
  useInsights,
} from "../../features/insights/index.js";
import ROUTES from "../../routes/routeNames.js";

const InsightsScreen = ({ navigation }) => {
  const query = useInsights();
  const openTaxExport = () => navigation.navigate(ROUTES.TAX_EXPORT);
  const openInvoices = () => navigation.navigate(ROUTES.MONEY, { segment: "invoices" });

  const renderOverview = ({ months, revenueCents, topClients, recentJobs }) => (
    <>
      <RevenueCard months={months} revenueCents={revenueCents} />
      <TopClientsSection clients={topClients} />
      <JobProfitsSection jobs={recentJobs} />
      <HourlyEarningsSection />
      <RowGroup>
        <ListRow
          icon="calculator"
          title="Taxes"
          subtitle="What to set aside, and one ZIP for your preparer"
          onPress={openTaxExport}
        />
      </RowGroup>
      <AppText variant="secondary" color="textMuted" isCentered>
        Revenue is what you were paid, tips included, less refunds and the tax you collected.
      </AppText>
    </>
  );

  return (
    <Screen title="Insights" isTab actions={[{ label: "Taxes", onPress: openTaxExport }]}>
      <QueryBoundary query={query}>
        {(overview) => (
          <ScreenScrollView>
            {overview.hasPayments ? (
              renderOverview(overview)
            ) : (
              <EmptyState
                icon="stats-chart-outline"
                title="No payments yet"
                message="Record a payment on an invoice to see your revenue, top clients and profit per job."
                actions={[{ label: "Go to invoices", onPress: openInvoices }]}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default InsightsScreen;
