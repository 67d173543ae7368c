import { requireRecord } from "../../../helpers/errors.js";
import { buildSearchCondition, buildSearchText, PAGE_SQL } from "../../../helpers/searchText.js";
import { parseInput } from "../../../helpers/validation.js";
import { requirePro } from "../../plan/api/quotas.js";
import { createSavedItemSchema } from "../lib/savedItemSchema.js";

const savedItemSchema = createSavedItemSchema();

const toSavedItem = ({ id, description, unit, unitPriceCents, isTaxable }) => ({
  id,
  description,
  unit: unit ?? undefined,
  unitPriceCents,
  taxable: isTaxable,
});

const parseColumns = (input) => {
  const { taxable, ...values } = parseInput(savedItemSchema, input);
  return { ...values, isTaxable: taxable, searchText: buildSearchText(values.description) };
};

const requireSavedItem = async (executor, id) => {
  const row = await executor.getFirst("SELECT * FROM savedLineItems WHERE id = ?", [id]);
  return toSavedItem(requireRecord(row, "saved item", id));
};

const runProTransaction = (services, callback) =>
  services.database.runTransaction(async (transaction) => {
    await requirePro(services, transaction, "savedItems");
    return callback(transaction);
  });

/** Listing and counting are free, so the items stay readable after Pro ends. */
const savedItemApi = {
  listSavedItems: async ({ database }, { limit = -1, offset = 0, query = "" } = {}) => {
    const condition = buildSearchCondition("searchText", query);
    const rows = await database.getAll(
      `SELECT * FROM savedLineItems WHERE ${condition.sql} ORDER BY searchText ${PAGE_SQL}`,
      [...condition.params, limit, offset],
    );
    return rows.map(toSavedItem);
  },

  /** Resolves to `{ itemCount, matchCount }`: all items, and those that match `query`. */
  countSavedItems: ({ database }, query = "") => {
    const { sql, params } = buildSearchCondition("searchText", query);
    return database.getFirst(
      `SELECT COUNT(*) AS itemCount, COUNT(*) FILTER (WHERE ${sql}) AS matchCount
       FROM savedLineItems`,
      params,
    );
  },

  /** Resolves to the id of the new item, or of an identical existing one. */
  createSavedItem: (services, input) =>
    runProTransaction(services, async (transaction) => {
      const columns = parseColumns(input);
      const existingId = await transaction.getValue(
        `SELECT id FROM savedLineItems
         WHERE searchText = ? AND description = ? AND unitPriceCents = ? AND isTaxable = ?
           AND unit IS ?`,
        [
          columns.searchText,
          columns.description,
          columns.unitPriceCents,
          columns.isTaxable,
          columns.unit,
        ],
      );
      if (existingId) return existingId;
      const id = services.crypto.createId();
      await transaction.insertRow("savedLineItems", { id, ...columns });
      return id;
    }),

  updateSavedItem: (services, id, input) =>
    runProTransaction(services, async (transaction) => {
      await requireSavedItem(transaction, id);
      await transaction.updateRow("savedLineItems", id, parseColumns(input));
    }),

  deleteSavedItem: (services, id) =>
    runProTransaction(services, (transaction) => transaction.deleteRow("savedLineItems", id)),

  /** Resolves to a document line: a copy that later changes to the item do not affect. */
  pickSavedItem: (services, id) =>
    runProTransaction(services, async (transaction) => {
      const { description, unit, unitPriceCents, taxable } = await requireSavedItem(
        transaction,
        id,
      );
      return { description, qty: 1, unit, unitPriceCents, taxable };
    }),
};

export default savedItemApi;
