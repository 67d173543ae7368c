export { default as confirmExportedYearChange } from "./components/confirmExportedYearChange.js";
export { default as useLastExport } from "./hooks/useLastExport.js";
