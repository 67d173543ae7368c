import { Mutex } from "async-mutex";
import { AppError } from "../../../helpers/errors.js";
import { rejectOnTimeout } from "../../../helpers/promises.js";
import { parseInput } from "../../../helpers/validation.js";
import { photoSchema } from "../lib/photoSchema.js";
import { storeOriginal } from "./photoFiles.js";
import {
  insertPhotoRow,
  requireEditableOwner,
  requirePhotoQuota,
  resolvePairId,
} from "./photoRows.js";

// A "shot" is a file of the in-app camera that is not a photo yet. Its row is committed before the
// shutter fires and is deleted with the insert of its photo, so a killed app stores it exactly once.

// Android's capture never settles when the camera is unbound meanwhile.
const CAPTURE_TIMEOUT_MS = 15_000;
const SILENT = { isSilent: true };

const storeMutex = new Mutex();
const capturingShotIds = new Set();

const getDirectoryUri = ({ fileStore }) => `${fileStore.documentDirectoryUri}pendingShots/`;
const getShotUri = (services, id) => `${getDirectoryUri(services)}${id}.jpg`;

const deleteShotRow = ({ database }, id) =>
  database.runTransaction((transaction) => transaction.deleteRow("pendingShots", id), SILENT);

const rejectCapture = (cause) => {
  throw new AppError("CAPTURE_FAILED", `takePicture failed: ${cause.message}`, {
    userMessage: "The camera didn't take that photo. Try again.",
    cause,
  });
};

// The job can change while a shot waits. A shot whose target is gone or filled is kept beside it.
const writePhoto = async (services, transaction, shot, imageColumns) => {
  const { id, replacedPhotoId } = shot;
  const row = { ...JSON.parse(shot.columnsJson), ...imageColumns, id };
  const replacement = { ...imageColumns, takenAt: row.takenAt, zoomLevel: row.zoomLevel };
  await transaction.deleteRow("pendingShots", id);
  if (await transaction.updateRow("photos", replacedPhotoId, replacement)) return;
  const { hasJob, isSlotFilled, problemId } = await transaction.getFirst(
    `SELECT EXISTS (SELECT 1 FROM jobs WHERE id = ?) AS hasJob,
       EXISTS (SELECT 1 FROM photos WHERE pairId = ? AND role = ?) AS isSlotFilled,
       (SELECT id FROM jobProblems WHERE id = ?) AS problemId`,
    [row.jobId, row.pairId, row.role, row.problemId],
  );
  const pairId = isSlotFilled ? services.crypto.createId() : row.pairId;
  if (hasJob) await insertPhotoRow(transaction, { ...row, pairId, problemId });
};

const storeShot = async (services, shot) => {
  const uri = getShotUri(services, shot.id);
  if (await services.fileStore.getFileSize(uri)) {
    await storeOriginal(services, { uri }, (transaction, imageColumns) =>
      writePhoto(services, transaction, shot, imageColumns),
    );
  } else {
    // The app was killed before the camera returned a file.
    await deleteShotRow(services, shot.id);
  }
};

const deleteUnreferencedFiles = async (services) => {
  const { database, fileStore } = services;
  const directoryUri = getDirectoryUri(services);
  // Listed first, because a file appears only after its row.
  const fileNames = await fileStore.listDirectory(directoryUri);
  const shots = await database.getAll("SELECT id FROM pendingShots");
  for (const fileName of fileNames) {
    if (!shots.some(({ id }) => fileName.startsWith(id)))
      await fileStore.deleteFile(directoryUri + fileName);
  }
};

const shotApi = {
  /**
   * Checks the photo quota, calls `takePicture()` for the URI of a cache file, and queues that file.
   * `target` is `{ jobId, role, pairId?, problemId?, zoomLevel?, replacedPhotoId? }`.
   * Resolves to the id that the photo will have.
   */
  takeShot: async (services, { replacedPhotoId, ...target }, takePicture) => {
    const { clock, crypto, database, fileStore } = services;
    const id = crypto.createId();
    const values = parseInput(photoSchema, target);
    const columns = { ...values, pairId: resolvePairId(services, values), takenAt: clock.getNow() };
    const row = { id, jobId: values.jobId, replacedPhotoId, columnsJson: JSON.stringify(columns) };
    capturingShotIds.add(id);
    try {
      await database.runTransaction(async (transaction) => {
        await requireEditableOwner(transaction, values);
        if (!replacedPhotoId) await requirePhotoQuota(services, transaction, values);
        await transaction.insertRow("pendingShots", row);
      }, SILENT);
      await fileStore.createDirectory(getDirectoryUri(services));
      const uri = await rejectOnTimeout(takePicture(), CAPTURE_TIMEOUT_MS).catch(rejectCapture);
      await fileStore.moveFile(uri, getShotUri(services, id));
    } catch (error) {
      await deleteShotRow(services, id);
      throw error;
    } finally {
      capturingShotIds.delete(id);
    }
    return replacedPhotoId ?? id;
  },

  /**
   * Turns the queued shots into photos, in order. A shot that fails stays queued, and the first
   * error is thrown at the end. With `isLaunch`, one that still cannot be decoded is dropped.
   */
  storeShots: (services, { isLaunch = false } = {}) =>
    storeMutex.runExclusive(async () => {
      const errors = [];
      for (const shot of await services.database.getAll(
        "SELECT * FROM pendingShots ORDER BY rowid",
      )) {
        if (capturingShotIds.has(shot.id)) continue;
        try {
          await storeShot(services, shot);
        } catch (error) {
          errors.push(error);
          if (isLaunch && error.code === "INVALID_IMAGE") await deleteShotRow(services, shot.id);
        }
      }
      await deleteUnreferencedFiles(services);
      if (errors.length > 0) throw errors[0];
    }),
};

export default shotApi;
