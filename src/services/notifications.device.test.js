import { Platform } from "react-native";
import notifications from "./notifications.js";

// Replaces only the native modules, so the library's own JavaScript runs.
jest.mock("expo-modules-core", () => {
  const core = jest.requireActual("expo-modules-core");
  const modulesByName = {};
  const createNativeModule = () =>
    new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn(async () => null)) });
  const requireNativeModule = (name) => (modulesByName[name] ??= createNativeModule());
  return { ...core, requireNativeModule };
});

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const { requireNativeModule } = jest.requireMock("expo-modules-core");
const scheduler = requireNativeModule("ExpoNotificationScheduler");
const emitter = requireNativeModule("ExpoNotificationsEmitter");

const NOTIFICATION = { id: "a_1", title: "Due", body: "Owes $5.00", data: { invoiceId: "a" } };
const { id, data, ...text } = NOTIFICATION;
// Android serializes `data` as JSON text.
const NATIVE_REQUEST = {
  identifier: id,
  content: {
    ...text,
    ...(Platform.OS === "android" ? { dataString: JSON.stringify(data) } : { data }),
  },
};

test("schedules with a date trigger on the channel that it creates", async () => {
  await notifications.createChannel();
  await notifications.scheduleNotification({ ...NOTIFICATION, fireAt: 1_800_000_000_000 });

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    id,
    { ...text, data, sound: true },
    { type: "date", timestamp: 1_800_000_000_000, channelId: "invoice-reminders" },
  );
  const { calls } = requireNativeModule("ExpoNotificationChannelManager")
    .setNotificationChannelAsync.mock;
  expect(calls.map(([channelId]) => channelId)).toEqual(
    Platform.OS === "android" ? ["invoice-reminders"] : [],
  );
});

test("lists scheduled and delivered notifications with their data", async () => {
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValue([NATIVE_REQUEST]);
  requireNativeModule("ExpoNotificationPresenter").getPresentedNotificationsAsync.mockResolvedValue(
    [{ request: NATIVE_REQUEST }],
  );
  expect(await notifications.listScheduledNotifications()).toEqual([NOTIFICATION]);
  expect(await notifications.listDeliveredNotifications()).toEqual([NOTIFICATION]);
});

test.each([
  [{ status: "granted", canAskAgain: true }, "granted"],
  [{ status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: false }, "denied"],
])("maps the permission %j to %s", async (permission, expectedStatus) => {
  requireNativeModule("ExpoNotificationPermissionsModule").getPermissionsAsync.mockResolvedValue(
    permission,
  );
  expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
});

test("delivers the tap that launched the app to the first subscriber only", () => {
  let lastResponse = { notification: { request: NATIVE_REQUEST } };
  emitter.getLastNotificationResponse.mockImplementation(() => lastResponse);
  emitter.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
});
