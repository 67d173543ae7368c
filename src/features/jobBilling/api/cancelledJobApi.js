import { toInstant, toLocalDate } from "../../../helpers/dates.js";
import { buildLiveInvoiceIdSql } from "../../invoices/api/invoiceJobRows.js";
import { voidInvoiceRow } from "../../invoices/api/invoiceRows.js";

const cancelledJobApi = {
  /**
   * The invoices of cancelled jobs that hold a payment or bill a signed estimate. A settled one is
   * listed only while it holds money for a job that was still ahead.
   */
  listInvoices: ({ database, clock }) =>
    database.getAll(
      `SELECT invoices.id, number, paidCents, balanceCents, jobId, title AS jobTitle
       FROM jobs INDEXED BY cancelledInvoicedJobs
         CROSS JOIN invoices ON invoices.id = ${buildLiveInvoiceIdSql("jobs.id")}
       WHERE jobs.status = 'cancelled' AND isInvoiced = 1 AND +jobId = jobs.id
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
