export { default as clientImportApi } from "./api/clientImportApi.js";
export { default as ImportInstructions } from "./components/ImportInstructions.js";
export { default as ImportPreview } from "./components/ImportPreview.js";
export { default as useEntrySelection } from "./hooks/useEntrySelection.js";
