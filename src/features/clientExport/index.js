export { default as useClientExportAction } from "./hooks/useClientExportAction.js";
