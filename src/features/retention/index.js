export { default as DueRuleList } from "./components/DueRuleList.js";
export { default as RebookRuleRow } from "./components/RebookRuleRow.js";
export { default as RebookSheet } from "./components/RebookSheet.js";
export { default as ReviewRequestCard } from "./components/ReviewRequestCard.js";
export { default as useDueAgainItems } from "./hooks/useDueAgainItems.js";
export { default as useDueRules } from "./hooks/useDueRules.js";
export { default as usePropertySchedules } from "./hooks/usePropertySchedules.js";
