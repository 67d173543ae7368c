import { useEffect, useReducer } from "react";
import { useAction } from "../../../components/index.js";
import { useServices } from "../../../services/hooks/useServices.js";
import { useProfile } from "../../profile/index.js";
import lockApi from "../api/lockApi.js";
import { createLockState, reduceLockState } from "../lib/lockState.js";

const useAppLock = () => {
  const { appState, clock, taskSwitcher } = useServices();
  const isLockEnabled = Boolean(useProfile()?.isLockEnabled);
  const [state, dispatch] = useReducer(
    reduceLockState,
    createLockState(isLockEnabled, appState.getState()),
  );

  const { run: requestUnlock } = useAction(async (services) => {
    dispatch({ type: "authenticationStarted" });
    let isSuccess = false;
    try {
      isSuccess = await lockApi.authenticateOwner(services, "Unlock Doneslip");
    } finally {
      dispatch({ type: "authenticationEnded", isSuccess });
    }
  });

  useEffect(() => {
    const applyAppState = (nextAppState) =>
      dispatch({
        type: "appStateChanged",
        appState: nextAppState,
        now: clock.getNow(),
        isLockEnabled,
      });
    // At launch, the state can change between the first render and this subscription.
    applyAppState(appState.getState());
    return appState.subscribe(applyAppState);
  }, [appState, clock, isLockEnabled]);

  // A task can launch the app in the background, where the system does not show its prompt.
  const shouldPrompt = state.isLocked && state.isActive && state.isPromptPending;
  useEffect(() => {
    if (shouldPrompt) requestUnlock();
  }, [requestUnlock, shouldPrompt]);

  useEffect(() => {
    if (!isLockEnabled) return undefined;
    taskSwitcher.setIsContentHidden(true).catch(console.error);
    // This fails when Android has already destroyed the activity, and its flag with it.
    return () => {
      taskSwitcher.setIsContentHidden(false).catch(() => {});
    };
  }, [isLockEnabled, taskSwitcher]);

  return {
    isLocked: state.isLocked,
    hasUnlocked: state.hasUnlocked,
    isCovered: state.isLocked || (isLockEnabled && !state.isActive),
    requestUnlock,
  };
};

export default useAppLock;
