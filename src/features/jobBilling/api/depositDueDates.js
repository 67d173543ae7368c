import { addDays, toLocalDate } from "../../../helpers/dates.js";
import { requireInvoice, writeInvoice } from "../../invoices/api/invoiceStore.js";
import { updateJobRow } from "../../jobs/api/jobRows.js";

/**
 * Keeps each unpaid invoice of a deposit due after its job: the default due days, and at least one
 * day, after the job ends. It never makes a due date earlier. `estimateId` limits it to one estimate.
 */
export const postponeDepositDueDates = async (transaction, jobId, estimateId) => {
  const deposits = await transaction.getAll(
    `SELECT invoices.id, dueDate, endAt, defaultDueDays
     FROM jobs CROSS JOIN estimates ON estimates.jobId = jobs.id
       CROSS JOIN invoices ON estimateId = estimates.id CROSS JOIN businessProfile
     WHERE jobs.id = ? AND estimates.id = coalesce(?, estimates.id) AND depositCents > 0
       AND invoices.status NOT IN ('paid', 'void')`,
    [jobId, estimateId],
  );
  for (const deposit of deposits) {
    const dueDate = addDays(toLocalDate(deposit.endAt), Math.max(deposit.defaultDueDays, 1));
    if (dueDate <= deposit.dueDate) continue;
    const invoice = await requireInvoice(transaction, deposit.id);
    await writeInvoice(transaction, invoice, { ...invoice, dueDate, hasCustomDueDate: true });
  }
};

/** updateJobRow, plus its effect on the job's invoices. Use it whenever `values` can move the job. */
export const updateJobAndDueDates = async (services, transaction, jobId, values) => {
  const previousJob = await updateJobRow(services, transaction, jobId, values);
  if (values.endAt && toLocalDate(values.endAt) > toLocalDate(previousJob.endAt)) {
    await postponeDepositDueDates(transaction, jobId);
  }
};
