import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, QueryBoundary, TextButton, useCurrency } from "../../components/index.js";
import {
  applySelection,
  describeScope,
  EstimateReview,
  getEstimateKindLabel,
  listPriceChangeRows,
  needsReview,
} from "../../features/estimates/index.js";
import { estimateBillingApi, useEstimateDetail } from "../../features/jobBilling/index.js";
import { listChosenIndexes, toggleOption } from "../../features/pricing/index.js";
import { SignatureScreen } from "../../features/signatures/index.js";

const TITLE = "Sign to accept";

const buildStatement = (estimate, formatAmount) => {
  const newTotalRow = estimate.isChangeOrder && listPriceChangeRows(estimate).at(-1);
  const clauses = [
    `By signing, you accept this ${getEstimateKindLabel(estimate).toLowerCase()}`,
    newTotalRow && `which brings the job to ${formatAmount(newTotalRow.amountCents)}`,
    estimate.depositCents > 0 && `with a deposit of ${formatAmount(estimate.depositCents)}`,
  ];
  return `${clauses.filter(Boolean).join(", ")}.`;
};

const EstimateSignature = ({ storedEstimate }) => {
  const { formatAmount } = useCurrency();
  const [selectedIndexes, setSelectedIndexes] = useState(() =>
    listChosenIndexes(storedEstimate.lines),
  );
  const [isReviewing, setIsReviewing] = useState(() => needsReview(storedEstimate));
  const estimate = applySelection(storedEstimate, selectedIndexes);

  if (isReviewing) {
    return (
      <EstimateReview
        estimate={estimate}
        onToggleOption={(index) =>
          setSelectedIndexes(toggleOption(estimate.lines, selectedIndexes, index))
        }
        onContinue={() => setIsReviewing(false)}
      />
    );
  }
  return (
    <SignatureScreen
      title={TITLE}
      statement={buildStatement(estimate, formatAmount)}
      defaultSignerName={estimate.client.name}
      onSubmit={(services, signature) =>
        estimateBillingApi.signEstimate(services, estimate.id, { ...signature, selectedIndexes })
      }
    >
      <AppText variant="section" color="textMuted">
        Total
      </AppText>
      <AppText variant="figure" isTabular maxFontSizeMultiplier={1.2}>
        {formatAmount(estimate.totalCents)}
      </AppText>
      {needsReview(storedEstimate) ? (
        <TextButton
          label="Review again"
          onPress={() => setIsReviewing(true)}
          style={styles.reviewButton}
        />
      ) : (
        <AppText variant="label" isCentered numberOfLines={2}>
          {describeScope(estimate)}
        </AppText>
      )}
    </SignatureScreen>
  );
};

const EstimateSignatureScreen = ({ route }) => (
  <QueryBoundary query={useEstimateDetail(route.params.estimateId)} screenTitle={TITLE}>
    {(estimate) => <EstimateSignature storedEstimate={estimate} />}
  </QueryBoundary>
);

export default EstimateSignatureScreen;

const styles = StyleSheet.create({ reviewButton: { marginVertical: -10 } });
