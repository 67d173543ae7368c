/** A full-bleed brand band with a poster-size title, heavy capitals and solid label bars. */
export default {
  label: "Bold",
  fontWeights: [400, 800],
  pageMargin: 48,
  sideHeadingWidth: 0,
  headingHeight: 34,
  tableInset: 12,
  letterhead: {
    nameText: { fontSize: 20, lineHeight: 26, isBold: true },
    reservedWidth: 144,
    minTextHeight: 60,
    logoHeight: 0,
    fixedHeight: 152,
  },
  facts: { inset: 0 },
  styles: `
.page:first-child { padding-top: 0; }
.page + .page::before {
  content: ""; position: absolute; left: 0; right: 0; top: 0; height: 24px; background: var(--brand);
}
.letterhead { margin: 0 calc(-1 * var(--page-margin)); padding-bottom: 6px; }
header { padding: 40px var(--page-margin) 22px; background: var(--brand); color: var(--on-brand); }
.logo { max-height: 60px; padding: 6px; background: #fff; }
.contact, .subtitle { color: inherit; }
.title { display: flex; align-items: center; gap: 16px; margin-top: 24px; white-space: nowrap; }
h1 { font-size: 54px; line-height: 56px; letter-spacing: -0.03em; text-transform: uppercase; }
.subtitle { order: 1; align-self: flex-end; margin: 0 0 5px auto; font-size: 17px; font-weight: 800; }
.stamp { padding: 6px 12px; border: 0; background: #fff; font-size: 16px; }
.facts { padding: 16px var(--page-margin); background: var(--text); color: #fff; }
.facts .label, .facts .muted { color: #c9ced6; }
h2 { font-size: 19px; line-height: 24px; letter-spacing: -0.01em; }
.done svg { border: 0; background: var(--brand); stroke: var(--on-brand); stroke-width: 2.2; }
.photo-label {
  order: -1; justify-content: space-between; padding: 0 8px; background: var(--text); color: #fff;
}
.photo-label b { text-transform: uppercase; }
.after .photo-label, .total-highlight { background: var(--brand); color: var(--on-brand); }
figcaption { padding-top: 4px; color: var(--text); }
.table-head { background: var(--text); }
.table-head .label { color: #fff; }
.table-row:nth-of-type(odd) { background: var(--panel); }
.total-rows { min-width: 340px; }
.total-highlight { font-size: 14px; text-transform: uppercase; }
.total-highlight p + p { font-size: 22px; text-transform: none; }
.payment { border-left: 6px solid var(--brand); background: var(--brand-tint); }
.footer-business { color: var(--text); font-weight: 800; text-transform: uppercase; }`,
};
