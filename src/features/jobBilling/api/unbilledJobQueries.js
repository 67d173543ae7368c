import { getDayBounds, getYearRange, toInstant } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { PAGE_SQL } from "../../../helpers/searchText.js";
import { ENTRY_MINUTES_SQL } from "../../jobs/api/timerRows.js";
import { getWorkPriceCents, isSignedWork, listUnbilledWork } from "../lib/billableWork.js";
import { IS_TIME_INVOICED_SQL, readBillableJobs } from "./billableWorkRows.js";

/** The condition of the partial indexes uninvoicedJobs and uninvoicedJobsByClient. */
const UNINVOICED_SQL = "status = 'completed' AND isInvoiced = 0 AND isInvoiceSkipped = 0";

// A job is finished once it is completed, or cancelled with a fee. These are the finished jobs with
// unbilled work other than a flat price. `isIndexed` is true for those that UNINVOICED_SQL has too.
const ITEMIZED_JOBS_SQL = `
  SELECT id, clientId, startAt, priceCents, ${UNINVOICED_SQL} AS isIndexed FROM (
    SELECT jobId FROM estimates INDEXED BY unbilledEstimates CROSS JOIN jobs ON jobs.id = jobId
    WHERE estimates.status IN ('accepted', 'converted') AND estimates.isInvoiced = 0
      AND (isChangeOrder OR NOT jobs.isInvoiced)
    UNION
    SELECT jobId FROM expenses INDEXED BY unbilledExpenses
    WHERE markupPct IS NOT NULL AND isInvoiced = 0
    UNION
    SELECT id FROM jobs INDEXED BY unbilledFees
    WHERE cancellationFeeCents IS NOT NULL AND isInvoiced = 0
    UNION
    SELECT id FROM jobs INDEXED BY unbilledHourlyJobs
    WHERE status = 'completed' AND isInvoiceSkipped = 0
      AND hourlyRateCents IS NOT NULL AND (isInvoiced = 0 OR hasUnbilledTime = 1)
      AND (isInvoiced = 0 OR ${IS_TIME_INVOICED_SQL} AND EXISTS (
        SELECT 1 FROM timeEntries
        WHERE jobId = jobs.id AND NOT timeEntries.isInvoiced AND ${ENTRY_MINUTES_SQL} > 0))
  ) CROSS JOIN jobs ON id = jobId
  WHERE (status = 'completed' OR cancellationFeeCents IS NOT NULL) AND NOT isInvoiceSkipped`;

const UNBILLED_JOBS_SQL = `(
  SELECT id, clientId, startAt FROM jobs WHERE ${UNINVOICED_SQL}
  UNION ALL
  SELECT id, clientId, startAt FROM (${ITEMIZED_JOBS_SQL}) WHERE NOT isIndexed)`;

const IN_YEAR_SQL = "startAt >= ? AND startAt < ?";

// The parameters of IN_YEAR_SQL. Without a `year`, it is true for every job.
const getYearBounds = (year) => {
  if (!year) return [Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];
  const [fromDate, toDate] = getYearRange(year);
  return [toInstant(fromDate), getDayBounds(toDate)[1]];
};

// `unbilledCents` is null for a job with nothing but a missing price.
const readUnbilledJobs = async (executor, rows) => {
  const jobs = await readBillableJobs(
    executor,
    rows.map(({ id }) => id),
  );
  return jobs.map((job) => {
    const { estimates, timeEntries, expenses, defaultPricing, ...columns } = job;
    const items = listUnbilledWork(job);
    const estimateNumbers = items.filter(isSignedWork).map(({ number }) => number);
    const isUnpriced = job.priceCents === null && items.every(({ type }) => type === "price");
    return {
      ...columns,
      estimateNumbers,
      unbilledCents: isUnpriced ? null : sumBy(items, getWorkPriceCents),
    };
  });
};

/** A page of the finished jobs that have unbilled work, latest first. Its filters are optional. */
export const readUnbilledJobPage = async (executor, { clientId, year, limit, offset = 0 }) =>
  readUnbilledJobs(
    executor,
    await executor.getAll(
      `SELECT id, startAt FROM ${UNBILLED_JOBS_SQL} WHERE ${IN_YEAR_SQL}
       ${clientId ? "AND clientId = ?" : ""} ORDER BY startAt DESC ${PAGE_SQL}`,
      [...getYearBounds(year), ...(clientId ? [clientId] : []), limit, offset],
    ),
  );

/** Resolves to `{ [clientId]: count }`, without the clients that have no such job. */
export const countUnbilledJobsByClient = async (executor, clientIds) => {
  // Some SQLite versions find no plan for INDEXED BY under an empty IN list.
  if (clientIds.length === 0) return {};
  const rows = await executor.getAll(
    `SELECT clientId, count(*) AS jobCount FROM ${UNBILLED_JOBS_SQL}
     WHERE clientId IN (${clientIds.map(() => "?")}) GROUP BY clientId`,
    clientIds,
  );
  return Object.fromEntries(rows.map(({ clientId, jobCount }) => [clientId, jobCount]));
};

/** Resolves to `{ jobCount, totalCents }`. Jobs that bill only their price are summed in the index. */
export const readUnbilledSummary = async (executor, year) => {
  const bounds = getYearBounds(year);
  const [sums, itemizedRows] = await Promise.all([
    executor.getFirst(
      `SELECT count(*) AS jobCount, coalesce(sum(priceCents), 0) AS totalCents
       FROM jobs WHERE ${UNINVOICED_SQL} AND ${IN_YEAR_SQL}`,
      bounds,
    ),
    executor.getAll(`${ITEMIZED_JOBS_SQL} AND ${IN_YEAR_SQL}`, bounds),
  ]);
  const jobs = await readUnbilledJobs(executor, itemizedRows);
  const summedJobs = itemizedRows.filter(({ isIndexed }) => isIndexed);
  return {
    jobCount: sums.jobCount - summedJobs.length + jobs.length,
    totalCents:
      sums.totalCents -
      sumBy(summedJobs, (job) => job.priceCents ?? 0) +
      sumBy(jobs, (job) => job.unbilledCents),
  };
};
