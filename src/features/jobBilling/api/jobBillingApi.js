import { z } from "zod";
import { AppError, requireRecord } from "../../../helpers/errors.js";
import { MAX_DOCUMENT_LINE_COUNT } from "../../../helpers/limits.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireEstimate } from "../../estimates/api/estimateRows.js";
import { UNINVOICED_SQL } from "../../jobs/api/jobQueries.js";
import { MAX_LINE_COUNT_MESSAGE } from "../../pricing/lib/pricingSchema.js";
import { buildJobLine } from "../../invoices/lib/jobLines.js";
import { BILLING_INVOICE_SQL, requireJobs } from "../../invoices/api/invoiceJobRows.js";
import { deleteDraftRow, insertInvoice } from "../../invoices/api/invoiceRows.js";
import { insertEstimateInvoice } from "./estimateBillingRows.js";

const BILLABLE_JOBS_SQL = `FROM jobs WHERE clientId = ? AND ${UNINVOICED_SQL}`;

const jobIdsSchema = z
  .array(z.string())
  .min(1, "Pick at least one visit.")
  .max(MAX_DOCUMENT_LINE_COUNT, MAX_LINE_COUNT_MESSAGE)
  .transform((jobIds) => [...new Set(jobIds)]);

// The unary plus keeps SQLite on the index of estimates by job.
const ACCEPTED_ESTIMATE_SQL = `(SELECT id FROM estimates
  WHERE jobId = jobs.id AND +status = 'accepted' ORDER BY signedAt DESC) AS acceptedEstimateId`;

const readJobBilling = (executor, jobId) =>
  executor.getFirst(
    `SELECT id, clientId, title, startAt, priceCents,
       (SELECT invoices.id ${BILLING_INVOICE_SQL}) AS invoiceId,
       (SELECT taxPct ${BILLING_INVOICE_SQL}) AS invoiceTaxPct,
       (SELECT estimateId FROM invoices
        WHERE jobId = jobs.id AND status = 'void' AND NOT isExtras AND +estimateId IS NOT NULL)
         AS voidedEstimateId,
       ${ACCEPTED_ESTIMATE_SQL}
     FROM jobs WHERE id = ?`,
    [jobId],
  );

const assertJobCompleted = ({ id, status, title }) => {
  if (status === "completed") return;
  throw new AppError("JOB_NOT_COMPLETED", `Job "${id}" has status "${status}", not "completed"`, {
    userMessage: `"${title}" isn't completed yet.`,
  });
};

const jobBillingApi = {
  /**
   * The job's billing columns, with its `invoiceId` and `invoiceTaxPct`, its `acceptedEstimateId`,
   * and the `voidedEstimateId` of a converted estimate whose invoice is void. Each can be null.
   */
  getJobBilling: ({ database }, jobId) => readJobBilling(database, jobId),

  /**
   * Resolves to the id of the job's invoice. If it had none, that is a new draft of its signed
   * estimate, or else at its price. Resolves to null when there is no price to bill.
   */
  findOrCreateJobInvoice: (services, jobId) =>
    services.database.runTransaction(async (transaction) => {
      const job = requireRecord(await readJobBilling(transaction, jobId), "job", jobId);
      if (job.invoiceId) return job.invoiceId;
      const estimateId = job.acceptedEstimateId ?? job.voidedEstimateId;
      if (estimateId) {
        const estimate = await requireEstimate(transaction, estimateId);
        return insertEstimateInvoice(services, transaction, estimate);
      }
      if (!job.priceCents) return null;
      const values = { clientId: job.clientId, jobId, lines: [buildJobLine(job)] };
      return insertInvoice(services, transaction, values);
    }),

  /** Deletes a draft, and returns its estimate to accepted. */
  deleteInvoice: ({ database }, invoiceId) =>
    database.runTransaction(async (transaction) => {
      const { estimateId } = await deleteDraftRow(transaction, invoiceId);
      if (estimateId) await transaction.updateRow("estimates", estimateId, { status: "accepted" });
    }),

  countBillableJobs: ({ database }, clientId) =>
    database.getValue(`SELECT count(*) ${BILLABLE_JOBS_SQL}`, [clientId]),

  /** The client's completed, uninvoiced jobs, newest first, and at most as many as fit an invoice. */
  listBillableJobs: ({ database }, clientId) =>
    database.getAll(
      `SELECT id, title, address, startAt, priceCents, ${ACCEPTED_ESTIMATE_SQL}
       ${BILLABLE_JOBS_SQL} ORDER BY startAt DESC LIMIT ${MAX_DOCUMENT_LINE_COUNT}`,
      [clientId],
    ),

  /** Creates a draft with one dated line for each of one client's completed jobs. */
  createInvoiceForJobs: (services, jobIds) =>
    services.database.runTransaction(async (transaction) => {
      const jobs = await requireJobs(transaction, parseInput(jobIdsSchema, jobIds));
      jobs.forEach(assertJobCompleted);
      const hasAddress = new Set(jobs.map((job) => job.address)).size > 1;
      const lines = jobs
        .sort((first, second) => first.startAt - second.startAt)
        .map((job) => ({ ...buildJobLine(job, { hasAddress }), jobId: job.id }));
      return insertInvoice(services, transaction, { clientId: jobs[0].clientId, lines });
    }),
};

export default jobBillingApi;
