import { addDays, toLocalDate } from "../../../helpers/dates.js";
import { buildLiveInvoiceIdSql } from "../../invoices/api/invoiceJobRows.js";
import { undoInvoiceWriteOff } from "../../invoices/api/invoiceRows.js";
import { requireInvoice, writeInvoice } from "../../invoices/api/invoiceStore.js";
import { requireJob, updateJobRow } from "../../jobs/api/jobRows.js";
import { applyJobTransition } from "../../jobs/api/jobStatusRows.js";
import readClientDefaults from "../../pricing/api/readClientDefaults.js";

/** The rest after a deposit is due `dueDays`, and at least one day, after the job ends. */
export const getDueDateAfterJob = ({ endAt }, dueDays) =>
  addDays(toLocalDate(endAt), Math.max(dueDays, 1));

/**
 * Keeps the unpaid invoices of deposits due after their job: those of `jobId`, or only `invoiceId`.
 * It never makes a due date earlier.
 */
export const postponeDepositDueDates = async (transaction, { jobId, invoiceId }) => {
  const deposits = await transaction.getAll(
    `SELECT invoiceId, jobs.clientId, endAt
     FROM billedSources JOIN estimates ON estimates.id = sourceId
       JOIN jobs ON jobs.id = estimates.jobId
     WHERE ${jobId ? "jobs.id" : "invoiceId"} = ? AND isLive AND depositCents > 0`,
    [jobId ?? invoiceId],
  );
  for (const deposit of deposits) {
    const { dueDays } = await readClientDefaults(transaction, deposit.clientId);
    const dueDate = getDueDateAfterJob(deposit, dueDays);
    const invoice = await requireInvoice(transaction, deposit.invoiceId);
    if (invoice.status === "paid" || dueDate <= invoice.dueDate) continue;
    await writeInvoice(transaction, invoice, { ...invoice, dueDate, hasCustomDueDate: true });
  }
};

/**
 * For a job that is booked again. Keeping its deposit wrote off the rest of its invoice, which is
 * now owed again, after the job. The write-off of an invoice of several jobs stays.
 */
export const reinstateJobInvoice = async (services, transaction, jobId) => {
  const invoiceId = await transaction.getValue(
    `SELECT id FROM invoices WHERE id = ${buildLiveInvoiceIdSql("?")} AND jobId = ?`,
    [jobId, jobId],
  );
  if (invoiceId) await undoInvoiceWriteOff(services, transaction, invoiceId);
  await postponeDepositDueDates(transaction, { jobId });
};

/** The transition "restore", plus its effect on the invoice of a job that was cancelled. */
export const restoreJobAndInvoice = async (services, transaction, jobId) => {
  const { status } = await requireJob(transaction, jobId);
  await applyJobTransition(services, transaction, jobId, "restore");
  if (status === "cancelled") await reinstateJobInvoice(services, transaction, jobId);
};

/** updateJobRow, plus its effect on the job's invoices. Use it whenever `values` can move the job. */
export const updateJobAndDueDates = async (services, transaction, jobId, values) => {
  const previousJob = await updateJobRow(services, transaction, jobId, values);
  if (values.endAt && toLocalDate(values.endAt) > toLocalDate(previousJob.endAt)) {
    await postponeDepositDueDates(transaction, { jobId });
  }
};
