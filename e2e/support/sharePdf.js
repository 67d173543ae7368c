import readPdf from "./readPdf.js";

/** Shares a document. Resolves to its `name` and `uri`, and the result of readPdf. */
const sharePdf = async (app, buttonName = "Share PDF") => {
  const { name, uri, bytes } = await app.captureSharedFile(() => app.tap(buttonName));
  return { name, uri, ...(await readPdf(bytes)) };
};

export default sharePdf;
