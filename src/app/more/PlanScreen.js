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
  describePlanStatus,
  PAID_PLANS,
  PlanLinks,
  PlanOptions,
  ProBenefits,
  PurchaseButtons,
  UsageCard,
  usePlanStatus,
} from "../../features/plan/index.js";
import { useServices } from "../../services/hooks/useServices.js";

const PlanDetails = ({ status }) => {
  const { clock } = useServices();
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
          detail={describePlanStatus(status, clock.getNow())}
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
        <PlanLinks />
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
