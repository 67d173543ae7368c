import { requireClient } from "../../clients/api/clientRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { readCurrentParties } from "../../pricing/api/parties.js";
import { storeSignature } from "../../signatures/api/signatureFiles.js";
import { assertEstimateStatus, assertNotSigned, isEstimateSigned } from "../lib/estimateRules.js";
import { getEstimateValues } from "../lib/estimateSchema.js";
import { readEstimatePage, readStatusCounts } from "./estimateQueries.js";
import {
  insertEstimate,
  parseEstimateColumns,
  readEstimate,
  requireEstimate,
  runEstimateTransaction,
} from "./estimateRows.js";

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
};

export default estimateApi;
