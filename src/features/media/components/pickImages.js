import { showActionSheet, showPermissionDialog } from "../../../components/index.js";

/** Resolves to "camera", "library", or null when the user cancels. */
export const chooseImageSource = (title) =>
  showActionSheet({
    title,
    actions: [
      { label: "Take photo", icon: "camera", onPress: () => "camera" },
      { label: "Choose from library", icon: "images", onPress: () => "library" },
    ],
  });

/** Resolves to `[{ uri, exif }]`; empty when the user cancels or denies the camera. */
export const pickImages = async (services, source, selectionLimit = 1) => {
  const { imagePicker } = services;
  if (source === "library") return imagePicker.pickPhotos(selectionLimit);
  if (await imagePicker.requestCameraPermission()) return imagePicker.capturePhoto();
  await showPermissionDialog(services, {
    title: "Camera is off for Doneslip",
    message: "Allow the camera in Settings to take photos, or choose them from your library.",
  });
  return [];
};
