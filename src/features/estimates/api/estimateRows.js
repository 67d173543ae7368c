import { AppError, requireRecord } from "../../../helpers/errors.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireClient } from "../../clients/api/clientRows.js";
import { insertInvoice, linkInvoiceJob } from "../../invoices/api/invoiceRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { computePortionCents, computeTotals } from "../../pricing/lib/computeTotals.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import {
  assertEstimateStatus,
  assertSameClient,
  canScheduleJob,
  formatEstimateNumber,
} from "../lib/estimateRules.js";
import { estimateSchema, getInvoicedValues } from "../lib/estimateSchema.js";

/** The row with `lines`, `parties` (null until signed) and a summary of its invoice and job. */
export const readEstimate = async (executor, id) => {
  const row = await executor.getFirst(
    `SELECT estimates.*,
       invoices.id AS invoiceId, invoices.number AS invoiceNumber, invoices.status AS invoiceStatus,
       invoices.balanceCents AS invoiceBalanceCents,
       invoices.balanceWriteOffCents AS invoiceBalanceWriteOffCents,
       jobs.title AS jobTitle, jobs.startAt AS jobStartAt, jobs.status AS jobStatus,
       jobs.isInvoiced AS isJobInvoiced
     FROM estimates
     LEFT JOIN invoices ON invoices.estimateId = estimates.id
     LEFT JOIN jobs ON jobs.id = estimates.jobId
     WHERE estimates.id = ?`,
    [id],
  );
  if (!row) return null;
  const { linesJson, partiesJson, ...columns } = row;
  return { ...columns, lines: JSON.parse(linesJson), parties: JSON.parse(partiesJson) };
};

export const requireEstimate = async (executor, id) =>
  requireRecord(await readEstimate(executor, id), "estimate", id);

/** Validates `input`, and resolves to the editable columns and those derived from them. */
export const parseEstimateColumns = async (executor, input) => {
  const values = parseInput(estimateSchema, input);
  await requireClient(executor, values.clientId);
  if (values.jobId) assertSameClient(await requireJob(executor, values.jobId), values.clientId);
  const { lines, ...columns } = values;
  const totals = computeTotals(values);
  return {
    ...columns,
    ...totals,
    depositCents: computePortionCents(totals.totalCents, values.depositType, values.depositValue),
    linesJson: JSON.stringify(lines),
  };
};

/** Inserts a draft with the next number and returns its id. `taxPct` defaults to the profile's. */
export const insertEstimate = async ({ clock, crypto }, transaction, input) => {
  const { defaultTaxPct, nextEstimateNo } = await readProfile(transaction);
  const columns = await parseEstimateColumns(transaction, { taxPct: defaultTaxPct, ...input });
  const id = crypto.createId();
  const number = formatEstimateNumber(nextEstimateNo);
  await transaction.insertRow("estimates", {
    id,
    ...columns,
    number,
    searchText: buildSearchText(number),
    createdAt: clock.getNow(),
  });
  await updateProfileRow(transaction, { nextEstimateNo: nextEstimateNo + 1 });
  return id;
};

/** Inserts the estimate's draft invoice, marks the estimate converted, and returns the invoice id. */
export const insertEstimateInvoice = async (services, transaction, estimate, { isExtras } = {}) => {
  const values = { ...getInvoicedValues(estimate), estimateId: estimate.id, isExtras };
  const invoiceId = await insertInvoice(services, transaction, values);
  // With a deposit, this update also moves the due date past the job, through a trigger.
  await transaction.updateRow("estimates", estimate.id, { status: "converted" });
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
};
