import { formatByteCount } from "../../../helpers/bytes.js";
import { AppError } from "../../../helpers/errors.js";
import { MAX_IMAGE_BYTES, MAX_IMAGE_MEGAPIXELS } from "../../../helpers/limits.js";
import { clampNumber } from "../../../helpers/numbers.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";

export const ORIGINAL_ENCODING = { maxLongSide: 2048, format: "jpeg", quality: 0.82 };

/** `minShortSide` overrides `maxLongSide`, so that a long receipt stays readable. */
export const RECEIPT_ENCODING = { ...ORIGINAL_ENCODING, minShortSide: 1080 };

const MAX_JPEG_SIDE = 65_500;

const createSizeError = (message, limitText) =>
  new AppError("IMAGE_TOO_LARGE", message, {
    userMessage: `That image is too large. The limit is ${limitText}.`,
  });

const computeMaxLongSide = ({ width, height }, { maxLongSide, minShortSide = 0 }) => {
  const aspectRatio = Math.max(width / height, height / width);
  return clampNumber(Math.round(minShortSide * aspectRatio), maxLongSide, MAX_JPEG_SIDE);
};

/**
 * Encodes a picked image upright and without EXIF or GPS data.
 * Resolves to `{ uri, width, height }` of a cache file, ready for `mediaStore.storeFiles`.
 */
export const importImage = async (services, sourceUri, encoding = ORIGINAL_ENCODING) => {
  const { fileStore, imageProcessor } = services;
  const rejectImage = async (cause) => {
    // The native encoders report a full disk with no more detail than an undecodable file.
    await requireFreeSpace(services, 0, "This image");
    throw new AppError("INVALID_IMAGE", `Cannot encode the image at ${sourceUri}`, {
      userMessage:
        "That file is damaged or isn't an image that Doneslip can open. Choose a JPEG or PNG.",
      cause,
    });
  };

  const byteCount = await fileStore.getFileSize(sourceUri);
  if (byteCount > MAX_IMAGE_BYTES) {
    throw createSizeError(
      `byteCount (${byteCount}) exceeds ${MAX_IMAGE_BYTES}`,
      formatByteCount(MAX_IMAGE_BYTES),
    );
  }
  const size = await imageProcessor.readImageSize(sourceUri).catch(rejectImage);
  const megapixels = (size.width * size.height) / 1_000_000;
  if (megapixels > MAX_IMAGE_MEGAPIXELS) {
    throw createSizeError(
      `megapixels (${megapixels}) exceeds ${MAX_IMAGE_MEGAPIXELS}`,
      `${MAX_IMAGE_MEGAPIXELS} megapixels`,
    );
  }
  return imageProcessor
    .encodeImage(sourceUri, { ...encoding, maxLongSide: computeMaxLongSide(size, encoding) })
    .catch(rejectImage);
};
