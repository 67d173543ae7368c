import { formatShortDate } from "../../../helpers/dates.js";
import { AGREED_STATUSES } from "../../estimates/lib/estimateRules.js";
import { formatJobTitle } from "../../jobs/lib/jobText.js";
import { computeTotals, getPricing } from "../../pricing/lib/computeTotals.js";
import { getDocumentTerms } from "../../pricing/lib/documentTexts.js";
import { listChosenLines } from "../../pricing/lib/lineOptions.js";
import { MAX_DESCRIPTION_LENGTH } from "../../savedItems/lib/savedItemSchema.js";

/**
 * A work item is billed whole, and once. It has a `type`, the `source` of its `lines`, its `pricing`
 * and totals, `isBilled`, and optionally `notes` and `terms`.
 */
export const createWorkItem = ({ source, lines, pricing, ...item }) => ({
  ...item,
  source,
  pricing,
  lines: lines.map((line) => ({ source, ...line })),
  ...computeTotals({ lines, ...pricing }),
});

export const isSignedWork = (item) => Boolean(item.source?.estimateId);

/** Like a job's price, it is after the discount and before any added tax. */
export const getWorkPriceCents = (item) => item.subtotalCents - item.discountCents;

// `hasAddress` adds the street of a job with no property, to tell its places apart.
const describeJob = (job, hasAddress) => {
  const street = hasAddress && !job.propertyName && job.address?.split(/[,\n]/)[0].trim();
  const title = [formatJobTitle(job), street].filter(Boolean).join(", ");
  return `${title} (${formatShortDate(job.startAt)})`;
};

/** The work of a signed estimate. `jobDescription` goes under its first line. */
export const buildEstimateWork = (estimate, jobDescription) => {
  const lines = listChosenLines(estimate.lines).map(({ optionType, isSelected, ...line }) => line);
  const description = `${lines[0].description}\n${jobDescription}`;
  if (jobDescription && description.length <= MAX_DESCRIPTION_LENGTH)
    lines[0].description = description;
  return createWorkItem({
    type: estimate.isChangeOrder ? "changeOrder" : "estimate",
    source: {
      jobId: estimate.jobId,
      estimateId: estimate.id,
      isBaseCharge: !estimate.isChangeOrder,
    },
    number: estimate.number,
    lines,
    pricing: getPricing(estimate),
    notes: estimate.notes,
    terms: getDocumentTerms(estimate),
    isBilled: estimate.isInvoiced,
  });
};

const buildPriceWork = (job, description, pricing) =>
  createWorkItem({
    type: "price",
    source: { jobId: job.id, isBaseCharge: true },
    lines: [{ description, qty: 1, unitPriceCents: job.priceCents ?? 0, taxable: true }],
    pricing,
  });

/**
 * Every work item of `job`, billed or not: its base charge, then its signed change orders. `job` has
 * its `estimates` in order of signing, and its client's `defaultPricing`. `hasOtherJobs` and
 * `hasAddress` describe it for an invoice of several jobs.
 */
export const listBillableWork = (job, { hasOtherJobs = false, hasAddress = false } = {}) => {
  const description = describeJob(job, hasAddress);
  const signedItems = job.estimates
    .filter(({ status }) => AGREED_STATUSES.includes(status))
    .map((estimate) =>
      buildEstimateWork(estimate, (hasOtherJobs || job.propertyName) && description),
    );
  const changeOrders = signedItems.filter(({ type }) => type === "changeOrder");
  if (job.status === "cancelled") return changeOrders;

  const baseCharge =
    signedItems.findLast(({ type }) => type === "estimate") ??
    buildPriceWork(job, description, job.defaultPricing);
  return [{ ...baseCharge, isBilled: job.isInvoiced }, ...changeOrders];
};

export const listUnbilledWork = (job, options) =>
  listBillableWork(job, options).filter((item) => !item.isBilled);
