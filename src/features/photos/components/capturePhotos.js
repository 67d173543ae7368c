import { runWithProgress, showDialog, showToast } from "../../../components/index.js";
import { formatByteCount } from "../../../helpers/bytes.js";
import { MAX_IMAGE_BYTES, MAX_IMAGE_MEGAPIXELS } from "../../../helpers/limits.js";
import { formatCount } from "../../../helpers/text.js";
import { pickImages } from "../../media/index.js";
import { importAssets, readSelectionLimit } from "../api/photoImport.js";
import shotApi from "../api/shotApi.js";

// `target` is described in api/photoImport.js.

const importWithProgress = async (services, target, assets) => {
  const { savedCount, skippedCount } = await runWithProgress(
    assets.length === 1 ? "Saving photo" : "Saving photos",
    (progress) => importAssets(services, target, assets, progress),
  );
  if (skippedCount === 0) return;
  await showDialog({
    title: `${formatCount(savedCount, "photo")} added, ${skippedCount} skipped`,
    message: `${formatCount(skippedCount, "file is", "files are")} damaged, not an image, or over ${formatByteCount(MAX_IMAGE_BYTES)} or ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    cancelLabel: "OK",
  });
};

/** Opens `source`, "camera" or "library", once. Resolves to the count of picked files. */
export const capturePhotos = async (services, target, source) => {
  const selectionLimit = await readSelectionLimit(services, target);
  const assets = await pickImages(services, { source, target, selectionLimit });
  if (assets.length > 0) await importWithProgress(services, target, assets);
  return assets.length;
};

/** Stores the in-app camera's queued shots. It never rejects. */
export const storeShots = (services, options) =>
  shotApi.storeShots(services, options).catch((error) => {
    if (!error.userMessage) console.error(error);
    const isInvalidImage = error.code === "INVALID_IMAGE";
    showToast(
      isInvalidImage
        ? "A photo from the camera is damaged. Take it again."
        : "A photo is waiting to be saved. Free up some space, then reopen Doneslip.",
      "error",
    );
  });

/** Saves the photos of a picker whose process was killed. */
export const recoverPhotoCapture = async (services, { target, assets }) => {
  await importWithProgress(services, target, assets);
  showToast("Your last photo was saved.");
};
