import { useEffect } from "react";
import useReconciliation from "../../../database/hooks/useReconciliation.js";
import { useServices } from "../../../services/hooks/useServices.js";
import backupApi from "../api/backupApi.js";
import dailyBackupApi from "../api/dailyBackupApi.js";
import { mirrorRetainedState } from "../api/retainedState.js";
import { EXCLUDED_TABLES } from "../constants.js";

const RETAINED_TABLES = ["businessProfile", "entitlement", "usageCounters"];
// The app is idle after this long without a commit.
const IDLE_DELAY_MS = 20_000;

const startTasks = (services) => {
  let timeoutId;
  const scheduleDailyTasks = () => {
    clearTimeout(timeoutId);
    if (services.appState.getState() !== "active") return;
    timeoutId = setTimeout(
      () => dailyBackupApi.runDailyTasks(services).catch(console.error),
      IDLE_DELAY_MS,
    );
  };
  const handleCommit = (changedTables) => {
    scheduleDailyTasks();
    if ([...changedTables].every((table) => EXCLUDED_TABLES[table])) return;
    backupApi.markDataChanged(services).catch(console.error);
  };

  scheduleDailyTasks();
  const unsubscribers = [
    services.appState.subscribe(scheduleDailyTasks),
    services.database.subscribeToCommits(handleCommit),
  ];
  return () => {
    clearTimeout(timeoutId);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
};

/** Tracks unsaved changes, and runs the daily check and backup when the app is idle. */
const useBackupTasks = () => {
  const services = useServices();
  useReconciliation(mirrorRetainedState, RETAINED_TABLES);
  useEffect(() => startTasks(services), [services]);
};

export default useBackupTasks;
