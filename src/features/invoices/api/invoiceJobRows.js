import { AppError, requireRecord } from "../../../helpers/errors.js";
import { sumLineCentsByJob } from "../lib/jobLines.js";

/** The FROM and WHERE clauses of the invoice that bills `jobs.id`. There is at most one. */
export const BILLING_INVOICE_SQL = `
  FROM invoiceJobs JOIN invoices ON invoices.id = invoiceJobs.invoiceId
  WHERE invoiceJobs.jobId = jobs.id AND invoices.status != 'void' AND NOT invoices.isExtras`;

const listJobIds = (invoice) => (invoice ? [...sumLineCentsByJob(invoice).keys()] : []);

const serializeJobLinks = (invoice) =>
  JSON.stringify([invoice.status === "void", [...sumLineCentsByJob(invoice)]]);

/** The jobs of `jobIds`, each with the `invoiceId` that bills it, in one statement. */
export const requireJobs = async (executor, jobIds) => {
  const jobs = await executor.getAll(
    `SELECT *, (SELECT invoices.id ${BILLING_INVOICE_SQL}) AS invoiceId
     FROM jobs WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(jobIds)],
  );
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  return jobIds.map((jobId) => requireRecord(jobsById.get(jobId), "job", jobId));
};

const assertJobBillable = (job, invoice) => {
  if (job.clientId !== invoice.clientId) {
    const message = `Job "${job.id}" has clientId "${job.clientId}", not "${invoice.clientId}"`;
    throw new AppError("CLIENT_MISMATCH", message, {
      userMessage: `"${job.title}" is another client's job.`,
    });
  }
  if (job.invoiceId && !invoice.isExtras) {
    const message = `Job "${job.id}" is already billed by invoice "${job.invoiceId}"`;
    throw new AppError("JOB_ALREADY_INVOICED", message, {
      userMessage: `"${job.title}" is already on an invoice.`,
      details: { invoiceId: job.invoiceId },
    });
  }
};

/** Rejects a job that `invoice` adds if it is missing, another client's, or already billed. */
export const assertAddedJobsBillable = async (transaction, previousInvoice, invoice) => {
  const previousJobIds = new Set(listJobIds(previousInvoice));
  const addedJobIds = listJobIds(invoice).filter((jobId) => !previousJobIds.has(jobId));
  if (addedJobIds.length === 0) return;
  for (const job of await requireJobs(transaction, addedJobIds)) assertJobBillable(job, invoice);
};

/** Recomputes jobs.isInvoiced for every job of the given invoices. */
export const refreshInvoicedFlags = (transaction, ...invoices) =>
  transaction.run(
    `UPDATE jobs SET isInvoiced = NOT isInvoiced
     WHERE id IN (SELECT value FROM json_each(?))
       AND isInvoiced != EXISTS (SELECT 1 ${BILLING_INVOICE_SQL})`,
    [JSON.stringify(invoices.flatMap(listJobIds))],
  );

export const writeInvoiceJobs = async (transaction, previousInvoice, invoice) => {
  if ([previousInvoice, invoice].flatMap(listJobIds).length === 0) return;
  if (previousInvoice) {
    if (serializeJobLinks(previousInvoice) === serializeJobLinks(invoice)) return;
    await transaction.run("DELETE FROM invoiceJobs WHERE invoiceId = ?", [invoice.id]);
  }
  // The join gives NULL for a line whose job has been deleted.
  await transaction.run(
    `INSERT INTO invoiceJobs (invoiceId, jobId, amountCents)
     SELECT ?, jobs.id, shares.value FROM json_each(?) AS shares
     LEFT JOIN jobs ON jobs.id = shares.key`,
    [invoice.id, JSON.stringify(Object.fromEntries(sumLineCentsByJob(invoice)))],
  );
  await refreshInvoicedFlags(transaction, previousInvoice, invoice);
};
