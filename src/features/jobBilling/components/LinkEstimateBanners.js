import { memo } from "react";
import { Banner, showToast, useAction, useCurrency } from "../../../components/index.js";
import estimateBillingApi from "../api/estimateBillingApi.js";
import useLinkableEstimates from "../hooks/useLinkableEstimates.js";

/** Offers the client's signed estimates that have no job. Unlinked, both could be invoiced. */
const LinkEstimateBanners = ({ jobId }) => {
  const { formatAmount } = useCurrency();
  const { data: estimates = [] } = useLinkableEstimates(jobId);
  const linkAction = useAction(async (services, { id, number }) => {
    await estimateBillingApi.linkJob(services, id, jobId);
    showToast(`${number} linked to this job`);
  });

  return estimates.map((estimate) => (
    <Banner
      key={estimate.id}
      icon="document-text"
      title={`Is this the job for ${estimate.number}?`}
      message={`It's signed for ${formatAmount(estimate.totalCents)}. Link them to bill the work once.`}
      action={{
        label: "Link",
        "aria-label": `Link ${estimate.number}`,
        onPress: () => linkAction.run(estimate),
      }}
    />
  ));
};

export default memo(LinkEstimateBanners);
