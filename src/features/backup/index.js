export { default as BackupPrompt } from "./components/BackupPrompt.js";
export { default as useBackupAction } from "./hooks/useBackupAction.js";
export { default as useBackupStatus } from "./hooks/useBackupStatus.js";
export { default as useChangeTracking } from "./hooks/useChangeTracking.js";
export { default as useDeleteAllDataAction } from "./hooks/useDeleteAllDataAction.js";
export { default as useRestoreAction } from "./hooks/useRestoreAction.js";
