import { requireClient } from "../../clients/api/clientRows.js";
import { insertProperties, readProperty, updatePropertyRow } from "./propertyRows.js";

const propertyApi = {
  getProperty: ({ database }, id) => readProperty(database, id),

  /** In name order, with the archived ones last. */
  listProperties: ({ database }, clientId) =>
    database.getAll("SELECT * FROM properties WHERE clientId = ? ORDER BY isArchived, searchText", [
      clientId,
    ]),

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
