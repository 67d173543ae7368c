import Mustache from "mustache";
import { sumBy } from "../../../helpers/numbers.js";
import { joinDetails } from "../../../helpers/text.js";
import { getTaxRegion } from "../../profile/lib/taxRegions.js";
import { MAX_PART_JPEG_BYTES } from "../constants.js";
import layOutLetterhead from "./layout/layOutLetterhead.js";
import layOutSection from "./layout/layOutSection.js";
import { computePageMetrics } from "./layout/metrics.js";
import { paginateSections } from "./layout/paginateSections.js";
import { DOCUMENT_TEMPLATE } from "./templates.js";
import { buildStyleSheet, PREVIEW_MARGIN } from "./themes/buildStyleSheet.js";
import { THEMES } from "./themes/index.js";

const MAX_PART_LENGTH = (MAX_PART_JPEG_BYTES * 4) / 3;

const getPageLength = ({ sections }) =>
  sumBy(
    sections.flatMap(({ blocks }) => blocks),
    ({ html }) => html.length,
  );

/** As few runs of pages as fit MAX_PART_LENGTH, of about equal length. */
const splitIntoParts = (pages) => {
  const totalLength = sumBy(pages, getPageLength);
  const targetLength = totalLength / Math.ceil(totalLength / MAX_PART_LENGTH);
  const parts = [];
  let partLength = Infinity;
  for (const page of pages) {
    if (partLength >= targetLength || partLength + getPageLength(page) > MAX_PART_LENGTH) {
      parts.push([]);
      partLength = 0;
    }
    parts.at(-1).push(page);
    partLength += getPageLength(page);
  }
  return parts;
};

const layOutPages = (content, context, contentHeight) => {
  const sections = [
    layOutLetterhead(content, context),
    ...content.sections.map((section) => layOutSection(section, context)),
  ].filter(({ blocks }) => blocks.length > 0);
  const reference = joinDetails(content.title, content.subtitle, content.stamp?.label);
  return paginateSections(sections, contentHeight).map((page) => ({ ...page, reference }));
};

/**
 * Renders the self-contained, paginated HTML that is both previewed and printed. Returns its parts,
 * `[{ html, firstPageNumber, lastPageNumber }]`: only a document with many photos has several.
 *
 * `content` is `{ name, title, subtitle, stamp?, business, logoFile, facts, sections }`, with every
 * value already formatted. A fact is `{ label, value, detail?, widthRatio? }`, and a section is
 * `{ type, heading?, ... }` as `layOutSection` reads it. An empty section is left out.
 * `content.attachments` holds further contents, each of which starts on a new page.
 * `imageUris` maps media file names to data URIs, and `fonts` maps weights to base64.
 */
const renderDocumentHtml = (content, { themeName, imageUris, fonts }) => {
  const { business } = content;
  const theme = THEMES[themeName];
  const page = computePageMetrics(getTaxRegion(business).paperSize, theme);
  const context = { theme, imageUris, contentWidth: page.contentWidth };
  const pages = [content, ...(content.attachments ?? [])]
    .flatMap((source) => layOutPages(source, context, page.contentHeight))
    .map((pageContent, index) => ({ ...pageContent, pageNumber: index + 1 }));
  const view = {
    name: content.name,
    themeName,
    viewportWidth: page.width + 2 * PREVIEW_MARGIN,
    fonts: theme.fontWeights.map((weight) => ({ weight, base64: fonts[weight] })),
    styleSheet: buildStyleSheet(theme, page, business.brandColor),
    businessName: business.name,
    pageCount: pages.length,
  };
  return splitIntoParts(pages).map((partPages) => ({
    html: Mustache.render(DOCUMENT_TEMPLATE, { ...view, pages: partPages }),
    firstPageNumber: partPages[0].pageNumber,
    lastPageNumber: partPages.at(-1).pageNumber,
  }));
};

export default renderDocumentHtml;
