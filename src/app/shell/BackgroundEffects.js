import useReconciliation from "../../database/hooks/useReconciliation.js";
import { useBackupTasks } from "../../features/backup/index.js";
import { useCalendarSync } from "../../features/calendarSync/index.js";
import { useExpenseGeneration } from "../../features/expenses/index.js";
import { useCancelledJobPrompt } from "../../features/jobBilling/index.js";
import { usePlanSync } from "../../features/plan/index.js";
import { useRecurrenceGeneration } from "../../features/recurrence/index.js";
import { useReminderSync } from "../../features/reminders/index.js";
import { useFeedSync } from "../../features/turnovers/index.js";
import useCaptureRecovery from "./useCaptureRecovery.js";

const deleteUnreferencedMedia = ({ mediaStore }) => mediaStore.deleteUnreferencedFiles();

/** Work that belongs to no screen. It is mounted while a business profile exists. */
const BackgroundEffects = () => {
  useReconciliation(deleteUnreferencedMedia);
  useBackupTasks();
  usePlanSync();
  useCaptureRecovery();
  useRecurrenceGeneration();
  useExpenseGeneration();
  useFeedSync();
  useCalendarSync();
  useReminderSync();
  useCancelledJobPrompt();
  return null;
};

export default BackgroundEffects;
