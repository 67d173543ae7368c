import { chromium } from "@playwright/test";
import { getLaunchOptions } from "./chromium.js";

const POINTS_PER_INCH = 72;

/** Prints HTML with scripts and the network disabled. Chromium starts on first use. */
const createPdfRenderer = () => {
  let browserPromise;
  return {
    renderPdf: async ({ html, width, height }) => {
      browserPromise ??= chromium.launch(getLaunchOptions());
      const page = await (
        await browserPromise
      ).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html, { timeout: 0 });
        return await page.pdf({
          width: `${width / POINTS_PER_INCH}in`,
          height: `${height / POINTS_PER_INCH}in`,
        });
      } finally {
        await page.close();
      }
    },
    close: async () => (await browserPromise)?.close(),
  };
};

export default createPdfRenderer;
