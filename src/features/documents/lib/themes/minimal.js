const SIDE_HEADING_WIDTH = 132;
const FACT_ROW_GAP = 8;
const SECTION_PADDING = 16;

/** One weight and hairlines, with monospaced headings in a side column. Uses the least ink. */
export default {
  label: "Minimal",
  fontWeights: [400],
  pageMargin: 56,
  sideHeadingWidth: SIDE_HEADING_WIDTH,
  headingHeight: SECTION_PADDING,
  tableInset: 0,
  letterhead: {
    nameText: { fontSize: 15, lineHeight: 22 },
    reservedWidth: 0,
    minTextHeight: 48,
    logoHeight: 0,
    fixedHeight: 94,
  },
  facts: { rowGap: FACT_ROW_GAP },
  styles: `
section { padding-left: ${SIDE_HEADING_WIDTH}px; }
h1, h2, b, .label, .strong, .stamp, .business-name, .fact-value, .total-highlight, .notice {
  font-weight: 400;
}
h2, .label, .stamp, .photo-label, footer {
  font-family: Menlo, "Noto Sans Mono", monospace; font-size: 10px;
}
.business { align-items: flex-start; min-height: 48px; }
.logo { position: absolute; left: 0; top: 2px; max-width: 108px; max-height: 48px; }
.monogram {
  display: block; position: absolute; left: 0; top: 10px; width: 28px; height: 3px;
  overflow: hidden; background: var(--brand); font-size: 0;
}
.contact { font-size: 12px; }
.title { display: flex; align-items: baseline; gap: 14px; height: 40px; margin: 34px 0 20px; }
h1 { font-size: 34px; line-height: 40px; letter-spacing: -0.03em; }
.subtitle { color: var(--brand-text); }
.stamp { margin-left: auto; border-width: 1px; font-size: 12px; }
.facts { display: block; }
.fact { padding-bottom: ${FACT_ROW_GAP}px; }
.fact .label { position: absolute; left: -${SIDE_HEADING_WIDTH}px; top: 1px; }
h2 {
  margin-left: -${SIDE_HEADING_WIDTH}px; padding-right: calc(100% + 12px);
  border-top: 1px solid var(--rule); color: var(--muted);
}
h2::before { content: ""; display: block; height: ${SECTION_PADDING - 1}px; }
.table h2::before { height: ${SECTION_PADDING + 6}px; }
.continued { display: block; font-size: inherit; }
.checklist .subheading { color: var(--brand-text); }
.checklist-item svg { border-radius: 50%; transform: scale(0.6); }
.done svg { border: 0; stroke: var(--brand-text); stroke-width: 1.1; transform: scale(1.3); }
.photo-row { margin-left: 0; }
.photo-label { padding-top: 4px; color: var(--muted); font-size: 9px; }
.photo-label b { color: var(--brand-text); text-transform: uppercase; }
figcaption { color: var(--text); }
.table-head, .table-row.strong { border-bottom: 1px solid var(--text); }
.table-row.strong { color: var(--brand-text); }
.total-highlight { border-top: 1px solid var(--text); font-size: inherit; }
.total-highlight p + p { color: var(--brand-text); font-size: 24px; letter-spacing: -0.02em; }
.payment { padding: 0 0 0 ${SIDE_HEADING_WIDTH}px; }
.with-qr-code { min-height: 100px; }
.qr-code { right: -8px; bottom: 0; }`,
};
