import { PAPER_SIZES } from "../../constants.js";

// Lengths in CSS pixels. The style sheets and the paginator both read them, so that they agree.

const PIXELS_PER_POINT = 96 / 72;
// WebKit rounds the page height down; a page box of the exact height would add a blank page.
const ROUNDING_ALLOWANCE = 4;
// Absorbs one line of text that wraps although its estimated width fits.
const OVERFLOW_ALLOWANCE = 18;

export const PAGE_PADDING_TOP = 48;
export const FOOTER_HEIGHT = 42;
export const SECTION_GAP = 18;
export const BODY_TEXT = { fontSize: 13, lineHeight: 18 };
export const FACT_VALUE_TEXT = { fontSize: 14, lineHeight: 20, isBold: true };
export const FACT_GAP = 24;
export const COLUMN_GAP = 12;
export const CHECKLIST_ROW_GAP = 7;
export const CHECKLIST_INDENT = 24;
export const TABLE_ROW_PADDING = 9;
export const TABLE_HEAD_HEIGHT = 32;
export const TOTAL_ROW_HEIGHT = 26;
export const TOTAL_HIGHLIGHT_HEIGHT = 46;
export const PHOTO_LABEL_HEIGHT = 24;
export const CAPTION_GAP = 4;
export const PANEL_PADDING = 18;
export const QR_CODE_SIZE = 108;
export const SIGNATURE_SIZE = { width: 320, height: 72 };

export const computePageMetrics = (paperSize, { pageMargin, sideHeadingWidth }) => {
  const width = Math.floor(PAPER_SIZES[paperSize].width * PIXELS_PER_POINT);
  const height = Math.floor(PAPER_SIZES[paperSize].height * PIXELS_PER_POINT) - ROUNDING_ALLOWANCE;
  return {
    width,
    height,
    contentWidth: width - 2 * pageMargin - sideHeadingWidth,
    contentHeight: height - PAGE_PADDING_TOP - FOOTER_HEIGHT - OVERFLOW_ALLOWANCE,
  };
};
