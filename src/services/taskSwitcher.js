import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

// Android takes its snapshot before JavaScript can draw a cover, so it needs FLAG_SECURE, which
// also blocks screenshots. iOS reports "inactive" first, and the lock screen covers the app in time.
const taskSwitcher = {
  setIsContentHidden: async (isHidden) => {
    if (Platform.OS !== "android") return;
    await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};

export default taskSwitcher;
