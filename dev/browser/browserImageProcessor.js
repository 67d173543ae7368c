import { fitToLongSide } from "../../src/helpers/imageSize.js";
import { readBlob, writeCacheFile } from "./browserFileStore.js";
import captureSvg from "./captureSvg.js";

// expo-image-manipulator's web build resamples in JavaScript. The browser's own codecs are the
// closer match for the phone's.
const browserImageProcessor = {
  readImageSize: async (uri) => {
    const image = Object.assign(new Image(), { src: URL.createObjectURL(await readBlob(uri)) });
    await new Promise((resolve, reject) => {
      Object.assign(image, { onload: resolve, onerror: reject });
    }).finally(() => URL.revokeObjectURL(image.src));
    return { width: image.naturalWidth, height: image.naturalHeight };
  },
  encodeImage: async (uri, { maxLongSide, format, quality }) => {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const { width, height } = fitToLongSide(bitmap, maxLongSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d");
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { uri: await writeCacheFile(blob, format === "jpeg" ? "jpg" : format), width, height };
  },
  captureSvg,
  // Encoded files are in the temporary directory, which the app deletes at launch.
  clearCache: async () => {},
};

export default browserImageProcessor;
