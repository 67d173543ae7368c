import { AppError } from "../../../helpers/errors.js";
import { requireEstimate } from "../../estimates/api/estimateRows.js";
import {
  assertEstimateStatus,
  computeEstimateTotals,
  getSelectionError,
  OPEN_STATUSES,
} from "../../estimates/lib/estimateRules.js";
import { copyEstimatePhotos } from "../../photos/api/photoRows.js";
import { readCurrentParties } from "../../pricing/api/parties.js";
import { selectOptions } from "../../pricing/lib/lineOptions.js";
import { buildEstimateWork, getWorkPriceCents } from "../lib/billableWork.js";
import { readEstimateWork, readJobBilling } from "./billableWorkRows.js";
import replaceBilledWork from "./replaceBilledWork.js";

/**
 * Resolves to `{ earlierTotalCents, replacedTotalCents }`: what is agreed before the unsigned
 * `estimate`, and the part of it that signing replaces. Both are null when nothing is agreed yet.
 */
export const readPriceChange = async (executor, { jobId, isChangeOrder, revisedEstimateId }) => {
  const job = jobId && (await readJobBilling(executor, jobId));
  if (job && (isChangeOrder || (job.isPriceAgreed && job.status !== "cancelled"))) {
    const revisedItem = job.items.find(({ source }) => source.estimateId === revisedEstimateId);
    return {
      earlierTotalCents: job.agreedCents,
      replacedTotalCents: isChangeOrder ? (revisedItem?.totalCents ?? 0) : job.baseChargeCents,
    };
  }
  const totalCents = await executor.getValue("SELECT totalCents FROM estimates WHERE id = ?", [
    revisedEstimateId,
  ]);
  return { earlierTotalCents: totalCents, replacedTotalCents: totalCents };
};

// A job has one base charge, so signing a new one supersedes its others too.
const supersedeEstimates = async (transaction, { id, jobId, isChangeOrder, revisedEstimateId }) => {
  const estimates = await transaction.getAll(
    `SELECT id, notes, subtotalCents, discountCents FROM estimates
     WHERE (id = ? OR (jobId = ? AND NOT isChangeOrder)) AND signedAt IS NOT NULL AND NOT isSuperseded
     ORDER BY signedAt DESC`,
    [revisedEstimateId, isChangeOrder ? null : jobId],
  );
  for (const estimate of estimates) {
    await transaction.updateRow("estimates", estimate.id, { isSuperseded: true });
    // Its other unsigned revisions now revise the estimate that is in force.
    await transaction.run(
      "UPDATE estimates SET revisedEstimateId = ? WHERE revisedEstimateId = ? AND id != ?",
      [id, estimate.id, id],
    );
    await transaction.run(
      `INSERT OR IGNORE INTO estimateJobExclusions
       SELECT ?, jobId FROM estimateJobExclusions WHERE estimateId = ?`,
      [id, estimate.id],
    );
  }
  return estimates;
};

// A one-off job that took its price from an estimate shows the price of that estimate's revision.
const updateScheduledPrice = async (transaction, estimate, [replacedEstimate]) => {
  if (!replacedEstimate || estimate.isChangeOrder) return;
  await transaction.run(
    "UPDATE jobs SET priceCents = ? WHERE id = ? AND priceCents = ? AND recurrenceId IS NULL",
    [getWorkPriceCents(estimate), estimate.jobId, getWorkPriceCents(replacedEstimate)],
  );
};

/** Accepts an estimate with the options at `selectedIndexes`, and stores what the client saw. */
export const signEstimateRow = async (
  services,
  transaction,
  id,
  { selectedIndexes, ...signatureColumns },
) => {
  const estimate = await requireEstimate(transaction, id);
  assertEstimateStatus(estimate, OPEN_STATUSES);
  const lines = selectOptions(estimate.lines, selectedIndexes);
  const userMessage = getSelectionError(lines);
  if (userMessage) {
    throw new AppError(
      "INVALID_SELECTION",
      `selectedIndexes (${selectedIndexes}) is incomplete or has several choices`,
      { userMessage },
    );
  }
  const priceChange = await readPriceChange(transaction, estimate);
  const { parties, logoFile } = await readCurrentParties(transaction, estimate.clientId);
  const replacedEstimates = await supersedeEstimates(transaction, estimate);
  await transaction.updateRow("estimates", id, {
    ...signatureColumns,
    ...priceChange,
    ...computeEstimateTotals({ ...estimate, lines }),
    revisedEstimateId: estimate.revisedEstimateId ?? replacedEstimates[0]?.id,
    linesJson: JSON.stringify(lines),
    partiesJson: JSON.stringify(parties),
    logoFile,
  });

  const signedEstimate = await requireEstimate(transaction, id);
  // A cancelled job lists no estimate, but the invoice of its deposit is still replaced.
  const item =
    (await readEstimateWork(transaction, signedEstimate)) ?? buildEstimateWork(signedEstimate);
  const feeCents = await transaction.getValue(
    "SELECT cancellationFeeCents FROM jobs WHERE id = ?",
    [estimate.jobId],
  );
  // A fee stays the base charge until the job is restored.
  if (!feeCents || estimate.isChangeOrder)
    await replaceBilledWork(services, transaction, item, replacedEstimates);
  if (!estimate.jobId) return;
  await updateScheduledPrice(transaction, signedEstimate, replacedEstimates);
  await copyEstimatePhotos(services, transaction, id, { jobId: estimate.jobId });
};
