export { default as propertyApi } from "./api/propertyApi.js";
export { PROPERTY_KINDS } from "./constants.js";
