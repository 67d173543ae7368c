import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import readClientDefaults from "../api/readClientDefaults.js";

/** The discount and tax treatment that a new document starts with. `clientId` is optional. */
const useDefaultPricing = (clientId) =>
  useDatabaseQuery(
    ["defaultPricing", clientId],
    async ({ database }) => (await readClientDefaults(database, clientId)).pricing,
  );

export default useDefaultPricing;
