import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { OPPOSITE_ROLES } from "../constants.js";
import { flattenPhotos, groupPhotos } from "../lib/groupPhotos.js";
import { captionSchema, photoSchema, slotSchema } from "../lib/photoSchema.js";
import resolveTakenAt from "../lib/resolveTakenAt.js";
import { storeOriginal } from "./photoFiles.js";
import {
  insertPhotoRow,
  movePhotoRow,
  readOwnerPhotos,
  readPhoto,
  requireEditableOwner,
  requireEditablePhoto,
  requirePhotoQuota,
  resolvePairId,
  updatePhotoRow,
} from "./photoRows.js";

const photoApi = {
  /** Resolves to `{ pairs: [{ pairId, before, after }], extras }`. An empty slot is null. */
  listJobPhotos: async ({ database }, jobId) =>
    groupPhotos(await readOwnerPhotos(database, { jobId })),

  /** Resolves to the photos of `{ jobId }` or `{ estimateId }`, in viewing order. */
  listPhotos: async ({ database }, owner) =>
    flattenPhotos(groupPhotos(await readOwnerPhotos(database, owner))),

  /**
   * Resolves to the current rows of `photos`. Sharing needs them: a screen that regains focus holds
   * its rows from before a blur until it has refetched.
   */
  reloadPhotos: ({ database }, photos) =>
    Promise.all(
      photos.map(async ({ id }) => requireRecord(await readPhoto(database, id), "photo", id)),
    ),

  /**
   * `input` is `{ jobId, role, pairId?, problemId?, caption?, uri, exif?, signal? }`. An estimate takes
   * `estimateId` in place of `jobId`, and only the role "extra".
   * A Before or an After starts a new pair unless `pairId` names an existing one. The file at `uri`
   * stays the caller's. Resolves to `{ id, pairId }`.
   */
  addPhoto: async (services, input) => {
    const { crypto, clock } = services;
    const values = parseInput(photoSchema, input);
    const id = crypto.createId();
    const pairId = resolvePairId(services, values);
    const row = { ...values, id, pairId, takenAt: resolveTakenAt(input.exif, clock.getNow()) };
    await storeOriginal(services, input, async (transaction, imageColumns) => {
      await requireEditableOwner(transaction, row);
      await requirePhotoQuota(services, transaction, row);
      await insertPhotoRow(transaction, { ...row, ...imageColumns });
    });
    return { id, pairId };
  },

  /** Keeps the slot and the caption, and drops the markup. It is allowed at the photo quota. */
  replacePhoto: (services, id, input) =>
    storeOriginal(services, input, (transaction, imageColumns) =>
      updatePhotoRow(transaction, id, {
        ...imageColumns,
        zoomLevel: 0,
        takenAt: resolveTakenAt(input.exif, services.clock.getNow()),
      }),
    ),

  updateCaption: ({ database }, id, input) =>
    database.runTransaction((transaction) =>
      updatePhotoRow(transaction, id, parseInput(captionSchema, input)),
    ),

  /**
   * Moves a photo within its job, with its caption and markup. `input` is `{ role, pairId? }`, as
   * for addPhoto. When that slot is filled, the two photos exchange slots.
   */
  movePhoto: (services, id, input) =>
    services.database.runTransaction(async (transaction) => {
      const slot = parseInput(slotSchema, input);
      const photo = await requireEditablePhoto(transaction, id);
      await movePhotoRow(transaction, photo, { ...slot, pairId: resolvePairId(services, slot) });
    }),

  /** Exchanges the roles in a pair. A pair with one photo moves it to the other slot. */
  swapPair: ({ database }, pairId) =>
    database.runTransaction(async (transaction) => {
      const photo = requireRecord(
        await transaction.getFirst("SELECT * FROM photos WHERE pairId = ?", [pairId]),
        "pair",
        pairId,
      );
      await movePhotoRow(transaction, photo, { pairId, role: OPPOSITE_ROLES[photo.role] });
    }),

  deletePhoto: ({ database }, id) =>
    database.runTransaction(async (transaction) => {
      await requireEditablePhoto(transaction, id);
      await transaction.deleteRow("photos", id);
    }),

  deletePair: ({ database }, pairId) =>
    database.runTransaction((transaction) =>
      transaction.run("DELETE FROM photos WHERE pairId = ?", [pairId]),
    ),
};

export default photoApi;
