import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const VISIBILITY_MS = { success: 2500, error: 6000 };

/** `type` is "success" or "error". */
const showToast = (message, type = "success") => {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
};

export const hideToast = () => Toast.hide();

export default showToast;
