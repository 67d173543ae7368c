import { useAction } from "../../../components/index.js";
import { restoreFromDirectory, restoreFromFile } from "../components/restoreFlow.js";

/** Each of the two actions picks a backup, shows what it holds, and restores it. */
const useRestoreActions = (onRestored) => {
  const { run } = useAction(async (services, runFlow) => {
    if (await runFlow(services)) onRestored?.();
  });
  return {
    restoreFile: () => run(restoreFromFile),
    restoreDirectory: () => run(restoreFromDirectory),
  };
};

export default useRestoreActions;
