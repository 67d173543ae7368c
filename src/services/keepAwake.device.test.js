import nativeModules from "../../dev/testing/device/nativeModules.js";
import keepAwake from "./keepAwake.js";

const nativeModule = nativeModules.ExpoKeepAwake;

test("releases only its own request, and tolerates a destroyed activity", () => {
  nativeModule.deactivate.mockRejectedValue(new Error("The activity is no longer available"));
  const releaseFirst = keepAwake.keepScreenOn();
  keepAwake.keepScreenOn();
  releaseFirst();

  const [firstTag, secondTag] = nativeModule.activate.mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
  expect(nativeModule.deactivate.mock.calls).toEqual([[firstTag]]);
});
