import { throwIfAborted } from "../../../helpers/errors.js";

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

/** Resolves to the data URI of a stored file, or to null when the file is missing. */
const readMediaDataUri = async (services, fileName) => {
  const uri = services.mediaStore.getUri(fileName);
  return (await services.fileStore.getFileSize(uri)) ? readDataUri(services, uri) : null;
};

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
  if (!(await services.fileStore.getFileSize(services.mediaStore.getUri(sharedFile)))) return null;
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

/**
 * Maps each `sharedFile` to the data URI of a print-size copy, or to null if missing or damaged.
 * Photos are decoded one at a time to bound native memory.
 */
export const downscalePhotos = async (services, photos, { signal, onProgress }) => {
  const { fileStore, imageProcessor, mediaStore } = services;
  const encoding = getPhotoEncoding(photos.length);
  const imageUris = {};
  for (const [index, { sharedFile }] of photos.entries()) {
    await onProgress(index / (photos.length + 1), `Photo ${index + 1} of ${photos.length}`);
    throwIfAborted(signal);
    const copy = await imageProcessor
      .encodeImage(mediaStore.getUri(sharedFile), encoding)
      .catch(() => null);
    imageUris[sharedFile] = copy && (await readDataUri(services, copy.uri));
    if (copy) await fileStore.deleteFile(copy.uri);
  }
  return imageUris;
};
