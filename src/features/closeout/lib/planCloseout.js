import { groupBy } from "../../../helpers/arrays.js";
import { sumBy } from "../../../helpers/numbers.js";
import { isPricingLocked } from "../../invoices/lib/invoiceEditRules.js";
import {
  getWorkPriceCents,
  isUnpricedWork,
  listUnbilledWork,
} from "../../jobBilling/lib/billableWork.js";
import { planInvoices } from "../../jobBilling/lib/planInvoices.js";
import { computeProofScore } from "../../jobs/lib/proofScore.js";
import { computeTotals } from "../../pricing/lib/computeTotals.js";

// The payment method is never remembered: only the user knows that money was received.
const REMEMBERED_KEYS = ["drive", "driveBack", "send", "report"];

const getWorkKey = ({ source }) => source.estimateId ?? source.expenseIds?.[0] ?? source.jobId;

const isChecked = (row) => Boolean(row?.isChecked);

/** What is unpaid on `invoices` and, once they are invoiced, on the work `items`. */
export const sumDueCents = (invoices, items) =>
  sumBy(invoices, ({ balanceCents }) => balanceCents) +
  sumBy(planInvoices(items), (values) => computeTotals(values).totalCents);

const planBill = ({ job, billing, creditCents, choices }, priceCents, createRow) => {
  const listWork = (changes) =>
    job.isInvoiceSkipped ? [] : listUnbilledWork({ ...billing, ...changes });
  const needsPrice = listWork().some(isUnpricedWork);
  const priceChanges = needsPrice && priceCents ? { priceCents, hourlyRateCents: null } : null;
  const isBilledByDefault = choices.bill !== false;
  const invoiceRows = billing.openInvoices
    .filter(({ jobId }) => jobId === job.id)
    .map((invoice) => createRow(invoice.id, isBilledByDefault, { invoice }));
  const workRows = listWork(priceChanges)
    .filter((item) => !isUnpricedWork(item))
    .map((item) => createRow(getWorkKey(item), isBilledByDefault, { item }));

  const invoices = invoiceRows.filter(isChecked).map(({ invoice }) => invoice);
  const items = workRows.filter(isChecked).map(({ item }) => item);
  const billCents = sumDueCents(invoices, items);
  const usableCreditCents = Math.min(creditCents, billCents);
  const credit =
    usableCreditCents > 0 ? createRow("credit", true, { cents: usableCreditCents }) : null;
  return {
    needsPrice,
    priceChanges,
    billRows: [...invoiceRows, ...workRows],
    invoices,
    items,
    isLocked: items.length === 0 && invoices.every(isPricingLocked),
    addedTaxCents: sumDueCents([], items) - sumBy(items, getWorkPriceCents),
    credit,
    dueCents: billCents - (isChecked(credit) ? credit.cents : 0),
  };
};

// A row holds the `legs` of one route and direction, one for each day. `milesKey` is the key of the row
// whose typed distance applies: the first checked one of its route.
const planLegs = ({ legs, choices }, createRow) => {
  const listRows = (key, isReturn) =>
    groupBy(
      legs.filter((leg) => leg.isReturn === isReturn),
      ({ routeKey }) => routeKey,
    ).map(([routeKey, routeLegs], index) =>
      createRow(
        `${key}${index || ""}`,
        routeLegs[0].miles !== null && (choices[key] ?? !isReturn),
        { routeKey, legs: routeLegs },
      ),
    );
  const rows = [...listRows("drive", false), ...listRows("driveBack", true)];
  return rows.map((row) => ({
    ...row,
    milesKey: rows.find((other) => other.isChecked && other.routeKey === row.routeKey)?.key,
  }));
};

/**
 * What the sheet shows, and Save writes, for `closeout`, a result of readCloseout, and the `values` of
 * closeoutSchema. A row is `{ key, isChecked }`, or null when it does not apply.
 */
export const planCloseout = (closeout, { priceCents, checks = {}, rebookInterval } = {}) => {
  const { job, choices, rebook } = closeout;
  const createRow = (key, isCheckedByDefault, fields) => ({
    ...fields,
    key,
    isChecked: Boolean(checks[key] ?? isCheckedByDefault),
  });
  const bill = planBill(closeout, priceCents, createRow);
  const isBilled = bill.billRows.some(isChecked);
  const hasReport = job.photoCount > 0 || job.checklistItems.length > 0 || Boolean(job.notes);
  const { isReady } = computeProofScore(job);
  const rows = {
    legRows: planLegs(closeout, createRow),
    send: isBilled ? createRow("send", choices.send ?? true) : null,
    report: hasReport ? createRow("report", choices.report ?? isReady, { isReady }) : null,
    rebook:
      rebook &&
      createRow("rebook", rebook.hasRule, { interval: rebookInterval ?? rebook.interval }),
  };

  return {
    ...bill,
    ...rows,
    isEmpty: !bill.needsPrice && ![bill.billRows, ...Object.values(rows)].flat().some(Boolean),
    nextChoices: {
      ...Object.fromEntries(REMEMBERED_KEYS.map((key) => [key, checks[key] ?? choices[key]])),
      bill: bill.billRows.length > 0 ? isBilled : choices.bill,
    },
  };
};

/** The requests of documentApi to share after saving `plan` gave `invoiceIds`. */
export const listDocumentRequests = ({ send, report }, jobId, invoiceIds) => {
  if (!isChecked(send)) return isChecked(report) ? [{ type: "report", id: jobId }] : [];
  return invoiceIds.map((id, index) => ({
    type: "invoice",
    id,
    hasReports: index === 0 && isChecked(report),
  }));
};
