import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { groupPhotos } from "../lib/groupPhotos.js";
import { captionSchema, photoSchema } from "../lib/photoSchema.js";
import resolveTakenAt from "../lib/resolveTakenAt.js";
import { storePhotoFiles } from "./photoFiles.js";
import {
  readSortIndex,
  requirePhotoQuota,
  SELECT_PHOTOS_SQL,
  updatePhotoRow,
} from "./photoRows.js";

const photoApi = {
  /** Resolves to `{ pairs: [{ pairId, before, after }], extras }`. An empty slot is null. */
  listJobPhotos: async ({ database }, jobId) =>
    groupPhotos(
      await database.getAll(`${SELECT_PHOTOS_SQL} WHERE jobId = ? ORDER BY sortIndex`, [jobId]),
    ),

  /**
   * `input` is `{ jobId, role, pairId?, caption?, uri, exif?, signal? }`.
   * A Before or an After starts a new pair unless `pairId` names an existing one. The file at `uri`
   * stays the caller's. Resolves to `{ id, pairId }`.
   */
  addPhoto: async (services, input) => {
    const { crypto, clock } = services;
    const values = parseInput(photoSchema, input);
    const id = crypto.createId();
    const pairId = values.role === "extra" ? null : (values.pairId ?? crypto.createId());
    const row = { ...values, id, pairId, takenAt: resolveTakenAt(input.exif, clock.getNow()) };
    await storePhotoFiles(services, input, async (transaction, { imageFile, ...imageColumns }) => {
      await requirePhotoQuota(services, transaction, row.jobId);
      const sortIndex = await readSortIndex(transaction, row);
      await transaction.insertRow("photos", {
        ...row,
        ...imageColumns,
        originalFile: imageFile,
        sortIndex,
      });
    });
    return { id, pairId };
  },

  /** Keeps the slot and the caption, and drops the markup. It is allowed at the photo quota. */
  replacePhoto: (services, id, input) =>
    storePhotoFiles(services, input, (transaction, { imageFile, ...imageColumns }) =>
      updatePhotoRow(transaction, id, {
        ...imageColumns,
        originalFile: imageFile,
        markedFile: null,
        annotationsJson: null,
        takenAt: resolveTakenAt(input.exif, services.clock.getNow()),
      }),
    ),

  updateCaption: ({ database }, id, input) =>
    database.runTransaction((transaction) =>
      updatePhotoRow(transaction, id, parseInput(captionSchema, input)),
    ),

  /** Exchanges the roles in a pair. A pair with one photo moves it to the other slot. */
  swapPair: ({ database }, pairId) =>
    database.runTransaction(async (transaction) => {
      const { id, role } = requireRecord(
        await transaction.getFirst("SELECT id, role FROM photos WHERE pairId = ?", [pairId]),
        "pair",
        pairId,
      );
      // SQLite checks UNIQUE (pairId, role) row by row, so one photo leaves the pair first.
      await updatePhotoRow(transaction, id, { pairId: null, role: "extra" });
      await transaction.run("UPDATE photos SET role = ? WHERE pairId = ?", [role, pairId]);
      await updatePhotoRow(transaction, id, {
        pairId,
        role: role === "before" ? "after" : "before",
      });
    }),

  deletePhoto: ({ database }, id) =>
    database.runTransaction((transaction) =>
      transaction.run("DELETE FROM photos WHERE id = ?", [id]),
    ),

  deletePair: ({ database }, pairId) =>
    database.runTransaction((transaction) =>
      transaction.run("DELETE FROM photos WHERE pairId = ?", [pairId]),
    ),
};

export default photoApi;
