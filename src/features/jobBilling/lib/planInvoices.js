import {
  MAX_AMOUNT_CENTS,
  MAX_DOCUMENT_LINE_COUNT,
  MAX_NOTES_LENGTH,
} from "../../../helpers/limits.js";
import { sumBy } from "../../../helpers/numbers.js";
import { computeTotals, getPricing } from "../../pricing/lib/computeTotals.js";
import { createWorkItem, isSignedWork } from "./billableWork.js";

const listLines = (items) => items.flatMap((item) => item.lines);

const listDistinct = (values) => [...new Set(values.filter(Boolean))];

// An amount off can't be shared, because it would spread over the other work's lines.
const hasSameTreatment = (first, second) =>
  first.taxPct === second.taxPct &&
  (first.taxPct === 0 || first.isTaxIncluded === second.isTaxIncluded) &&
  first.discountValue === second.discountValue &&
  (first.discountValue === 0 || (first.discountType === "pct" && second.discountType === "pct"));

// An invoice rounds its discount and tax once, which can differ by a cent from two signed totals.
const keepsSignedTotals = (items) => {
  const signedItems = items.filter(isSignedWork);
  const { totalCents } = computeTotals({ lines: listLines(signedItems), ...items[0].pricing });
  return totalCents === sumBy(signedItems, (item) => item.totalCents);
};

const canJoinGroup = (group, item) => {
  const items = [...group, item];
  return (
    hasSameTreatment(group[0].pricing, item.pricing) &&
    sumBy(items, ({ lines }) => lines.length) <= MAX_DOCUMENT_LINE_COUNT &&
    sumBy(items, ({ subtotalCents, totalCents }) => Math.max(subtotalCents, totalCents)) <=
      MAX_AMOUNT_CENTS &&
    (!isSignedWork(item) || keepsSignedTotals(items))
  );
};

/** The job of an invoice with `lines`, or null when they name none or several. */
export const findOnlyJobId = (lines) => {
  const jobIds = listDistinct(lines.map((line) => line.source?.jobId));
  return jobIds.length === 1 ? jobIds[0] : null;
};

const buildInvoiceValues = (items) => {
  const lines = listLines(items);
  const joinTexts = (field) =>
    listDistinct(items.map((item) => item[field]))
      .join("\n\n")
      .slice(0, MAX_NOTES_LENGTH) || null;
  return {
    jobId: findOnlyJobId(lines),
    lines,
    ...items[0].pricing,
    notes: joinTexts("notes"),
    terms: joinTexts("terms"),
  };
};

/** The values of the invoices that bill `items` without changing any signed total. */
export const planInvoices = (items) => {
  const groups = [];
  for (const item of items) {
    const group = groups.find((candidate) => canJoinGroup(candidate, item));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups.map(buildInvoiceValues);
};

/**
 * The work that stays on `invoice` without the lines that match `isReplaced`, as work items.
 * `replacedDiscountCents` is the part of an amount off that goes with those lines.
 */
export const listRemainingWork = (invoice, isReplaced, replacedDiscountCents) => {
  const pricing = getPricing(invoice);
  const isAmountOff = pricing.discountType === "amount";
  if (isAmountOff)
    pricing.discountValue = Math.max(0, invoice.discountCents - replacedDiscountCents);
  // Each signed estimate is an item, unless the lines share an amount off.
  const getEstimateId = (line) =>
    isAmountOff && pricing.discountValue > 0 ? undefined : line.source?.estimateId;
  // A line added by hand keeps its job, whichever invoice it moves to.
  const extrasSource = invoice.jobId ? { jobId: invoice.jobId, isBaseCharge: false } : undefined;
  const lines = invoice.lines
    .filter((line) => !isReplaced(line))
    .map((line) => ({ source: extrasSource, ...line }));

  return [...new Set(lines.map(getEstimateId))].map((estimateId) =>
    createWorkItem({
      source: { estimateId },
      lines: lines.filter((line) => getEstimateId(line) === estimateId),
      pricing,
    }),
  );
};
