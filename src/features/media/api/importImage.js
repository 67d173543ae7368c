import { formatByteCount } from "../../../helpers/bytes.js";
import { AppError } from "../../../helpers/errors.js";
import { MAX_IMAGE_BYTES } from "../../../helpers/limits.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";

export const ORIGINAL_ENCODING = { maxLongSide: 2048, format: "jpeg", quality: 0.82 };

/**
 * Encodes a picked image upright and without EXIF or GPS data.
 * Resolves to `{ uri, width, height }` of a cache file, ready for `mediaStore.storeFiles`.
 */
export const importImage = async (services, sourceUri, encoding = ORIGINAL_ENCODING) => {
  const byteCount = await services.fileStore.getFileSize(sourceUri);
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new AppError("IMAGE_TOO_LARGE", `byteCount (${byteCount}) exceeds ${MAX_IMAGE_BYTES}`, {
      userMessage: `That image is too large. The limit is ${formatByteCount(MAX_IMAGE_BYTES)}.`,
    });
  }
  try {
    return await services.imageProcessor.encodeImage(sourceUri, encoding);
  } catch (cause) {
    // The native encoders report a full disk with no more detail than an undecodable file.
    await requireFreeSpace(services, 0, "This image");
    throw new AppError("INVALID_IMAGE", `Cannot encode the image at ${sourceUri}`, {
      userMessage:
        "That file is damaged or isn't an image that Doneslip can open. Choose a JPEG or PNG.",
      cause,
    });
  }
};
