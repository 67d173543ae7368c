import Big from "big.js";
import { roundCents } from "../../../helpers/money.js";
import { sumBy } from "../../../helpers/numbers.js";
import { getLineJobId, listBilledSources } from "../../invoices/lib/jobLines.js";
import { computeLineCents } from "../../pricing/lib/computeTotals.js";
import { isSignedWork } from "./billableWork.js";

const getBillCents = (invoice) => invoice.totalCents - invoice.tipCents;
const getPaidBillCents = (invoice) => Math.min(invoice.paidCents, getBillCents(invoice));

/**
 * What was agreed, billed and paid for a job, with tax and without tips. `items` is its billable
 * work, and `invoices` are its invoices that are not void. `baseChargeCents` is a part of `agreedCents`.
 */
const summarizeJobBilling = (jobId, items, invoices) => {
  // An invoice of several jobs is split by the amounts of their lines.
  const sumShares = (getCents, isCounted = () => true) =>
    sumBy(invoices, (invoice) => {
      const lines = invoice.lines.filter(
        (line) => getLineJobId(invoice, line) === jobId && isCounted(line),
      );
      const lineCents = sumBy(lines, computeLineCents);
      return (
        lineCents &&
        roundCents(new Big(getCents(invoice)).times(lineCents).div(invoice.subtotalCents))
      );
    });
  // Signed work counts as it was signed. Other work counts as it was invoiced, once it is. So does
  // a signed job that version 1 invoiced at its own price.
  const isBilledAsSigned = ({ source }) =>
    invoices.some((invoice) => listBilledSources(invoice).has(source.estimateId));
  const sumAgreed = (isCounted) =>
    sumBy(
      items.filter((item) => isCounted(item) && (!item.isBilled || isBilledAsSigned(item))),
      (item) => item.totalCents,
    ) + sumShares(getBillCents, (line) => isCounted(line) && !isSignedWork(line));

  return {
    agreedCents: sumAgreed(() => true),
    baseChargeCents: sumAgreed(({ source }) => source?.isBaseCharge),
    billedCents: sumShares((invoice) => (invoice.status === "draft" ? 0 : getBillCents(invoice))),
    paidCents: sumShares(getPaidBillCents),
  };
};

export default summarizeJobBilling;
