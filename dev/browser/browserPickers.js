import { writeCacheFile } from "./browserFileStore.js";

// The libraries' web pickers return blob: URIs; on a phone, a picker returns a cache file.
const chooseFiles = async (inputAttributes) => {
  const input = Object.assign(
    document.createElement("input"),
    { type: "file", hidden: true },
    inputAttributes,
  );
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    [...input.files].map(async (file) => ({
      uri: await writeCacheFile(file, file.name.split(".").pop()),
      name: file.name,
      size: file.size,
    })),
  );
};

const chooseImages = async (multiple) =>
  (await chooseFiles({ accept: "image/*", multiple })).map(({ uri }) => ({ uri, exif: null }));

export const createBrowserImagePicker = ({ permissions, deviceState }) => ({
  requestCameraPermission: async () => permissions.requestPermission("camera"),
  hasCameraPermission: async () => permissions.getStatus("camera") === "granted",
  capturePhoto: async () => {
    const status = permissions.getStatus("camera");
    if (status !== "granted") throw new Error(`Camera permission is ${status}`);
    return chooseImages(false);
  },
  pickPhotos: async (selectionLimit) =>
    (await chooseImages(selectionLimit !== 1)).slice(0, selectionLimit || undefined),
  takePendingAssets: async () => {
    const { pendingPickerAssets = [] } = deviceState.getState();
    deviceState.updateState({ pendingPickerAssets: [] });
    return pendingPickerAssets;
  },
  // Picked files are in the temporary directory, which the app deletes at launch.
  clearCache: async () => {},
});

export const browserDocumentPicker = {
  pickDocument: async ({ type = "*/*" } = {}) => (await chooseFiles({ accept: type }))[0] ?? null,
};
