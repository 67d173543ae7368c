import buildBrandPalette from "../../../profile/lib/brandPalette.js";
import * as metrics from "../layout/metrics.js";

const { BODY_TEXT, COLUMN_GAP, FACT_VALUE_TEXT, PANEL_PADDING, QR_CODE_SIZE } = metrics;

/** The space around the pages of a preview, in CSS pixels. */
export const PREVIEW_MARGIN = 28;

const formatTextStyle = ({ fontSize, lineHeight }) =>
  `font-size: ${fontSize}px; line-height: ${lineHeight}px;`;

const buildVariables = (theme, page, palette) => `
:root {
  --brand: ${palette.fill}; --on-brand: ${palette.onFill};
  --brand-text: ${palette.text}; --brand-tint: ${palette.tint};
  --text: #1a1d26; --muted: #5f6775; --rule: #dfe2e7; --panel: #f4f6f9; --success: #15803d;
  --warning: #92400e; --danger: #b91c1c;
  --page-width: ${page.width}px; --page-height: ${page.height}px;
  --page-margin: ${theme.pageMargin}px; --page-top: ${metrics.PAGE_PADDING_TOP}px;
  --heading-height: ${theme.headingHeight}px; --table-inset: ${theme.tableInset}px;
}`;

// Margins are the padding of each page box, because iOS and Android share no margin setting.
// WebKit prints 1.25 pixels per point and Chromium 1.33; a fixed width makes WebKit shrink to match.
const PAGE_STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; min-width: 0; }
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
  -webkit-text-size-adjust: 100%; text-size-adjust: 100%;
}
body {
  color: var(--text); ${formatTextStyle(BODY_TEXT)}
  font-family: Inter, -apple-system, Roboto, sans-serif;
  text-align: left; text-rendering: geometricPrecision; overflow-wrap: break-word;
}
.page {
  position: relative; width: var(--page-width); min-height: var(--page-height); background: #fff;
  padding: var(--page-top) var(--page-margin) ${metrics.FOOTER_HEIGHT}px;
}
.page + .page { page-break-before: always; }
section { position: relative; }
section + section { margin-top: var(--section-gap); }
section > * { page-break-inside: avoid; }
footer {
  position: absolute; left: var(--page-margin); right: var(--page-margin); bottom: 24px;
  display: flex; gap: 18px; color: var(--muted); font-size: 10px; white-space: nowrap;
}
.footer-business { flex: 1; overflow: hidden; text-overflow: ellipsis; }
@media screen {
  .page { margin: ${PREVIEW_MARGIN}px auto; box-shadow: 0 2px 14px rgba(16, 24, 40, 0.2); }
  .page + .page { content-visibility: auto; }
  a { pointer-events: none; }
}`;

// Inter's contextual and tabular glyphs copy out of a PDF as private-use characters, which would
// make numbers and amounts unsearchable, so no alternate glyphs are used.
const CONTENT_STYLES = `
body { font-variant-ligatures: none; }
p, figcaption { unicode-bidi: plaintext; }
a { color: var(--brand-text); }
h2 { height: var(--heading-height); }
h2, .label { font-size: 10.5px; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
.label, .muted, .contact, .subtitle, .continued, figcaption { color: var(--muted); }
.continued { font-size: 11px; font-weight: 400; letter-spacing: 0; text-transform: none; }
.multiline { white-space: pre-line; }
.strong, .business-name, .fact-value { font-weight: 700; }
.text-line { min-height: ${BODY_TEXT.lineHeight}px; text-align: start; }

.business { display: flex; align-items: center; gap: 14px; }
.logo { flex: none; max-width: 130px; max-height: 56px; object-fit: contain; }
.monogram { display: none; }
.stamp {
  display: inline-block; padding: 1px 9px; border: 2px solid; color: var(--muted);
  font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase;
}
.stamp.success { color: var(--success); }
.stamp.danger { color: var(--danger); }
.facts { display: flex; gap: ${metrics.FACT_GAP}px; }
.fact { position: relative; flex-basis: 0; }
.fact-value { ${formatTextStyle(FACT_VALUE_TEXT)} }

.checklist-row { display: flex; gap: ${COLUMN_GAP}px; }
.checklist-row + .checklist-row { margin-top: ${metrics.CHECKLIST_ROW_GAP}px; }
.checklist-item {
  position: relative; width: calc(50% - ${COLUMN_GAP / 2}px);
  padding-left: ${metrics.CHECKLIST_INDENT}px; color: var(--muted);
}
.checklist-item svg {
  position: absolute; left: 0; top: 1px; width: 16px; height: 16px; border: 1px solid #9aa1ad;
  fill: none; stroke-width: 1.7; stroke-linecap: round; stroke-linejoin: round;
}
.checklist-item.done, .checklist-item.skipped { color: inherit; }
.skipped svg { border-color: var(--warning); stroke: var(--warning); }
.skipped .note { color: var(--warning); }
.subheading { margin-top: ${COLUMN_GAP}px; padding-bottom: ${metrics.CAPTION_GAP}px; }
h2 + .subheading { margin-top: 0; }
.problems .subheading b, .notice { color: var(--danger); }
.problems p + .photo-row { margin-top: ${metrics.CAPTION_GAP}px; }
.notice { padding: ${metrics.CAPTION_GAP}px 0; font-weight: 700; }

.photo-row { display: flex; gap: ${COLUMN_GAP}px; margin-left: calc((1 - var(--photo-scale)) * 49%); }
.photo-row + .photo-row { margin-top: ${COLUMN_GAP}px; }
figure {
  position: relative; display: flex; flex-direction: column;
  width: calc(var(--width) * var(--photo-scale));
}
.photo-frame {
  display: flex; align-items: center; justify-content: center; overflow: hidden;
  height: calc(var(--height) * var(--photo-scale)); background: var(--panel);
}
.photo-frame img { width: 100%; height: 100%; object-fit: contain; }
.photo-label {
  display: flex; align-items: center; gap: 6px; height: ${metrics.PHOTO_LABEL_HEIGHT}px;
  font-size: 11px; white-space: nowrap;
}
figcaption { font-size: 12px; }

.table-head, .table-row { display: flex; padding: 0 var(--table-inset); }
.table-head { align-items: center; height: ${metrics.TABLE_HEAD_HEIGHT}px; }
.table-row { border-bottom: 1px solid var(--rule); }
.table-row p { padding: ${metrics.TABLE_ROW_PADDING}px 0; }
.table-head p:first-child, .table-row p:first-child { flex: 1; }
.table-head p + p, .table-row p + p, .total-rows p + p { flex: none; text-align: right; }
section + .totals { margin-top: ${COLUMN_GAP}px; }
.total-rows { width: max-content; min-width: 300px; margin-left: auto; white-space: nowrap; }
.total-row, .total-highlight {
  display: flex; align-items: center; justify-content: space-between; gap: 24px;
  height: ${metrics.TOTAL_ROW_HEIGHT}px; padding: 0 var(--table-inset);
}
.total-row.strong { margin-top: 4px; padding-top: 4px; border-top: 1px solid var(--rule); }
.total-highlight {
  height: ${metrics.TOTAL_HIGHLIGHT_HEIGHT}px; margin: 6px 0; font-size: 17px; font-weight: 700;
}

.payment { padding: ${PANEL_PADDING}px; }
.with-qr-code {
  min-height: calc(${QR_CODE_SIZE - PANEL_PADDING}px - var(--heading-height));
  padding-right: ${QR_CODE_SIZE + PANEL_PADDING}px;
}
.qr-code { position: absolute; right: ${PANEL_PADDING / 2}px; bottom: ${PANEL_PADDING / 2}px; }
.qr-code svg { display: block; width: ${QR_CODE_SIZE}px; height: ${QR_CODE_SIZE}px; }

.signature-line {
  width: ${metrics.SIGNATURE_SIZE.width}px; height: ${metrics.SIGNATURE_SIZE.height}px;
  margin-bottom: ${metrics.CAPTION_GAP}px; border-bottom: 1px solid var(--text);
}
.signature-line img { width: 100%; height: 100%; object-fit: contain; object-position: left bottom; }`;

export const buildStyleSheet = (theme, page, brandColor) =>
  buildVariables(theme, page, buildBrandPalette(brandColor)) +
  PAGE_STYLES +
  CONTENT_STYLES +
  theme.styles;
