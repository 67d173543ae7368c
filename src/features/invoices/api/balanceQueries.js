/** The condition of the partial index invoiceBalancesByClient. */
export const HAS_BALANCE_SQL = "balanceCents != 0 AND status != 'draft'";

/** An SQL expression: the credit, less any debt, of the client whose id is `clientIdSql`. */
export const buildClientCreditSql = (clientIdSql) => `(
  SELECT coalesce(sum(creditCents), 0) FROM payments AS credits
  WHERE credits.clientId = ${clientIdSql} AND creditCents != 0)`;

/** An SQL expression: what `clients.id` owes, negative for credit. It reads two partial indexes. */
export const CLIENT_BALANCE_SQL = `(
  (SELECT coalesce(sum(balanceCents), 0) FROM invoices
   WHERE clientId = clients.id AND ${HAS_BALANCE_SQL}) - ${buildClientCreditSql("clients.id")})`;

/** A table of `clientId` and `balanceCents`, for each client with an open invoice, credit or debt. */
export const CLIENT_BALANCES_SQL = `(
  SELECT clientId, sum(balanceCents) AS balanceCents FROM (
    SELECT clientId, balanceCents FROM invoices WHERE ${HAS_BALANCE_SQL}
    UNION ALL SELECT clientId, -creditCents FROM payments WHERE creditCents != 0)
  GROUP BY clientId)`;

/**
 * Sums the open invoices, credit and debt that meet `conditionSql`. Its first parameter is today.
 * `debtCents`, which a returned payment left, is part of `owedCents`.
 */
export const buildAccountsSql = (conditionSql) => `
  SELECT clientId, coalesce(sum(cents), 0) AS balanceCents,
    coalesce(sum(max(cents, 0)), 0) AS owedCents, coalesce(sum(max(-cents, 0)), 0) AS creditCents,
    coalesce(sum(max(cents, 0)) FILTER (WHERE dueDate IS NULL), 0) AS debtCents,
    coalesce(sum(cents) FILTER (WHERE dueDate < ?), 0) AS overdueCents,
    count(dueDate) AS invoiceCount, min(dueDate) AS firstDueDate
  FROM (SELECT clientId, balanceCents AS cents, dueDate FROM invoices
        WHERE ${conditionSql} AND ${HAS_BALANCE_SQL}
        UNION ALL SELECT clientId, -creditCents, NULL FROM payments
        WHERE ${conditionSql} AND creditCents != 0)`;

/** A row of buildAccountsSql. `hasHistory` is true once the client was invoiced or has paid. */
export const readClientAccount = (executor, clientId, today) =>
  executor.getFirst(
    `SELECT *, EXISTS (SELECT 1 FROM payments WHERE clientId = ?)
       OR EXISTS (SELECT 1 FROM invoices WHERE clientId = ? AND status != 'draft') AS hasHistory
     FROM (${buildAccountsSql("clientId = ?")})`,
    [clientId, clientId, today, clientId, clientId],
  );

/** The client's open invoices, by due date. */
export const readOpenInvoices = (executor, clientId) =>
  executor.getAll(
    `SELECT id, number, issueDate, dueDate, totalCents, balanceCents
     FROM invoices INDEXED BY invoiceBalancesByClient
     WHERE clientId = ? AND ${HAS_BALANCE_SQL} ORDER BY dueDate, issuedAt, sequenceNo`,
    [clientId],
  );
