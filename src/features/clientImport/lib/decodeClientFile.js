import { createEncodingError, createFileError } from "./fileErrors.js";

const SIGNATURE_BYTE_COUNT = 64;
// ZIP (.xlsx, .numbers, .ods), and OLE (.xls) as it reads after lossy decoding.
const WORKBOOK_SIGNATURES = ["PK\x03\x04", "\ufffd\ufffd\x11"];
const OTHER_FORMAT_PATTERN =
  /^\s*(?:%PDF|\{\\rtf|<[?!]|<html|<table|\[?\s*\{\s*"|\ufffdPNG|\ufffd{3})/i;

/** Throws when the start of `text` identifies a format other than CSV or vCard. */
export const validateFileFormat = (text) => {
  if (WORKBOOK_SIGNATURES.some((signature) => text.startsWith(signature))) {
    throw createFileError(
      "The file is a ZIP or OLE container, such as an Excel workbook, not CSV",
      "This looks like an Excel or Numbers workbook. Open it, choose Save As or Export, pick “CSV UTF-8”, and import that file.",
    );
  }
  if (OTHER_FORMAT_PATTERN.test(text.slice(0, SIGNATURE_BYTE_COUNT))) {
    throw createFileError(
      "The file is neither CSV nor vCard",
      "This isn't a CSV or vCard file. Export your clients as one of those, and import that.",
    );
  }
};

export const decodeClientFile = (bytes) => {
  validateFileFormat(new TextDecoder().decode(bytes.subarray(0, SIGNATURE_BYTE_COUNT)));
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw createEncodingError(cause);
  }
};
