import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const backgroundTasks = {
  /** Call at module scope of the entry file. */
  defineTask: (taskName, runTask) =>
    defineTask(taskName, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.error(error);
        return BackgroundTaskResult.Failed;
      }
    }),

  /** Idempotent. The system chooses the actual times, and requires a network connection. */
  registerTask: (taskName, minimumIntervalMinutes) =>
    registerTaskAsync(taskName, { minimumInterval: minimumIntervalMinutes }),
};

export default backgroundTasks;
