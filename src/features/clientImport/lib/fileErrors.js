import { formatByteCount } from "../../../helpers/bytes.js";
import { AppError } from "../../../helpers/errors.js";
import { MAX_CLIENT_FILE_BYTES, MAX_CLIENT_FILE_ROW_COUNT } from "../../../helpers/limits.js";
import { formatCount } from "../../../helpers/text.js";
import { MAX_COLUMN_COUNT } from "../constants.js";

const SIGNATURE_LENGTH = 64;
// Binary signatures, as they read after lossy decoding.
const OLE_SIGNATURE = "\ufffd\ufffd\x11";
const OTHER_FORMAT_PATTERN =
  /^\s*(?:%PDF|\{\\rtf|<[?!]|<html|<table|\[?\s*\{\s*"|\ufffdPNG|\ufffd{3}|PK\x03\x04)/i;
// Excel stores a workbook with a password in an OLE container, under this UTF-16 name.
const ENCRYPTED_STREAM_NAME = [..."EncryptedPackage"].join("\0");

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

export const validateColumnCount = (columnCount) => {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw createFileError(
    `columnCount (${columnCount}) exceeds ${MAX_COLUMN_COUNT}`,
    `This file is too wide. The limit is ${formatCount(MAX_COLUMN_COUNT, "column")}. Delete the ones you don't need.`,
  );
};

const createOtherFormatError = () =>
  createFileError(
    "The file is not CSV, XLSX or vCard",
    "This isn't a CSV or vCard file, or an Excel workbook. Export your clients as one of those, and import that.",
  );

/** `text` is the lossy decoding of bytes that are not UTF-8 text. */
const createDecodingError = (text) => {
  if (OTHER_FORMAT_PATTERN.test(text.slice(0, SIGNATURE_LENGTH))) return createOtherFormatError();
  if (!text.startsWith(OLE_SIGNATURE)) {
    return createFileError(
      "The file is not valid UTF-8 text",
      "This file isn't UTF-8 text, so names could come out wrong. Save it again as “CSV UTF-8”, an Excel workbook or a UTF-8 vCard.",
    );
  }
  return createFileError(
    "The file is an OLE container, not an unencrypted XLSX archive",
    text.includes(ENCRYPTED_STREAM_NAME)
      ? "This workbook is protected by a password. Save a copy without one, and import that."
      : "This is an old Excel file (.xls). Save it again as an Excel workbook (.xlsx) or “CSV UTF-8”.",
  );
};

export const decodeText = (bytes) => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw createDecodingError(new TextDecoder().decode(bytes));
  }
};

/** Throws unless `text` is CSV or vCard with all of its characters. */
export const validateTextFormat = (text) => {
  if (OTHER_FORMAT_PATTERN.test(text.slice(0, SIGNATURE_LENGTH))) throw createOtherFormatError();
  // UTF-16 without a byte order mark is valid UTF-8 with NULs.
  if (text.includes("\0")) throw createDecodingError(text);
  const offset = text.indexOf("\ufffd");
  if (offset === -1) return;
  const lines = text.slice(0, offset + 1).split("\n");
  throw createFileError(
    `lineNumber (${lines.length}) has the replacement character U+FFFD`,
    `Line ${lines.length} has a letter that was already damaged when this file was saved: “${lines.at(-1).slice(-20)}”. Retype each \ufffd, or export the original again as “CSV UTF-8”.`,
  );
};
