import JSZip from "jszip";
import readExcelFile from "read-excel-file/universal";
import { formatByteCount } from "../../../helpers/bytes.js";
import { sumBy } from "../../../helpers/numbers.js";
import { listZipEntries, readZipEntry } from "../../../helpers/zip/readZipArchive.js";
import { MAX_NON_CLIENT_ROW_COUNT, MAX_WORKBOOK_XML_BYTES } from "../constants.js";
import { createFileError, validateColumnCount, validateRowCount } from "./fileErrors.js";
import { readPaddedStyles, restoreLeadingZeros } from "./leadingZeros.js";

const WORKBOOK_ENTRY_NAME = "xl/workbook.xml";
const STYLES_ENTRY_NAME = "xl/styles.xml";
const DATA_ENTRY_PATTERN = /^xl\/(?:worksheets\/|_rels\/)?(?!calcChain)[^/]+\.(?:xml|rels)$/;
// The start tag of a cell that is not empty.
const CELL_REFERENCE_PATTERN = / r="([A-Z]+)(\d+)"[^>/]*>\s*<[^/]/g;
const FIRST_EXCEL_DATE = "1900-01-01";

const getColumnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

// The library fills the grid up to the last cell, so one distant cell could exhaust memory.
const validateSheetSize = (xml) => {
  for (const [, letters, rowNumber] of xml.matchAll(CELL_REFERENCE_PATTERN)) {
    if (letters.length > 1) validateColumnCount(getColumnNumber(letters));
    validateRowCount(rowNumber - MAX_NON_CLIENT_ROW_COUNT);
  }
};

const prepareSheet = (bytes, paddedStyles) => {
  const xml = new TextDecoder().decode(bytes);
  validateSheetSize(xml);
  if (paddedStyles.size === 0) return bytes;
  return new TextEncoder().encode(restoreLeadingZeros(xml, paddedStyles));
};

const listDataEntries = async (reader) => {
  const entries = (await listZipEntries(reader)).filter(({ name }) =>
    DATA_ENTRY_PATTERN.test(name),
  );
  if (!entries.some(({ name }) => name === WORKBOOK_ENTRY_NAME)) {
    throw createFileError(
      `The archive has no entry ${WORKBOOK_ENTRY_NAME}`,
      "This isn't an Excel workbook. If it's a ZIP, unpack it first. From Numbers or another spreadsheet app, export as Excel or CSV.",
    );
  }
  const byteCount = sumBy(entries, ({ size }) => size);
  if (byteCount > MAX_WORKBOOK_XML_BYTES) {
    throw createFileError(
      `byteCount (${byteCount}) of the uncompressed sheets exceeds ${MAX_WORKBOOK_XML_BYTES}`,
      `This workbook is too large: its sheets unpack to more than ${formatByteCount(MAX_WORKBOOK_XML_BYTES)}. Copy the clients to a new workbook, or save them as CSV.`,
    );
  }
  return entries;
};

// The library inflates an entry over 512 KB in a Worker, which React Native lacks, and checks
// neither sizes nor checksums. So it gets a verified copy without compression.
const buildUncompressedCopy = async (bytes, reportProgress) => {
  const reader = {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
  const entries = await listDataEntries(reader);
  const stylesEntry = entries.find(({ name }) => name === STYLES_ENTRY_NAME);
  const paddedStyles = readPaddedStyles(
    stylesEntry ? new TextDecoder().decode(await readZipEntry(reader, stylesEntry)) : "",
  );
  const archive = new JSZip();
  for (const [index, entry] of entries.entries()) {
    const content = await readZipEntry(reader, entry);
    const isSheet = entry.name.startsWith("xl/worksheets/");
    archive.file(entry.name, isSheet ? prepareSheet(content, paddedStyles) : content, {
      createFolders: false,
    });
    await reportProgress((index + 1) / entries.length);
  }
  return archive.generateAsync({ type: "uint8array", compression: "STORE" });
};

// A date cell is read as UTC, and a time cell as a time before Excel's first date.
const formatCell = (value) => {
  if (typeof value === "number") return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date)) return String(value ?? "");
  const [date, time] = new Date(Math.round(value / 1000) * 1000).toISOString().split("T");
  return date < FIRST_EXCEL_DATE ? time.slice(0, 5) : date;
};

/** Resolves to the sheets of an .xlsx file, `[{ name, grid }]`. `grid` holds each row's texts. */
const readWorkbook = async (bytes, reportProgress) => {
  try {
    const sheets = await readExcelFile(await buildUncompressedCopy(bytes, reportProgress));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      grid: data.map((values) => values.map(formatCell)),
    }));
  } catch (error) {
    if (["INVALID_CLIENT_FILE", "ABORTED"].includes(error.code)) throw error;
    throw createFileError(
      `The workbook cannot be read: ${error.message}`,
      error.code === "ZIP_ENCRYPTED"
        ? "This file is protected by a password. Save a copy without one, and import that."
        : "This workbook is damaged or incomplete. Download or save it again, and import the new copy.",
      error,
    );
  }
};

export default readWorkbook;
