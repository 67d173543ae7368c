import { printToFileAsync } from "expo-print";

const pdfPrinter = {
  /** `width` and `height` are in points. Resolves to the URI of a marginless PDF in the cache. */
  printToFile: async ({ html, width, height }) =>
    // Without textZoom, Android scales the document's text by the phone's font size setting.
    (await printToFileAsync({ html, width, height, textZoom: 100 })).uri,
};

export default pdfPrinter;
