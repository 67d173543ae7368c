import { requireClient } from "../../clients/api/clientRows.js";
import { insertProperties, readProperty, updatePropertyRow } from "./propertyRows.js";

// "Unit 2" precedes "Unit 10".
const nameCollator = new Intl.Collator("en", { numeric: true });

const propertyApi = {
  getProperty: ({ database }, id) => readProperty(database, id),

  /** In name order, with the archived ones last. Each has its `feedTitle`, or null. */
  listProperties: async ({ database }, clientId) => {
    const properties = await database.getAll(
      `SELECT *, (SELECT title FROM calendarFeeds WHERE propertyId = properties.id) AS feedTitle
       FROM properties WHERE clientId = ?`,
      [clientId],
    );
    return properties.sort(
      (first, second) =>
        first.isArchived - second.isArchived || nameCollator.compare(first.name, second.name),
    );
  },

  /** Resolves to `{ id, startAt }` of the property's latest job that has a photo, or to null. */
  getLastPhotographedJob: ({ database }, id) =>
    database.getFirst(
      `SELECT id, startAt FROM jobs
       WHERE propertyId = ? AND EXISTS (SELECT 1 FROM photos WHERE jobId = jobs.id)
       ORDER BY startAt DESC LIMIT 1`,
      [id],
    ),

  /** `input` has `clientId` and the fields of propertySchema. Resolves to the new id. */
  createProperty: (services, input) =>
    services.database.runTransaction(async (transaction) => {
      await requireClient(transaction, input.clientId);
      const [id] = await insertProperties(services, transaction, [input]);
      return id;
    }),

  updateProperty: ({ database }, id, changes) =>
    database.runTransaction((transaction) => updatePropertyRow(transaction, id, changes)),
};

export default propertyApi;
