const MAX_LINKABLE_ESTIMATE_COUNT = 3;

const buildCondition = ({ clientId, jobId, status }) => {
  // With a client or a job, the unary plus keeps SQLite on that index instead of the status index.
  const statusSql = clientId || jobId ? "+status" : "status";
  const filters = Object.entries({ clientId, jobId, [statusSql]: status }).filter(
    ([, value]) => value,
  );
  return {
    sql: filters.map(([column]) => `${column} = ?`).join(" AND ") || "1",
    params: filters.map(([, value]) => value),
  };
};

export const readEstimatePage = (executor, { limit = -1, offset = 0, ...filters }) => {
  const { sql, params } = buildCondition(filters);
  return executor.getAll(
    `SELECT id, number, status, totalCents, createdAt,
       (SELECT name FROM clients WHERE clients.id = clientId) AS clientName
     FROM estimates WHERE ${sql} ORDER BY createdAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );
};

export const readStatusCounts = async (executor, filters) => {
  const { sql, params } = buildCondition(filters);
  const rows = await executor.getAll(
    `SELECT status, COUNT(*) AS rowCount FROM estimates WHERE ${sql} GROUP BY status`,
    params,
  );
  return Object.fromEntries(rows.map(({ status, rowCount }) => [status, rowCount]));
};

/**
 * The signed estimates of the job's client that have no job and are still unpaid, newest first.
 * A job that is cancelled, billed, or has its own signed estimate has none.
 */
export const readLinkableEstimates = (executor, jobId) =>
  executor.getAll(
    `SELECT estimates.id, estimates.number, estimates.totalCents
     FROM jobs CROSS JOIN estimates INDEXED BY estimatesByClient USING (clientId)
     LEFT JOIN invoices ON invoices.estimateId = estimates.id
     WHERE jobs.id = ? AND jobs.status != 'cancelled' AND NOT isInvoiced AND NOT isInvoiceSkipped
       AND NOT EXISTS (SELECT 1 FROM estimates WHERE jobId = jobs.id AND +status = 'accepted')
       AND estimates.jobId IS NULL
       AND (estimates.status = 'accepted' OR invoices.balanceCents > 0)
     ORDER BY estimates.createdAt DESC LIMIT ${MAX_LINKABLE_ESTIMATE_COUNT}`,
    [jobId],
  );
