import {
  AppText,
  Banner,
  Card,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import {
  EstimateFooter,
  EstimateLinks,
  EstimateSummaryCard,
  useEstimate,
} from "../../features/estimates/index.js";
import { useEstimateActions } from "../../features/jobBilling/index.js";
import { LineItemsCard } from "../../features/pricing/index.js";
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
        {estimate.invoiceStatus === "void" && (
          <Banner
            tone="warning"
            message={`${estimate.invoiceNumber} was voided. The signed estimate still stands, so you can invoice it again.`}
          />
        )}
        <EstimateSummaryCard estimate={estimate} onPressClient={openClient} />
        <EstimateLinks estimate={estimate} />
        <Section title="Line items">
          <LineItemsCard document={estimate} />
        </Section>
        {estimate.notes ? (
          <Section title="Notes">
            <Card>
              <AppText>{estimate.notes}</AppText>
            </Card>
          </Section>
        ) : null}
        {estimate.signatureFile ? (
          <Section title="Signature">
            <SignatureCard record={estimate} />
            <AppText variant="secondary" color="textMuted">
              A signed estimate can't be changed. Duplicate it to quote something different.
            </AppText>
          </Section>
        ) : null}
      </ScreenScrollView>
    </Screen>
  );
};

const EstimateDetailScreen = ({ route }) => (
  <QueryBoundary query={useEstimate(route.params.estimateId)} screenTitle="Estimate">
    {(estimate) => <EstimateDetail estimate={estimate} />}
  </QueryBoundary>
);

export default EstimateDetailScreen;
