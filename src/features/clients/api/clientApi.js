import { AppError, requireRecord } from "../../../helpers/errors.js";
import { PAGE_SQL } from "../../../helpers/searchText.js";
import { parseInput } from "../../../helpers/validation.js";
import { clientFormSchema } from "../lib/clientSchema.js";
import { findDuplicateClient } from "./clientMatches.js";
import { buildClientRow, readClient, updateClientArchived, updateClientRow } from "./clientRows.js";
import { buildClientCondition, buildRelevanceOrder } from "./clientSearch.js";

const readRecordCounts = (executor, id) =>
  executor.getFirst(
    `SELECT
       (SELECT COUNT(*) FROM invoices WHERE clientId = clients.id) AS invoiceCount,
       (SELECT COUNT(*) FROM payments WHERE clientId = clients.id) AS paymentCount,
       (SELECT COUNT(*) FROM properties WHERE clientId = clients.id) AS propertyCount,
       (SELECT COUNT(*) FROM estimates WHERE clientId = clients.id) AS estimateCount,
       (SELECT COUNT(*) FROM recurrences WHERE clientId = clients.id) AS recurrenceCount,
       (SELECT COUNT(*) FROM jobs WHERE clientId = clients.id) AS jobCount
     FROM clients WHERE id = ?`,
    [id],
  );

const clientApi = {
  getClient: ({ database }, id) => readClient(database, id),

  /**
   * The regular clients in name order, with the best matches of `query` first. An `isArchived` of
   * null lists all.
   */
  listClients: ({ database }, { limit = -1, offset = 0, query = "", isArchived = false } = {}) => {
    const condition = buildClientCondition(query);
    const order = buildRelevanceOrder(query);
    return database.getAll(
      `SELECT * FROM clients WHERE isArchived BETWEEN ? AND ? AND NOT isWalkIn AND ${condition.sql}
       ORDER BY ${order.sql} ${PAGE_SQL}`,
      [isArchived ?? 0, isArchived ?? 1, ...condition.params, ...order.params, limit, offset],
    );
  },

  /** Resolves to `{ activeCount, archivedCount }` of the clients that match `query`. */
  countClients: ({ database }, query = "") => {
    const { sql, params } = buildClientCondition(query);
    return database.getFirst(
      `SELECT (SELECT COUNT(*) FROM clients WHERE isArchived = 0 AND ${sql}) AS activeCount,
              (SELECT COUNT(*) FROM clients WHERE isArchived = 1 AND ${sql}) AS archivedCount`,
      [...params, ...params],
    );
  },

  /** Resolves to `{ invoiceCount, paymentCount, propertyCount, estimateCount, recurrenceCount, jobCount }`. */
  countClientRecords: ({ database }, id) => readRecordCounts(database, id),

  countClientPhotos: ({ database }, id) =>
    database.getValue(
      "SELECT COUNT(*) FROM jobs JOIN photos ON photos.jobId = jobs.id WHERE jobs.clientId = ?",
      [id],
    ),

  /** Resolves to `{ client, isSame, field }` for a saved client that `values` duplicates, or null. */
  findDuplicate: ({ database }, values) => findDuplicateClient(database, values),

  createClient: async (services, input) => {
    const row = buildClientRow(services, parseInput(clientFormSchema, input));
    await services.database.runTransaction((transaction) => transaction.insertRow("clients", row));
    return row.id;
  },

  /** Fields that `changes` omits keep their values. */
  updateClient: ({ database }, id, changes) =>
    database.runTransaction((transaction) => updateClientRow(transaction, id, changes)),

  setClientArchived: ({ database }, id, isArchived) =>
    database.runTransaction((transaction) => updateClientArchived(transaction, id, isArchived)),

  /** Foreign keys delete the client's jobs, photos, recurrences and estimates with it. */
  deleteClient: ({ database }, id) =>
    database.runTransaction(async (transaction) => {
      const counts = requireRecord(await readRecordCounts(transaction, id), "client", id);
      const { invoiceCount, paymentCount } = counts;
      if (invoiceCount + paymentCount > 0) {
        const message = `invoiceCount (${invoiceCount}) and paymentCount (${paymentCount}) must be 0`;
        throw new AppError("CLIENT_HAS_INVOICES", message, {
          userMessage:
            "A client with invoices or payments can't be deleted. Archive the client instead.",
        });
      }
      await transaction.deleteRow("clients", id);
    }),
};

export default clientApi;
