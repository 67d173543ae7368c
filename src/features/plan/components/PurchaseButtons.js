import {
  AppText,
  Button,
  runWithProgress,
  showToast,
  TextButton,
  useAction,
} from "../../../components/index.js";
import planApi from "../api/planApi.js";

import useStoreProducts from "../hooks/useStoreProducts.js";
import { describePurchaseTerms } from "../lib/planText.js";

/** Buys `plan`, when given, and restores earlier purchases. */
const PurchaseButtons = ({ plan, isSubscribed }) => {
  const product = useStoreProducts().data?.find((candidate) => candidate.plan === plan);
  const storeAction = useAction(async (services, requestEntitlement, inactiveMessage) => {
    const isPro = await runWithProgress("Contacting the store", ({ signal }) =>
      requestEntitlement(services, { signal, onUpgrade: () => showToast("You're on Pro") }),
    );
    if (!isPro) showToast(inactiveMessage, "error");
  });

  const purchasePlan = () =>
    storeAction.run(
      (services, options) => planApi.purchasePlan(services, plan, options),
      "The store hasn't approved the purchase yet. Pro starts when it does.",
    );
  const restorePurchases = () =>
    storeAction.run(planApi.restorePurchases, "This store account has no active Pro purchase.");

  return (
    <>
      {product ? (
        <>
          <Button
            label={
              product.trialDays > 0
                ? `Start ${product.trialDays}-day free trial`
                : `Get Pro for ${product.displayPrice}`
            }
            onPress={purchasePlan}
          />
          <AppText variant="caption" color="textMuted" isCentered>
            {describePurchaseTerms(product, isSubscribed)}
          </AppText>
        </>
      ) : null}
      <TextButton label="Restore purchases" onPress={restorePurchases} />
    </>
  );
};

export default PurchaseButtons;
