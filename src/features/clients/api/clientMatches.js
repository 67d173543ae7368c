import { toLookupWord } from "../../../helpers/lookupText.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { buildMatchKeys, findBestMatch } from "../lib/clientMatching.js";

// Every match has the surname in its name, or shares a phone or an email.
const listLookupWords = ({ surname, details }) => [
  surname,
  ...details.filter(({ field }) => field !== "address").map(({ key }) => toLookupWord(key)),
];

/** The regular clients that can match one of `matchKeys`, which are results of buildMatchKeys. */
export const readMatchCandidates = async (executor, matchKeys) => {
  const rows = await executor.getAll(
    `SELECT id, name, phone, email, address, notes, isArchived,
       (SELECT json_group_array(json_object('address', address)) FROM properties
        WHERE clientId = clients.id) AS properties
     FROM clients WHERE NOT isWalkIn AND id IN (
       SELECT clientId FROM clientLookupWords WHERE word IN (SELECT value FROM json_each(?)))
     ORDER BY +rowid`,
    [JSON.stringify(matchKeys.flatMap(listLookupWords))],
  );
  for (const row of rows) row.properties = JSON.parse(row.properties);
  return rows;
};

/** The saved client that `values` duplicates, other than `values.id`: `{ client, isSame, field }`. */
export const findDuplicateClient = async (executor, values) => {
  const { countryCode } = await readProfile(executor);
  const keys = buildMatchKeys(values, countryCode);
  const items = (await readMatchCandidates(executor, [keys]))
    .filter(({ id }) => id !== values.id)
    .map((client) => ({ client, keys: buildMatchKeys(client, countryCode) }));
  const match = findBestMatch(keys, items, countryCode);
  return match && { client: match.item.client, isSame: match.isSame, field: match.field };
};
