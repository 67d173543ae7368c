export { default as StatementEventCard } from "./components/StatementEventCard.js";
export { default as useSendStatementAction } from "./hooks/useSendStatementAction.js";
export { default as useStatement } from "./hooks/useStatement.js";
export { DEFAULT_PERIOD, listPeriodOptions } from "./lib/statementPeriods.js";
