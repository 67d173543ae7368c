export { default as profileApi } from "./api/profileApi.js";
export { ProfileContext, useProfile } from "./hooks/useProfile.js";
export { getTaxRegion } from "./lib/taxRegions.js";
