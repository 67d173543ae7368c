// Import this before any Expo library, which looks up its native module while it loads.
import { createHash, randomUUID } from "node:crypto";
import { Image, NativeModules } from "react-native";
import createStore from "../../../src/helpers/createStore.js";
import clock from "../../../src/services/clock.js";
import createFakeBilling from "../../fakes/createFakeBilling.js";
import createSqliteModule from "./createSqliteModule.js";

const GRANTED_PERMISSION = { status: "granted", granted: true, canAskAgain: true };
const IMAGE_SIZE = { width: 48, height: 32 };

const mockResult = (result) => jest.fn(async () => result);

// Its content is random text: no device test decodes an image or a PDF.
const createCacheFile = (extension) => {
  const { File, Paths } = require("expo-file-system");
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(randomUUID());
  return { uri: file.uri };
};

const createImageContext = () => {
  const saveAsync = async ({ format }) => ({
    ...createCacheFile(format === "png" ? "png" : "jpg"),
    ...IMAGE_SIZE,
  });
  const release = () => {};
  const renderAsync = async () => ({ ...IMAGE_SIZE, saveAsync, release });
  return { resize: () => {}, renderAsync, release };
};

/** Expo's native modules by name. The others, such as FileSystem, keep the mocks that Expo ships. */
const nativeModules = {
  ExpoSQLite: createSqliteModule(),
  ExpoAsset: { downloadAsync: async (url, hash, extension) => createCacheFile(extension).uri },
  ExpoCalendar: { getCalendarPermissionsAsync: mockResult({ granted: false }) },
  ExpoCrypto: {
    randomUUID,
    digest: (algorithm, output, bytes) => output.set(createHash(algorithm).update(bytes).digest()),
  },
  ExpoImageManipulator: { manipulate: createImageContext },
  ExponentImagePicker: {
    getCameraPermissionsAsync: mockResult(GRANTED_PERMISSION),
    requestCameraPermissionsAsync: mockResult(GRANTED_PERMISSION),
  },
  ExpoKeepAwake: { activate: mockResult(), deactivate: mockResult() },
  ExpoLocalization: {
    getLocales: () => [{ languageCode: "en", regionCode: "US" }],
    getCalendars: () => [{ uses24hourClock: false, firstWeekday: 2 }],
  },
  ExpoLocalAuthentication: {
    // SecurityLevel.SECRET: a passcode without biometrics.
    getEnrolledLevelAsync: mockResult(1),
    authenticateAsync: mockResult({ success: true }),
  },
  ExpoScreenCapture: { preventScreenCapture: mockResult(), allowScreenCapture: mockResult() },
  ExpoLocation: {
    getForegroundPermissionsAsync: mockResult(GRANTED_PERMISSION),
    requestForegroundPermissionsAsync: mockResult(GRANTED_PERMISSION),
    hasServicesEnabledAsync: mockResult(true),
    hasStartedLocationUpdatesAsync: mockResult(false),
    startLocationUpdatesAsync: mockResult(),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: mockResult(GRANTED_PERMISSION),
    requestPermissionsAsync: mockResult(GRANTED_PERMISSION),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: mockResult() },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: mockResult([]),
    scheduleNotificationAsync: mockResult(),
  },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: mockResult([]) },
  ExpoNotificationsEmitter: {
    addListener: () => {},
    removeListeners: () => {},
    getLastNotificationResponse: () => null,
  },
  // BackgroundTaskStatus.Available
  ExpoBackgroundTask: { getStatusAsync: mockResult(2), registerTaskAsync: mockResult() },
  ExpoDocumentPicker: { getDocumentAsync: mockResult({ canceled: true, assets: null }) },
  ExpoPrint: { printToFileAsync: async () => createCacheFile("pdf") },
  ExpoSharing: { shareAsync: mockResult() },
  ExpoGo: null,
  StoreBilling: createFakeBilling({ deviceState: createStore({}), clock }),
};

const modulesCore = jest.requireMock("expo-modules-core");
for (const functionName of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const requireExpoMock = modulesCore[functionName];
  modulesCore[functionName] = (name) =>
    name in nativeModules ? nativeModules[name] : requireExpoMock(name);
}

Image.getSize = mockResult(IMAGE_SIZE);
Object.assign(NativeModules, {
  RNCWebViewModule: {},
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

export default nativeModules;
