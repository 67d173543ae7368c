import calendarSyncApi from "./features/calendarSync/api/calendarSyncApi.js";
import defineRecurrenceTask from "./features/recurrence/api/defineRecurrenceTask.js";
import defineLocationTask from "./features/trips/api/defineLocationTask.js";

/** Call at module scope of the entry file: the system can start a task with no screen mounted. */
const defineBackgroundTasks = (deviceServices) => {
  defineRecurrenceTask(deviceServices, calendarSyncApi.syncCalendar);
  defineLocationTask(deviceServices);
};

export default defineBackgroundTasks;
