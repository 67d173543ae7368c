import { buildFileName } from "../../../helpers/text.js";
import { readIsPro } from "../../plan/api/quotas.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { getTaxRegion } from "../../profile/lib/taxRegions.js";
import renderDocumentHtml from "../lib/renderDocumentHtml.js";
import { resolveDefaultTheme, THEMES } from "../lib/themes/index.js";
import { readFonts, readGraphicUris } from "./documentAssets.js";
import { printPdf } from "./printPdf.js";

/** Prints `content` (see renderDocumentHtml) and resolves to each part's URI. It consumes no quota. */
export const printContent = async (services, content, { themeName, photoUris, signal }) => {
  const imageUris = { ...photoUris, ...(await readGraphicUris(services, content)) };
  const fonts = await readFonts(services, THEMES[themeName].fontWeights);
  const parts = renderDocumentHtml(content, { themeName, imageUris, fonts });
  const { paperSize } = getTaxRegion(content.business);
  const uris = [];
  for (const [index, { html }] of parts.entries()) {
    // A prefix, because a long name is truncated.
    const prefix = parts.length > 1 ? `Part ${index + 1} of ${parts.length} - ` : "";
    const fileName = buildFileName(prefix + content.name, "pdf");
    uris.push(await printPdf(services, { html, paperSize, fileName, signal }));
  }
  return uris;
};

export const readDefaultThemeName = async (services) =>
  resolveDefaultTheme(
    await readProfile(services.database),
    await readIsPro(services, services.database),
  );

/**
 * Prints another feature's `{ name, title, subtitle, facts, sections }` under the business's
 * letterhead, in its default theme. Every section takes an optional `heading`, and
 * `isKeptTogether` to start a new page rather than be split:
 * - `{ type: "table", columns: [{ label, width }], rows: [{ cells, isStrong? }] }`, where the
 *   first column has no `width` and the others are right-aligned
 * - `{ type: "totals", rows: [{ label, amount }], highlight: { label, amount } }`
 * - `{ type: "text", text }`
 */
export const printBrandedPdf = async (services, body, { signal } = {}) => {
  const profile = await readProfile(services.database);
  const themeName = await readDefaultThemeName(services);
  const content = { ...body, business: profile, logoFile: profile.logoFile };
  const [uri] = await printContent(services, content, { themeName, signal });
  return uri;
};
