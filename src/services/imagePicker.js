import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import fileStore from "./fileStore.js";

// Quality 1 avoids a lossy pass here: every import is encoded again afterwards.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1, exif: true };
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

/** Each picker resolves to `[{ uri, exif }]`, which is empty when the user cancels. */
const imagePicker = {
  /** Resolves to a boolean. On iOS, capturePhoto rejects instead of asking. */
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  capturePhoto: () => presentPicker(ImagePicker.launchCameraAsync),

  /** `selectionLimit` 0 means unlimited. */
  pickPhotos: (selectionLimit) =>
    presentPicker(ImagePicker.launchImageLibraryAsync, {
      allowsMultipleSelection: selectionLimit !== 1,
      orderedSelection: true,
      selectionLimit,
    }),

  /** The result of a picker during which Android destroyed the app's activity. */
  takePendingAssets: async () => toAssets(await ImagePicker.getPendingResultAsync()),

  /** Deletes the picker's copies of picked photos, which still hold their EXIF and GPS data. */
  clearCache: () => fileStore.deleteDirectory(`${fileStore.cacheDirectoryUri}ImagePicker/`),
};

export default imagePicker;
