import CRC32 from "crc-32";

/** `previousCrc32` continues the checksum of the bytes before these. */
export const computeCrc32 = (bytes, previousCrc32 = 0) => CRC32.buf(bytes, previousCrc32) >>> 0;

/** In lowercase hexadecimal. It is native, and so far faster than computeCrc32. */
export const computeSha256 = async ({ crypto }, bytes) =>
  Array.from(await crypto.computeDigest(bytes), (byte) => byte.toString(16).padStart(2, "0")).join(
    "",
  );

/** The columns of a mediaFiles row. */
export const computeChecksums = async (services, bytes) => ({
  byteCount: bytes.length,
  crc32: computeCrc32(bytes),
  sha256: await computeSha256(services, bytes),
});
