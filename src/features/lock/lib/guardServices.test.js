import createFakeBackButton from "../../../../dev/fakes/createFakeBackButton.js";
import createStore from "../../../helpers/createStore.js";
import guardServices from "./guardServices.js";

test.each([
  ["shareSheet", "shareFile"],
  ["documentPicker", "pickDocument"],
  ["externalStorage", "pickDirectory"],
  ["imagePicker", "capturePhoto"],
  ["imagePicker", "pickPhotos"],
  ["linking", "openUrl"],
])("%s.%s waits until the app is uncovered", async (serviceName, methodName) => {
  const method = jest.fn(async (argument) => `result of ${argument}`);
  const coverStore = createStore({ isCovered: true });
  const services = guardServices({ [serviceName]: { [methodName]: method } }, coverStore);

  const resultPromise = services[serviceName][methodName]("call");
  await new Promise(setImmediate);
  expect(method).not.toHaveBeenCalled();
  coverStore.updateState({ isCovered: false });
  expect(await resultPromise).toBe("result of call");
});

test("the back button does not reach a dialog that opened under the lock", () => {
  const backButton = createFakeBackButton();
  const coverStore = createStore({ isCovered: true });
  const listener = jest.fn();
  guardServices({ backButton }, coverStore).backButton.subscribe(listener);

  backButton.pressButton();
  expect(listener).not.toHaveBeenCalled();
  coverStore.updateState({ isCovered: false });
  backButton.pressButton();
  expect(listener).toHaveBeenCalledTimes(1);
});
