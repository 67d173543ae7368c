import { listChosenLines } from "../../pricing/lib/lineOptions.js";
import { isEstimateSigned } from "./estimateRules.js";
import { getEstimateValues } from "./estimateSchema.js";
import suggestJobTitle from "./suggestJobTitle.js";

const listJobLines = ({ title, priceCents, hourlyRateCents, isLaborTaxable }) => {
  const unitPriceCents = hourlyRateCents ?? priceCents;
  const unit = hourlyRateCents ? "hour" : undefined;
  return unitPriceCents
    ? [{ description: title, qty: 1, unit, unitPriceCents, taxable: isLaborTaxable }]
    : [];
};

/** The initial values of a new estimate, for `job` if there is one. A change order starts empty. */
export const buildNewEstimateValues = ({ clientId, job, isChangeOrder = false, pricing }) => ({
  clientId: job?.clientId ?? clientId ?? "",
  jobId: job?.id ?? null,
  isChangeOrder,
  lines: job && !isChangeOrder ? listJobLines(job) : [],
  ...pricing,
  depositType: "pct",
  depositValue: 0,
  validUntilDate: null,
  notes: "",
  terms: null,
});

/** A revision starts from the options that the client chose. Work that is done takes no deposit. */
export const buildRevisionValues = (estimate) => ({
  ...getEstimateValues(estimate),
  ...(estimate.jobStatus === "completed" && { depositValue: 0 }),
  validUntilDate: null,
});

/** A copy of an unsigned estimate is another quote for its job. Any other copy is separate work. */
export const buildDuplicateValues = (estimate) => {
  const { isChangeOrder, isJobInvoiced, jobStatus } = estimate;
  const isSeparateWork =
    isEstimateSigned(estimate) || jobStatus === "cancelled" || (isJobInvoiced && !isChangeOrder);
  return {
    ...getEstimateValues(estimate),
    validUntilDate: null,
    lines: estimate.lines.map(({ isSelected, ...line }) => line),
    ...(isSeparateWork && { jobId: null, isChangeOrder: false }),
  };
};

/** The job form's values for a job scheduled from `estimate`. A job's price is before added tax. */
export const buildEstimateJobValues = ({ lines, subtotalCents, discountCents }) => ({
  title: suggestJobTitle(listChosenLines(lines)),
  priceCents: subtotalCents - discountCents,
});
