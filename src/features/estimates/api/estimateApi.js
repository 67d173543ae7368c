import { AppError } from "../../../helpers/errors.js";
import { requireClient } from "../../clients/api/clientRows.js";
import { insertPayment } from "../../invoices/api/paymentRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { readCurrentParties } from "../../pricing/api/parties.js";
import { storeSignature } from "../../signatures/api/signatureFiles.js";
import { assertEstimateStatus, assertNotSigned, isEstimateSigned } from "../lib/estimateRules.js";
import { getEstimateValues } from "../lib/estimateSchema.js";
import { readEstimatePage, readLinkableEstimates, readStatusCounts } from "./estimateQueries.js";
import {
  insertEstimate,
  insertEstimateInvoice,
  linkEstimateJob,
  parseEstimateColumns,
  readEstimate,
  requireEstimate,
} from "./estimateRows.js";

const runEstimateTransaction = ({ database }, id, callback) =>
  database.runTransaction(async (transaction) =>
    callback(transaction, await requireEstimate(transaction, id)),
  );

// Where a method takes `options`, it is `{ isExtras }`: without it, a job that another invoice
// already bills is refused.
const estimateApi = {
  /** `parties` and `logoFile` are what the document prints, and `client` is the current row. */
  getEstimate: async ({ database }, id) => {
    const estimate = await readEstimate(database, id);
    if (!estimate) return null;
    return {
      ...estimate,
      ...(!estimate.parties && (await readCurrentParties(database, estimate.clientId))),
      client: await requireClient(database, estimate.clientId),
    };
  },

  /** Newest first. `query` is `{ limit, offset, status?, clientId?, jobId? }`. */
  listEstimates: ({ database }, query = {}) => readEstimatePage(database, query),

  /** Resolves to `{ [status]: count }`, without the statuses that no estimate has. */
  countEstimatesByStatus: ({ database }, filters = {}) => readStatusCounts(database, filters),

  listLinkableEstimates: ({ database }, jobId) => readLinkableEstimates(database, jobId),

  /** Links a signed estimate, and its invoice, to a job that was not scheduled from it. */
  linkJob: ({ database }, id, jobId) =>
    database.runTransaction((transaction) => linkEstimateJob(transaction, id, jobId)),

  createEstimate: (services, input) =>
    services.database.runTransaction((transaction) => insertEstimate(services, transaction, input)),

  /** Omitted fields keep their values. */
  updateEstimate: (services, id, input) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      assertNotSigned(estimate);
      assertEstimateStatus(estimate, ["draft", "sent"]);
      const values = { ...getEstimateValues(estimate), ...input };
      await transaction.updateRow("estimates", id, await parseEstimateColumns(transaction, values));
    }),

  deleteEstimate: (services, id) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      assertNotSigned(estimate);
      await transaction.deleteRow("estimates", id);
    }),

  /** Changes only a draft, so sharing the PDF of any other estimate can call it too. */
  markEstimateSent: (services, id) =>
    runEstimateTransaction(services, id, async (transaction, { status }) => {
      if (status === "draft") await transaction.updateRow("estimates", id, { status: "sent" });
    }),

  /** An accepted estimate keeps its signature and stays read-only. */
  declineEstimate: (services, id) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      assertEstimateStatus(estimate, ["draft", "sent", "accepted", "declined"]);
      await transaction.updateRow("estimates", id, { status: "declined" });
    }),

  /** Changes only a declined estimate: to accepted if it is signed, and otherwise to draft. */
  reopenEstimate: (services, id) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      if (estimate.status !== "declined") return;
      // The job of a declined estimate can have been given to another client.
      const job = estimate.jobId && (await requireJob(transaction, estimate.jobId));
      await transaction.updateRow("estimates", id, {
        status: isEstimateSigned(estimate) ? "accepted" : "draft",
        jobId: job?.clientId === estimate.clientId ? job.id : null,
      });
    }),

  /** `input` is `{ signerName, strokes }`. Accepts the estimate and stores its parties. */
  signEstimate: (services, id, input) =>
    storeSignature(services, input, async (transaction, signatureColumns) => {
      const estimate = await requireEstimate(transaction, id);
      assertEstimateStatus(estimate, ["draft", "sent"]);
      const { parties, logoFile } = await readCurrentParties(transaction, estimate.clientId);
      await transaction.updateRow("estimates", id, {
        ...signatureColumns,
        status: "accepted",
        partiesJson: JSON.stringify(parties),
        logoFile,
      });
    }),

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
      await transaction.updateRow("invoices", estimate.invoiceId, { estimateId: null });
      return insertEstimateInvoice(services, transaction, estimate, options);
    }),
};

export default estimateApi;
