import { AppState } from "react-native";

/** A state is "active", "inactive" (iOS only) or "background". */
const appState = {
  getState: () => AppState.currentState,
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};

export default appState;
