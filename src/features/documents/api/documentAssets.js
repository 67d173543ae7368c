import { splitIntoChunks } from "../../../helpers/arrays.js";
import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { formatTime } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { sumBy } from "../../../helpers/numbers.js";
import { MAX_PART_JPEG_BYTES } from "../constants.js";
import { THEMES } from "../lib/themes/index.js";

// Neither platform's print web view loads local files, so every asset is inlined as base64.

const MIME_TYPES = { jpg: "image/jpeg", png: "image/png", svg: "image/svg+xml" };
// A character that the Latin subsets of the fonts can lack.
const NON_LATIN_PATTERN = /[^\u0020-\u00ff\u2009\u202f–—‘’“”•…€™−]/;
// From about 270 to 190 dpi at the printed size. Past the last, a document is split into parts.
const PHOTO_ENCODINGS = [
  { maxLongSide: 1000, format: "jpeg", quality: 0.7 },
  { maxLongSide: 840, format: "jpeg", quality: 0.6 },
  { maxLongSide: 700, format: "jpeg", quality: 0.55 },
];
// A decoded photo takes 12 MB of native memory.
const CONCURRENT_PHOTO_COUNT = 3;
// Leaves room for the markup, and for later photos that are more detailed than the mean.
const TARGET_DATA_URI_LENGTH = 1.2 * MAX_PART_JPEG_BYTES;

const readDataUri = async ({ fileStore }, uri) =>
  `data:${MIME_TYPES[uri.split(".").pop()]};base64,${await fileStore.readBase64(uri)}`;

const mapToObject = async (keys, readValue) =>
  Object.fromEntries(
    await Promise.all(keys.map(async (key, index) => [key, await readValue(key, index)])),
  );

/** Maps each of `weights` to the base64 of that Inter font. */
export const readFonts = ({ bundledAssets }, weights, options) =>
  mapToObject(weights, (weight) => bundledAssets.readFontBase64(weight, options));

/** The fonts of every theme. They are most of a preview's HTML, unless subsets cover `content`. */
export const readPreviewFonts = (services, content) =>
  readFonts(services, [...new Set(Object.values(THEMES).flatMap((theme) => theme.fontWeights))], {
    isLatinSubset: !NON_LATIN_PATTERN.test(JSON.stringify(content)),
  });

const hasMediaFile = async ({ fileStore, mediaStore }, fileName) =>
  (await fileStore.getFileSize(mediaStore.getUri(fileName))) > 0;

/** Resolves to the data URI of a stored file, or to null when the file is missing. */
const readMediaDataUri = async (services, fileName) => {
  const dataUri = await readDataUri(services, services.mediaStore.getUri(fileName)).catch(
    async (error) => {
      if (await hasMediaFile(services, fileName)) throw error;
      return null;
    },
  );
  // An empty file has nothing after the header.
  return dataUri?.endsWith(",") ? null : dataUri;
};

const listGraphicFiles = ({ logoFile, sections, attachments = [] }) => [
  logoFile,
  ...sections.map(({ file }) => file),
  ...attachments.flatMap(listGraphicFiles),
];

/** Maps the file names of the logo and the signature in `content` to data URIs. */
export const readGraphicUris = (services, content) =>
  mapToObject([...new Set(listGraphicFiles(content).filter(Boolean))], (fileName) =>
    readMediaDataUri(services, fileName),
  );

const readThumbnailUri = async (services, { sharedFile, thumbnailFile }) => {
  const [hasSharedFile, thumbnailUri] = await Promise.all([
    hasMediaFile(services, sharedFile),
    readMediaDataUri(services, thumbnailFile),
  ]);
  // The preview must show the placeholder that the PDF will have.
  return hasSharedFile ? (thumbnailUri ?? readMediaDataUri(services, sharedFile)) : null;
};

/** Like downscalePhotos, but from the stored thumbnails, so that a preview decodes no photo. */
export const readThumbnailUris = (services, photos) =>
  mapToObject(
    photos.map(({ sharedFile }) => sharedFile),
    (sharedFile, index) => readThumbnailUri(services, photos[index]),
  );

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

/** Encodes `photos` concurrently, awaiting `onStart()` before each. It leaves none running. */
const downscaleBatch = async (services, photos, { encoding, onStart }) => {
  const tasks = [];
  let settlement;
  try {
    for (const photo of photos) {
      await onStart();
      tasks.push(downscalePhoto(services, photo, encoding));
      settlement = Promise.allSettled(tasks);
    }
  } finally {
    await settlement;
  }
  return Promise.all(tasks);
};

/**
 * Maps each `sharedFile` to the data URI of a print-size copy, or to null when it is missing.
 * The encoding gets coarser while photos of the mean size would not fit one part.
 */
export const downscalePhotos = async (services, photos, progress) => {
  const reportProgress = createProgressReporter(progress);
  const imageUris = {};
  let startedCount = 0;
  let encodingIndex = 0;
  let remainingLength = TARGET_DATA_URI_LENGTH;
  let sampleLengths = [];
  const onStart = () => {
    const index = startedCount++;
    return reportProgress(index / (photos.length + 1), `Photo ${index + 1} of ${photos.length}`);
  };

  for (const batch of splitIntoChunks(photos, CONCURRENT_PHOTO_COUNT)) {
    const encoding = PHOTO_ENCODINGS[encodingIndex];
    const dataUris = await downscaleBatch(services, batch, { encoding, onStart });
    for (const [index, dataUri] of dataUris.entries()) {
      imageUris[batch[index].sharedFile] = dataUri;
      sampleLengths.push(dataUri?.length ?? 0);
      remainingLength -= sampleLengths.at(-1);
    }
    const meanLength = sumBy(sampleLengths, Number) / sampleLengths.length;
    const isOverBudget = meanLength * (photos.length - startedCount) > remainingLength;
    if (isOverBudget && encodingIndex < PHOTO_ENCODINGS.length - 1) {
      encodingIndex++;
      sampleLengths = [];
    }
  }
  return imageUris;
};
