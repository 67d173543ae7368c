import { getMonthKey, getYearRange } from "../../../helpers/dates.js";
import { PAGE_SQL } from "../../../helpers/searchText.js";

const ALL_DATES = ["0000-01-01", "9999-12-31"];
const DATE_RANGE_SQL = "dateRange (fromDate, toDate) AS (VALUES (?, ?))";
const IN_RANGE_SQL =
  "date BETWEEN (SELECT fromDate FROM dateRange) AND (SELECT toDate FROM dateRange)";

const getDateRange = (year) => (year ? getYearRange(year) : ALL_DATES);
const getMonth = ({ date }) => getMonthKey(date);

/**
 * The queries of a MonthlyList over `table`, which needs an index that starts with
 * (date, createdAt). `columnsSql` selects a row and `totalsSql` the aggregates of a period, both
 * from `sourceSql`. A `totalsSourceSql` replaces it for the aggregates, and can read the period from
 * the table `dateRange`.
 */
const createMonthlyQueries = ({
  table,
  sourceSql = table,
  totalsSourceSql = sourceSql,
  columnsSql,
  totalsSql,
}) => ({
  /** Newest first. Each row has the `monthTotals` of its whole month, not only of this page. */
  listRows: async ({ database }, { year, limit, offset = 0 }) => {
    const rows = await database.getAll(
      `SELECT ${columnsSql} FROM ${sourceSql} WHERE date BETWEEN ? AND ?
       ORDER BY date DESC, createdAt DESC ${PAGE_SQL}`,
      [...getDateRange(year), limit, offset],
    );
    if (rows.length === 0) return rows;
    const totals = await database.getAll(
      `WITH ${DATE_RANGE_SQL} SELECT substr(date, 1, 7) AS month, ${totalsSql}
       FROM ${totalsSourceSql} WHERE ${IN_RANGE_SQL} GROUP BY month`,
      [`${getMonth(rows.at(-1))}-01`, `${getMonth(rows[0])}-31`],
    );
    const totalsByMonth = new Map(totals.map((monthTotals) => [monthTotals.month, monthTotals]));
    return rows.map((row) => ({ ...row, monthTotals: totalsByMonth.get(getMonth(row)) }));
  },

  /** The rows linked to a job, oldest first. */
  listJobRows: ({ database }, jobId) =>
    database.getAll(
      `SELECT ${columnsSql} FROM ${sourceSql} WHERE jobId = ? ORDER BY date, createdAt`,
      [jobId],
    ),

  /** The totals of `year`, or of all years when it is null, and the `years` with a row, newest first. */
  getYearSummary: async ({ database }, year) => {
    // One index seek for each year, where SELECT DISTINCT would scan the index.
    const { yearsJson, ...totals } = await database.getFirst(
      `WITH RECURSIVE ${DATE_RANGE_SQL}, years (year) AS (
         SELECT substr(max(date), 1, 4) FROM ${table}
         UNION ALL
         SELECT (SELECT substr(max(date), 1, 4) FROM ${table} WHERE date < year)
         FROM years WHERE year IS NOT NULL
       )
       SELECT ${totalsSql},
         (SELECT json_group_array(year) FROM years WHERE year IS NOT NULL) AS yearsJson
       FROM ${totalsSourceSql} WHERE ${IN_RANGE_SQL}`,
      getDateRange(year),
    );
    return { ...totals, year, years: JSON.parse(yearsJson).map(Number) };
  },
});

export default createMonthlyQueries;
