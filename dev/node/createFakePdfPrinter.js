import { randomUUID } from "node:crypto";
import requirePrintableHtml from "../fakes/requirePrintableHtml.js";

/** Writes the HTML itself as the file's content. End-to-end tests read real PDFs. */
const createFakePdfPrinter = (fileStore) => ({
  printToFile: async ({ html }) => {
    requirePrintableHtml(html);
    const uri = `${fileStore.cacheDirectoryUri}${randomUUID()}.pdf`;
    await fileStore.writeBytes(uri, new TextEncoder().encode(html));
    return uri;
  },
});

export default createFakePdfPrinter;
