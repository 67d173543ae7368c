import {
  AppText,
  Card,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import {
  EstimateFooter,
  EstimateLinks,
  EstimateNotice,
  EstimateSummaryCard,
  getEstimateKindLabel,
  isDepositRequested,
  PriceChangeRows,
} from "../../features/estimates/index.js";
import { HowToPaySection } from "../../features/invoices/index.js";
import { useEstimateActions, useEstimateDetail } from "../../features/jobBilling/index.js";
import { EstimatePhotosSection } from "../../features/photos/index.js";
import {
  DocumentTextSections,
  LineItemsCard,
  listChosenLines,
} from "../../features/pricing/index.js";
import { SignatureCard } from "../../features/signatures/index.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

const EstimateDetail = ({ estimate }) => {
  const { openClient } = useRecordNavigation();
  const actions = useEstimateActions(estimate);

  return (
    <Screen
      title={estimate.number}
      actions={[
        { label: "Share PDF", icon: "share-outline", onPress: actions.share.run },
        { label: "More actions", icon: "ellipsis-horizontal", onPress: actions.openMenu.run },
      ]}
      footer={<EstimateFooter estimate={estimate} actions={actions} />}
    >
      <ScreenScrollView>
        <EstimateNotice estimate={estimate} />
        <EstimateSummaryCard estimate={estimate} onPressClient={openClient} />
        <EstimateLinks estimate={estimate} />
        <Section title="Line items">
          <LineItemsCard
            document={
              estimate.signedAt ? { ...estimate, lines: listChosenLines(estimate.lines) } : estimate
            }
          />
        </Section>
        {estimate.earlierTotalCents !== null && (
          <Section title={getEstimateKindLabel(estimate)}>
            <Card gap={6}>
              <PriceChangeRows estimate={estimate} />
            </Card>
          </Section>
        )}
        <EstimatePhotosSection estimateId={estimate.id} isReadOnly={Boolean(estimate.signedAt)} />
        <DocumentTextSections document={estimate} />
        {isDepositRequested(estimate) && <HowToPaySection />}
        {estimate.signatureFile ? (
          <Section title="Signature">
            <SignatureCard record={estimate} />
            <AppText variant="secondary" color="textMuted">
              A signed estimate can't be changed. To quote something different, revise it from the
              menu.
            </AppText>
          </Section>
        ) : null}
      </ScreenScrollView>
    </Screen>
  );
};

const EstimateDetailScreen = ({ route }) => (
  <QueryBoundary query={useEstimateDetail(route.params.estimateId)} screenTitle="Estimate">
    {(estimate) => <EstimateDetail estimate={estimate} />}
  </QueryBoundary>
);

export default EstimateDetailScreen;
