import { requireRecord } from "../../../helpers/errors.js";
import { toSingleLine } from "../../../helpers/text.js";

// These expressions need `jobs` in the FROM clause, and no join.

const buildPropertySql = (column) =>
  `(SELECT properties.${column} FROM properties WHERE properties.id = jobs.propertyId)`;

export const JOB_PROPERTY_NAME_SQL = buildPropertySql("name");

export const JOB_ADDRESS_SQL = `COALESCE(jobs.address, jobs.startedAddress, ${buildPropertySql("address")},
  (SELECT clients.address FROM clients WHERE clients.id = jobs.clientId))`;

/** The result columns `address` and `propertyName`. */
export const JOB_LOCATION_SQL = `${JOB_ADDRESS_SQL} AS address, ${JOB_PROPERTY_NAME_SQL} AS propertyName`;

/** The property's address, else the client's. Rejects a `propertyId` of another client. */
export const readDefaultAddress = async (executor, { clientId, propertyId }) => {
  const row = await executor.getFirst(
    `SELECT properties.id, COALESCE(properties.address, clients.address) AS address
     FROM clients LEFT JOIN properties ON properties.id = ? AND clientId = clients.id
     WHERE clients.id = ?`,
    [propertyId, clientId],
  );
  requireRecord(row, "client", clientId);
  if (propertyId) requireRecord(row.id, "property", propertyId);
  return row.address;
};

/**
 * `values.address`, or null when it only repeats a default address. That of `previousValues`
 * counts too, so a job that changes its client or property leaves the old address.
 */
export const readCustomAddress = async (executor, values, previousValues) => {
  const defaultAddresses = [
    await readDefaultAddress(executor, values),
    previousValues && (await readDefaultAddress(executor, previousValues)),
  ];
  const isDefault = defaultAddresses.map(toSingleLine).includes(toSingleLine(values.address));
  return isDefault ? null : values.address;
};
