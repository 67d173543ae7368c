import { settleInvoice } from "../settleInvoice.js";
import { findById, upsertRecord } from "./ledger.js";

// A sale is an invoice that was created for the exact amount of one payment. A correction of that
// payment corrects the sale too, so that a mistyped amount leaves no balance.

/** The sale of `payment`, or null once either of them has another allocation or amount. */
export const findSale = (account, payment) => {
  const invoice = findById(account.invoices, payment?.invoiceId);
  if (!invoice?.isSale) return null;
  const allocations = account.allocations.filter(
    ({ invoiceId, paymentId }) => invoiceId === invoice.id || paymentId === payment.id,
  );
  const amounts = [invoice.lines[0].unitPriceCents, invoice.totalCents, invoice.paidCents];
  const isUnchanged =
    allocations.length === 1 && amounts.every((cents) => cents === payment.amountCents);
  return isUnchanged ? invoice : null;
};

const updateSale = (account, payment, getChanges) => {
  const sale = findSale(account, payment);
  return sale
    ? upsertRecord(account, "invoices", settleInvoice({ ...sale, ...getChanges(sale) }))
    : account;
};

/** Gives the sale of `payment`, if it has one, the payment's new amount and date. */
export const editSale = (account, payment, { amountCents, paidDate }) =>
  updateSale(account, payment, ({ lines: [line, ...otherLines] }) => ({
    lines: [{ ...line, unitPriceCents: amountCents }, ...otherLines],
    ...(paidDate !== payment.paidDate && { issueDate: paidDate, dueDate: paidDate }),
  }));

export const voidSale = (account, payment) =>
  updateSale(account, payment, ({ issueDate }) => ({ status: "void", voidDate: issueDate }));
