const MIN_INTERVAL_MINUTES = 15;

/** As on a phone, a definition lasts for one launch and a registration persists. */
const createFakeBackgroundTasks = ({ deviceState }) => {
  const tasksByName = new Map();
  const listRegisteredTasks = () => deviceState.getState().registeredTaskNames ?? [];

  return {
    defineTask: (taskName, runTask) => {
      tasksByName.set(taskName, runTask);
    },
    registerTask: async (taskName, minimumIntervalMinutes) => {
      if (!tasksByName.has(taskName)) throw new Error(`taskName (${taskName}) is not defined`);
      if (!(minimumIntervalMinutes >= MIN_INTERVAL_MINUTES)) {
        throw new Error(
          `minimumIntervalMinutes (${minimumIntervalMinutes}) is below ${MIN_INTERVAL_MINUTES}`,
        );
      }
      const registeredTaskNames = [...new Set([...listRegisteredTasks(), taskName])];
      deviceState.updateState({ registeredTaskNames });
    },

    listRegisteredTasks,
    runRegisteredTasks: async () => {
      for (const taskName of listRegisteredTasks()) await tasksByName.get(taskName)();
    },
  };
};

export default createFakeBackgroundTasks;
