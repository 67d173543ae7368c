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
