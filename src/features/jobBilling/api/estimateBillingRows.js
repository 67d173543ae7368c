import { AppError } from "../../../helpers/errors.js";
import { requireEstimate } from "../../estimates/api/estimateRows.js";
import {
  assertEstimateStatus,
  assertSameClient,
  canScheduleJob,
} from "../../estimates/lib/estimateRules.js";
import { getInvoicedValues } from "../../estimates/lib/estimateSchema.js";
import { insertInvoice, linkInvoiceJob } from "../../invoices/api/invoiceRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { postponeDepositDueDates } from "./depositDueDates.js";

/**
 * Inserts the estimate's draft invoice, which takes over the link of a void one, and marks the
 * estimate converted. Resolves to the invoice's id.
 */
export const insertEstimateInvoice = async (services, transaction, estimate, { isExtras } = {}) => {
  if (estimate.invoiceStatus === "void") {
    await transaction.updateRow("invoices", estimate.invoiceId, { estimateId: null });
  }
  const values = { ...getInvoicedValues(estimate), estimateId: estimate.id, isExtras };
  const invoiceId = await insertInvoice(services, transaction, values);
  await transaction.updateRow("estimates", estimate.id, { status: "converted" });
  await postponeDepositDueDates(transaction, estimate.jobId, estimate.id);
  return invoiceId;
};

/** Links a signed estimate, and its invoice, to the job that was scheduled from it. */
export const linkEstimateJob = async (transaction, estimateId, jobId) => {
  const estimate = await requireEstimate(transaction, estimateId);
  assertEstimateStatus(estimate, ["accepted", "converted"]);
  if (!canScheduleJob(estimate)) {
    throw new AppError("ESTIMATE_HAS_JOB", `Estimate already has jobId (${estimate.jobId})`, {
      userMessage: "This estimate's job is already scheduled.",
    });
  }
  assertSameClient(await requireJob(transaction, jobId), estimate.clientId);
  if (estimate.invoiceId && estimate.invoiceStatus !== "void") {
    await linkInvoiceJob(transaction, estimate.invoiceId, jobId);
  }
  await transaction.updateRow("estimates", estimateId, { jobId });
  await postponeDepositDueDates(transaction, jobId, estimateId);
};
