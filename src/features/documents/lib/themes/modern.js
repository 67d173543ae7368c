const FACTS_INSET = 18;

/** A brand stripe, rounded panels, and labels above the photos. */
export default {
  label: "Modern",
  fontWeights: [400, 700],
  pageMargin: 48,
  sideHeadingWidth: 0,
  headingHeight: 26,
  tableInset: 0,
  letterhead: {
    nameText: { fontSize: 19, lineHeight: 24, isBold: true },
    reservedWidth: 390,
    minTextHeight: 56,
    logoHeight: 0,
    fixedHeight: 70,
  },
  facts: { inset: FACTS_INSET },
  styles: `
.page::before {
  content: ""; position: absolute; left: 0; right: 0; top: 0; height: 10px; background: var(--brand);
}
header { display: flex; align-items: center; gap: 20px; padding: 2px 0 22px; }
.business { flex: 1; }
.monogram {
  display: block; flex: none; width: 52px; border-radius: 12px; text-align: center;
  background: var(--brand); color: var(--on-brand); font-size: 19px; line-height: 52px; font-weight: 700;
}
.contact, .subtitle { font-size: 12.5px; }
.title { display: grid; grid-template-columns: 1fr auto; align-items: center; justify-items: end; }
h1 { grid-area: 1 / 2; color: var(--brand-text); font-size: 24px; line-height: 30px; }
.subtitle { grid-area: 2 / 1 / 3 / 3; }
.stamp { grid-area: 1 / 1; margin-right: 10px; border-radius: 12px; font-size: 11px; }
.facts { padding: 14px ${FACTS_INSET}px; border-radius: 12px; background: var(--panel); }
h2 { color: var(--muted); font-size: 12px; }
.checklist-item svg { border-radius: 50%; }
.done svg { border: 0; background: var(--success); stroke: #fff; }
.photo-frame { border-radius: 12px; }
.photo-label { order: -1; color: var(--muted); }
.photo-label b { color: var(--brand-text); font-size: 12px; }
figcaption { padding-top: 4px; }
.table-head { border-bottom: 2px solid var(--text); }
.total-highlight {
  margin: 6px -12px; padding: 0 12px; border-radius: 10px;
  background: var(--brand); color: var(--on-brand);
}
.payment { border: 1px solid var(--rule); border-radius: 12px; }`,
};
