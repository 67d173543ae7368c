export { createUpgradeError } from "./api/quotas.js";
export { FREE_QUOTAS } from "./constants.js";
export { default as useIsPro } from "./hooks/useIsPro.js";
export const showUpgradeSheet = async () => false; // PENDING
