import { toInstant, toLocalDate } from "../../../helpers/dates.js";

/**
 * SQL for the jobs before and after `now`. A job of an earlier day counts as done unless it was
 * cancelled, because many are never marked complete. `ownerSql` is a condition on `history`.
 */
const createJobHistorySql = (now) => {
  const todayStartAt = toInstant(toLocalDate(now));
  const isPastSql = `(status = 'completed' OR (status != 'cancelled' AND startAt < ${todayStartAt}))`;
  const isUpcomingSql = `status IN ('scheduled', 'in_progress') AND startAt >= ${todayStartAt}`;
  return {
    isPastSql,
    selectLastJobs: (column, ownerSql, limit = 1) =>
      `SELECT ${column} FROM jobs AS history WHERE ${ownerSql} AND ${isPastSql}
       ORDER BY startAt DESC LIMIT ${limit}`,
    selectNextJob: (column, ownerSql) =>
      `SELECT ${column} FROM jobs AS history WHERE ${ownerSql} AND ${isUpcomingSql}
       ORDER BY startAt LIMIT 1`,
  };
};

export default createJobHistorySql;
