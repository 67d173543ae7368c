import { showActionSheet, showPermissionDialog } from "../../../components/index.js";
import { runWithPendingTarget } from "../api/pendingCapture.js";
import removeTransparency from "./removeTransparency.js";

export const CAMERA_DENIED_TEXTS = {
  title: "Camera is off for Doneslip",
  message: "Allow the camera in Settings to take photos, or choose them from your library.",
};

/** Resolves to "camera", "library", or null when the user cancels. */
export const chooseImageSource = (title) =>
  showActionSheet({
    title,
    actions: [
      { label: "Take photo", icon: "camera", onPress: () => "camera" },
      { label: "Choose from library", icon: "images", onPress: () => "library" },
    ],
  });

const openPicker = async (services, source, selectionLimit) => {
  const { imagePicker } = services;
  if (source === "library") return imagePicker.pickPhotos(selectionLimit);
  if (await imagePicker.requestCameraPermission()) return imagePicker.capturePhoto();
  await showPermissionDialog(services, CAMERA_DENIED_TEXTS);
  return [];
};

/**
 * Resolves to `[{ uri, exif }]`; empty when the user cancels or denies the camera. If the app is
 * destroyed meanwhile, usePendingCaptureRecovery receives the images with `target`. `encoding` is
 * the one that the caller passes to importImage.
 */
export const pickImages = async (services, { source, target, selectionLimit = 1, encoding }) => {
  const assets = await runWithPendingTarget(services, { target, source }, () =>
    openPicker(services, source, selectionLimit),
  );
  for (const asset of assets) asset.uri = await removeTransparency(services, asset.uri, encoding);
  return assets;
};
