// Subsets of Inter, a fourteenth of its size. Only a web view reads WOFF2.
import regularFont from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import boldFont from "@fontsource/inter/files/inter-latin-700-normal.woff2";
import extraBoldFont from "@fontsource/inter/files/inter-latin-800-normal.woff2";

const LATIN_FONT_ASSETS = {
  Inter_400Regular: regularFont,
  Inter_700Bold: boldFont,
  Inter_800ExtraBold: extraBoldFont,
};

export default LATIN_FONT_ASSETS;
