import { formatShortDate } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { AGREED_STATUSES } from "../../estimates/lib/estimateRules.js";
import computeBilledCents from "../../expenses/lib/computeBilledCents.js";
import { formatJobTitle } from "../../jobs/lib/jobText.js";
import { getEntryMinutes } from "../../jobs/lib/timerRules.js";
import { computeTotals, getPricing } from "../../pricing/lib/computeTotals.js";
import { getDocumentTerms } from "../../pricing/lib/documentTexts.js";
import { listChosenLines } from "../../pricing/lib/lineOptions.js";
import { MAX_DESCRIPTION_LENGTH } from "../../savedItems/lib/savedItemSchema.js";
import formatShortAddress from "../../trips/lib/formatShortAddress.js";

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
  const street = hasAddress && !job.propertyName && formatShortAddress(job.address);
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

const buildFixedWork = (job, type, description, unitPriceCents) =>
  createWorkItem({
    type,
    source: { jobId: job.id, isBaseCharge: true, ...(type === "fee" && { isFee: true }) },
    lines: [{ description, qty: 1, unitPriceCents, taxable: job.isLaborTaxable }],
    pricing: job.defaultPricing,
  });

const buildTimeWork = (job, description, entries, isBaseCharge) =>
  createWorkItem({
    type: "time",
    source: { jobId: job.id, isBaseCharge, timeEntryIds: entries.map(({ id }) => id) },
    lines: [
      {
        description: `Labor\n${description}`,
        durationMinutes: sumBy(entries, getEntryMinutes),
        unitPriceCents: job.hourlyRateCents,
        taxable: job.isLaborTaxable,
      },
    ],
    pricing: job.defaultPricing,
  });

// The base charge of a job that is not signed for, then any time added since it was billed as time.
const listOwnCharges = (job, description) => {
  const entries = job.hourlyRateCents ? job.timeEntries : [];
  const baseEntries = entries.filter(({ isInvoiced }) => isInvoiced === job.isTimeInvoiced);
  const addedEntries = entries.filter(({ isInvoiced }) => job.isTimeInvoiced && !isInvoiced);
  if (baseEntries.length === 0)
    return [buildFixedWork(job, "price", description, job.priceCents ?? 0)];
  return [
    buildTimeWork(job, description, baseEntries, true),
    ...(addedEntries.length > 0 ? [buildTimeWork(job, description, addedEntries, false)] : []),
  ];
};

// Its line holds neither the cost, the markup nor the vendor.
const buildExpenseWork = (expense, jobDescription, pricing) =>
  createWorkItem({
    type: "expense",
    source: { jobId: expense.jobId, isBaseCharge: false, expenseIds: [expense.id] },
    expense,
    lines: [
      {
        description: [expense.description ?? "Materials", jobDescription]
          .filter(Boolean)
          .join("\n"),
        qty: 1,
        unitPriceCents: computeBilledCents(expense),
        taxable: true,
      },
    ],
    pricing,
    isBilled: expense.isInvoiced,
  });

/** Work that is added to `job` has no discount, and the tax treatment of its base charge. */
export const getExtrasPricing = (job, { taxPct, isTaxIncluded } = job.defaultPricing) => ({
  ...job.defaultPricing,
  taxPct,
  isTaxIncluded,
});

/**
 * Every work item of `job`, a result of readBillableJobs, billed or not: its base charge, then its
 * added time, signed change orders and billable expenses. `hasOtherJobs` and `hasAddress` describe
 * it for an invoice of several jobs.
 */
export const listBillableWork = (job, { hasOtherJobs = false, hasAddress = false } = {}) => {
  const description = describeJob(job, hasAddress);
  const lineDetail = (hasOtherJobs || job.propertyName) && description;
  const signedItems = job.estimates
    .filter(({ status }) => AGREED_STATUSES.includes(status))
    .map((estimate) => buildEstimateWork(estimate, lineDetail));
  const listCharges = () => {
    const { status, cancellationFeeCents: feeCents } = job;
    if (feeCents) return [buildFixedWork(job, "fee", `Cancellation fee\n${description}`, feeCents)];
    if (status === "cancelled") return [];
    const signedCharge = signedItems.findLast(({ type }) => type === "estimate");
    return signedCharge ? [signedCharge] : listOwnCharges(job, description);
  };
  const charges = listCharges();
  const pricing = getExtrasPricing(job, charges[0]?.pricing);
  return [
    ...charges.map((item) => ({ ...item, isBilled: item.source.isBaseCharge && job.isInvoiced })),
    ...signedItems.filter(({ type }) => type === "changeOrder"),
    ...job.expenses.map((expense) => buildExpenseWork(expense, lineDetail, pricing)),
  ];
};

/** True for the base charge of a job that has no price, or is hourly and has no time. */
export const isUnpricedWork = ({ type, subtotalCents }) => type === "price" && subtotalCents === 0;

export const listUnbilledWork = (job, options) =>
  listBillableWork(job, options).filter((item) => !item.isBilled);
