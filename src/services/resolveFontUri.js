import { Asset } from "expo-asset";
import FONT_ASSETS from "../assets/theme/fontAssets.js";
import LATIN_FONT_ASSETS from "../assets/theme/latinFontAssets.js";

/** Resolves to the local URI of the bundled Inter font of a numeric `weight`. */
const resolveFontUri = async (weight, { isLatinSubset } = {}) => {
  const fontAssets = isLatinSubset ? LATIN_FONT_ASSETS : FONT_ASSETS;
  const family = Object.keys(fontAssets).find((name) => name.startsWith(`Inter_${weight}`));
  // In a release build, this copies the file out of the app's package without any network.
  const [asset] = await Asset.loadAsync(fontAssets[family]);
  return asset.localUri;
};

export default resolveFontUri;
