import { ImageManipulator } from "expo-image-manipulator";
import { fitToLongSide } from "../helpers/imageSize.js";

const imageProcessor = {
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
      if (Math.max(image.width, image.height) > maxLongSide) {
        context.resize(fitToLongSide(image, maxLongSide));
        image = await renderImage();
      }
      const saved = await image.saveAsync({ format, compress: quality });
      return { uri: saved.uri, width: saved.width, height: saved.height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};

export default imageProcessor;
