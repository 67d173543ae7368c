// Android's web view refuses a data URL past 20 MiB, which is about this much HTML.
const MAX_HTML_LENGTH = 15_000_000;

const requirePrintableHtml = (html) => {
  if (html.length > MAX_HTML_LENGTH)
    throw new Error(`html.length (${html.length}) exceeds ${MAX_HTML_LENGTH}`);
};

export default requirePrintableHtml;
