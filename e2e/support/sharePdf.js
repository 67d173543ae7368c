import readPdf from "./readPdf.js";

/** Shares the previewed document. Resolves to its `name` and `uri`, and the result of readPdf. */
const sharePdf = async (app) => {
  const { name, uri, bytes } = await app.captureSharedFile(() => app.tap("Share PDF"));
  return { name, uri, ...(await readPdf(bytes)) };
};

export default sharePdf;
