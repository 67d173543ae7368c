import { requireRecord } from "../../../helpers/errors.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireClient } from "../../clients/api/clientRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { computePortionCents, computeTotals } from "../../pricing/lib/computeTotals.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import { assertSameClient, formatEstimateNumber } from "../lib/estimateRules.js";
import { estimateSchema } from "../lib/estimateSchema.js";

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
