import { BYTES_PER_MEGABYTE } from "./limits.js";
import { formatNumber, sumBy } from "./numbers.js";

export const concatBytes = (chunks) => {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
};

/** "12 MB" or "2.4 GB", rounded up. */
export const formatByteCount = (byteCount) => {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < 1000
    ? `${megabytes} MB`
    : `${formatNumber(Math.ceil(megabytes / 100) / 10)} GB`;
};
