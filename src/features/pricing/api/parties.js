import { requireRecord } from "../../../helpers/errors.js";

export const CLIENT_FIELDS = ["name", "phone", "email", "address"];
export const BUSINESS_FIELDS = [
  ...CLIENT_FIELDS,
  "brandColor",
  "currency",
  "countryCode",
  "stateCode",
  "licenseNumber",
  "taxNumber",
  "defaultTerms",
];

/** The details of the business and the client that a document stores at issue or signing. */
export const readCurrentParties = async (executor, clientId) => {
  const [{ logoFile, ...business }, client] = await Promise.all([
    executor.getFirst(`SELECT ${BUSINESS_FIELDS}, logoFile FROM businessProfile`),
    executor.getFirst(`SELECT ${CLIENT_FIELDS} FROM clients WHERE id = ?`, [clientId]),
  ]);
  return { parties: { business, client: requireRecord(client, "client", clientId) }, logoFile };
};
