import { ImageManipulator } from "expo-image-manipulator";
import { Image } from "react-native";
import { fitToLongSide } from "../helpers/imageSize.js";
import fileStore from "./fileStore.js";

const imageProcessor = {
  /** Resolves to the upright `{ width, height }`. Both phones read it without decoding pixels. */
  readImageSize: (uri) => Image.getSize(uri),

  /**
   * Writes an upright copy without metadata to the cache, never enlarged.
   * `format` is "jpeg" or "png". Resolves to `{ uri, width, height }`.
   */
  encodeImage: async (uri, { maxLongSide, format, quality }) => {
    const context = ImageManipulator.manipulate(uri);
    // A 12 MP bitmap is 48 MB of native memory, which the garbage collector frees too late.
    const nativeObjects = [context];
    const renderImage = async () => {
      nativeObjects.push(await context.renderAsync());
      return nativeObjects.at(-1);
    };
    try {
      let image = await renderImage();
      const longSide = Math.max(image.width, image.height);
      if (longSide > maxLongSide) {
        // Android resizes in one bilinear step, which aliases below half the size.
        for (let side = longSide / 2; side > maxLongSide; side /= 2) {
          context.resize(fitToLongSide(image, side));
        }
        context.resize(fitToLongSide(image, maxLongSide));
        image = await renderImage();
      }
      const saved = await image.saveAsync({ format, compress: quality });
      return { uri: saved.uri, width: saved.width, height: saved.height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },

  /**
   * Resolves to a mounted react-native-svg `svg` as a base64 PNG, at its size in device pixels.
   * The size options of toDataURL are unusable: Android scales by them, and iOS crops.
   */
  captureSvg: async (svg) => {
    const base64 = await new Promise((resolve) => svg.toDataURL(resolve));
    // iOS calls back without a value for a view that has not been drawn.
    if (!base64) throw new Error("toDataURL returned no image for svg");
    return base64;
  },

  /** Deletes every result of encodeImage. */
  clearCache: () => fileStore.deleteDirectory(`${fileStore.cacheDirectoryUri}ImageManipulator/`),
};

export default imageProcessor;
