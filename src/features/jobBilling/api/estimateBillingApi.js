import { AppError } from "../../../helpers/errors.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import { requireEstimate, runEstimateTransaction } from "../../estimates/api/estimateRows.js";
import {
  assertEstimateStatus,
  isEstimateSigned,
  isEstimateUnbilled,
} from "../../estimates/lib/estimateRules.js";
import { buildLiveInvoiceIdSql } from "../../invoices/api/invoiceJobRows.js";
import { insertPayment } from "../../invoices/api/paymentRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { storeSignature } from "../../signatures/api/signatureFiles.js";
import { listUnbilledWork } from "../lib/billableWork.js";
import { planInvoices } from "../lib/planInvoices.js";
import { insertWorkInvoices, readBillableJobs, readEstimateWork } from "./billableWorkRows.js";
import {
  assertPriceNotAgreed,
  linkEstimateJob,
  readLinkableEstimates,
} from "./estimateLinkRows.js";
import { readPriceChange, signEstimateRow } from "./signEstimateRow.js";

// Once the job is done, its materials go on the estimate's invoice too, if they can share it.
const addJobMaterials = async (executor, { jobId, jobStatus }, item) => {
  if (jobStatus !== "completed") return [item];
  const [job] = await readBillableJobs(executor, [jobId]);
  const items = [item, ...listUnbilledWork(job).filter(({ type }) => type === "expense")];
  return planInvoices(items).length === 1 ? items : [item];
};

/** Why an unbilled estimate can't be invoiced, or null. `item` is the result of readEstimateWork. */
const getUnbillableReason = ({ jobStatus }, item) => {
  if (item) return item.isBilled ? "Its job is already on another invoice." : null;
  return jobStatus === "cancelled"
    ? "Its job is cancelled. Restore it, or schedule a new one, before you invoice this."
    : "A later estimate was signed for its job. Invoice that one.";
};

const insertEstimateInvoice = async (services, transaction, estimate) => {
  if (!isEstimateUnbilled(estimate)) assertEstimateStatus(estimate, ["accepted"]);
  const item = await readEstimateWork(transaction, estimate);
  const userMessage = getUnbillableReason(estimate, item);
  if (userMessage) {
    const message = `Estimate "${estimate.id}" is not in its job's unbilled work`;
    throw new AppError("NOT_BILLABLE", message, { userMessage });
  }
  const items = await addJobMaterials(transaction, estimate, item);
  return (await insertWorkInvoices(services, transaction, estimate.clientId, items))[0];
};

const readEstimateContext = (executor, { id, jobId, isChangeOrder, revisedEstimateId }) =>
  executor.getFirst(
    `SELECT (SELECT number FROM estimates WHERE id = ?) AS revisedNumber,
       (SELECT id FROM estimates WHERE revisedEstimateId = ? AND signedAt IS NOT NULL) AS successorId,
       replaced.number AS replacedInvoiceNumber,
       coalesce(min(replaced.paidCents, replaced.totalCents - replaced.tipCents), 0) AS replacedPaidCents,
       (SELECT number FROM billedSources CROSS JOIN invoices ON id = invoiceId
        WHERE sourceId = ? AND NOT isLive ORDER BY billedSources.rowid DESC) AS voidInvoiceNumber,
       EXISTS (SELECT 1 FROM photos WHERE estimateId = ?) AS hasPhotos,
       EXISTS (SELECT 1 FROM estimateJobExclusions WHERE estimateId = ?) AS hasJobExclusions
     FROM (SELECT 1) LEFT JOIN invoices AS replaced
       ON replaced.id = coalesce(${buildLiveInvoiceIdSql("?")}, ${buildLiveInvoiceIdSql("?")})`,
    [revisedEstimateId, id, id, id, id, isChangeOrder ? null : jobId, revisedEstimateId],
  );

const estimateBillingApi = {
  /** getEstimate, with its price change and the records that it replaces or that replaced it. */
  getEstimateDetail: async (services, id) => {
    const estimate = await estimateApi.getEstimate(services, id);
    if (!estimate) return null;
    return {
      ...estimate,
      ...(await readEstimateContext(services.database, estimate)),
      unbillableReason: isEstimateUnbilled(estimate)
        ? getUnbillableReason(estimate, await readEstimateWork(services.database, estimate))
        : null,
      // Once it is signed, the job's invoice is its own.
      ...(isEstimateSigned(estimate)
        ? { replacedPaidCents: 0 }
        : await readPriceChange(services.database, estimate)),
    };
  },

  /** `input` is `{ signerName, strokes, selectedIndexes? }`, with the indexes of the chosen options. */
  signEstimate: (services, id, { selectedIndexes = [], ...signature }) =>
    storeSignature(services, signature, (transaction, signatureColumns) =>
      signEstimateRow(services, transaction, id, { ...signatureColumns, selectedIndexes }),
    ),

  /** Changes only a declined estimate, which returns to its previous status. */
  reopenEstimate: (services, id) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      if (estimate.status !== "declined") return;
      // Meanwhile its job can have been given to another client, or another price.
      const job = estimate.jobId && (await requireJob(transaction, estimate.jobId));
      const jobId = job?.clientId === estimate.clientId ? job.id : null;
      if (jobId && isEstimateSigned(estimate) && !estimate.isChangeOrder)
        await assertPriceNotAgreed(transaction, job);
      await transaction.updateRow("estimates", id, { isDeclined: false, jobId });
    }),

  listLinkableEstimates: ({ database }, jobIds) => readLinkableEstimates(database, jobIds),

  /** Links a signed estimate, and its invoice, to a job that was not scheduled from it. */
  linkJob: (services, id, jobId) =>
    services.database.runTransaction((transaction) =>
      linkEstimateJob(services, transaction, id, jobId),
    ),

  /** Remembers that the estimate is for none of `jobIds`, or without them, for no job at all. */
  excludeJobs: (services, id, jobIds) =>
    estimateBillingApi.addJobExclusions(services, [{ id, jobIds }]),

  /** excludeJobs for each `{ id, jobIds }` of `exclusions`, in one transaction. */
  addJobExclusions: ({ database }, exclusions) =>
    database.runTransaction(async (transaction) => {
      for (const { id, jobIds = [null] } of exclusions) {
        await requireEstimate(transaction, id);
        await transaction.run(
          "INSERT OR IGNORE INTO estimateJobExclusions SELECT ?, value FROM json_each(?)",
          [id, JSON.stringify(jobIds)],
        );
      }
    }),

  /** Undoes excludeJobs. */
  clearJobExclusions: ({ database }, id) =>
    database.runTransaction((transaction) =>
      transaction.run("DELETE FROM estimateJobExclusions WHERE estimateId = ?", [id]),
    ),

  /** Resolves to the id of the draft invoice. A repeated call resolves to the same invoice. */
  convertEstimate: (services, id) =>
    runEstimateTransaction(
      services,
      id,
      (transaction, estimate) =>
        estimate.invoiceId ?? insertEstimateInvoice(services, transaction, estimate),
    ),

  /** Converts, issues and records `payment` in one transaction. Resolves to the invoice's id. */
  recordDeposit: (services, id, payment) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      const invoiceId = await insertEstimateInvoice(services, transaction, estimate);
      if (estimate.depositCents === 0) {
        throw new AppError("NO_DEPOSIT", "depositCents (0) must be positive", {
          userMessage: "This estimate has no deposit. Convert it, then record a payment.",
        });
      }
      await insertPayment(services, transaction, invoiceId, payment);
      return invoiceId;
    }),
};

export default estimateBillingApi;
