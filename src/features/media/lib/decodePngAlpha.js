import pako from "pako";

const SIGNATURE_LENGTH = 8;
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_CRC_LENGTH = 4;
const IDAT_CHUNK_TYPE = 0x49444154;
const HEADER_OFFSETS = { width: 16, height: 20, bitDepth: 24, colorType: 25 };
// The color types whose last channel is alpha.
const CHANNEL_COUNTS = { 4: 2, 6: 4 };

const predictPaeth = (left, above, corner) => {
  const getError = (value) => Math.abs(left + above - corner - value);
  return [above, corner].reduce(
    (best, value) => (getError(value) < getError(best) ? value : best),
    left,
  );
};

// By a row's filter type.
const PREDICTORS = [
  () => 0,
  (left) => left,
  (left, above) => above,
  (left, above) => Math.floor((left + above) / 2),
  predictPaeth,
];

const inflateRows = (bytes, view) => {
  const inflater = new pako.Inflate();
  for (let offset = SIGNATURE_LENGTH; offset < bytes.length;) {
    const start = offset + CHUNK_HEADER_LENGTH;
    const end = start + view.getUint32(offset);
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE) inflater.push(bytes.subarray(start, end));
    offset = end + CHUNK_CRC_LENGTH;
  }
  return inflater.result;
};

/** The 8-bit alpha of each pixel of a non-interlaced PNG; empty when it has no alpha channel. */
const decodePngAlpha = (bytes) => {
  const channelCount = CHANNEL_COUNTS[bytes[HEADER_OFFSETS.colorType]];
  if (!channelCount) return [];
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const width = view.getUint32(HEADER_OFFSETS.width);
  const channelLength = bytes[HEADER_OFFSETS.bitDepth] / 8;
  const pixelLength = channelCount * channelLength;
  const rows = inflateRows(bytes, view);

  // A filter predicts each byte from the same byte of other pixels, so alpha decodes on its own.
  const alphaRows = [];
  for (let y = 0; y < view.getUint32(HEADER_OFFSETS.height); y++) {
    const rowOffset = y * (1 + width * pixelLength);
    const predictValue = PREDICTORS[rows[rowOffset]];
    const previousRow = alphaRows.at(-1) ?? [];
    const row = [];
    for (let x = 0; x < width; x++) {
      const residual = rows[rowOffset + 1 + (x + 1) * pixelLength - channelLength];
      const prediction = predictValue(
        row[x - 1] ?? 0,
        previousRow[x] ?? 0,
        previousRow[x - 1] ?? 0,
      );
      row.push((residual + prediction) % 256);
    }
    alphaRows.push(row);
  }
  return alphaRows.flat();
};

export default decodePngAlpha;
