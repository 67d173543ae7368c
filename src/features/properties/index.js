export { default as propertyApi } from "./api/propertyApi.js";
export { default as ClientPropertiesSection } from "./components/ClientPropertiesSection.js";
export { default as PropertyField } from "./components/PropertyField.js";
export { default as PropertyFields } from "./components/PropertyFields.js";
export { PROPERTY_KINDS } from "./constants.js";
export { useLastPhotographedJob, useProperty } from "./hooks/useProperties.js";
export { sumJobPrices } from "./lib/jobPrice.js";
export { buildPropertyFormValues, propertySchema } from "./lib/propertySchema.js";
