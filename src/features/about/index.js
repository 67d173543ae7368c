export { default as showLegalDocument } from "./components/showLegalDocument.js";
export { LEGAL_DOCUMENTS } from "./constants.js";
