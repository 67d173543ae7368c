import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { runWithTemporaryFiles } from "../../media/api/temporaryFiles.js";
import photoApi from "./photoApi.js";
import { requirePhotoQuota } from "./photoRows.js";

// A "target" says where picked photos go. `{ jobId, role }` adds new pairs or extras,
// `{ jobId, role, pairIds }` fills those pairs in order, and `{ jobId, replacedPhotoId }`
// replaces one. An estimate's target has `estimateId` in place of `jobId`.

const SKIPPABLE_ERROR_CODES = ["INVALID_IMAGE", "IMAGE_TOO_LARGE"];

/** The picker's `selectionLimit`, where 0 means unlimited. Throws at the photo quota. */
export const readSelectionLimit = async (services, { pairIds, replacedPhotoId, ...owner }) => {
  if (replacedPhotoId) return 1;
  const remainingCount = await requirePhotoQuota(services, services.database, owner);
  const limit = Math.min(remainingCount, pairIds?.length ?? Infinity);
  return limit === Infinity ? 0 : limit;
};

/**
 * Saves picked `assets` one at a time, and always deletes the picker's files, which can hold GPS
 * data. An unusable file is skipped unless all are; any other failure stops the import and keeps
 * the photos before it. Resolves to `{ savedCount, skippedCount }`.
 */
export const importAssets = (services, target, assets, progress = {}) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const { pairIds, replacedPhotoId, ...values } = target;
    const reportProgress = createProgressReporter(progress);
    const skippedErrors = [];
    assets.forEach(({ uri }) => trackUri(uri));
    for (const [index, asset] of assets.entries()) {
      await reportProgress((index + 0.5) / assets.length, `${index + 1} of ${assets.length}`);
      const input = { ...asset, ...values, pairId: pairIds?.[index], signal: progress.signal };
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
