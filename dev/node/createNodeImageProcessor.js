import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const createNodeImageProcessor = ({ cacheDirectoryUri }) => ({
  readImageSize: async (uri) =>
    (await sharp(fileURLToPath(uri), { limitInputPixels: false }).metadata()).autoOrient,
  encodeImage: async (sourceUri, { maxLongSide, format, quality }) => {
    const uri = `${cacheDirectoryUri}${randomUUID()}.${format === "jpeg" ? "jpg" : format}`;
    const { width, height } = await sharp(fileURLToPath(sourceUri))
      .autoOrient()
      .resize(maxLongSide, maxLongSide, { fit: "inside", withoutEnlargement: true })
      .toFormat(format, format === "jpeg" ? { quality: Math.round(quality * 100) } : {})
      .toFile(fileURLToPath(uri));
    return { uri, width, height };
  },
});

export default createNodeImageProcessor;
