import { AppError } from "../../../helpers/errors.js";
import { runEstimateTransaction } from "../../estimates/api/estimateRows.js";
import { assertEstimateStatus } from "../../estimates/lib/estimateRules.js";
import { insertPayment } from "../../invoices/api/paymentRows.js";
import { insertEstimateInvoice, linkEstimateJob } from "./estimateBillingRows.js";

const MAX_LINKABLE_ESTIMATE_COUNT = 3;

/**
 * The signed estimates of the job's client that have no job and are still unpaid, newest first.
 * A job that is cancelled, billed, or has its own signed estimate has none.
 */
const readLinkableEstimates = (executor, jobId) =>
  executor.getAll(
    `SELECT estimates.id, estimates.number, estimates.totalCents
     FROM jobs CROSS JOIN estimates INDEXED BY estimatesByClient USING (clientId)
     LEFT JOIN invoices ON invoices.estimateId = estimates.id
     WHERE jobs.id = ? AND jobs.status != 'cancelled' AND NOT isInvoiced AND NOT isInvoiceSkipped
       AND NOT EXISTS (SELECT 1 FROM estimates WHERE jobId = jobs.id AND +status = 'accepted')
       AND estimates.jobId IS NULL
       AND (estimates.status = 'accepted' OR invoices.balanceCents > 0)
     ORDER BY estimates.createdAt DESC LIMIT ${MAX_LINKABLE_ESTIMATE_COUNT}`,
    [jobId],
  );

// Where a method takes `options`, it is `{ isExtras }`: without it, a job that another invoice
// already bills is rejected.
const estimateBillingApi = {
  listLinkableEstimates: ({ database }, jobId) => readLinkableEstimates(database, jobId),

  /** Links a signed estimate, and its invoice, to a job that was not scheduled from it. */
  linkJob: ({ database }, id, jobId) =>
    database.runTransaction((transaction) => linkEstimateJob(transaction, id, jobId)),

  /** Resolves to the id of the draft invoice. A repeated call resolves to the same invoice. */
  convertEstimate: (services, id, options) =>
    runEstimateTransaction(services, id, (transaction, estimate) => {
      if (estimate.invoiceId) return estimate.invoiceId;
      assertEstimateStatus(estimate, ["accepted"]);
      return insertEstimateInvoice(services, transaction, estimate, options);
    }),

  /** Converts, issues and records `payment` in one transaction. Resolves to the invoice's id. */
  recordDeposit: (services, id, payment, options) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      assertEstimateStatus(estimate, ["accepted"]);
      if (estimate.depositCents === 0) {
        throw new AppError("NO_DEPOSIT", "depositCents (0) must be positive", {
          userMessage: "This estimate has no deposit. Convert it, then record a payment.",
        });
      }
      const invoiceId = await insertEstimateInvoice(services, transaction, estimate, options);
      await insertPayment(services, transaction, invoiceId, payment);
      return invoiceId;
    }),

  /**
   * Voiding an invoice does not undo the signature, so a new draft can take over the link.
   * Resolves to the id of the estimate's invoice, which changes only if it was void.
   */
  replaceVoidInvoice: (services, id, options) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      assertEstimateStatus(estimate, ["converted"]);
      if (estimate.invoiceStatus !== "void") return estimate.invoiceId;
      return insertEstimateInvoice(services, transaction, estimate, options);
    }),
};

export default estimateBillingApi;
