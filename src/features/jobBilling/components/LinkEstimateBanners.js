import { memo } from "react";
import {
  Button,
  Card,
  FieldRow,
  ListRow,
  showToast,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import { useToday } from "../../../services/hooks/useClock.js";
import describeSignedEstimate from "../../estimates/lib/describeSignedEstimate.js";
import estimateBillingApi from "../api/estimateBillingApi.js";
import useLinkableEstimates from "../hooks/useLinkableEstimates.js";

/** Offers the client's signed estimates that have no job, one at a time. */
const LinkEstimateBanners = ({ jobId }) => {
  const { formatAmount } = useCurrency();
  const today = useToday();
  const estimate = useLinkableEstimates(jobId).data?.[0];
  const linkAction = useAction(async (services) => {
    await estimateBillingApi.linkJob(services, estimate.id, jobId);
    showToast(`${estimate.number} linked to this job`);
  });
  const excludeAction = useAction((services) =>
    estimateBillingApi.excludeJobs(services, estimate.id, [jobId]),
  );
  if (!estimate) return null;

  return (
    <Card gap={4}>
      <ListRow
        icon="document-text"
        tone="info"
        title={`Is this the job for ${estimate.number}?`}
        subtitle={`${describeSignedEstimate(estimate, today, formatAmount)}\nLink them to bill the work once.`}
      />
      <FieldRow>
        <Button label="Not this job" variant="secondary" isCompact onPress={excludeAction.run} />
        <Button
          label="Link"
          aria-label={`Link ${estimate.number}`}
          variant="tinted"
          isCompact
          onPress={linkAction.run}
        />
      </FieldRow>
    </Card>
  );
};

export default memo(LinkEstimateBanners);
