import * as TaskManager from "expo-task-manager";
import location from "./location.js";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
// Only the native module is replaced, so expo-location's own JavaScript runs.
jest.mock("expo-modules-core", () => {
  const locationModule = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  return { ...jest.requireActual("expo-modules-core"), requireNativeModule: () => locationModule };
});

const nativeModule = jest.requireMock("expo-modules-core").requireNativeModule("ExpoLocation");

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ status: "granted", ios: { accuracy: "full" } }, true, "precise"],
  [{ status: "granted", android: { accuracy: "fine" } }, true, "precise"],
  [{ status: "granted", ios: { accuracy: "reduced" } }, true, "approximate"],
  [{ status: "granted", android: { accuracy: "coarse" } }, true, "approximate"],
  [{ status: "denied", android: { accuracy: "none" } }, true, "denied"],
  [{ status: "granted" }, false, "disabled"],
])(
  "permission %j with services enabled %s is %s",
  async (permission, isEnabled, expectedAccess) => {
    nativeModule.getForegroundPermissionsAsync.mockResolvedValue(permission);
    nativeModule.requestForegroundPermissionsAsync.mockResolvedValue(permission);
    nativeModule.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    expect(await location.getAccess()).toBe(expectedAccess);
    expect(await location.requestAccess()).toBe(expectedAccess);
    expect(nativeModule.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  },
);

test("starts the defined task as a foreground service that never pauses", async () => {
  location.defineTask(jest.fn());
  await location.startUpdates({ title: "Recording", body: "Tap Stop" });

  expect(nativeModule.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TaskManager.defineTask.mock.calls[0][0],
    expect.objectContaining({
      accuracy: 4,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: "Recording", notificationBody: "Tap Stop" },
    }),
  );
});

test("the task converts locations to fixes and skips an error event", async () => {
  const handleFixes = jest.fn();
  location.defineTask(handleFixes);
  const [[, executeTask]] = TaskManager.defineTask.mock.calls;
  const coords = { latitude: 38, longitude: -121, accuracy: 4.7, speed: -1 };

  await executeTask({ data: null, error: { code: 0, message: "kCLErrorLocationUnknown" } });
  await executeTask({ data: { locations: [{ coords, timestamp: 1000.5 }] }, error: null });

  expect(handleFixes).toHaveBeenCalledTimes(1);
  expect(handleFixes).toHaveBeenCalledWith([
    {
      latitude: 38,
      longitude: -121,
      timestampMs: 1000.5,
      accuracyMeters: 4.7,
      speedMetersPerSecond: -1,
    },
  ]);
});

test.each([
  [true, 1],
  [false, 0],
])("with hasStarted %s, stopUpdates makes %d native calls", async (hasStarted, callCount) => {
  nativeModule.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
  await location.stopUpdates();
  expect(nativeModule.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});
