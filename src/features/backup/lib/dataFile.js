// data.json is one JSON object, written with each element of its "pages" array on its own line, so
// that neither backup nor restore holds more than one page as a string.
import { z } from "zod";
import { BACKUP_FORMAT } from "../constants.js";
import { createBackupError } from "./backupErrors.js";

const LINE_FEED = 0x0a;
const CLOSING_BRACE = 0x7d;
const PAGES_OPENING = ',"pages":[';

const manifestSchema = z.object({
  schemaVersion: z.int().min(1),
  createdAt: z.int(),
  businessName: z.string(),
  invoicePrefix: z.string(),
  nextInvoiceNo: z.int(),
  numberPadding: z.int().min(0).max(10),
  rowCounts: z.record(z.string(), z.int()),
  missingMedia: z.array(z.string()),
});

const pageSchema = z.object({ table: z.string(), columns: z.array(z.string()).min(1) });

export const encodeDataHeader = (manifest) =>
  JSON.stringify({ format: BACKUP_FORMAT, ...manifest }).slice(0, -1) + PAGES_OPENING;

export const encodeDataPage = ({ table, columns, rowsJson }, isFirstPage) =>
  `${isFirstPage ? "" : ","}\n${JSON.stringify({ table, columns }).slice(0, -1)},"rows":${rowsJson}}`;

export const encodeDataFooter = (missingMedia) =>
  `\n],"missingMedia":${JSON.stringify(missingMedia)}}`;

const parseJson = (text, schema = z.unknown()) => {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw createBackupError("BACKUP_CORRUPT", "data.json has invalid JSON or structure", cause);
  }
};

// Without `fatal`, a file saved in another encoding would restore with its accents replaced.
const decodeText = (bytes) => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw createBackupError("BACKUP_CORRUPT", "data.json is not valid UTF-8", cause);
  }
};

const splitLines = (bytes) => {
  const lines = [];
  for (let start = 0, end; start < bytes.length; start = end + 1) {
    end = bytes.indexOf(LINE_FEED, start);
    if (end < 0) end = bytes.length;
    lines.push(bytes.subarray(start, end));
  }
  return lines;
};

const splitDocument = (bytes) => {
  const firstLine = decodeText(bytes.subarray(0, Math.max(0, bytes.indexOf(LINE_FEED))));
  if (!firstLine.endsWith(PAGES_OPENING)) {
    // Another program has reformatted the file.
    const document = parseJson(decodeText(bytes));
    return { document, pages: document?.pages, getPageJson: JSON.stringify };
  }
  const lines = splitLines(bytes);
  return {
    document: parseJson(firstLine + decodeText(lines.at(-1))),
    pages: lines.slice(1, -1),
    getPageJson: (line) => decodeText(line.subarray(0, line.lastIndexOf(CLOSING_BRACE) + 1)),
  };
};

/** Returns `{ manifest, pageCount, readPage(index) }`. A page is `{ table, columns, json }`. */
export const parseDataFile = (bytes, maxSchemaVersion) => {
  const { document, pages, getPageJson } = splitDocument(bytes);
  if (document?.schemaVersion > maxSchemaVersion) {
    const message = `schemaVersion (${document.schemaVersion}) exceeds ${maxSchemaVersion}`;
    throw createBackupError("BACKUP_NEWER", message);
  }
  if (document?.format !== BACKUP_FORMAT) {
    throw createBackupError("BACKUP_UNRECOGNIZED", `format (${document?.format}) is unknown`);
  }
  const { data: manifest, error } = manifestSchema.safeParse(document);
  if (error || !Array.isArray(pages)) {
    throw createBackupError("BACKUP_CORRUPT", "data.json has an invalid manifest", error);
  }

  const readPage = (index) => {
    const json = getPageJson(pages[index]);
    return { ...parseJson(json, pageSchema), json };
  };
  return { manifest, pageCount: pages.length, readPage };
};
