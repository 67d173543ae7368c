import { AccessibilityInfo } from "react-native";
import createStore from "../../helpers/createStore.js";

const VISIBILITY_MS = { success: 2500, error: 6000 };

/** Holds the toast, which outlives the screen or sheet that showed it first. */
export const toastStore = createStore({ toast: null });

/** `type` is "success" or "error". */
const showToast = (message, type = "success") => {
  toastStore.updateState({
    toast: { message, type, expiresAt: performance.now() + VISIBILITY_MS[type] },
  });
  AccessibilityInfo.announceForAccessibility(message);
};

export const hideToast = () => toastStore.updateState({ toast: null });

export default showToast;
