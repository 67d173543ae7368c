/** A centered serif letterhead over a double rule, with ruled columns and italic captions. */
export default {
  label: "Classic",
  fontWeights: [],
  pageMargin: 64,
  sideHeadingWidth: 0,
  headingHeight: 30,
  tableInset: 10,
  letterhead: {
    nameText: { fontSize: 25, lineHeight: 32, isBold: true },
    reservedWidth: 0,
    minTextHeight: 0,
    logoHeight: 64,
    fixedHeight: 110,
  },
  facts: { inset: 0 },
  styles: `
body { font-family: Charter, "Noto Serif", Georgia, serif; }
.business {
  flex-direction: column; gap: 8px; padding-bottom: 14px; text-align: center;
  border-bottom: 4px double var(--brand-text);
}
.business-text { width: 100%; }
.business-name { color: var(--brand-text); }
.contact { font-size: 12px; }
.title { display: flex; align-items: center; gap: 16px; margin: 18px 0 14px; }
h1 { font-size: 28px; line-height: 36px; font-weight: 400; font-style: italic; }
.subtitle { order: 1; margin-left: auto; color: var(--text); font-size: 15px; }
.facts { padding-bottom: 6px; }
.fact + .fact::before {
  content: ""; position: absolute; left: -12px; top: 3px; bottom: 2px;
  border-left: 1px solid var(--rule);
}
.label { font-size: 10px; font-weight: 400; letter-spacing: 0.07em; }
h2 {
  display: flex; align-items: center; gap: 10px; padding-bottom: 10px; color: var(--brand-text);
  font-size: 15px; letter-spacing: 0; text-transform: none;
}
h2::after { content: ""; flex: 1; margin-top: 3px; border-top: 1px solid var(--rule); }
.continued, figcaption { font-style: italic; }
.done svg { border-color: var(--brand-text); stroke: var(--brand-text); }
.photo-label { align-items: baseline; gap: 8px; padding-top: 6px; color: var(--muted); }
.photo-label b { color: var(--text); font-size: 12px; }
.table-head { border-top: 1px solid var(--brand-text); background: var(--brand-tint); }
.table-head .label { color: var(--text); font-weight: 700; }
.table h2::after, .payment h2::after { display: none; }
.total-highlight {
  border-top: 1px solid var(--brand-text); border-bottom: 4px double var(--brand-text);
  color: var(--brand-text);
}
.payment { border: 1px solid var(--rule); }
.footer-business { font-style: italic; }`,
};
