import nativeModules from "../../dev/testing/device/nativeModules.js";
import keepAwake from "./keepAwake.js";

const nativeModule = nativeModules.ExpoKeepAwake;

// ExpoKeepAwakeManager.kt sets the window's flag only when it holds no tag.
const tags = new Set();
let activity;
beforeEach(() => {
  activity = { isScreenOn: false };
  nativeModule.activate.mockImplementation(async (tag) => {
    if (tags.size === 0) activity.isScreenOn = true;
    tags.add(tag);
  });
  nativeModule.deactivate.mockImplementation(async (tag) => {
    if (!activity) throw new Error("The activity is no longer available");
    if (tags.delete(tag) && tags.size === 0) activity.isScreenOn = false;
  });
});

test("keeps the screen on until the last request is released", () => {
  const [releaseFirst, releaseSecond] = [keepAwake.keepScreenOn(), keepAwake.keepScreenOn()];
  releaseFirst();
  expect(activity.isScreenOn).toBe(true);
  releaseSecond();
  expect(activity.isScreenOn).toBe(false);
});

test("keeps a new activity's screen on after a release without an activity", () => {
  const releaseFirst = keepAwake.keepScreenOn();
  activity = null;
  releaseFirst();

  activity = { isScreenOn: false };
  const releaseSecond = keepAwake.keepScreenOn();
  expect(activity.isScreenOn).toBe(true);
  releaseSecond();
});
