import JSZip from "jszip";
import { concatBytes } from "../bytes.js";
import {
  buildEndRecords,
  buildLocalHeader,
  CENTRAL_FIELDS,
  CENTRAL_HEADER_SIZE,
  CENTRAL_SIGNATURE,
  END_FIELDS,
  END_RECORD_SIZE,
  readField,
  SIGNATURE_FIELD,
  writeField,
} from "./zipRecords.js";

const DATA_DESCRIPTOR_FLAG = 0x08;
const YIELD_INTERVAL_BYTES = 1 << 20;
const SINGLE_ENTRY_NAME = "entry";

// jszip schedules its work with setImmediate, a microtask in React Native, so a large entry would
// block input until it ends. Pausing the stream returns control to the event loop.
const consumeStream = (stream, onChunk) =>
  new Promise((resolve, reject) => {
    let byteCount = 0;
    let yieldedByteCount = 0;
    const handleChunk = (chunk) => {
      const shouldContinue = onChunk(chunk, byteCount);
      byteCount += chunk.length;
      if (!shouldContinue) {
        stream.pause();
        resolve(byteCount);
      } else if (byteCount - yieldedByteCount >= YIELD_INTERVAL_BYTES) {
        yieldedByteCount = byteCount;
        stream.pause();
        setTimeout(() => stream.resume());
      }
    };
    stream
      .on("data", handleChunk)
      .on("error", reject)
      .on("end", () => resolve(byteCount))
      .resume();
  });

/** The central header, with its CRC-32, for `bytes` stored without compression. */
export const encodeEntryHeader = async (name, bytes, modifiedAt) => {
  const stream = new JSZip()
    .file(name, bytes, { createFolders: false, date: new Date(modifiedAt) })
    .generateInternalStream({ type: "uint8array", streamFiles: true });

  // Only the archive's tail is kept: the caller already has the content.
  const tailChunks = [];
  await consumeStream(stream, (chunk, offset) => {
    if (offset + chunk.length > bytes.length) tailChunks.push(chunk);
    return true;
  });
  const tail = concatBytes(tailChunks);
  const endOffset = tail.length - END_RECORD_SIZE;
  const header = tail.slice(
    endOffset - readField(tail, END_FIELDS.directorySize, endOffset),
    endOffset,
  );
  // The local header built from this one has the sizes, so no data descriptor follows the content.
  writeField(
    header,
    CENTRAL_FIELDS.flags,
    readField(header, CENTRAL_FIELDS.flags) & ~DATA_DESCRIPTOR_FLAG,
  );
  return header;
};

const buildSingleEntryArchive = (entry, compressedBytes) => {
  const name = new TextEncoder().encode(SINGLE_ENTRY_NAME);
  const header = concatBytes([new Uint8Array(CENTRAL_HEADER_SIZE), name]);
  writeField(header, SIGNATURE_FIELD, CENTRAL_SIGNATURE);
  writeField(header, CENTRAL_FIELDS.nameLength, name.length);
  for (const field of ["method", "crc32", "compressedSize", "size"]) {
    writeField(header, CENTRAL_FIELDS[field], entry[field]);
  }
  const localHeader = buildLocalHeader(header);
  const endRecords = buildEndRecords({
    entryCount: 1,
    directorySize: header.length,
    directoryOffset: localHeader.length + compressedBytes.length,
  });
  return concatBytes([localHeader, compressedBytes, header, endRecords]);
};

// Stops at `entry.size` bytes, so an entry that understates its size cannot exhaust memory.
const inflateEntry = async (entry, compressedBytes) => {
  const archive = await JSZip.loadAsync(buildSingleEntryArchive(entry, compressedBytes));
  const bytes = new Uint8Array(entry.size);
  const stream = archive.file(SINGLE_ENTRY_NAME).internalStream("uint8array");
  await consumeStream(stream, (chunk, offset) => {
    if (offset + chunk.length > bytes.length) return false;
    bytes.set(chunk, offset);
    return true;
  });
  return bytes;
};

/** Resolves to the entry's content. Rejects unless its size and CRC-32 match `entry`. */
export const decodeEntry = async (entry, compressedBytes) => {
  const bytes = entry.method === 0 ? compressedBytes : await inflateEntry(entry, compressedBytes);
  // jszip's checkCRC32 option cannot be paused, so its encoder computes the checksum instead.
  const header = await encodeEntryHeader(SINGLE_ENTRY_NAME, bytes, 0);
  const crc32 = readField(header, CENTRAL_FIELDS.crc32);
  if (bytes.length !== entry.size || crc32 !== entry.crc32) {
    throw new Error(`Entry ${entry.name} has CRC-32 ${crc32}; expected ${entry.crc32}`);
  }
  return bytes;
};
