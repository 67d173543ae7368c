import {
  AppText,
  Button,
  runWithProgress,
  showToast,
  TextButton,
  useAction,
} from "../../../components/index.js";
import planApi from "../api/planApi.js";
import { PAID_PLANS, TRIAL_DAYS } from "../constants.js";

import useIsTrialAvailable from "../hooks/useIsTrialAvailable.js";

const describeTerms = (plan, { hasTrial, isSubscribed }) => {
  const { price, period } = PAID_PLANS[plan];
  // A store does not end a subscription when a one-time product is bought.
  const cancellationText = isSubscribed
    ? " Then cancel your subscription in your phone's settings."
    : "";
  if (!period) return `One payment of ${price}.${cancellationText}`;
  const trialText = hasTrial ? `Free for ${TRIAL_DAYS} days, then ` : "";
  return `${trialText}${price} a ${period}. Renews until you cancel.`;
};

/** Buys `plan`, when given, and restores earlier purchases. */
const PurchaseButtons = ({ plan, isSubscribed, onUpgraded }) => {
  const hasTrial = useIsTrialAvailable() && plan === "yearly";
  const storeAction = useAction(async (services, requestEntitlement, inactiveMessage) => {
    const isPro = await runWithProgress("Contacting the store", (progress) =>
      requestEntitlement(services, progress),
    );
    if (!isPro) {
      showToast(inactiveMessage, "error");
      return;
    }
    showToast("You're on Pro");
    onUpgraded?.();
  });

  const purchasePlan = () =>
    storeAction.run(
      (services, progress) => planApi.purchasePlan(services, plan, progress),
      "The store hasn't approved the purchase yet. Pro starts when it does.",
    );
  const restorePurchases = () =>
    storeAction.run(planApi.restorePurchases, "This store account has no active Pro purchase.");

  return (
    <>
      {plan ? (
        <>
          <Button
            label={
              hasTrial
                ? `Start ${TRIAL_DAYS}-day free trial`
                : `Get Pro for ${PAID_PLANS[plan].price}`
            }
            onPress={purchasePlan}
          />
          <AppText variant="caption" color="textMuted" isCentered>
            {describeTerms(plan, { hasTrial, isSubscribed })}
          </AppText>
        </>
      ) : null}
      <TextButton label="Restore purchases" onPress={restorePurchases} />
    </>
  );
};

export default PurchaseButtons;
