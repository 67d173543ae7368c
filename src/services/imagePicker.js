import { Directory } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import fileStore from "./fileStore.js";

// Quality 1 avoids a lossy pass here: every import is encoded again afterwards.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1, exif: true };
const CACHE_DIRECTORY_URI = `${fileStore.cacheDirectoryUri}ImagePicker/`;
const IOS_DISMISSAL_MS = 600;

const toAssets = (result) =>
  (result?.assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? null }));

let pendingDismissal = null;

// iOS returns the result while its picker is still closing. If UIKit fails to present the next
// picker during that animation, its promise never settles.
const presentPicker = async (launchPicker, options) => {
  await pendingDismissal;
  const result = await launchPicker({ ...PICKER_OPTIONS, ...options });
  if (Platform.OS === "ios") {
    pendingDismissal = new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
  }
  return toAssets(result);
};

// The picker creates an empty file before it opens the camera app, which then writes the photo.
const findCapturedAssets = (cameraOpenedAt) => {
  const directory = new Directory(CACHE_DIRECTORY_URI);
  const files = (directory.exists ? directory.list() : [])
    .filter(
      (file) => /\.jpe?g$/.test(file.name) && file.size > 0 && file.lastModified >= cameraOpenedAt,
    )
    .sort((left, right) => right.lastModified - left.lastModified);
  return toAssets({ assets: files.slice(0, 1) });
};

/** Each picker resolves to `[{ uri, exif }]`, which is empty when the user cancels. */
const imagePicker = {
  /** Resolves to a boolean. On iOS, capturePhoto rejects instead of asking. */
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  hasCameraPermission: async () => (await ImagePicker.getCameraPermissionsAsync()).granted,

  capturePhoto: () => presentPicker(ImagePicker.launchCameraAsync),

  /** `selectionLimit` 0 means unlimited. */
  pickPhotos: (selectionLimit) =>
    presentPicker(ImagePicker.launchImageLibraryAsync, {
      allowsMultipleSelection: selectionLimit !== 1,
      orderedSelection: true,
      selectionLimit,
    }),

  /**
   * The result of a picker during which Android destroyed the app. The library has none once the
   * process was killed, so a photo written since `cameraOpenedAt`, unless null, takes its place.
   */
  takePendingAssets: async (cameraOpenedAt) => {
    const assets = toAssets(await ImagePicker.getPendingResultAsync());
    return assets.length === 0 && cameraOpenedAt ? findCapturedAssets(cameraOpenedAt) : assets;
  },

  /** Deletes the picker's copies of picked photos, which still hold their EXIF and GPS data. */
  clearCache: () => fileStore.deleteDirectory(CACHE_DIRECTORY_URI),
};

export default imagePicker;
