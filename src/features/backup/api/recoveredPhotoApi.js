import { findMediaDirectoryUri } from "../../../database/storagePaths.js";
import createProgressReporter from "../../../helpers/createProgressReporter.js";
import photoApi from "../../photos/api/photoApi.js";
import { THUMBNAIL_ENCODING } from "../../photos/api/photoFiles.js";
import writePhotoArchive from "./writePhotoArchive.js";

const PHOTO_FILE_PATTERN = /^[\w-]+\.jpe?g$/;

/** Keeps the photos and receipts on the phone that no row of `transaction` names. */
export const insertRecoveredPhotos = async (services, transaction) => {
  const mediaUri = await findMediaDirectoryUri(services);
  const fileNames = await services.fileStore.listDirectory(mediaUri);
  const rows = await transaction.getAll(
    "SELECT value AS imageFile FROM json_each(?) WHERE value NOT IN referencedMediaFiles",
    [JSON.stringify(fileNames.filter((name) => PHOTO_FILE_PATTERN.test(name)))],
  );
  for (const row of rows) {
    const size = await services.imageProcessor
      .readImageSize(mediaUri + row.imageFile)
      .catch(() => null);
    const isThumbnail =
      size && Math.max(size.width, size.height) === THUMBNAIL_ENCODING.maxLongSide;
    if (!isThumbnail) await transaction.insertRow("recoveredPhotos", row);
  }
};

const deletePhotos = ({ database }, fileNames) =>
  database.runTransaction((transaction) =>
    transaction.run(
      "DELETE FROM recoveredPhotos WHERE imageFile IN (SELECT value FROM json_each(?))",
      [JSON.stringify(fileNames)],
    ),
  );

const recoveredPhotoApi = {
  /** Resolves to file names. */
  listPhotos: async ({ database }) =>
    JSON.parse(await database.getValue("SELECT json_group_array(imageFile) FROM recoveredPhotos")),

  /** Adds each as an extra photo. A failure keeps those before it on the job. */
  movePhotosToJob: async (services, fileNames, jobId, progress = {}) => {
    for (const [index, fileName] of fileNames.entries()) {
      await createProgressReporter(progress)(index / fileNames.length);
      const uri = services.mediaStore.getUri(fileName);
      await photoApi.addPhoto(services, { jobId, role: "extra", uri });
      await deletePhotos(services, [fileName]);
    }
  },

  /** Resolves to the result of writePhotoArchive. */
  createArchive: (services, fileNames, progress = {}) => {
    const entries = fileNames.map((fileName, index) => ({
      fileName,
      entryName: `Photo ${index + 1}.jpg`,
    }));
    return writePhotoArchive(services, "Recovered photos", entries, progress);
  },

  deletePhotos,
};

export default recoveredPhotoApi;
