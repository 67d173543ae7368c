import { AppError } from "../../../helpers/errors.js";
import { requireEstimate } from "../../estimates/api/estimateRows.js";
import {
  AGREED_STATUSES,
  assertEstimateStatus,
  assertSameClient,
} from "../../estimates/lib/estimateRules.js";
import { requireInvoice, writeInvoice } from "../../invoices/api/invoiceStore.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { copyEstimatePhotos } from "../../photos/api/photoRows.js";
import { postponeDepositDueDates, reinstateJobInvoice } from "./depositDueDates.js";

// The unary plus keeps SQLite off the index of estimates by status.
const IS_AGREED_SQL = "+estimates.status IN ('accepted', 'converted')";

const IS_PRICE_AGREED_SQL = `(jobs.isInvoiced OR EXISTS (
  SELECT 1 FROM estimates WHERE jobId = jobs.id AND NOT isChangeOrder AND ${IS_AGREED_SQL}))`;

/**
 * The signed estimates with no job that could be the work of one of `jobIds`, newest first, each
 * with those `jobs`. A job that is cancelled, signed for or invoiced has none.
 */
export const readLinkableEstimates = async (executor, jobIds) => {
  const rows = await executor.getAll(
    `SELECT estimates.id, number, totalCents, signedAt, linesJson,
       json_group_array(json_object('id', jobs.id, 'title', title, 'startAt', startAt)) AS jobsJson
     FROM json_each(?) CROSS JOIN jobs ON jobs.id = value
       CROSS JOIN estimates INDEXED BY estimatesWithoutJob USING (clientId)
     WHERE jobs.status != 'cancelled' AND NOT ${IS_PRICE_AGREED_SQL}
       AND estimates.jobId IS NULL AND ${IS_AGREED_SQL}
       AND NOT EXISTS (SELECT 1 FROM estimateJobExclusions AS exclusion
         WHERE estimateId = estimates.id AND (exclusion.jobId = jobs.id OR exclusion.jobId IS NULL))
     GROUP BY estimates.id ORDER BY estimates.createdAt DESC`,
    [JSON.stringify(jobIds)],
  );
  return rows.map(({ jobsJson, linesJson, ...estimate }) => ({
    ...estimate,
    lines: JSON.parse(linesJson),
    jobs: JSON.parse(jobsJson),
  }));
};

/** Rejects a job whose base charge is already signed or invoiced. */
export const assertPriceNotAgreed = async (executor, job) => {
  if (!(await executor.getValue(`SELECT ${IS_PRICE_AGREED_SQL} FROM jobs WHERE id = ?`, [job.id])))
    return;
  throw new AppError("JOB_ALREADY_INVOICED", `Job "${job.id}" already has an agreed base charge`, {
    userMessage: job.isInvoiced
      ? `"${job.title}" is already on an invoice.`
      : `"${job.title}" already has a signed estimate.`,
  });
};

const moveInvoiceLines = async (transaction, estimate, jobId) => {
  const invoice = await requireInvoice(transaction, estimate.invoiceId);
  const lines = invoice.lines.map((line) =>
    line.source?.estimateId === estimate.id ? { ...line, source: { ...line.source, jobId } } : line,
  );
  const hasOtherJobs = lines.some(({ source }) => source?.isBaseCharge && source.jobId !== jobId);
  await writeInvoice(transaction, invoice, {
    ...invoice,
    lines,
    jobId: hasOtherJobs ? invoice.jobId : jobId,
  });
};

/**
 * Links a signed estimate to a job, with its invoice lines, photos and unsigned revisions. One that
 * leaves a cancelled job takes that job's other estimates along.
 */
export const linkEstimateJob = async (services, transaction, estimateId, jobId) => {
  const estimate = await requireEstimate(transaction, estimateId);
  assertEstimateStatus(estimate, AGREED_STATUSES);
  if (estimate.jobId && estimate.jobStatus !== "cancelled") {
    throw new AppError("ESTIMATE_HAS_JOB", `Estimate already has jobId (${estimate.jobId})`, {
      userMessage: "This estimate's job is already scheduled.",
    });
  }
  const job = await requireJob(transaction, jobId);
  assertSameClient(job, estimate.clientId);
  await assertPriceNotAgreed(transaction, job);
  if (job.cancellationFeeCents) {
    const message = `Job "${jobId}" has cancellationFeeCents (${job.cancellationFeeCents})`;
    throw new AppError("INVALID_STATUS", message, {
      userMessage: "That job is cancelled with a fee. Restore it first.",
    });
  }

  const movedRows = await transaction.getAll(
    "SELECT id FROM estimates WHERE id = ? OR revisedEstimateId = ? OR jobId = ?",
    [estimateId, estimateId, estimate.jobId],
  );
  for (const { id } of movedRows) {
    await transaction.updateRow("estimates", id, { jobId });
    const movedEstimate = await requireEstimate(transaction, id);
    if (!AGREED_STATUSES.includes(movedEstimate.status)) continue;
    if (movedEstimate.invoiceId) await moveInvoiceLines(transaction, movedEstimate, jobId);
    await copyEstimatePhotos(services, transaction, id, { jobId });
  }
  // A link to past work books nothing, so its write-off is a bad debt and stays.
  const isRebooked =
    estimate.jobStatus === "cancelled" ||
    (job.status !== "completed" && job.endAt > services.clock.getNow());
  if (isRebooked) await reinstateJobInvoice(services, transaction, jobId);
  else await postponeDepositDueDates(transaction, { jobId });
};
