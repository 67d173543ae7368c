import { sumDueCents } from "../../closeout/lib/planCloseout.js";
import {
  createWorkItem,
  isSignedWork,
  isUnpricedWork,
  listUnbilledWork,
} from "../../jobBilling/lib/billableWork.js";

// A target is what a payment can be for: `{ key, dueCents, creditCents, invoices, items }`. It pays
// the open `invoices`, and new ones for the work `items`, after `creditCents` of the client's credit.
// The target "sale" instead makes one invoice for exactly the amount, which replaces its `items`, and
// "advance" keeps the amount as credit.

const createTarget = (key, { invoices = [], items = [], clientCreditCents = 0 } = {}) => {
  const billCents = sumDueCents(invoices, items);
  const creditCents = Math.min(clientCreditCents, billCents);
  return { key, invoices, items, creditCents, dueCents: billCents - creditCents };
};

/** `invoices` are the client's open ones, oldest first. */
export const listClientTargets = (invoices, drafts, clientCreditCents) => [
  ...(invoices.length > 1 ? [createTarget("account", { invoices, clientCreditCents })] : []),
  ...[...invoices, ...drafts].map((invoice) =>
    createTarget(invoice.id, { invoices: [invoice], clientCreditCents }),
  ),
  createTarget("sale"),
];

const listTaxableValues = (items) => [
  ...new Set(items.flatMap(({ lines }) => lines.map(({ taxable }) => taxable))),
];

/**
 * `job` is a result of readJobBilling. No sale replaces a total that was signed or invoiced, or one of
 * which only a part is taxed, because a sale has one line.
 */
export const listJobTargets = (job, now, clientCreditCents) => {
  const items = listUnbilledWork(job);
  const bill = createTarget("bill", {
    invoices: job.openInvoices,
    items: items.filter((item) => !isUnpricedWork(item)),
    clientCreditCents,
  });
  const isTotalFixed = job.openInvoices.length > 0 || items.some(isSignedWork);
  if (isTotalFixed) return [bill];
  const listSaleTargets = (saleItems) => {
    const isPartlyTaxed = job.defaultPricing.taxPct > 0 && listTaxableValues(saleItems).length > 1;
    return isPartlyTaxed ? [] : [createTarget("sale", { items: saleItems })];
  };
  const isUnfinished =
    job.status === "in_progress" || (job.status === "scheduled" && job.startAt > now);
  if (isUnfinished && !job.isInvoiced) {
    // The sale is a flat price, so time that is tracked later is not billed on top of it.
    const flatItems = listUnbilledWork({ ...job, timeEntries: [] });
    return [{ ...bill, key: "advance", items: [] }, ...listSaleTargets(flatItems)];
  }
  return [...listSaleTargets(items), ...(bill.items.length > 0 ? [bill] : [])];
};

/**
 * The target of a payment for which none is chosen. A job's bill precedes its sale where that would
 * tax a tip as part of the price, or leave an advance unused.
 */
export const findDefaultTarget = (targets, amountCents) =>
  targets.find(
    ({ key, creditCents, dueCents }) =>
      key === "bill" && (creditCents > 0 || amountCents > dueCents),
  ) ?? targets[0];

/** One work item of exactly `amountCents`, tax included, that bills the sources of all `items`. */
export const buildSaleWork = (
  { jobId, description, amountCents },
  items,
  { pricing, isLaborTaxable },
) =>
  createWorkItem({
    source: {
      jobId,
      isBaseCharge: items.some(({ source }) => source.isBaseCharge),
      isFee: items.some(({ source }) => source.isFee),
      timeEntryIds: items.flatMap(({ source }) => source.timeEntryIds ?? []),
      expenseIds: items.flatMap(({ source }) => source.expenseIds ?? []),
    },
    lines: [
      {
        description,
        qty: 1,
        unitPriceCents: amountCents,
        taxable: listTaxableValues(items)[0] ?? isLaborTaxable,
      },
    ],
    pricing: { ...pricing, isTaxIncluded: true },
  });
