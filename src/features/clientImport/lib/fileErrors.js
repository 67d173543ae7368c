import { formatByteCount } from "../../../helpers/bytes.js";
import { AppError } from "../../../helpers/errors.js";
import { MAX_CLIENT_FILE_BYTES, MAX_CLIENT_FILE_ROW_COUNT } from "../../../helpers/limits.js";
import { formatCount } from "../../../helpers/text.js";

export const createFileError = (message, userMessage, cause) =>
  new AppError("INVALID_CLIENT_FILE", message, { userMessage, cause });

export const createEncodingError = (cause) =>
  createFileError(
    "The file is not valid UTF-8 text",
    "This file isn't UTF-8 text, so names could come out wrong. Save it again as “CSV UTF-8”, or as a UTF-8 vCard.",
    cause,
  );

export const validateByteCount = (byteCount) => {
  if (byteCount <= MAX_CLIENT_FILE_BYTES) return;
  throw createFileError(
    `byteCount (${byteCount}) exceeds ${MAX_CLIENT_FILE_BYTES}`,
    `This file is too large. The limit is ${formatByteCount(MAX_CLIENT_FILE_BYTES)}. Export it without photos, or in parts.`,
  );
};

export const validateRowCount = (rowCount) => {
  if (rowCount <= MAX_CLIENT_FILE_ROW_COUNT) return;
  throw createFileError(
    `rowCount exceeds ${MAX_CLIENT_FILE_ROW_COUNT}`,
    `This file is too long. The limit is ${formatCount(MAX_CLIENT_FILE_ROW_COUNT, "row")}. Split it and import each part.`,
  );
};
