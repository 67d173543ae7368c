import decodePngAlpha from "../lib/decodePngAlpha.js";
import { importImage } from "./importImage.js";
import { runWithTemporaryFiles } from "./temporaryFiles.js";

// No device library returns pixels, so a copy this small is decoded in JavaScript.
const SAMPLE_ENCODING = { maxLongSide: 48, format: "png", quality: 1 };
const MIN_AREA_FRACTION = 0.05;

/** Resolves to whether more than MIN_AREA_FRACTION of the image at `uri` is fully transparent. */
const hasTransparentArea = (services, uri) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const sample = await importImage(services, uri, SAMPLE_ENCODING);
    const alphas = decodePngAlpha(await services.fileStore.readBytes(trackUri(sample.uri)));
    return alphas.filter((alpha) => alpha === 0).length > MIN_AREA_FRACTION * alphas.length;
  });

export default hasTransparentArea;
