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

/** The central header of an entry of `size` bytes that is stored without compression. */
export const encodeEntryHeader = async (name, { size, crc32 }, modifiedAt) => {
  // jszip is given no content, because it would compute the CRC-32 again.
  const archive = await new JSZip()
    .file(name, "", { createFolders: false, date: new Date(modifiedAt) })
    .generateAsync({ type: "uint8array" });
  const endOffset = archive.length - END_RECORD_SIZE;
  const header = archive.slice(
    readField(archive, END_FIELDS.directoryOffset, endOffset),
    endOffset,
  );
  writeField(header, CENTRAL_FIELDS.crc32, crc32);
  writeField(header, CENTRAL_FIELDS.compressedSize, size);
  writeField(header, CENTRAL_FIELDS.size, size);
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

/** Stops at `entry.size` bytes, so an entry that understates its size cannot exhaust memory. */
export const inflateEntry = async (entry, compressedBytes) => {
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
