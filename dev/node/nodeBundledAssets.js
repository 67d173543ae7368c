import { readFile } from "node:fs/promises";

// Relative to the repository root, where npm runs the tests and the benchmarks.
const FONT_DIRECTORY = "node_modules/@expo-google-fonts/inter";
const STYLE_NAMES = { 400: "400Regular", 700: "700Bold", 800: "800ExtraBold" };

const nodeBundledAssets = {
  readFontBase64: (weight) =>
    readFile(`${FONT_DIRECTORY}/${STYLE_NAMES[weight]}/Inter_${STYLE_NAMES[weight]}.ttf`, "base64"),
};

export default nodeBundledAssets;
