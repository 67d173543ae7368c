export { default as taxExportApi } from "./api/taxExportApi.js";
export { default as ArchiveContents } from "./components/ArchiveContents.js";
export { default as TaxYearTotals } from "./components/TaxYearTotals.js";
export { default as useTaxExportAction } from "./hooks/useTaxExportAction.js";
export { default as useTaxSummary } from "./hooks/useTaxSummary.js";
