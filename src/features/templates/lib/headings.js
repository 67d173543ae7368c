// Items without a heading would otherwise appear to belong to the heading above them.
const FALLBACK_HEADING = "Other";

/** `[{ heading, items }]` in order of first appearance. Only the first can have a null heading. */
export const groupByHeading = (items) => {
  const defaultHeading = items[0]?.heading ? FALLBACK_HEADING : null;
  const groups = new Map();
  for (const item of items) {
    const heading = item.heading ?? defaultHeading;
    const key = heading?.toLowerCase();
    if (!groups.has(key)) groups.set(key, { heading, items: [] });
    groups.get(key).items.push(item);
  }
  return [...groups.values()];
};

export const listHeadings = (items) =>
  groupByHeading(items).flatMap(({ heading }) => heading ?? []);

/** The template editor's rows, in which a heading is `{ key, text, isHeading }`. */
export const toEditorRows = (items) =>
  groupByHeading(items).flatMap(({ heading, items: groupItems }) =>
    heading
      ? [{ key: `heading:${heading}`, text: heading, isHeading: true }, ...groupItems]
      : groupItems,
  );

/** The inverse of toEditorRows: each item takes the nearest heading above it. */
export const fromEditorRows = (rows) => {
  let heading = null;
  return rows.flatMap((row) => {
    if (!row.isHeading) return { ...row, heading };
    heading = row.text;
    return [];
  });
};
