import resolveFontUri from "../../src/services/resolveFontUri.js";

const browserBundledAssets = {
  readFontBase64: async (weight, options) => {
    const response = await fetch(await resolveFontUri(weight, options));
    return (await response.bytes()).toBase64();
  },
};

export default browserBundledAssets;
