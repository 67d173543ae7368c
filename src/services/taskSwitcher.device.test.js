import nativeModules from "../../dev/testing/device/nativeModules.js";
import { Platform } from "react-native";
import taskSwitcher from "./taskSwitcher.js";

const { allowScreenCapture, preventScreenCapture } = nativeModules.ExpoScreenCapture;

test("sets FLAG_SECURE only on Android, and again for a recreated activity", async () => {
  allowScreenCapture.mockRejectedValueOnce(new Error("The activity is no longer available"));
  for (const isHidden of [true, false, true]) {
    await Promise.allSettled([taskSwitcher.setIsContentHidden(isHidden)]);
  }
  expect(preventScreenCapture).toHaveBeenCalledTimes(Platform.select({ android: 2, ios: 0 }));
  expect(allowScreenCapture).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
