import { toLocalDate } from "../../../helpers/dates.js";
import { findById, listAllocations } from "../lib/account/ledger.js";
import { isInvoiceOpen } from "../lib/invoiceStatus.js";
import { readAccount, writeAccount } from "./accountStore.js";

/**
 * Makes `invoiceId`, if it is paid, show and so refund first the credit of the payments that were
 * made toward `sourceInvoice`.
 */
const moveInvoiceCredit = async ({ clock }, transaction, sourceInvoice, invoiceId) => {
  const account = await readAccount(transaction, {
    clientId: sourceInvoice.clientId,
    invoiceIds: [invoiceId],
  });
  if (isInvoiceOpen(findById(account.invoices, invoiceId))) return;
  const isMoved = (payment) => {
    const allocations = listAllocations(account, "paymentId", payment.id);
    return (
      payment.creditCents > 0 &&
      [payment, ...allocations].some((row) => row.invoiceId === sourceInvoice.id) &&
      // A payment that funds a refund stays with that refund's invoice, where an edit looks for it.
      !allocations.some((row) => row.refundId)
    );
  };
  const payments = account.payments.map((row) => (isMoved(row) ? { ...row, invoiceId } : row));
  await writeAccount(transaction, account, { ...account, payments }, toLocalDate(clock.getNow()));
};

export default moveInvoiceCredit;
