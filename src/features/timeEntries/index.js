export { default as askForRealEnd } from "./components/askForRealEnd.js";
export { default as confirmAndUndoStart } from "./components/confirmAndUndoStart.js";
export { default as OverrunBanner } from "./components/OverrunBanner.js";
export { default as showTimeSheet } from "./components/showTimeSheet.js";
export { default as TimerRow } from "./components/TimerRow.js";
export { default as TrackedTimeRow } from "./components/TrackedTimeRow.js";
export { useOverrunTimerItems, useTimeEntries } from "./hooks/useTimeEntries.js";
