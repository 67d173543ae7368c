export { default as reminderApi } from "./api/reminderApi.js";
export { default as NotificationPermissionBanner } from "./components/NotificationPermissionBanner.js";
export { default as ReminderDaysSection } from "./components/ReminderDaysSection.js";
export { default as SendReminderRow } from "./components/SendReminderRow.js";
export { default as useReminderSync } from "./hooks/useReminderSync.js";
