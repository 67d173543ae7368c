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

/** `owedCents` includes the debt that a returned payment left. */
export const readClientBalance = (executor, clientId) =>
  executor.getFirst(
    `SELECT coalesce(sum(balanceCents), 0) AS balanceCents,
       coalesce(sum(max(balanceCents, 0)), 0) AS owedCents,
       coalesce(sum(max(-balanceCents, 0)), 0) AS creditCents
     FROM (SELECT balanceCents FROM invoices WHERE clientId = ? AND ${HAS_BALANCE_SQL}
           UNION ALL SELECT -creditCents FROM payments WHERE clientId = ? AND creditCents != 0)`,
    [clientId, clientId],
  );
