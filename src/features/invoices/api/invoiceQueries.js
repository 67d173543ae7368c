import { getMonthKey } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { PAGE_SQL } from "../../../helpers/searchText.js";
import { getDisplayStatus } from "../lib/invoiceStatus.js";

/** The condition of the partial index openInvoices. */
export const OPEN_INVOICE_SQL = "status IN ('issued', 'partly_paid')";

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
     ${PAGE_SQL}`,
    [...conditions.flatMap(([, ...params]) => params), limit, offset],
  );
  return rows.map((row) => ({ ...row, displayStatus: getDisplayStatus(row, today) }));
};

/** Reads only open invoices and this month's payments, so its cost does not grow with history. */
export const readInvoiceSummary = async (executor, today) => {
  const month = getMonthKey(today);
  const { statusCountsJson, ...sums } = await executor.getFirst(
    `SELECT coalesce(sum(balanceCents), 0)
         - (SELECT coalesce(sum(min(creditCents, 0)), 0) FROM payments WHERE creditCents != 0)
         AS owedCents,
       coalesce(sum(balanceCents) FILTER (WHERE isOverdue), 0) AS overdueCents,
       count(*) FILTER (WHERE isOverdue) AS overdueCount,
       count(*) FILTER (WHERE NOT isOverdue AND status = 'issued') AS issuedCount,
       count(*) FILTER (WHERE NOT isOverdue AND status = 'partly_paid') AS partlyPaidCount,
       (SELECT json_group_object(status, invoiceCount) FROM invoiceStatusCounts) AS statusCountsJson,
       (SELECT coalesce(sum(amountCents), 0) FROM incomeEvents WHERE date BETWEEN ? AND ?)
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

/** An SQL expression over a client's id: the method of their last paid invoice, or the last used. */
export const SUGGESTED_METHOD_SQL = `coalesce(
  (SELECT (SELECT method FROM paymentAllocations AS allocation CROSS JOIN payments ON id = paymentId
           WHERE allocation.invoiceId = invoiceListItems.id AND kind != 'refund')
   FROM invoiceListItems WHERE clientId = ? AND sortGroup = 2 ORDER BY openDueDate, issuedAt DESC),
  (SELECT method FROM payments WHERE id = (SELECT paymentId FROM incomeEvents ORDER BY date DESC)),
  'cash')`;

/** The records that the invoice screen links to, and the client's last payment method. */
export const readInvoiceContext = async (executor, { id, clientId, jobId }) => {
  const [columns, estimates] = await Promise.all([
    executor.getFirst(
      `SELECT (SELECT title FROM jobs WHERE id = ?) AS jobTitle,
         ${SUGGESTED_METHOD_SQL} AS suggestedMethod`,
      [jobId, clientId],
    ),
    executor.getAll(
      `SELECT id, number, isChangeOrder FROM billedSources CROSS JOIN estimates ON id = sourceId
       WHERE invoiceId = ?`,
      [id],
    ),
  ]);
  return { ...columns, estimates };
};
