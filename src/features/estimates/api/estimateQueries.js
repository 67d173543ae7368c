import { addDays, toInstant } from "../../../helpers/dates.js";
import { PAGE_SQL } from "../../../helpers/searchText.js";

const FOLLOW_UP_DELAY_DAYS = 7;
const MAX_FOLLOW_UP_AGE_DAYS = 60;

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
    `SELECT id, number, status, isChangeOrder, revisedEstimateId, totalCents, createdAt,
       (SELECT name FROM clients WHERE clients.id = clientId) AS clientName
     FROM estimates WHERE ${sql} ORDER BY createdAt DESC, rowid DESC ${PAGE_SQL}`,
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

/** A follow-up takes an estimate off this list for another week. */
export const readUnansweredEstimates = (executor, today) =>
  executor.getAll(
    `SELECT estimates.id, number, totalCents, sentAt, validUntilDate, clientId, name AS clientName,
       phone IS NOT NULL AS hasPhone, email IS NOT NULL AS hasEmail
     FROM estimates INDEXED BY unansweredEstimates CROSS JOIN clients ON clients.id = clientId
     WHERE status = 'sent' AND sentAt >= ? AND coalesce(followedUpAt, sentAt) < ? AND NOT isArchived
     ORDER BY sentAt`,
    [-MAX_FOLLOW_UP_AGE_DAYS, 1 - FOLLOW_UP_DELAY_DAYS].map((dayOffset) =>
      toInstant(addDays(today, dayOffset)),
    ),
  );
