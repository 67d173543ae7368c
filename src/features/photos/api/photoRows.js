import { AppError, requireRecord } from "../../../helpers/errors.js";
import { createUpgradeError, readRemainingPhotoQuota } from "../../plan/api/quotas.js";

/** `sharedFile` is the only file of a photo that may leave the app: it carries the blur. */
export const SELECT_PHOTOS_SQL =
  "SELECT *, COALESCE(markedFile, originalFile) AS sharedFile FROM photos";

export const readPhoto = (executor, id) =>
  executor.getFirst(`${SELECT_PHOTOS_SQL} WHERE id = ?`, [id]);

export const updatePhotoRow = async (transaction, id, changes) => {
  requireRecord(await transaction.updateRow("photos", id, changes), "photo", id);
};

/** Resolves to how many more photos the job can hold (Infinity on Pro), or throws at zero. */
export const requirePhotoQuota = async (services, executor, jobId) => {
  const remainingCount = await readRemainingPhotoQuota(services, executor, jobId);
  if (remainingCount === 0) throw createUpgradeError("photos");
  return remainingCount;
};

/** The other photo's index when `pairId` names an existing pair, and otherwise the next index. */
export const readSortIndex = async (transaction, { jobId, pairId, role }) => {
  const pairedPhotos = await transaction.getAll(
    "SELECT jobId, role, sortIndex FROM photos WHERE pairId = ?",
    [pairId],
  );
  if (pairedPhotos.some((photo) => photo.role === role || photo.jobId !== jobId)) {
    throw new AppError(
      "SLOT_UNAVAILABLE",
      `pairId (${pairId}) has no free ${role} slot on job ${jobId}`,
      {
        userMessage: "That pair already has this photo. Replace it instead.",
      },
    );
  }
  if (pairedPhotos.length > 0) return pairedPhotos[0].sortIndex;
  const job = await transaction.getFirst(
    `SELECT (SELECT MAX(sortIndex) + 1 FROM photos WHERE jobId = jobs.id) AS nextSortIndex
     FROM jobs WHERE id = ?`,
    [jobId],
  );
  return requireRecord(job, "job", jobId).nextSortIndex ?? 0;
};

/** Moves `photo` to the slot `{ pairId, role }`. A photo in that slot takes the vacated one. */
export const movePhotoRow = async (transaction, photo, slot) => {
  const displacedPhoto = await transaction.getFirst(
    "SELECT id, sortIndex FROM photos WHERE pairId = ? AND role = ? AND jobId = ?",
    [slot.pairId, slot.role, photo.jobId],
  );
  if (!displacedPhoto) {
    const sortIndex = await readSortIndex(transaction, { ...slot, jobId: photo.jobId });
    await updatePhotoRow(transaction, photo.id, { ...slot, sortIndex });
    return;
  }
  const { pairId, role, sortIndex } = photo;
  // SQLite checks UNIQUE (pairId, role) row by row, so one photo leaves its pair first.
  await updatePhotoRow(transaction, photo.id, { pairId: null, role: "extra" });
  await updatePhotoRow(transaction, displacedPhoto.id, { pairId, role, sortIndex });
  await updatePhotoRow(transaction, photo.id, { ...slot, sortIndex: displacedPhoto.sortIndex });
};
