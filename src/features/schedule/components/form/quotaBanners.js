import { useWatch } from "react-hook-form";
import { Banner } from "../../../../components/index.js";
import { FREE_QUOTAS, showUpgradeSheet, usePlanStatus } from "../../../plan/index.js";
import { GENERATION_DAY_COUNT } from "../../../recurrence/constants.js";

/** Null on Pro and until it has loaded. */
const useRemainingJobCount = () => {
  const { data: status } = usePlanStatus();
  return !status || status.isPro ? null : Math.max(0, FREE_QUOTAS.jobs - status.usage.jobs);
};

/** Shown above a new job's fields, so that the rejection does not come after they are filled in. */
export const ExhaustedQuotaBanner = () =>
  useRemainingJobCount() === 0 && (
    <Banner
      tone="warning"
      icon="lock-closed"
      title="No free jobs left until the 1st"
      message={`The free plan adds ${FREE_QUOTAS.jobs} jobs a month, and each repeat visit counts as one.`}
      action={{ label: "See Pro", onPress: () => showUpgradeSheet("jobs") }}
    />
  );

export const RecurrenceQuotaBanner = ({ control }) => {
  const rule = useWatch({ control, name: "rule" });
  const remainingCount = useRemainingJobCount();
  if (!rule || !remainingCount) return null;

  return (
    <Banner
      tone="warning"
      title={`${remainingCount} of ${FREE_QUOTAS.jobs} free jobs left this month`}
      message={`Each visit in the next ${GENERATION_DAY_COUNT} days uses one. Any past the limit show as locked.`}
    />
  );
};
