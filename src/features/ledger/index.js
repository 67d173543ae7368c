export { default as LedgerList } from "./components/LedgerList.js";
export { default as useDeleteAction } from "./hooks/useDeleteAction.js";
