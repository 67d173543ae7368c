import { File } from "expo-file-system";
import resolveFontUri from "./resolveFontUri.js";

const bundledAssets = {
  /** `weight` is 400, 700 or 800. */
  readFontBase64: async (weight) => new File(await resolveFontUri(weight)).base64(),
};

export default bundledAssets;
