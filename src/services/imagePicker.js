import * as ImagePicker from "expo-image-picker";
import fileStore from "./fileStore.js";

// Quality 1 avoids a lossy pass here: every import is encoded again afterwards.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1, exif: true };

const toAssets = (result) =>
  (result?.assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? null }));

/** Each picker resolves to `[{ uri, exif }]`, which is empty when the user cancels. */
const imagePicker = {
  /** Resolves to a boolean. On iOS, capturePhoto rejects instead of asking. */
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  capturePhoto: async () => toAssets(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),

  /** `selectionLimit` 0 means unlimited. */
  pickPhotos: async (selectionLimit) =>
    toAssets(
      await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: selectionLimit !== 1,
        orderedSelection: true,
        selectionLimit,
      }),
    ),

  /** The result of a picker during which Android destroyed the app's activity. */
  takePendingAssets: async () => toAssets(await ImagePicker.getPendingResultAsync()),

  /** Deletes the picker's copies of picked photos, which still hold their EXIF and GPS data. */
  clearCache: () => fileStore.deleteDirectory(`${fileStore.cacheDirectoryUri}ImagePicker/`),
};

export default imagePicker;
