import { sumBy } from "../../../../helpers/numbers.js";
import {
  computeCreditCents,
  computePayableCents,
  listAllocations,
  removeAllocations,
  sumCents,
} from "./ledger.js";
import spreadAmount from "./spreadAmount.js";

/**
 * The invoices that a payment can pay, as `parts` for spreadAmount, with the client's `debtCents`
 * and `creditCents`. Given a stored `payment`, the parts reproduce its allocations: a part is 0 if
 * it pays none, and null wherever spreading gives the same amount. `debtCents` is then what it
 * gave to refunds.
 */
const listPaymentChoices = (currentAccount, payment) => {
  const allocations = listAllocations(currentAccount, "paymentId", payment?.id);
  const account = removeAllocations(currentAccount, (row) => allocations.includes(row));
  const otherPayments = account.payments.filter((other) => other !== payment);
  const sumCredit = (sign) =>
    sumBy(otherPayments, (other) => Math.max(0, sign * computeCreditCents(account, other)));

  const parts = account.invoices.flatMap((invoice) => {
    const { id: invoiceId, number, dueDate, balanceCents } = invoice;
    const rows = listAllocations({ allocations }, "invoiceId", invoiceId);
    const paidCents = sumCents(rows) - sumCents(rows, "addedTipCents");
    const limitCents =
      rows[0]?.kind === "credit" ? paidCents : computePayableCents(account, invoice);
    const maxCents = paidCents > 0 ? limitCents : balanceCents;
    const amountCents = payment && paidCents <= 0 ? 0 : null;
    return maxCents > 0 ? { invoiceId, number, dueDate, maxCents, paidCents, amountCents } : [];
  });

  const totalCents = sumCents(parts, "paidCents") + (payment?.creditCents ?? 0);
  const isReproduced = spreadAmount(totalCents, parts).every(
    (part) => part.amountCents === part.paidCents,
  );
  const fixAmount = (part) =>
    part.paidCents < part.maxCents ? { ...part, amountCents: part.paidCents } : part;
  return {
    parts: isReproduced ? parts : parts.map(fixAmount),
    debtCents: payment ? sumCents(allocations.filter((row) => row.refundId)) : sumCredit(-1),
    creditCents: sumCredit(1),
  };
};

export default listPaymentChoices;
