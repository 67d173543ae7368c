export { default as timeOffApi } from "./api/timeOffApi.js";
export { default as showTimeOffSheet } from "./components/showTimeOffSheet.js";
export { default as TimeOffSection } from "./components/TimeOffSection.js";
export { default as useTimeOffItems } from "./hooks/useTimeOffItems.js";
export { default as useTimeOffPeriod } from "./hooks/useTimeOffPeriod.js";
export { countUnnotifiedClients, describeTimeOff } from "./lib/describeTimeOff.js";
