import { concatBytes, readChunks } from "../bytes.js";
import { computeCrc32 } from "../checksums.js";
import { MS_PER_MINUTE } from "../dates.js";
import { encodeEntryHeader } from "./zipEntryCodec.js";
import { buildEndRecords, buildLocalHeader, relocateCentralHeader } from "./zipRecords.js";

const HEADERS_PER_CHUNK = 1000;

/**
 * Writes a ZIP of any size to `uri`, holding one entry in memory at a time.
 * `addEntries(addEntry, addStreamedEntry)` awaits `addEntry(name, bytes, crc32?)` or
 * `addStreamedEntry(name, reader, crc32)` for each file in turn. On failure the partial file is
 * deleted.
 */
const writeZipArchive = async ({ fileStore, clock }, uri, addEntries) => {
  // ZIP times have no time zone, and jszip writes the UTC fields of a Date.
  const now = clock.getNow();
  const modifiedAt = now - new Date(now).getTimezoneOffset() * MS_PER_MINUTE;
  const writer = await fileStore.openWriter(uri);
  const directoryChunks = [];
  let pendingHeaders = [];
  let entryCount = 0;
  let offset = 0;

  const writeBytes = (bytes) => {
    offset += bytes.length;
    return writer.write(bytes);
  };
  const mergePendingHeaders = () => {
    directoryChunks.push(concatBytes(pendingHeaders));
    pendingHeaders = [];
  };
  const writeHeader = async (name, size, crc32) => {
    const header = await encodeEntryHeader(name, { size, crc32 }, modifiedAt);
    pendingHeaders.push(relocateCentralHeader(header, offset));
    if (++entryCount % HEADERS_PER_CHUNK === 0) mergePendingHeaders();
    await writeBytes(buildLocalHeader(header));
  };
  const addEntry = async (name, bytes, crc32 = computeCrc32(bytes)) => {
    await writeHeader(name, bytes.length, crc32);
    await writeBytes(bytes);
  };
  const addStreamedEntry = async (name, reader, crc32) => {
    await writeHeader(name, reader.size, crc32);
    await readChunks(reader, writeBytes);
  };
  const writeArchive = async () => {
    await addEntries(addEntry, addStreamedEntry);
    mergePendingHeaders();
    const directoryOffset = offset;
    for (const chunk of directoryChunks) await writeBytes(chunk);
    const directorySize = offset - directoryOffset;
    await writeBytes(buildEndRecords({ entryCount, directorySize, directoryOffset }));
  };

  try {
    await writeArchive().finally(writer.close);
  } catch (error) {
    await fileStore.deleteFile(uri);
    throw error;
  }
};

export default writeZipArchive;
