import { File } from "expo-file-system";
import resolveFontUri from "./resolveFontUri.js";

const bundledAssets = {
  /** `weight` is 400, 700 or 800, and `options` is `{ isLatinSubset? }`. */
  readFontBase64: async (weight, options) =>
    new File(await resolveFontUri(weight, options)).base64(),
};

export default bundledAssets;
