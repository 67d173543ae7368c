import { formatLongDate, MS_PER_DAY } from "../../../helpers/dates.js";
import { FREE_QUOTAS, GRACE_PERIOD_DAYS, PAID_PLANS } from "../constants.js";

/** `status` is the result of planApi.getPlanStatus. */
export const describePlanStatus = ({ isPro, plan, isActive, isInTrial, expiresAt }, now) => {
  if (plan === "free") return "Everything you've saved stays yours on any plan.";
  if (!isActive) return "Your Pro plan has ended. Everything you've saved stays yours.";
  if (!isPro) return "Pro is paused until the store confirms your renewal. Go online to check.";
  if (plan === "lifetime") return "Yours for good. Thank you.";
  if (now >= expiresAt) {
    const endText = formatLongDate(expiresAt + GRACE_PERIOD_DAYS * MS_PER_DAY);
    return `Pro stops on ${endText} unless the store confirms your renewal. Go online to check.`;
  }
  const term = isInTrial ? "Free trial until" : "Paid through";
  return `${term} ${formatLongDate(expiresAt)}. It renews then unless you cancel.`;
};

export const describeUsage = (quota, usedCount, isPro) => {
  if (isPro) return `${usedCount} · no limit`;
  const limit = FREE_QUOTAS[quota];
  return usedCount < limit ? `${usedCount} of ${limit}` : "None left this month";
};

export const describePurchaseTerms = ({ plan, displayPrice, trialDays }, isSubscribed) => {
  const { period } = PAID_PLANS[plan];
  if (!period) {
    // A store does not end a subscription when a one-time product is bought.
    const renewalText = isSubscribed
      ? "Then cancel your subscription in your phone's settings."
      : "Nothing renews.";
    return `One payment of ${displayPrice}. ${renewalText}`;
  }
  const trialText = trialDays > 0 ? `Free for ${trialDays} days, then ` : "";
  return `${trialText}${displayPrice} a ${period}, charged to your store account. It renews unless you cancel at least 24 hours before.`;
};
