import { readFile } from "node:fs/promises";

// Relative to the repository root, where npm runs the tests and the benchmarks.
const FONT_DIRECTORY = "node_modules/@expo-google-fonts/inter";
const STYLE_NAMES = { 400: "400Regular", 700: "700Bold", 800: "800ExtraBold" };

const nodeBundledAssets = {
  readFontBase64: (weight, { isLatinSubset } = {}) => {
    const styleName = STYLE_NAMES[weight];
    const fontPath = isLatinSubset
      ? `node_modules/@fontsource/inter/files/inter-latin-${weight}-normal.woff2`
      : `${FONT_DIRECTORY}/${styleName}/Inter_${styleName}.ttf`;
    return readFile(fontPath, "base64");
  },
};

export default nodeBundledAssets;
