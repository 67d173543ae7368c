import { AppError, requireRecord } from "../../../helpers/errors.js";
import { buildLiveInvoiceIdSql } from "../../invoices/api/invoiceJobRows.js";
import { insertInvoice } from "../../invoices/api/invoiceRows.js";
import { JOB_LOCATION_SQL } from "../../jobs/api/jobLocation.js";
import { ENTRY_MINUTES_SQL } from "../../jobs/api/timerRows.js";
import parseDocumentRow from "../../pricing/api/parseDocumentRow.js";
import { getDefaultPricing } from "../../pricing/lib/clientDefaults.js";
import { readProfile } from "../../profile/api/profileRows.js";
import {
  buildEstimateWork,
  getExtrasPricing,
  isSignedWork,
  listBillableWork,
} from "../lib/billableWork.js";
import { planInvoices } from "../lib/planInvoices.js";
import summarizeJobBilling from "../lib/summarizeJobBilling.js";
import { postponeDepositDueDates } from "./depositDueDates.js";
import { readLinkableEstimates } from "./estimateLinkRows.js";

/** True for a row of `jobs` whose base charge was billed as time. */
export const IS_TIME_INVOICED_SQL = `EXISTS (
  SELECT 1 FROM timeEntries WHERE jobId = jobs.id
    AND ${buildLiveInvoiceIdSql("timeEntries.id")} = ${buildLiveInvoiceIdSql("jobs.id")})`;

/**
 * The jobs of `jobIds` that exist, in that order, as listBillableWork takes them. `invoiceId` is the
 * invoice of the base charge.
 */
export const readBillableJobs = async (executor, jobIds) => {
  if (jobIds.length === 0) return [];
  const params = [JSON.stringify(jobIds)];
  const [profile, jobs, estimateRows, timeEntries, expenses] = await Promise.all([
    readProfile(executor),
    executor.getAll(
      `SELECT jobs.id, clientId, title, startAt, status, priceCents, isInvoiced, ${JOB_LOCATION_SQL},
         hourlyRateCents, cancellationFeeCents, ${IS_TIME_INVOICED_SQL} AS isTimeInvoiced,
         ${buildLiveInvoiceIdSql("jobs.id")} AS invoiceId, clients.name AS clientName, isTaxExempt
       FROM json_each(?) CROSS JOIN jobs ON jobs.id = value CROSS JOIN clients ON clients.id = clientId`,
      params,
    ),
    executor.getAll(
      `SELECT estimates.* FROM json_each(?) CROSS JOIN estimates ON jobId = value
       WHERE signedAt IS NOT NULL ORDER BY signedAt, estimates.rowid`,
      params,
    ),
    executor.getAll(
      `SELECT timeEntries.* FROM json_each(?) CROSS JOIN timeEntries ON jobId = value
       WHERE ${ENTRY_MINUTES_SQL} > 0`,
      params,
    ),
    executor.getAll(
      `SELECT expenses.id, jobId, amountCents, markupPct, description, isInvoiced
       FROM json_each(?) CROSS JOIN expenses ON jobId = value
       WHERE markupPct IS NOT NULL ORDER BY date, expenses.rowid`,
      params,
    ),
  ]);
  const selectJobRows = (rows, { id }) => rows.filter(({ jobId }) => jobId === id);
  return jobs.map(({ isTaxExempt, ...job }) => ({
    ...job,
    estimates: selectJobRows(estimateRows, job).map(parseDocumentRow),
    timeEntries: selectJobRows(timeEntries, job),
    expenses: selectJobRows(expenses, job),
    defaultPricing: getDefaultPricing(profile, { isTaxExempt }),
    isLaborTaxable: profile.isLaborTaxable,
  }));
};

export const requireBillableJobs = async (executor, jobIds) => {
  const jobs = await readBillableJobs(executor, jobIds);
  return jobIds.map((jobId, index) =>
    requireRecord(jobs[index]?.id === jobId && jobs[index], "job", jobId),
  );
};

/** The work item of a signed estimate, or undefined when its job's billable work does not have it. */
export const readEstimateWork = async (executor, estimate) => {
  if (!estimate.jobId) return buildEstimateWork(estimate);
  const [job] = await readBillableJobs(executor, [estimate.jobId]);
  return listBillableWork(job).find(({ source }) => source.estimateId === estimate.id);
};

/**
 * The job with its work `items` and the figures of summarizeJobBilling, or null. `isPriceAgreed` is
 * true once its base charge is signed or invoiced. `extrasPricing` is the pricing of added work.
 * `openInvoices` are its invoices, drafts included, on which something is unpaid.
 */
export const readJobBilling = async (executor, jobId) => {
  const [[job], invoiceRows] = await Promise.all([
    readBillableJobs(executor, [jobId]),
    executor.getAll(
      `SELECT invoices.* FROM invoiceJobs CROSS JOIN invoices ON invoices.id = invoiceId
       WHERE invoiceJobs.jobId = ? AND status != 'void'`,
      [jobId],
    ),
  ]);
  if (!job) return null;
  const invoices = invoiceRows.map(parseDocumentRow);
  const items = listBillableWork(job);
  const signedBaseCharge = items.find(({ type }) => type === "estimate");
  const baseInvoice = invoices.find(({ id }) => id === job.invoiceId);
  return {
    ...job,
    items,
    ...summarizeJobBilling(jobId, items, invoices),
    isPriceAgreed: job.isInvoiced || Boolean(signedBaseCharge),
    extrasPricing: getExtrasPricing(job, baseInvoice ?? signedBaseCharge?.pricing),
    openInvoices: invoices.filter(({ balanceCents }) => balanceCents > 0),
  };
};

// A job's own price could bill the same work as a signed estimate that has no job.
const assertNoLinkableEstimates = async (transaction, items) => {
  const jobIds = items
    .filter((item) => item.source.isBaseCharge && !isSignedWork(item))
    .map(({ source }) => source.jobId);
  const [estimate] = await readLinkableEstimates(transaction, jobIds);
  if (!estimate) return;
  const message = `Estimate "${estimate.id}" is neither linked to nor excluded from jobIds (${jobIds})`;
  throw new AppError("ESTIMATE_LINK_REQUIRED", message, {
    userMessage: `First say whether ${estimate.number} is for this work.`,
  });
};

/** Inserts a draft with `values`, one result of planInvoices, and resolves to its id. */
export const insertPlannedInvoice = async (services, transaction, clientId, values) => {
  const invoiceId = await insertInvoice(services, transaction, { ...values, clientId });
  await postponeDepositDueDates(transaction, { invoiceId });
  return invoiceId;
};

/**
 * Drafts the invoices for one client's unbilled work `items`, and resolves to their ids. There is
 * more than one only where sharing an invoice would change a signed total or pass a limit.
 */
export const insertWorkInvoices = async (services, transaction, clientId, items) => {
  await assertNoLinkableEstimates(transaction, items);
  const invoiceIds = [];
  for (const values of planInvoices(items)) {
    invoiceIds.push(await insertPlannedInvoice(services, transaction, clientId, values));
  }
  return invoiceIds;
};
