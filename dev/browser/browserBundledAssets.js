import resolveFontUri from "../../src/services/resolveFontUri.js";

const browserBundledAssets = {
  readFontBase64: async (weight) => {
    const response = await fetch(await resolveFontUri(weight));
    return (await response.bytes()).toBase64();
  },
};

export default browserBundledAssets;
