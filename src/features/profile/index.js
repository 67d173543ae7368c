export { default as profileApi } from "./api/profileApi.js";
export { default as BrandColorField } from "./components/BrandColorField.js";
export { default as BusinessIdentityFields } from "./components/BusinessIdentityFields.js";
export { default as BusinessLogo } from "./components/BusinessLogo.js";
export { default as ContactFields } from "./components/ContactFields.js";
export { default as MissingContactRow } from "./components/MissingContactRow.js";
export { default as NumberingFields } from "./components/NumberingFields.js";
export { default as RegionFields } from "./components/RegionFields.js";
export { default as useIsCurrencyFixed } from "./hooks/useIsCurrencyFixed.js";
export { default as useLogoUri } from "./hooks/useLogoUri.js";
export { ProfileContext, useProfile } from "./hooks/useProfile.js";
export { default as useStoredProfile } from "./hooks/useStoredProfile.js";
export {
  getDecimalSeparator,
  getLicenseLabel,
  getTaxNumberLabel,
} from "./lib/documentConventions.js";
export { businessSchema, invoiceSettingsSchema, onboardingSchema } from "./lib/profileSchema.js";
export { getTaxRegion, inferCountryCode } from "./lib/taxRegions.js";
