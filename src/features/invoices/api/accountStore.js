import parseDocumentRow from "../../pricing/api/parseDocumentRow.js";
import { buildAllocationRows, findById } from "../lib/account/ledger.js";
import settleAccount from "../lib/account/settleAccount.js";
import { HAS_BALANCE_SQL } from "./balanceQueries.js";
import { writeInvoice, writeRow } from "./invoiceStore.js";

const INVOICES_SQL = `
  SELECT * FROM invoices
  WHERE +clientId = ? AND status != 'draft' AND id IN (
    SELECT id FROM invoices WHERE clientId = ? AND ${HAS_BALANCE_SQL}
    UNION SELECT invoiceId FROM paymentAllocations WHERE paymentId = ?
    UNION SELECT value FROM json_each(?))
  ORDER BY issueDate, issuedAt, sequenceNo`;

// The recursive terms follow the links between refunds and the payments that fund them.
const PAYMENTS_SQL = `
  WITH RECURSIVE related (id) AS (
    VALUES (?)
    UNION SELECT id FROM payments WHERE clientId = ? AND creditCents != 0
    UNION SELECT paymentId FROM paymentAllocations WHERE invoiceId IN (SELECT value FROM json_each(?))
    UNION SELECT refundId FROM related CROSS JOIN paymentAllocations ON paymentId = id
    UNION SELECT paymentId FROM related CROSS JOIN paymentAllocations ON refundId = id
  )
  SELECT * FROM payments WHERE id IN related ORDER BY paidDate, createdAt, rowid`;

const serializeIds = (rows) => JSON.stringify(rows.map(({ id }) => id));

const buildParentCondition = (column) => `${column} IN (SELECT value FROM json_each(?))`;

/**
 * The account (see ledger.js) of a client: the open invoices and the payments with credit, plus
 * `invoiceIds`, `paymentId` and what is allocated to or from them. Both lists are oldest first.
 */
export const readAccount = async (executor, { clientId, invoiceIds = [], paymentId }) => {
  const readChildren = (table, column, parents) =>
    executor.getAll(`SELECT * FROM ${table} WHERE ${buildParentCondition(column)}`, [
      serializeIds(parents),
    ]);
  const invoiceParams = [clientId, clientId, paymentId, JSON.stringify(invoiceIds)];
  const [invoiceRows, currency] = await Promise.all([
    executor.getAll(INVOICES_SQL, invoiceParams),
    executor.getValue("SELECT currency FROM businessProfile"),
  ]);
  const invoices = invoiceRows.map(parseDocumentRow);
  const [payments, writeOffs] = await Promise.all([
    executor.getAll(PAYMENTS_SQL, [paymentId, clientId, serializeIds(invoices)]),
    readChildren("invoiceWriteOffs", "invoiceId", invoices),
  ]);
  const allocationRows = await readChildren("paymentAllocations", "paymentId", payments);
  return {
    clientId,
    currency,
    invoices,
    payments,
    allocations: allocationRows.filter(({ invoiceId, refundId }) => invoiceId ?? refundId),
    writeOffs,
  };
};

const writePayments = async (transaction, previousAccount, account) => {
  const serializeRows = (source, id) => {
    const payment = findById(source.payments, id);
    return payment && JSON.stringify(buildAllocationRows(source, payment));
  };
  const hasChangedRows = ({ id }) =>
    serializeRows(previousAccount, id) !== serializeRows(account, id);

  await transaction.run(
    `DELETE FROM paymentAllocations WHERE ${buildParentCondition("paymentId")}`,
    [serializeIds(previousAccount.payments.filter(hasChangedRows))],
  );
  for (const { id } of previousAccount.payments) {
    if (!findById(account.payments, id)) await transaction.deleteRow("payments", id);
  }
  for (const payment of account.payments) {
    await writeRow(
      transaction,
      "payments",
      findById(previousAccount.payments, payment.id),
      payment,
    );
  }
  await transaction.insertRows(
    "paymentAllocations",
    account.payments
      .filter(hasChangedRows)
      .flatMap((payment) => buildAllocationRows(account, payment)),
  );
};

/**
 * The only writer of payments, allocations and write-offs. It settles `changedAccount` after an
 * action on `date`, writes what differs from `previousAccount`, and returns the settled account.
 */
export const writeAccount = async (transaction, previousAccount, changedAccount, date) => {
  const account = settleAccount(previousAccount, changedAccount, date);
  for (const invoice of account.invoices) {
    const previousInvoice = findById(previousAccount.invoices, invoice.id);
    if (invoice !== previousInvoice) await writeInvoice(transaction, previousInvoice, invoice);
    if (invoice.balanceWriteOffCents === previousInvoice.balanceWriteOffCents) continue;
    await transaction.run("DELETE FROM invoiceWriteOffs WHERE invoiceId = ?", [invoice.id]);
    const writeOffs = account.writeOffs.filter(({ invoiceId }) => invoiceId === invoice.id);
    await transaction.insertRows("invoiceWriteOffs", writeOffs);
  }
  await writePayments(transaction, previousAccount, account);
  return account;
};
