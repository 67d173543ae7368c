import { printToFileAsync } from "expo-print";

const pdfPrinter = {
  /** `width` and `height` are in points. Resolves to the URI of a PDF in the cache. */
  printToFile: async ({ html, width, height }) =>
    (await printToFileAsync({ html, width, height })).uri,
};

export default pdfPrinter;
