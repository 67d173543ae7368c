import { throwIfAborted } from "../../../helpers/errors.js";
import { runWithTemporaryFiles } from "../../media/api/temporaryFiles.js";
import photoApi from "./photoApi.js";
import { requirePhotoQuota } from "./photoRows.js";

// A "target" says where picked photos go. `{ jobId, role }` adds new pairs or extras,
// `{ jobId, role, pairIds }` fills those pairs in order, and `{ replacedPhotoId }` replaces one.

const TARGET_STORAGE_KEY = "pendingPhotoTarget";
const SKIPPABLE_ERROR_CODES = ["INVALID_IMAGE", "IMAGE_TOO_LARGE"];

/** The picker's `selectionLimit`, where 0 means unlimited. Throws at the photo quota. */
export const readSelectionLimit = async (services, { jobId, pairIds, replacedPhotoId }) => {
  if (replacedPhotoId) return 1;
  const remainingCount = await requirePhotoQuota(services, services.database, jobId);
  const limit = Math.min(remainingCount, pairIds?.length ?? Infinity);
  return limit === Infinity ? 0 : limit;
};

/** Persists `target` during `pickAssets()`: Android may destroy the app behind the camera. */
export const runWithPendingTarget = async ({ keyValueStore }, target, pickAssets) => {
  await keyValueStore.setItem(TARGET_STORAGE_KEY, target);
  try {
    return await pickAssets();
  } finally {
    await keyValueStore.removeItem(TARGET_STORAGE_KEY);
  }
};

/** Resolves to `{ target, assets }` of a picker that outlived the app, or to null. */
export const takePendingCapture = async ({ keyValueStore, imagePicker }) => {
  const target = await keyValueStore.getItem(TARGET_STORAGE_KEY);
  if (!target) return null;
  await keyValueStore.removeItem(TARGET_STORAGE_KEY);
  const assets = await imagePicker.takePendingAssets();
  return assets.length > 0 ? { target, assets } : null;
};

/**
 * Saves picked `assets` one at a time, and always deletes the picker's files, which can hold GPS
 * data. An unusable file is skipped unless all are; any other failure stops the import and keeps
 * the photos before it. Resolves to `{ savedCount, skippedCount }`.
 */
export const importAssets = (services, target, assets, { signal, onProgress } = {}) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const { jobId, role, pairIds, replacedPhotoId } = target;
    const skippedErrors = [];
    assets.forEach(({ uri }) => trackUri(uri));
    for (const [index, asset] of assets.entries()) {
      await onProgress?.((index + 0.5) / assets.length, `${index + 1} of ${assets.length}`);
      throwIfAborted(signal);
      const input = { ...asset, jobId, role, pairId: pairIds?.[index], signal };
      try {
        if (replacedPhotoId) await photoApi.replacePhoto(services, replacedPhotoId, input);
        else await photoApi.addPhoto(services, input);
      } catch (error) {
        if (!SKIPPABLE_ERROR_CODES.includes(error.code)) throw error;
        skippedErrors.push(error);
      }
    }
    if (skippedErrors.length === assets.length) throw skippedErrors[0];
    return { savedCount: assets.length - skippedErrors.length, skippedCount: skippedErrors.length };
  });
