import { toLocalDate } from "../../../helpers/dates.js";
import { requireClient } from "../../clients/api/clientRows.js";
import contactApi from "../../contact/api/contactApi.js";
import { readCurrentParties } from "../../pricing/api/parties.js";
import { readProfile } from "../../profile/api/profileRows.js";
import buildFollowUpMessage from "../lib/buildFollowUpMessage.js";
import {
  assertEstimateStatus,
  assertNotSigned,
  isEstimateUnbilled,
  OPEN_STATUSES,
} from "../lib/estimateRules.js";
import { getEstimateValues } from "../lib/estimateSchema.js";
import { readEstimatePage, readStatusCounts, readUnansweredEstimates } from "./estimateQueries.js";
import {
  getRevisionLinks,
  insertEstimate,
  parseEstimateColumns,
  readEstimate,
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

  /** With `input.revisedEstimateId`, the draft is a revision of that signed estimate. */
  createEstimate: (services, input) =>
    services.database.runTransaction((transaction) => insertEstimate(services, transaction, input)),

  /** Omitted fields keep their values. */
  updateEstimate: (services, id, input) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      assertNotSigned(estimate);
      assertEstimateStatus(estimate, OPEN_STATUSES);
      const values = {
        ...getEstimateValues(estimate),
        ...input,
        ...(estimate.revisedEstimateId && getRevisionLinks(estimate)),
      };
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
      if (status !== "draft") return;
      await transaction.updateRow("estimates", id, { sentAt: services.clock.getNow() });
    }),

  /** An accepted estimate keeps its signature and stays read-only. */
  declineEstimate: (services, id) =>
    runEstimateTransaction(services, id, async (transaction, estimate) => {
      if (!isEstimateUnbilled(estimate))
        assertEstimateStatus(estimate, [...OPEN_STATUSES, "declined"]);
      await transaction.updateRow("estimates", id, { isDeclined: true });
    }),

  /** Sent estimates that have waited a week for an answer, oldest first. */
  listUnansweredEstimates: ({ database, clock }) =>
    readUnansweredEstimates(database, toLocalDate(clock.getNow())),

  /** Opens a ready text, or an email for a client with no phone. `estimate` is a row of that list. */
  followUpEstimate: async (services, estimate) => {
    const { database, clock } = services;
    const client = await requireClient(database, estimate.clientId);
    const message = buildFollowUpMessage(
      estimate,
      await readProfile(database),
      toLocalDate(clock.getNow()),
    );
    await contactApi.openMessage(services, client, client.phone ? "phone" : "email", message);
    await database.runTransaction((transaction) =>
      transaction.updateRow("estimates", estimate.id, { followedUpAt: clock.getNow() }),
    );
  },
};

export default estimateApi;
