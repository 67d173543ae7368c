import { Asset } from "expo-asset";
import FONT_ASSETS from "../assets/theme/fontAssets.js";

/** Resolves to the local URI of the bundled Inter font of a numeric `weight`. */
const resolveFontUri = async (weight) => {
  const family = Object.keys(FONT_ASSETS).find((name) => name.startsWith(`Inter_${weight}`));
  // In a release build, this copies the file out of the app's package without any network.
  const [asset] = await Asset.loadAsync(FONT_ASSETS[family]);
  return asset.localUri;
};

export default resolveFontUri;
