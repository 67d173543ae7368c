import { readIsPro } from "../api/quotas.js";
import showUpgradeSheet from "./showUpgradeSheet.js";

/** Resolves to whether the user is on Pro, after offering it on the free plan. */
const ensurePro = async (services, reason) =>
  (await readIsPro(services, services.database)) || showUpgradeSheet(reason);

export default ensurePro;
