import calendarSyncApi from "./features/calendarSync/api/calendarSyncApi.js";
import defineRecurrenceTask from "./features/recurrence/api/defineRecurrenceTask.js";
import reconcileReminders from "./features/reminders/api/reconcileReminders.js";
import defineLocationTask from "./features/trips/api/defineLocationTask.js";
import calendarFeedApi from "./features/turnovers/api/calendarFeedApi.js";

// Also refills the limited set of scheduled reminders while the app stays closed.
const reconcileDeviceState = (services) =>
  Promise.all([
    calendarFeedApi.syncFeeds(services).finally(() => calendarSyncApi.syncCalendar(services)),
    reconcileReminders(services),
  ]);

/** Call at module scope of the entry file: the system can start a task with no screen mounted. */
const defineBackgroundTasks = (deviceServices) => {
  defineRecurrenceTask(deviceServices, reconcileDeviceState);
  defineLocationTask(deviceServices);
};

export default defineBackgroundTasks;
