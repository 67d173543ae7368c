import { createCipheriv, createHash } from "node:crypto";
import sharp from "sharp";

// Noise at several scales compresses as a photo does, before and after downscaling.
const TEXTURE_LAYERS = [
  { cellCount: 40, contrast: 0.3 },
  { cellCount: 240, contrast: 0.16 },
  { cellCount: 1400, contrast: 0.1 },
];
// By EXIF orientation: the rotation of the stored pixels that the orientation undoes.
const STORED_ROTATION_DEGREES = { 1: 0, 3: 180, 6: 270, 8: 90 };
const GPS_EXIF = {
  IFD0: { Make: "FixtureCamera" },
  IFD3: {
    GPSLatitudeRef: "N",
    GPSLatitude: "37/1 46/1 30/1",
    GPSLongitudeRef: "W",
    GPSLongitude: "122/1 25/1 10/1",
  },
};

const createRandomBytes = (seed, byteCount) => {
  const key = createHash("sha256").update(seed).digest();
  return createCipheriv("aes-256-ctr", key, Buffer.alloc(16)).update(Buffer.alloc(byteCount));
};

const createNoisePixels = ({ width, height }, seed, { cellCount, contrast, channels = 1 }) => {
  const scale = Math.min(1, cellCount / Math.max(width, height));
  const raw = { width: Math.ceil(width * scale), height: Math.ceil(height * scale), channels };
  const bytes = createRandomBytes(`${seed}:${cellCount}`, raw.width * raw.height * channels);
  return sharp(bytes, { raw })
    .resize(width, height, { fit: "fill" })
    .linear(contrast, 128 * (1 - contrast))
    .toColourspace("srgb")
    .raw()
    .toBuffer();
};

/**
 * Resolves to a photo-like JPEG. `width` and `height` are its upright size, `orientation` is the
 * EXIF value 1, 3, 6 or 8, and `svgContent` holds SVG elements drawn over the upright image.
 */
export const createPhotoBytes = async ({
  width = 800,
  height = 600,
  seed = 1,
  orientation = 1,
  hasGps = false,
  svgContent = "",
} = {}) => {
  const raw = { width, height, channels: 3 };
  const layers = [];
  for (const layer of TEXTURE_LAYERS) {
    layers.push({ input: await createNoisePixels(raw, seed, layer), raw, blend: "hard-light" });
  }
  layers.push({
    input: Buffer.from(`<svg width="${width}" height="${height}">${svgContent}</svg>`),
  });
  const basePixels = await createNoisePixels(raw, seed, {
    cellCount: 4,
    contrast: 0.35,
    channels: 3,
  });
  const pixels = await sharp(basePixels, { raw }).composite(layers).removeAlpha().raw().toBuffer();

  const image = sharp(pixels, { raw }).rotate(STORED_ROTATION_DEGREES[orientation]);
  if (orientation !== 1) image.withMetadata({ orientation });
  if (hasGps) image.withExifMerge(GPS_EXIF);
  return image.jpeg({ quality: 88 }).toBuffer();
};

/** Writes `bytes` to the cache, as a picker does. Resolves to the file's URI. */
export const writePickedFile = async ({ fileStore, crypto }, bytes) => {
  const uri = `${fileStore.cacheDirectoryUri}${crypto.createId()}.jpg`;
  await fileStore.writeBytes(uri, bytes);
  return uri;
};

/** `options` is as for createPhotoBytes. Resolves to the URI of a cache file. */
export const createPhotoFile = async (services, options) =>
  writePickedFile(services, await createPhotoBytes(options));
