import { toLocalDate } from "../../../helpers/dates.js";
import { readAccount, writeAccount } from "./accountStore.js";

/** Makes `invoiceId` show, and so refund first, the credit that `sourceInvoice` shows. */
const moveInvoiceCredit = async ({ clock }, transaction, sourceInvoice, invoiceId) => {
  const account = await readAccount(transaction, { clientId: sourceInvoice.clientId });
  // A payment that funds a refund stays with that refund's invoice, where an edit looks for it.
  const isMoved = (payment) =>
    payment.invoiceId === sourceInvoice.id &&
    payment.creditCents > 0 &&
    !account.allocations.some((row) => row.paymentId === payment.id && row.refundId);
  const payments = account.payments.map((row) => (isMoved(row) ? { ...row, invoiceId } : row));
  await writeAccount(transaction, account, { ...account, payments }, toLocalDate(clock.getNow()));
};

export default moveInvoiceCredit;
