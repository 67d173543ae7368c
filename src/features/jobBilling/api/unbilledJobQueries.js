import { sumBy } from "../../../helpers/numbers.js";
import { getWorkPriceCents, isSignedWork, listUnbilledWork } from "../lib/billableWork.js";
import { readBillableJobs } from "./billableWorkRows.js";

/** The condition of the partial indexes uninvoicedJobs and uninvoicedJobsByClient. */
export const UNINVOICED_SQL = "status = 'completed' AND isInvoiced = 0 AND isInvoiceSkipped = 0";

// Completed jobs with unbilled work other than their own price.
const ITEMIZED_JOBS_SQL = `
  SELECT DISTINCT jobs.id, jobs.clientId, startAt, jobs.isInvoiced
  FROM estimates INDEXED BY unbilledEstimates CROSS JOIN jobs ON jobs.id = jobId
  WHERE estimates.status IN ('accepted', 'converted') AND estimates.isInvoiced = 0
    AND jobs.status = 'completed' AND NOT isInvoiceSkipped
    AND (isChangeOrder OR NOT jobs.isInvoiced)`;

const UNBILLED_JOBS_SQL = `(
  SELECT id, clientId, startAt FROM jobs WHERE ${UNINVOICED_SQL}
  UNION ALL
  SELECT id, clientId, startAt FROM (${ITEMIZED_JOBS_SQL}) WHERE isInvoiced)`;

// `unbilledCents` is null for a job with nothing but a missing price.
const readUnbilledJobs = async (executor, rows) => {
  const jobs = await readBillableJobs(
    executor,
    rows.map(({ id }) => id),
  );
  return jobs.map((job) => {
    const { estimates, defaultPricing, ...columns } = job;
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

/** A page of the completed jobs that have unbilled work, latest first. `clientId` is optional. */
export const readUnbilledJobPage = async (executor, { clientId, limit, offset = 0 }) =>
  readUnbilledJobs(
    executor,
    await executor.getAll(
      `SELECT id, startAt FROM ${UNBILLED_JOBS_SQL} ${clientId ? "WHERE clientId = ?" : ""}
       ORDER BY startAt DESC LIMIT ? OFFSET ?`,
      [...(clientId ? [clientId] : []), limit, offset],
    ),
  );

/** Resolves to `{ [clientId]: count }`, without the clients that have no such job. */
export const countUnbilledJobsByClient = async (executor, clientIds) => {
  const rows = await executor.getAll(
    `SELECT clientId, count(*) AS jobCount FROM ${UNBILLED_JOBS_SQL}
     WHERE clientId IN (${clientIds.map(() => "?")}) GROUP BY clientId`,
    clientIds,
  );
  return Object.fromEntries(rows.map(({ clientId, jobCount }) => [clientId, jobCount]));
};

/** Resolves to `{ jobCount, totalCents }`. Jobs that bill only their price are summed in the index. */
export const readUnbilledSummary = async (executor) => {
  const [sums, itemizedRows] = await Promise.all([
    executor.getFirst(
      `SELECT count(*) AS jobCount, coalesce(sum(priceCents), 0) AS totalCents
       FROM jobs WHERE ${UNINVOICED_SQL}`,
    ),
    executor.getAll(ITEMIZED_JOBS_SQL),
  ]);
  const jobs = await readUnbilledJobs(executor, itemizedRows);
  const summedJobs = jobs.filter((job) => !job.isInvoiced);
  return {
    jobCount: sums.jobCount - summedJobs.length + jobs.length,
    totalCents:
      sums.totalCents -
      sumBy(summedJobs, (job) => job.priceCents ?? 0) +
      sumBy(jobs, (job) => job.unbilledCents),
  };
};
