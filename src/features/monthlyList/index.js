export { default as confirmRecordDate } from "./components/confirmRecordDate.js";
export { default as MonthlyList } from "./components/MonthlyList.js";
export { default as useDeleteAction } from "./hooks/useDeleteAction.js";
export { default as YearChips } from "./components/YearChips.js";
