import { computeCrc32 } from "../checksums.js";
import { AppError } from "../errors.js";
import { inflateEntry } from "./zipEntryCodec.js";
import {
  CENTRAL_FIELDS,
  CENTRAL_HEADER_SIZE,
  CENTRAL_SIGNATURE,
  END_FIELDS,
  END_RECORD_SIZE,
  END_SIGNATURE,
  LOCAL_FIELDS,
  LOCAL_HEADER_SIZE,
  LOCAL_SIGNATURE,
  MAX_UINT16,
  MAX_UINT32,
  readField,
  SIGNATURE_FIELD,
  ZIP64_END_FIELDS,
  ZIP64_END_RECORD_SIZE,
  ZIP64_END_SIGNATURE,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR_FIELDS,
  ZIP64_LOCATOR_SIGNATURE,
  ZIP64_LOCATOR_SIZE,
} from "./zipRecords.js";

// Errors have the code ZIP_UNRECOGNIZED, ZIP_TRUNCATED, ZIP_ENCRYPTED, ZIP_UNSUPPORTED or
// ZIP_CORRUPT. `reader` is the result of fileStore.openReader.

const ENCRYPTED_FLAG = 0x01;
// Stored and Deflate.
const SUPPORTED_METHODS = [0, 8];
// Enough for more than two million entries.
const MAX_DIRECTORY_BYTES = 256 * 2 ** 20;

const createCorruptionError = (message, cause) => new AppError("ZIP_CORRUPT", message, { cause });

const hasSignature = (bytes, signature, offset = 0) =>
  readField(bytes, SIGNATURE_FIELD, offset) === signature;

const readRange = (reader, offset, length) => {
  if (offset + length <= reader.size) return reader.read(offset, length);
  throw createCorruptionError(`offset (${offset}) + length (${length}) exceeds the file size`);
};

const readRecord = async (reader, offset, length, signature) => {
  const record = await readRange(reader, offset, length);
  if (hasSignature(record, signature)) return record;
  throw createCorruptionError(`No record has signature ${signature} at offset ${offset}`);
};

const readFields = (bytes, fields, recordOffset) => {
  const values = {};
  for (const name in fields) values[name] = readField(bytes, fields[name], recordOffset);
  return values;
};

const locateDirectory = async (reader) => {
  const tailLength = Math.min(reader.size, ZIP64_LOCATOR_SIZE + END_RECORD_SIZE + MAX_UINT16);
  const tail = await reader.read(reader.size - tailLength, tailLength);
  let endOffset = tail.length - END_RECORD_SIZE;
  while (endOffset >= 0 && !hasSignature(tail, END_SIGNATURE, endOffset)) endOffset--;
  if (endOffset < 0) {
    const startsAsZip = hasSignature(await reader.read(0, 4), LOCAL_SIGNATURE);
    throw new AppError(startsAsZip ? "ZIP_TRUNCATED" : "ZIP_UNRECOGNIZED", "No ZIP end record");
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR_SIZE;
  if (!hasSignature(tail, ZIP64_LOCATOR_SIGNATURE, locatorOffset)) {
    return readFields(tail, END_FIELDS, endOffset);
  }
  const recordOffset = readField(tail, ZIP64_LOCATOR_FIELDS.endOffset, locatorOffset);
  const record = await readRecord(reader, recordOffset, ZIP64_END_RECORD_SIZE, ZIP64_END_SIGNATURE);
  return readFields(record, ZIP64_END_FIELDS);
};

// The ZIP64 extra field holds, in this order, each of these values that overflowed its header.
const applyZip64Extra = (header, extra) => {
  for (let offset = 0; offset < extra.length; offset += 4 + readField(extra, [2, 2], offset)) {
    if (readField(extra, [0, 2], offset) !== ZIP64_EXTRA_ID) continue;
    ["size", "compressedSize", "localOffset"]
      .filter((field) => header[field] === MAX_UINT32)
      .forEach((field, index) => (header[field] = readField(extra, [4 + index * 8, 8], offset)));
  }
};

/** Resolves to `[{ name, size, compressedSize, … }]`. Names are untrusted, exactly as stored. */
export const listZipEntries = async (reader) => {
  const { directoryOffset, directorySize } = await locateDirectory(reader);
  if (directorySize > MAX_DIRECTORY_BYTES) {
    throw createCorruptionError(`directorySize (${directorySize}) exceeds ${MAX_DIRECTORY_BYTES}`);
  }
  const directory = await readRange(reader, directoryOffset, directorySize);
  const textDecoder = new TextDecoder();
  const entries = [];

  for (let offset = 0; offset < directory.length;) {
    if (!hasSignature(directory, CENTRAL_SIGNATURE, offset)) {
      throw createCorruptionError(`No central header starts at directory offset ${offset}`);
    }
    const header = readFields(directory, CENTRAL_FIELDS, offset);
    const nameOffset = offset + CENTRAL_HEADER_SIZE;
    const extraOffset = nameOffset + header.nameLength;
    const name = textDecoder.decode(directory.subarray(nameOffset, extraOffset));
    if (header.flags & ENCRYPTED_FLAG) throw new AppError("ZIP_ENCRYPTED", `${name} is encrypted`);
    applyZip64Extra(header, directory.subarray(extraOffset, extraOffset + header.extraLength));

    const { method, crc32, size, compressedSize, localOffset } = header;
    entries.push({ name, method, crc32, size, compressedSize, localOffset });
    offset = extraOffset + header.extraLength + header.commentLength;
  }
  return entries;
};

/**
 * Resolves to `{ size, read(offset, length) }` over the entry's content, which the caller verifies.
 * Check `entry.size` against a limit first: a compressed entry is held in memory.
 */
export const openZipEntry = async (reader, entry) => {
  if (!SUPPORTED_METHODS.includes(entry.method)) {
    throw new AppError("ZIP_UNSUPPORTED", `${entry.name} has compression method ${entry.method}`);
  }
  // Deflate expands incompressible data by far less than this.
  if (!(entry.compressedSize <= entry.size * 1.2 + 1024)) {
    throw createCorruptionError(`${entry.name} has compressedSize ${entry.compressedSize}`);
  }
  const localHeader = await readRecord(
    reader,
    entry.localOffset,
    LOCAL_HEADER_SIZE,
    LOCAL_SIGNATURE,
  );
  const { nameLength, extraLength } = readFields(localHeader, LOCAL_FIELDS);
  const contentOffset = entry.localOffset + LOCAL_HEADER_SIZE + nameLength + extraLength;
  const readStored = (offset, length) => readRange(reader, contentOffset + offset, length);
  if (entry.method === 0) return { size: entry.size, read: readStored };

  const bytes = await inflateEntry(entry, await readStored(0, entry.compressedSize)).catch(
    (cause) => {
      throw createCorruptionError(`Cannot inflate entry ${entry.name}`, cause);
    },
  );
  return {
    size: entry.size,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
};

export const assertEntryCrc32 = (entry, crc32) => {
  if (crc32 === entry.crc32) return;
  throw createCorruptionError(`Entry ${entry.name} has CRC-32 ${crc32}; expected ${entry.crc32}`);
};

/** Resolves to the whole content of openZipEntry. */
export const readUnverifiedZipEntry = async (reader, entry) =>
  (await openZipEntry(reader, entry)).read(0, entry.size);

/** Resolves to the entry's verified content. Check `entry.size` against a limit first. */
export const readZipEntry = async (reader, entry) => {
  const bytes = await readUnverifiedZipEntry(reader, entry);
  assertEntryCrc32(entry, computeCrc32(bytes));
  return bytes;
};
