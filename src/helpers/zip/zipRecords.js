// The ZIP container records of PKWARE's APPNOTE, sections 4.3 and 4.5.3. jszip holds a whole
// archive in memory and has no ZIP64 writer, so it handles one entry at a time, and these
// functions join and split its single-entry archives.
import { concatBytes } from "../bytes.js";

export const LOCAL_SIGNATURE = 0x04034b50;
export const CENTRAL_SIGNATURE = 0x02014b50;
export const END_SIGNATURE = 0x06054b50;
export const ZIP64_END_SIGNATURE = 0x06064b50;
export const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;

export const LOCAL_HEADER_SIZE = 30;
export const CENTRAL_HEADER_SIZE = 46;
export const END_RECORD_SIZE = 22;
export const ZIP64_END_RECORD_SIZE = 56;
export const ZIP64_LOCATOR_SIZE = 20;

export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;
export const ZIP64_EXTRA_ID = 1;
const ZIP64_VERSION = 45;

// Each field is [offset, byteCount].
export const SIGNATURE_FIELD = [0, 4];
export const LOCAL_FIELDS = { nameLength: [26, 2], extraLength: [28, 2] };
export const CENTRAL_FIELDS = {
  requiredVersion: [6, 2],
  flags: [8, 2],
  method: [10, 2],
  crc32: [16, 4],
  compressedSize: [20, 4],
  size: [24, 4],
  nameLength: [28, 2],
  extraLength: [30, 2],
  commentLength: [32, 2],
  localOffset: [42, 4],
};
export const END_FIELDS = { directorySize: [12, 4], directoryOffset: [16, 4] };
export const ZIP64_END_FIELDS = { directorySize: [40, 8], directoryOffset: [48, 8] };
export const ZIP64_LOCATOR_FIELDS = { endOffset: [8, 8] };

/** Reads a little-endian unsigned integer. NaN when the field lies outside `bytes`. */
export const readField = (bytes, [offset, byteCount], recordOffset = 0) => {
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index--) {
    value = value * 256 + bytes[recordOffset + offset + index];
  }
  return value;
};

export const writeField = (bytes, [offset, byteCount], value) => {
  for (let index = 0; index < byteCount; index++) {
    bytes[offset + index] = Math.floor(value / 256 ** index) % 256;
  }
};

// Each argument is [value, byteCount].
const encodeIntegers = (...integers) =>
  concatBytes(
    integers.map(([value, byteCount]) => {
      const bytes = new Uint8Array(byteCount);
      writeField(bytes, [0, byteCount], value);
      return bytes;
    }),
  );

/** A local header repeats part of its central header. */
export const buildLocalHeader = (centralHeader) =>
  concatBytes([
    encodeIntegers([LOCAL_SIGNATURE, 4]),
    centralHeader.subarray(CENTRAL_FIELDS.requiredVersion[0], CENTRAL_FIELDS.commentLength[0]),
    centralHeader.subarray(CENTRAL_HEADER_SIZE),
  ]);

/** A copy of `centralHeader` that points to `localOffset`. */
export const relocateCentralHeader = (centralHeader, localOffset) => {
  const needsZip64 = localOffset >= MAX_UINT32;
  const extra = needsZip64 ? encodeIntegers([ZIP64_EXTRA_ID, 2], [8, 2], [localOffset, 8]) : [];
  const header = concatBytes([centralHeader, extra]);
  const extraLength = readField(header, CENTRAL_FIELDS.extraLength) + extra.length;
  writeField(header, CENTRAL_FIELDS.extraLength, extraLength);
  writeField(header, CENTRAL_FIELDS.localOffset, Math.min(localOffset, MAX_UINT32));
  if (needsZip64) writeField(header, CENTRAL_FIELDS.requiredVersion, ZIP64_VERSION);
  return header;
};

export const buildEndRecords = ({ entryCount, directorySize, directoryOffset }) => {
  const endRecord = encodeIntegers(
    [END_SIGNATURE, 4],
    [0, 4], // Disk numbers
    [Math.min(entryCount, MAX_UINT16), 2],
    [Math.min(entryCount, MAX_UINT16), 2],
    [directorySize, 4],
    [Math.min(directoryOffset, MAX_UINT32), 4],
    [0, 2], // Comment length
  );
  if (entryCount < MAX_UINT16 && directoryOffset < MAX_UINT32) return endRecord;

  const zip64Records = encodeIntegers(
    [ZIP64_END_SIGNATURE, 4],
    [ZIP64_END_RECORD_SIZE - 12, 8], // Bytes after this field
    [ZIP64_VERSION, 2],
    [ZIP64_VERSION, 2],
    [0, 8], // Disk numbers
    [entryCount, 8],
    [entryCount, 8],
    [directorySize, 8],
    [directoryOffset, 8],
    [ZIP64_LOCATOR_SIGNATURE, 4],
    [0, 4], // Disk number
    [directoryOffset + directorySize, 8],
    [1, 4], // Disk count
  );
  return concatBytes([zip64Records, endRecord]);
};
