import { Directory } from "expo-file-system";
import nativeModule from "expo-image-picker/src/ExponentImagePicker";
import { Platform } from "react-native";
import fileStore from "./fileStore.js";
import imagePicker from "./imagePicker.js";

jest.mock("expo-image-picker/src/ExponentImagePicker", () => ({ __esModule: true, default: {} }));

const EXIF = { DateTimeOriginal: "2027:01:07 08:30:15" };

const mockNativeResult = (methodName, result) => {
  nativeModule[methodName] = jest.fn().mockResolvedValue(result);
  return nativeModule[methodName];
};

jest.useFakeTimers();
afterEach(() => jest.runOnlyPendingTimers());

test.each([
  [1, false],
  [12, true],
  [0, true],
])(
  "selectionLimit %i sets allowsMultipleSelection to %s",
  async (selectionLimit, allowsMultipleSelection) => {
    const assets = [{ uri: "file:///a.heic", exif: EXIF }, { uri: "file:///b.png" }];
    const launchLibrary = mockNativeResult("launchImageLibraryAsync", { canceled: false, assets });

    expect(await imagePicker.pickPhotos(selectionLimit)).toEqual([
      assets[0],
      { ...assets[1], exif: null },
    ]);
    expect(launchLibrary.mock.calls[0][0]).toMatchObject({
      mediaTypes: ["images"],
      exif: true,
      selectionLimit,
      allowsMultipleSelection,
    });
  },
);

test("a cancelled camera gives no assets", async () => {
  mockNativeResult("launchCameraAsync", { canceled: true, assets: null });
  expect(await imagePicker.capturePhoto()).toEqual([]);
});

test("iOS reopens the camera only after the previous one has closed", async () => {
  const launchCamera = mockNativeResult("launchCameraAsync", { canceled: true, assets: null });
  await imagePicker.capturePhoto();
  imagePicker.capturePhoto();
  await jest.advanceTimersByTimeAsync(0);
  expect(launchCamera).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 2 }));
  await jest.runOnlyPendingTimersAsync();
  expect(launchCamera).toHaveBeenCalledTimes(2);
});

test("a denied camera permission gives false", async () => {
  mockNativeResult("requestCameraPermissionsAsync", { status: "denied", granted: false });
  expect(await imagePicker.requestCameraPermission()).toBe(false);
});

test.each([
  [null, 0],
  [{ code: "ERR_FAILED_TO_READ_FILE", message: "Failed to read a file" }, 0],
  [{ canceled: false, assets: [{ uri: "file:///a.jpg" }] }, 1],
])("the pending result %j gives %i assets", async (result, expectedCount) => {
  mockNativeResult("getPendingResultAsync", result);
  expect(await imagePicker.takePendingAssets()).toHaveLength(expectedCount);
});

test("after a killed process, finds the newest photo written since the camera opened", async () => {
  mockNativeResult("getPendingResultAsync", null);
  await fileStore.createDirectory(`${fileStore.cacheDirectoryUri}ImagePicker/`);
  const files = [
    ["earlier.jpeg", 900, 10],
    ["photo.jpg", 900, 30],
    ["empty.jpg", 0, 40],
  ].map(([name, size, lastModified]) => ({ name, uri: name, size, lastModified }));
  jest.spyOn(Directory.prototype, "list").mockReturnValue(files);

  expect(await imagePicker.takePendingAssets(20)).toEqual([{ uri: "photo.jpg", exif: null }]);
  expect(await imagePicker.takePendingAssets(35)).toEqual([]);
  expect(await imagePicker.takePendingAssets(null)).toEqual([]);
});
