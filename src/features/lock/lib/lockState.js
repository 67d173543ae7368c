const MAX_BACKGROUND_MS = 60_000;

/** `isPromptPending` means that the system prompt opens once the app is locked and active. */
export const createLockState = (isLocked, appState = "active") => ({
  isLocked,
  hasUnlocked: !isLocked,
  isActive: appState === "active",
  isPromptPending: isLocked,
  isAuthenticating: false,
  backgroundedAt: null,
});

const applyAppState = (state, { appState, now }) => {
  // Android's passcode screen sends the app to the background; that time must not lock it again.
  if (appState === "background" && !state.isAuthenticating) {
    return { ...state, isActive: false, backgroundedAt: state.backgroundedAt ?? now };
  }
  if (appState !== "active") return { ...state, isActive: false };

  // A negative duration means that the phone's clock was set back.
  const backgroundMs = now - (state.backgroundedAt ?? now);
  const isLocked = state.isLocked || backgroundMs > MAX_BACKGROUND_MS || backgroundMs < 0;
  const isPromptPending = state.isPromptPending || state.backgroundedAt !== null;
  return { ...state, isLocked, isPromptPending, isActive: true, backgroundedAt: null };
};

export const reduceLockState = (state, event) => {
  if (event.type === "appStateChanged") {
    const nextState = applyAppState(state, event);
    return event.isLockEnabled ? nextState : { ...nextState, isLocked: state.isLocked };
  }
  if (event.type === "authenticationStarted") {
    return { ...state, isAuthenticating: true, isPromptPending: false };
  }
  const unlockedState = event.isSuccess && {
    isLocked: false,
    hasUnlocked: true,
    backgroundedAt: null,
  };
  return { ...state, ...unlockedState, isAuthenticating: false };
};
