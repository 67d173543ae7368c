import { getEstimateValues } from "./estimateSchema.js";
import suggestJobTitle from "./suggestJobTitle.js";

/** The initial values of a new estimate, for `job` if there is one. */
export const buildNewEstimateValues = ({ clientId, job, defaultTaxPct }) => ({
  clientId: job?.clientId ?? clientId ?? "",
  jobId: job?.id ?? null,
  lines: job?.priceCents
    ? [{ description: job.title, qty: 1, unitPriceCents: job.priceCents, taxable: true }]
    : [],
  discountType: "pct",
  discountValue: 0,
  taxPct: defaultTaxPct,
  depositType: "pct",
  depositValue: 0,
  notes: "",
});

/** A copy revises the quote for the same job, unless that job is already billed or cancelled. */
export const buildDuplicateValues = (estimate) => ({
  ...getEstimateValues(estimate),
  jobId: estimate.isJobInvoiced || estimate.jobStatus === "cancelled" ? null : estimate.jobId,
});

/** The job form's values for a job scheduled from `estimate`. A job's price is before tax. */
export const buildEstimateJobValues = ({ lines, subtotalCents, discountCents }) => ({
  title: suggestJobTitle(lines),
  priceCents: subtotalCents - discountCents,
});
