import requirePrintableHtml from "../fakes/requirePrintableHtml.js";
import { writeCacheFile } from "./browserFileStore.js";

// Set by `npm run dev`. An exported web build is served by the print server itself.
const PRINT_SERVER_URL = process.env.EXPO_PUBLIC_PRINT_SERVER_URL ?? "";

const browserPdfPrinter = {
  printToFile: async ({ html, width, height }) => {
    requirePrintableHtml(html);
    const response = await fetch(`${PRINT_SERVER_URL}/print?width=${width}&height=${height}`, {
      method: "POST",
      body: html,
    });
    if (!response.ok) throw new Error(`The print server failed: ${await response.text()}`);
    return writeCacheFile(await response.blob(), "pdf");
  },
};

export default browserPdfPrinter;
