import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { formatTime } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";

// Neither platform's print web view loads local files, so every asset is inlined as base64.

const MIME_TYPES = { jpg: "image/jpeg", png: "image/png", svg: "image/svg+xml" };
// About 270 dpi at the printed size.
const PHOTO_ENCODING = { maxLongSide: 1000, format: "jpeg", quality: 0.7 };
const MAX_FULL_SIZE_PHOTO_COUNT = 80;
const MIN_LONG_SIDE = 500;

const readDataUri = async ({ fileStore }, uri) =>
  `data:${MIME_TYPES[uri.split(".").pop()]};base64,${await fileStore.readBase64(uri)}`;

/** Maps each of `weights` to the base64 of that Inter font. */
export const readFonts = async ({ bundledAssets }, weights) =>
  Object.fromEntries(
    await Promise.all(
      weights.map(async (weight) => [weight, await bundledAssets.readFontBase64(weight)]),
    ),
  );

const hasMediaFile = async ({ fileStore, mediaStore }, fileName) =>
  (await fileStore.getFileSize(mediaStore.getUri(fileName))) > 0;

/** Resolves to the data URI of a stored file, or to null when the file is missing. */
const readMediaDataUri = async (services, fileName) =>
  (await hasMediaFile(services, fileName))
    ? readDataUri(services, services.mediaStore.getUri(fileName))
    : null;

/** Maps the file names of the logo and the signature in `content` to data URIs. */
export const readGraphicUris = async (services, { logoFile, sections }) => {
  const imageUris = {};
  for (const fileName of [logoFile, ...sections.map(({ file }) => file)].filter(Boolean)) {
    imageUris[fileName] = await readMediaDataUri(services, fileName);
  }
  return imageUris;
};

const readThumbnailUri = async (services, { sharedFile, thumbnailFile }) => {
  // The preview must show the placeholder that the PDF will have.
  if (!(await hasMediaFile(services, sharedFile))) return null;
  return (
    (await readMediaDataUri(services, thumbnailFile)) ?? readMediaDataUri(services, sharedFile)
  );
};

/** Like downscalePhotos, but from the stored thumbnails, so that a preview decodes no photo. */
export const readThumbnailUris = async (services, photos) =>
  Object.fromEntries(
    await Promise.all(
      photos.map(async (photo) => [photo.sharedFile, await readThumbnailUri(services, photo)]),
    ),
  );

// iOS builds the PDF in memory, so a very long report holds its total pixel count constant.
const getPhotoEncoding = (photoCount) => {
  const scale = Math.min(1, Math.sqrt(MAX_FULL_SIZE_PHOTO_COUNT / photoCount));
  const maxLongSide = Math.max(MIN_LONG_SIDE, Math.round(PHOTO_ENCODING.maxLongSide * scale));
  return { ...PHOTO_ENCODING, maxLongSide };
};

// A failure can also be a full disk, so it stops the report: a placeholder would drop evidence.
const downscalePhoto = async (services, { sharedFile, takenAt }, encoding) => {
  if (!(await hasMediaFile(services, sharedFile))) return null;
  const { uri } = await services.imageProcessor
    .encodeImage(services.mediaStore.getUri(sharedFile), encoding)
    .catch((cause) => {
      throw new AppError("INVALID_IMAGE", `Cannot encode sharedFile (${sharedFile})`, {
        userMessage: `The photo taken at ${formatTime(takenAt)} is damaged. Replace or delete it, then try again.`,
        cause,
      });
    });
  const dataUri = await readDataUri(services, uri);
  await services.fileStore.deleteFile(uri);
  return dataUri;
};

/**
 * Maps each `sharedFile` to the data URI of a print-size copy, or to null when it is missing.
 * Photos are decoded one at a time to bound native memory.
 */
export const downscalePhotos = async (services, photos, progress) => {
  const reportProgress = createProgressReporter(progress);
  const encoding = getPhotoEncoding(photos.length);
  const imageUris = {};
  for (const [index, photo] of photos.entries()) {
    await reportProgress(index / (photos.length + 1), `Photo ${index + 1} of ${photos.length}`);
    imageUris[photo.sharedFile] = await downscalePhoto(services, photo, encoding);
  }
  return imageUris;
};
