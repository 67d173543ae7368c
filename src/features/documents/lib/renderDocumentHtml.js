import Mustache from "mustache";
import { joinDetails } from "../../../helpers/text.js";
import { getTaxRegion } from "../../profile/lib/taxRegions.js";
import layOutLetterhead from "./layout/layOutLetterhead.js";
import layOutSection from "./layout/layOutSection.js";
import { computePageMetrics } from "./layout/metrics.js";
import { paginateSections } from "./layout/paginateSections.js";
import { DOCUMENT_TEMPLATE } from "./templates.js";
import { buildStyleSheet, PREVIEW_MARGIN } from "./themes/buildStyleSheet.js";
import { THEMES } from "./themes/index.js";

/**
 * Renders the self-contained, paginated HTML that is both previewed and printed.
 *
 * `content` is `{ name, title, subtitle, stamp?, business, logoFile, facts, sections }`, with every
 * value already formatted. A fact is `{ label, value, detail?, widthRatio? }`, and a section is
 * `{ type, heading?, ... }` as `layOutSection` reads it. An empty section is left out.
 * `imageUris` maps media file names to data URIs, and `fonts` maps weights to base64.
 */
const renderDocumentHtml = (content, { themeName, imageUris, fonts }) => {
  const { business } = content;
  const theme = THEMES[themeName];
  const page = computePageMetrics(getTaxRegion(business).paperSize, theme);
  const context = { theme, imageUris, contentWidth: page.contentWidth };
  const sections = [
    layOutLetterhead(content, context),
    ...content.sections.map((section) => layOutSection(section, context)),
  ].filter(({ blocks }) => blocks.length > 0);

  return Mustache.render(DOCUMENT_TEMPLATE, {
    name: content.name,
    themeName,
    viewportWidth: page.width + 2 * PREVIEW_MARGIN,
    fonts: theme.fontWeights.map((weight) => ({ weight, base64: fonts[weight] })),
    styleSheet: buildStyleSheet(theme, page, business.brandColor),
    businessName: business.name,
    reference: joinDetails(content.title, content.subtitle, content.stamp?.label),
    pages: paginateSections(sections, page.contentHeight).map((pageContent, index) => ({
      ...pageContent,
      pageNumber: index + 1,
    })),
  });
};

export default renderDocumentHtml;
