export { default as bookingApi } from "./api/bookingApi.js";
export { default as recurrenceApi } from "./api/recurrenceApi.js";
export { default as BlockedOccurrenceCard } from "./components/BlockedOccurrenceCard.js";
export { default as RecurrenceSummary } from "./components/RecurrenceSummary.js";
export { PENDING_STATUS_CONFIG } from "./constants.js";
export { default as useBlockedOccurrences } from "./hooks/useBlockedOccurrences.js";
export { default as useDeleteJobAction } from "./hooks/useDeleteJobAction.js";
export { default as usePendingOccurrenceMenu } from "./hooks/usePendingOccurrenceMenu.js";
export { default as useRecurrenceGeneration } from "./hooks/useRecurrenceGeneration.js";
