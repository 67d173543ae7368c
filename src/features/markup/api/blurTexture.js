import { importImage } from "../../media/api/importImage.js";

// At most 256 colors of the whole photo remain, too few to read even a close-up license plate.
// An SVG blur filter is no substitute: Android caps its radius at 25 device pixels.
const BLUR_TEXTURE_ENCODING = { maxLongSide: 16, format: "png", quality: 1 };

/** Resolves to the URI of the tiny cache file that is stretched over the blurred areas. */
export const createBlurTexture = async (services, photoUri) =>
  (await importImage(services, photoUri, BLUR_TEXTURE_ENCODING)).uri;
