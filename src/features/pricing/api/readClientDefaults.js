import { requireClient } from "../../clients/api/clientRows.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { getDefaultPricing, getDueDays } from "../lib/clientDefaults.js";

/** Resolves to the `{ pricing, dueDays, isLaborTaxable }` of the client's new documents. */
const readClientDefaults = async (executor, clientId) => {
  const profile = await readProfile(executor);
  const client = clientId && (await requireClient(executor, clientId));
  return {
    pricing: getDefaultPricing(profile, client),
    dueDays: getDueDays(profile, client),
    isLaborTaxable: profile.isLaborTaxable,
  };
};

export default readClientDefaults;
