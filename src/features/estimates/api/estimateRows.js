import { requireRecord } from "../../../helpers/errors.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireClient } from "../../clients/api/clientRows.js";
import { buildLiveInvoiceIdSql } from "../../invoices/api/invoiceJobRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { copyEstimatePhotos } from "../../photos/api/photoRows.js";
import parseDocumentRow from "../../pricing/api/parseDocumentRow.js";
import readClientDefaults from "../../pricing/api/readClientDefaults.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import {
  assertRevisable,
  assertSameClient,
  computeEstimateTotals,
  formatEstimateNumber,
} from "../lib/estimateRules.js";
import { estimateSchema } from "../lib/estimateSchema.js";

/** The row with `lines`, `parties` (null until signed) and a summary of its live invoice and job. */
export const readEstimate = async (executor, id) => {
  const row = await executor.getFirst(
    `SELECT estimates.*,
       invoices.id AS invoiceId, invoices.number AS invoiceNumber, invoices.status AS invoiceStatus,
       invoices.balanceCents AS invoiceBalanceCents,
       invoices.balanceWriteOffCents AS invoiceBalanceWriteOffCents,
       jobs.title AS jobTitle, jobs.startAt AS jobStartAt, jobs.status AS jobStatus,
       jobs.endAt AS jobEndAt, jobs.isInvoiced AS isJobInvoiced
     FROM estimates
     LEFT JOIN invoices ON invoices.id = ${buildLiveInvoiceIdSql("estimates.id")}
     LEFT JOIN jobs ON jobs.id = estimates.jobId
     WHERE estimates.id = ?`,
    [id],
  );
  return row && parseDocumentRow(row);
};

export const requireEstimate = async (executor, id) =>
  requireRecord(await readEstimate(executor, id), "estimate", id);

/** Runs `callback(transaction, estimate)` in a transaction. */
export const runEstimateTransaction = ({ database }, id, callback) =>
  database.runTransaction(async (transaction) =>
    callback(transaction, await requireEstimate(transaction, id)),
  );

/** Validates `input`, and resolves to the editable columns and those derived from them. */
export const parseEstimateColumns = async (executor, input) => {
  const values = parseInput(estimateSchema, input);
  await requireClient(executor, values.clientId);
  if (values.jobId) assertSameClient(await requireJob(executor, values.jobId), values.clientId);
  const { lines, ...columns } = values;
  return { ...columns, ...computeEstimateTotals(values), linesJson: JSON.stringify(lines) };
};

/** A revision has the client, the job and the kind of the estimate that it revises. */
export const getRevisionLinks = ({ clientId, jobId, isChangeOrder }) => ({
  clientId,
  jobId,
  isChangeOrder,
});

/**
 * Inserts a draft with the next number and returns its id. Its pricing defaults to the client's, and
 * on a job that is already invoiced it defaults to a change order.
 */
export const insertEstimate = async (services, transaction, input) => {
  const { clock, crypto } = services;
  const { revisedEstimateId } = input;
  const revisedEstimate =
    revisedEstimateId && (await requireEstimate(transaction, revisedEstimateId));
  if (revisedEstimate) assertRevisable(revisedEstimate);
  const job = input.jobId && (await requireJob(transaction, input.jobId));
  const columns = await parseEstimateColumns(transaction, {
    ...(await readClientDefaults(transaction, input.clientId)).pricing,
    isChangeOrder: Boolean(job?.isInvoiced),
    ...input,
    ...(revisedEstimate && getRevisionLinks(revisedEstimate)),
  });
  const { nextEstimateNo } = await readProfile(transaction);
  const id = crypto.createId();
  const number = formatEstimateNumber(nextEstimateNo);
  await transaction.insertRow("estimates", {
    id,
    ...columns,
    revisedEstimateId,
    number,
    searchText: buildSearchText(number),
    createdAt: clock.getNow(),
  });
  await updateProfileRow(transaction, { nextEstimateNo: nextEstimateNo + 1 });
  if (revisedEstimate)
    await copyEstimatePhotos(services, transaction, revisedEstimateId, { estimateId: id });
  return id;
};
