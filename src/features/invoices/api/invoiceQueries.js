import { getMonthKey } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { getDisplayStatus } from "../lib/invoiceStatus.js";

/** The condition of the partial index openInvoices. */
export const OPEN_INVOICE_SQL = "status IN ('issued', 'partly_paid')";

/** The condition of the partial index invoiceBalancesByClient. */
export const HAS_BALANCE_SQL = "balanceCents != 0 AND status != 'draft'";

// Each filter names its sortGroup, so it reads one range of the list-order index.
const buildFilterCondition = (filter, today) =>
  ({
    all: ["1"],
    open: ["sortGroup = 0"],
    overdue: ["sortGroup = 0 AND openDueDate < ?", today],
    issued: ["sortGroup = 0 AND openDueDate >= ? AND status = 'issued'", today],
    partly_paid: ["sortGroup = 0 AND openDueDate >= ? AND status = 'partly_paid'", today],
    draft: ["sortGroup = 1"],
    paid: ["sortGroup = 2 AND status = 'paid'"],
    void: ["sortGroup = 2 AND status = 'void'"],
  })[filter];

export const readInvoicePage = async (executor, today, options) => {
  const { filter = "all", clientId, jobId, limit = -1, offset = 0 } = options;
  const conditions = [
    buildFilterCondition(filter, today),
    clientId && ["clientId = ?", clientId],
    jobId && ["id IN (SELECT invoiceId FROM invoiceJobs WHERE jobId = ?)", jobId],
  ].filter(Boolean);
  // SQLite sorts in memory when ORDER BY repeats an expression that WHERE has fixed.
  const groupOrderSql = filter === "all" ? "sortGroup," : "";
  const rows = await executor.getAll(
    `SELECT * FROM invoiceListItems WHERE ${conditions.map(([sql]) => sql).join(" AND ")}
     ORDER BY ${groupOrderSql} openDueDate, issuedAt DESC, createdAt DESC
     LIMIT ? OFFSET ?`,
    [...conditions.flatMap(([, ...params]) => params), limit, offset],
  );
  return rows.map((row) => ({ ...row, displayStatus: getDisplayStatus(row, today) }));
};

/** Reads only open invoices and this month's payments, so its cost does not grow with history. */
export const readInvoiceSummary = async (executor, today) => {
  const month = getMonthKey(today);
  const { statusCountsJson, ...sums } = await executor.getFirst(
    `SELECT coalesce(sum(balanceCents), 0) AS owedCents,
       coalesce(sum(balanceCents) FILTER (WHERE isOverdue), 0) AS overdueCents,
       count(*) FILTER (WHERE isOverdue) AS overdueCount,
       count(*) FILTER (WHERE NOT isOverdue AND status = 'issued') AS issuedCount,
       count(*) FILTER (WHERE NOT isOverdue AND status = 'partly_paid') AS partlyPaidCount,
       (SELECT json_group_object(status, invoiceCount) FROM invoiceStatusCounts) AS statusCountsJson,
       (SELECT coalesce(sum(amountCents), 0) FROM payments WHERE paidDate BETWEEN ? AND ?)
         AS receivedCents
     FROM (SELECT status, balanceCents, dueDate < ? AS isOverdue FROM invoices
           WHERE ${OPEN_INVOICE_SQL})`,
    [`${month}-01`, `${month}-31`, today],
  );
  const countsByStatus = JSON.parse(statusCountsJson);
  return {
    ...sums,
    draftCount: countsByStatus.draft ?? 0,
    paidCount: countsByStatus.paid ?? 0,
    voidCount: countsByStatus.void ?? 0,
    invoiceCount: sumBy(Object.values(countsByStatus), (count) => count),
  };
};

export const readClientBalance = (executor, clientId) =>
  executor.getFirst(
    `SELECT coalesce(sum(balanceCents), 0) AS balanceCents,
       coalesce(sum(max(balanceCents, 0)), 0) AS owedCents,
       coalesce(sum(max(-balanceCents, 0)), 0) AS creditCents
     FROM invoices WHERE clientId = ? AND ${HAS_BALANCE_SQL}`,
    [clientId],
  );

/** The records that the invoice screen links to, and the client's last payment method. */
export const readInvoiceContext = async (executor, { id, clientId, jobId, estimateId }) => {
  const { creditTransfersJson, ...context } = await executor.getFirst(
    `SELECT (SELECT title FROM jobs WHERE id = ?) AS jobTitle,
       (SELECT number FROM estimates WHERE id = ?) AS estimateNumber,
       coalesce(
         (SELECT (SELECT method FROM payments WHERE invoiceId = invoiceListItems.id)
          FROM invoiceListItems WHERE clientId = ? AND sortGroup = 2
          ORDER BY openDueDate, issuedAt DESC),
         (SELECT method FROM payments ORDER BY paidDate DESC),
         'cash') AS suggestedMethod,
       (SELECT json_group_array(json_object(
          'paymentId', payments.id, 'amountCents', amountCents, 'invoiceId', invoiceId,
          'number', (SELECT number FROM invoices WHERE invoices.id = invoiceId),
          'sourceNumber', (SELECT number FROM invoices WHERE invoices.id = sourceInvoiceId)))
        FROM payments
        WHERE sourceInvoiceId = ? OR (invoiceId = ? AND sourceInvoiceId IS NOT NULL))
         AS creditTransfersJson`,
    [jobId, estimateId, clientId, id, id],
  );
  return { ...context, creditTransfers: JSON.parse(creditTransfersJson) };
};
