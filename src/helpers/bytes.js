import { BYTES_PER_MEGABYTE } from "./limits.js";
import { formatNumber, sumBy } from "./numbers.js";

const CHUNK_BYTE_COUNT = 1 << 20;

export const concatBytes = (chunks) => {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
};

/** Awaits `onChunk(bytes, offset)` for each part of `reader`, which is `{ size, read }`. */
export const readChunks = async (reader, onChunk) => {
  for (let offset = 0; offset < reader.size; offset += CHUNK_BYTE_COUNT) {
    const length = Math.min(CHUNK_BYTE_COUNT, reader.size - offset);
    await onChunk(await reader.read(offset, length), offset);
  }
};

/** "12 MB" or "2.4 GB", rounded up. */
export const formatByteCount = (byteCount) => {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < 1000
    ? `${megabytes} MB`
    : `${formatNumber(Math.ceil(megabytes / 100) / 10)} GB`;
};
