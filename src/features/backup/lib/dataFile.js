// data.json is one JSON object, written with each element of its "pages" array on its own line, so
// that neither backup nor restore holds more than one page in memory.
import { z } from "zod";
import { BACKUP_FORMAT } from "../constants.js";
import { createBackupError } from "./backupErrors.js";

const LINE_FEED = 0x0a;
const CLOSING_BRACE = 0x7d;
const PAGES_OPENING = ',"pages":[';
// Far more than the pages of the largest backup.
const MAX_LINE_COUNT = 100_000;

const manifestSchema = z.object({
  schemaVersion: z.int().min(1),
  createdAt: z.int(),
  businessName: z.string(),
  invoicePrefix: z.string(),
  nextInvoiceNo: z.int(),
  numberPadding: z.int().min(0).max(10),
  rowCounts: z.record(z.string(), z.int()),
  missingMedia: z.array(z.string()),
  isRecordsOnly: z.boolean().default(false),
  volumeNames: z.array(z.string()).default([]),
});

const pageSchema = z.looseObject({ table: z.string(), columns: z.array(z.string()).min(1) });

// JSON.parse accepts a depth at which JSON.stringify overflows the stack.
const serializableSchema = z.custom((value) => JSON.stringify(value));

export const encodeDataHeader = (manifest) =>
  JSON.stringify({ format: BACKUP_FORMAT, ...manifest }).slice(0, -1) + PAGES_OPENING;

export const encodeDataPage = ({ table, columns, rowsJson }, isFirstPage) =>
  `${isFirstPage ? "" : ","}\n${JSON.stringify({ table, columns }).slice(0, -1)},"rows":${rowsJson}}`;

/** `manifest` holds the keys that are known only once the media files are written. */
export const encodeDataFooter = (manifest) => `\n],${JSON.stringify(manifest).slice(1)}`;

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

/** Appends to `lineOffsets` the start of each line that follows a line feed in `chunk`. */
export const addLineOffsets = (lineOffsets, chunk, chunkOffset) => {
  let index = chunk.indexOf(LINE_FEED);
  while (index >= 0 && lineOffsets.length < MAX_LINE_COUNT) {
    lineOffsets.push(chunkOffset + index + 1);
    index = chunk.indexOf(LINE_FEED, index + 1);
  }
};

const splitDocument = async (content, lineOffsets) => {
  const offsets = [0, ...lineOffsets.filter((offset) => offset < content.size)];
  const readLine = (index) =>
    content.read(offsets[index], (offsets[index + 1] ?? content.size) - offsets[index]);

  const firstLine = decodeText(await readLine(0));
  if (!firstLine.endsWith(`${PAGES_OPENING}\n`)) {
    // Another program has reformatted the file.
    const document = parseJson(decodeText(await content.read(0, content.size)), serializableSchema);
    const readPageJson = (index) => JSON.stringify(document.pages[index]);
    return { document, pageCount: document?.pages?.length, readPageJson };
  }
  return {
    document: parseJson(firstLine + decodeText(await readLine(offsets.length - 1))),
    pageCount: offsets.length - 2,
    readPageJson: async (index) => {
      const line = await readLine(index + 1);
      return decodeText(line.subarray(0, line.lastIndexOf(CLOSING_BRACE) + 1));
    },
  };
};

const findBusinessId = async (pageCount, readPage) => {
  for (let index = 0; index < pageCount; index++) {
    const { table, columns, rows } = await readPage(index);
    if (table === "businessProfile") return z.int().parse(rows[0][columns.indexOf("createdAt")]);
  }
  throw new Error("No page has table businessProfile");
};

/**
 * `content` is the result of openZipEntry, and `lineOffsets` that of addLineOffsets. Resolves to
 * `{ manifest, pageCount, readPage(index) }`. A page is `{ table, columns, json }`.
 */
export const parseDataFile = async (content, lineOffsets, maxSchemaVersion) => {
  const { document, pageCount, readPageJson } = await splitDocument(content, lineOffsets);
  if (document?.format !== BACKUP_FORMAT) {
    throw createBackupError("BACKUP_UNRECOGNIZED", `format is not ${BACKUP_FORMAT}`);
  }
  if (Number.isInteger(document.schemaVersion) && document.schemaVersion > maxSchemaVersion) {
    const message = `schemaVersion (${document.schemaVersion}) exceeds ${maxSchemaVersion}`;
    throw createBackupError("BACKUP_NEWER", message);
  }

  const readPage = async (index) => {
    const json = await readPageJson(index);
    return { ...parseJson(json, pageSchema), json };
  };
  try {
    const businessId = await findBusinessId(pageCount, readPage);
    return { manifest: { ...manifestSchema.parse(document), businessId }, pageCount, readPage };
  } catch (cause) {
    throw createBackupError(
      "BACKUP_CORRUPT",
      "data.json has an invalid manifest or profile",
      cause,
    );
  }
};
