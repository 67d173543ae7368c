import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useServices } from "../../services/hooks/useServices.js";
import { showError } from "./errorReporting.js";

/**
 * Wraps `action(services, ...args)` for a control. `run(...args)` has a stable identity, ignores
 * calls while one is pending (a double tap acts once), and shows a failure instead of rejecting.
 */
const useAction = (action) => {
  const services = useServices();
  const latestAction = useRef(action);
  const isRunning = useRef(false);
  const isPendingObserved = useRef(false);
  const [isPending, setIsPending] = useState(false);

  useLayoutEffect(() => {
    latestAction.current = action;
  });

  const run = useCallback(
    async (...args) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setIsPending(isPendingObserved.current);
      try {
        await latestAction.current(services, ...args);
      } catch (error) {
        showError(error);
      }
      isRunning.current = false;
      setIsPending(false);
    },
    [services],
  );

  return {
    run,
    // A getter, so that a screen that never reads it does not render when the action opens a menu.
    get isPending() {
      isPendingObserved.current = true;
      return isPending;
    },
  };
};

export default useAction;
