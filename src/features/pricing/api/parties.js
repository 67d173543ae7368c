import { requireRecord } from "../../../helpers/errors.js";

/** The details of the business and the client that a document stores at issue or signing. */
export const readCurrentParties = async (executor, clientId) => {
  const { logoFile, ...business } = await executor.getFirst(
    `SELECT name, phone, email, address, brandColor, currency, countryCode, stateCode, logoFile
     FROM businessProfile`,
  );
  const client = await executor.getFirst(
    "SELECT name, phone, email, address FROM clients WHERE id = ?",
    [clientId],
  );
  return { parties: { business, client: requireRecord(client, "client", clientId) }, logoFile };
};
