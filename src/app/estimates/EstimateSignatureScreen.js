import { AppText, QueryBoundary, useCurrency } from "../../components/index.js";
import { estimateApi, useEstimate } from "../../features/estimates/index.js";
import { SignatureScreen } from "../../features/signatures/index.js";

const TITLE = "Sign to accept";

const EstimateSignatureScreen = ({ route }) => {
  const { formatAmount } = useCurrency();

  return (
    <QueryBoundary query={useEstimate(route.params.estimateId)} screenTitle={TITLE}>
      {({ id, client, totalCents, depositCents }) => (
        <SignatureScreen
          title={TITLE}
          statement={
            depositCents > 0
              ? `By signing, you accept this estimate, with a deposit of ${formatAmount(depositCents)}.`
              : "By signing, you accept this estimate."
          }
          defaultSignerName={client.name}
          onSubmit={(services, signature) => estimateApi.signEstimate(services, id, signature)}
        >
          <AppText variant="section" color="textMuted">
            Total
          </AppText>
          <AppText variant="figure" isTabular maxFontSizeMultiplier={1.2}>
            {formatAmount(totalCents)}
          </AppText>
        </SignatureScreen>
      )}
    </QueryBoundary>
  );
};

export default EstimateSignatureScreen;
