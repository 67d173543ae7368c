import { toInstant, toLocalDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { buildLiveInvoiceIdSql } from "../../invoices/api/invoiceJobRows.js";
import { voidInvoiceRow } from "../../invoices/api/invoiceRows.js";
import { applyJobTransition, writeCancellationFee } from "../../jobs/api/jobStatusRows.js";
import { listBillableWork } from "../lib/billableWork.js";
import { cancellationSchema } from "../lib/billingSchemas.js";
import { requireBillableJobs } from "./billableWorkRows.js";
import { restoreJobAndInvoice } from "./depositDueDates.js";
import replaceBilledWork from "./replaceBilledWork.js";

const cancelledJobApi = {
  /**
   * Cancels the job, unless it is cancelled, and sets its fee: `input.feeCents`, where 0 is none. On an
   * invoice, the fee replaces the job's base charge, as replaceBilledWork describes.
   */
  chargeFee: (services, jobId, input) =>
    services.database.runTransaction(async (transaction) => {
      const feeCents = parseInput(cancellationSchema, input).feeCents || null;
      await applyJobTransition(services, transaction, jobId, "cancel");
      const [job] = await requireBillableJobs(transaction, [jobId]);
      if (feeCents === job.cancellationFeeCents) return;
      await writeCancellationFee(transaction, job, feeCents);
      if (!feeCents) return;
      const [feeItem] = listBillableWork({ ...job, cancellationFeeCents: feeCents });
      const replacedEstimates = job.estimates.filter(({ isChangeOrder }) => !isChangeOrder);
      await replaceBilledWork(services, transaction, feeItem, replacedEstimates);
    }),

  /** jobApi.restoreJob, plus its effect on the job's invoice. */
  restoreJob: (services, jobId) =>
    services.database.runTransaction((transaction) =>
      restoreJobAndInvoice(services, transaction, jobId),
    ),

  /**
   * The invoices of jobs cancelled without a fee that hold a payment or bill a signed estimate. A settled one is
   * listed only while it holds money for a job that was still ahead.
   */
  listInvoices: ({ database, clock }) =>
    database.getAll(
      `SELECT invoices.id, number, paidCents, balanceCents, jobId, title AS jobTitle
       FROM jobs INDEXED BY cancelledInvoicedJobs
         CROSS JOIN invoices ON invoices.id = ${buildLiveInvoiceIdSql("jobs.id")}
       WHERE jobs.status = 'cancelled' AND isInvoiced = 1 AND +jobId = jobs.id
         AND cancellationFeeCents IS NULL
         AND (paidCents > 0 OR EXISTS (
           SELECT 1 FROM estimates WHERE jobId = jobs.id AND isInvoiced AND NOT isChangeOrder))
         AND (balanceCents > 0 OR (paidCents > 0 AND writeOffCents = 0 AND endAt > ?))`,
      [toInstant(toLocalDate(clock.getNow()))],
    ),

  /** Voids an issued invoice. What was paid on it becomes the client's credit. */
  voidToCredit: (services, invoiceId) =>
    services.database.runTransaction((transaction) =>
      voidInvoiceRow(services, transaction, invoiceId),
    ),
};

export default cancelledJobApi;
