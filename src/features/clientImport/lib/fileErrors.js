import { formatByteCount } from "../../../helpers/bytes.js";
import { AppError } from "../../../helpers/errors.js";
import { MAX_CLIENT_FILE_BYTES, MAX_CLIENT_FILE_ROW_COUNT } from "../../../helpers/limits.js";
import { formatCount } from "../../../helpers/text.js";

const SIGNATURE_LENGTH = 64;
// ZIP (.xlsx, .numbers, .ods), and OLE (.xls) as it reads after lossy decoding.
const WORKBOOK_SIGNATURES = ["PK\x03\x04", "\ufffd\ufffd\x11"];
const OTHER_FORMAT_PATTERN =
  /^\s*(?:%PDF|\{\\rtf|<[?!]|<html|<table|\[?\s*\{\s*"|\ufffdPNG|\ufffd{3})/i;

export const createFileError = (message, userMessage, cause) =>
  new AppError("INVALID_CLIENT_FILE", message, { userMessage, cause });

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

/** Throws unless `text` is CSV or vCard that was decoded without loss. */
export const validateFileFormat = (text) => {
  if (WORKBOOK_SIGNATURES.some((signature) => text.startsWith(signature))) {
    throw createFileError(
      "The file is a ZIP or OLE container, such as an Excel workbook, not CSV",
      "This looks like an Excel or Numbers workbook. Open it, choose Save As or Export, pick “CSV UTF-8”, and import that file.",
    );
  }
  if (OTHER_FORMAT_PATTERN.test(text.slice(0, SIGNATURE_LENGTH))) {
    throw createFileError(
      "The file is neither CSV nor vCard",
      "This isn't a CSV or vCard file. Export your clients as one of those, and import that.",
    );
  }
  // U+FFFD replaces bytes that are not UTF-8. UTF-16 without a byte order mark has NULs instead.
  if (/[\0\ufffd]/.test(text)) {
    throw createFileError(
      "The file is not valid UTF-8 text",
      "This file isn't UTF-8 text, so names could come out wrong. Save it again as “CSV UTF-8”, or as a UTF-8 vCard.",
    );
  }
};
