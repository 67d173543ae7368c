import { AppError, requireRecord } from "../../../helpers/errors.js";
import { createUpgradeError, readRemainingPhotoQuota } from "../../plan/api/quotas.js";

/** The ZIP that holds the photo's full-size files once they are removed for space, or NULL. */
export const ARCHIVE_NAME_SQL = `(SELECT archiveName FROM archivedPhotoFiles AS archived
  WHERE photoId = photos.id AND archived.fileName = originalFile)`;

/** `sharedFile` is the only file of a photo that may leave the app: it carries the blur. */
const SELECT_PHOTOS_SQL = `SELECT *, ${ARCHIVE_NAME_SQL} AS archiveName,
  iif(${ARCHIVE_NAME_SQL} IS NULL, COALESCE(markedFile, originalFile), thumbnailFile) AS sharedFile
  FROM photos`;

// A photo's "owner" is `{ jobId }` or `{ estimateId }`.
const OWNER_SQL = "(jobId = ? OR estimateId = ?)";

export const readOwnerPhotos = (executor, { jobId, estimateId }) =>
  executor.getAll(`${SELECT_PHOTOS_SQL} WHERE ${OWNER_SQL} ORDER BY sortIndex`, [
    jobId,
    estimateId,
  ]);

export const readPhoto = (executor, id) =>
  executor.getFirst(`${SELECT_PHOTOS_SQL} WHERE id = ?`, [id]);

/** Throws for a missing owner, and for an estimate whose photos the client has signed for. */
export const requireEditableOwner = async (executor, { jobId, estimateId }) => {
  if (!estimateId) {
    requireRecord(
      await executor.getValue("SELECT id FROM jobs WHERE id = ?", [jobId]),
      "job",
      jobId,
    );
    return;
  }
  const estimate = await executor.getFirst("SELECT signedAt FROM estimates WHERE id = ?", [
    estimateId,
  ]);
  if (requireRecord(estimate, "estimate", estimateId).signedAt === null) return;
  throw new AppError("READ_ONLY", `estimateId (${estimateId}) is signed`, {
    userMessage: "This estimate is signed, so its photos can't be changed.",
  });
};

export const requireEditablePhoto = async (executor, id) => {
  const photo = requireRecord(await readPhoto(executor, id), "photo", id);
  await requireEditableOwner(executor, photo);
  return photo;
};

export const updatePhotoRow = async (transaction, id, changes) => {
  await requireEditablePhoto(transaction, id);
  await transaction.updateRow("photos", id, changes);
};

/** Resolves to how many more photos the owner can hold (Infinity on Pro), or throws at zero. */
export const requirePhotoQuota = async (services, executor, { jobId, estimateId }) => {
  const photoCount = await executor.getValue(
    `SELECT (SELECT COUNT(*) FROM photos WHERE ${OWNER_SQL})
       + (SELECT COUNT(*) FROM pendingShots WHERE jobId = ? AND replacedPhotoId IS NULL)`,
    [jobId, estimateId, jobId],
  );
  const remainingCount = await readRemainingPhotoQuota(services, executor, photoCount);
  if (remainingCount === 0) throw createUpgradeError("photos");
  return remainingCount;
};

/** The other photo's index when `pairId` names an existing pair, and otherwise the next index. */
const readSortIndex = async (transaction, { jobId, estimateId, pairId, role }) => {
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
  return transaction.getValue(
    `SELECT COALESCE(MAX(sortIndex) + 1, 0) FROM photos WHERE ${OWNER_SQL}`,
    [jobId, estimateId],
  );
};

/** A Before or an After without `pairId` starts a pair. */
export const resolvePairId = ({ crypto }, { role, pairId }) =>
  role === "extra" ? null : (pairId ?? crypto.createId());

export const insertPhotoRow = async (transaction, row) =>
  transaction.insertRow("photos", { ...row, sortIndex: await readSortIndex(transaction, row) });

/**
 * Gives `owner` each photo of an estimate that it lacks, as a row that names the same files. On a
 * job they are Befores. The photo quota does not apply.
 */
export const copyEstimatePhotos = async ({ crypto }, transaction, sourceEstimateId, owner) => {
  const { jobId = null, estimateId = null } = owner;
  const ownedFiles = (await readOwnerPhotos(transaction, owner)).map((photo) => photo.originalFile);
  const sourcePhotos = await transaction.getAll(
    "SELECT * FROM photos WHERE estimateId = ? ORDER BY sortIndex",
    [sourceEstimateId],
  );
  for (const photo of sourcePhotos) {
    if (ownedFiles.includes(photo.originalFile)) continue;
    const slot = jobId && { role: "before", pairId: crypto.createId() };
    await insertPhotoRow(transaction, {
      ...photo,
      ...slot,
      id: crypto.createId(),
      jobId,
      estimateId,
    });
  }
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
