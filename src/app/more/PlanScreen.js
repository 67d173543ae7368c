import { useState } from "react";
import {
  Card,
  HeroCard,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import {
  PAID_PLANS,
  PlanOptions,
  ProBenefits,
  PurchaseButtons,
  UsageCard,
  usePlanStatus,
} from "../../features/plan/index.js";
import { formatLongDate } from "../../helpers/dates.js";

const describeStatus = ({ isPro, plan, isInTrial, expiresAt }) => {
  if (plan === "free") return "Everything you've saved stays yours on any plan.";
  if (!isPro) return "Your Pro plan has ended. Everything you've saved stays yours.";
  if (plan === "lifetime") return "Yours for good. Thank you.";
  const term = isInTrial ? "Free trial until" : "Paid through";
  return `${term} ${formatLongDate(expiresAt)}. Cancel in your phone's subscription settings.`;
};

const PlanDetails = ({ status }) => {
  const currentPlan = status.isPro ? status.plan : null;
  const [selectedPlan, setSelectedPlan] = useState(currentPlan ?? "yearly");
  const canChangePlan = currentPlan !== "lifetime";
  const purchasablePlan = canChangePlan && selectedPlan !== currentPlan ? selectedPlan : null;

  return (
    <Screen
      title="Plan"
      footer={<PurchaseButtons plan={purchasablePlan} isSubscribed={status.isPro} />}
    >
      <ScreenScrollView>
        <HeroCard
          label="Current plan"
          title={currentPlan ? `Pro ${PAID_PLANS[currentPlan].label}` : "Free"}
          detail={describeStatus(status)}
        />
        <Section title="This month">
          <UsageCard usage={status.usage} isPro={status.isPro} />
        </Section>
        <Section title="Doneslip Pro">
          <Card>
            <ProBenefits />
          </Card>
          {canChangePlan ? (
            <PlanOptions
              value={selectedPlan}
              currentPlan={currentPlan}
              onChange={setSelectedPlan}
            />
          ) : null}
        </Section>
      </ScreenScrollView>
    </Screen>
  );
};

const PlanScreen = () => (
  <QueryBoundary query={usePlanStatus()} screenTitle="Plan">
    {(status) => <PlanDetails key={status.plan} status={status} />}
  </QueryBoundary>
);

export default PlanScreen;
