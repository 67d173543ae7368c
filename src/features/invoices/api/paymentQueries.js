import { requireClient } from "../../clients/api/clientRows.js";
import { findById } from "../lib/account/ledger.js";
import listPaymentChoices from "../lib/account/listPaymentChoices.js";
import { findSale } from "../lib/account/saleRules.js";
import { readAccount } from "./accountStore.js";
import { SUGGESTED_METHOD_SQL } from "./invoiceQueries.js";

/**
 * A payment or a refund, or null. `allocations` holds what it paid, oldest first; those of a refund
 * also hold the payments whose credit it returned.
 */
export const readPayment = async (executor, paymentId) => {
  const payment = await executor.getFirst(
    `SELECT *, (SELECT name FROM clients WHERE id = clientId) AS clientName,
       (SELECT coalesce(sum(amountCents), 0) FROM expenses WHERE paymentId = payments.id) AS feeCents
     FROM payments WHERE id = ?`,
    [paymentId],
  );
  if (!payment) return null;
  const allocations = await executor.getAll(
    `SELECT allocation.*, allocation.rowid AS id, number, status
     FROM paymentAllocations AS allocation LEFT JOIN invoices ON invoices.id = invoiceId
     WHERE (paymentId = ? AND coalesce(invoiceId, refundId) IS NOT NULL) OR refundId = ?
     ORDER BY date, allocation.sequenceNo`,
    [paymentId, paymentId],
  );
  return { ...payment, allocations };
};

/** What the payment sheet starts from, for a new payment or for an edit of `paymentId`. */
export const readPaymentChoices = async (executor, { clientId, paymentId }) => {
  const account = await readAccount(executor, { clientId, paymentId });
  const payment = findById(account.payments, paymentId);
  return {
    ...listPaymentChoices(account, payment),
    saleNumber: findSale(account, payment)?.number,
    currency: account.currency,
    clientName: (await requireClient(executor, clientId)).name,
    suggestedMethod: await executor.getValue(`SELECT ${SUGGESTED_METHOD_SQL}`, [clientId]),
  };
};
