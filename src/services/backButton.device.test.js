import { BackHandler, DeviceEventEmitter, Platform } from "react-native";
import backButton from "./backButton.js";

test("a press reaches only the latest subscriber, and the system when none is left", () => {
  const receiverNames = [];
  jest.spyOn(BackHandler, "exitApp").mockImplementation(() => receiverNames.push("system"));
  const unsubscribeSheet = backButton.subscribe(() => receiverNames.push("sheet"));
  const unsubscribeDialog = backButton.subscribe(() => receiverNames.push("dialog"));

  DeviceEventEmitter.emit("hardwareBackPress");
  unsubscribeDialog();
  DeviceEventEmitter.emit("hardwareBackPress");
  unsubscribeSheet();
  DeviceEventEmitter.emit("hardwareBackPress");
  expect(receiverNames).toEqual(
    Platform.select({ android: ["dialog", "sheet", "system"], ios: [] }),
  );
});
