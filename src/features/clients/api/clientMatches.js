import { buildSearchText, joinConditions } from "../../../helpers/searchText.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { buildMatchKeys, findBestMatch } from "../lib/clientMatching.js";

/** The regular clients that meet `condition`, with the fields that buildMatchKeys reads. */
export const readComparableClients = async (executor, { sql, params } = { sql: "1" }) => {
  const rows = await executor.getAll(
    `SELECT id, name, phone, email, address, notes, isArchived,
       (SELECT json_group_array(json_object('address', address)) FROM properties
        WHERE clientId = clients.id) AS properties
     FROM clients WHERE NOT isWalkIn AND rowid IN (SELECT rowid FROM clients WHERE ${sql})`,
    params,
  );
  for (const row of rows) row.properties = JSON.parse(row.properties);
  return rows;
};

/** The saved client that `values` duplicates, other than `values.id`: `{ client, isSame, field }`. */
export const findDuplicateClient = async (executor, values) => {
  const { countryCode } = await readProfile(executor);
  const keys = buildMatchKeys(values, countryCode);
  // Every match shares the surname, a phone or an email.
  const contactKeys = keys.details.filter(({ field }) => field !== "address").map(({ key }) => key);
  const condition = joinConditions(
    "OR",
    [keys.surname, ...contactKeys].map((text) => ({
      sql: "instr(searchText, ?)",
      params: [buildSearchText(text)],
    })),
  );
  const items = (await readComparableClients(executor, condition))
    .filter(({ id }) => id !== values.id)
    .map((client) => ({ client, keys: buildMatchKeys(client, countryCode) }));
  const match = findBestMatch(keys, items, countryCode);
  return match && { client: match.item.client, isSame: match.isSame, field: match.field };
};
