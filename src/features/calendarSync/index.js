export { default as CalendarSyncRow } from "./components/CalendarSyncRow.js";
export { default as useCalendarSync } from "./hooks/useCalendarSync.js";
