import fc from "fast-check";
import { sumBy } from "../../../../helpers/numbers.js";
import { MIN_PHOTO_SCALE, paginateSections } from "./paginateSections.js";

const CONTENT_HEIGHT = 900;
const TOLERANCE = 1e-6;
const HEADINGS = {
  heading: { html: "heading", height: 30 },
  continuedHeading: { html: "continued", height: 30 },
};

const blockArbitrary = fc.record({
  height: fc.integer({ min: 1, max: 300 }),
  photoHeight: fc.constantFrom(0, 266, 472),
  gap: fc.constantFrom(0, 12),
});
const sectionArbitrary = fc
  .record({ blocks: fc.array(blockArbitrary, { minLength: 1 }), isKeptWithPrevious: fc.boolean() })
  .map((section) => ({ ...section, ...HEADINGS }));

const measurePageHeight = ({ sections, photoScale, sectionGap }) =>
  (sections.length - 1) * sectionGap +
  sumBy(
    sections,
    ({ blocks }) =>
      sumBy(blocks, ({ height, photoHeight = 0 }) => height + photoHeight * photoScale) +
      sumBy(blocks.slice(2), ({ gap }) => gap),
  );

test("keeps every block in order, within its page and under a heading", () => {
  fc.assert(
    fc.property(fc.array(sectionArbitrary, { minLength: 1 }), (sections) => {
      const pages = paginateSections(sections, CONTENT_HEIGHT);
      const placedSections = pages.flatMap((page) => page.sections);

      expect(placedSections.flatMap(({ blocks }) => blocks.slice(1))).toEqual(
        sections.flatMap(({ blocks }) => blocks),
      );
      for (const { blocks } of placedSections) {
        expect(Object.values(HEADINGS)).toContain(blocks[0]);
        expect(blocks.length).toBeGreaterThan(1);
      }
      for (const page of pages) {
        expect(measurePageHeight(page)).toBeLessThan(CONTENT_HEIGHT + TOLERANCE);
        expect(page.photoScale).toBeGreaterThan(MIN_PHOTO_SCALE - TOLERANCE);
      }
    }),
  );
});

test("moves the last line to the page of the totals", () => {
  const lines = { type: "table", blocks: [{ height: 800 }, { height: 40 }] };
  const totals = { type: "totals", blocks: [{ height: 150 }], isKeptWithPrevious: true };
  expect(paginateSections([lines, totals], CONTENT_HEIGHT)[1].sections).toEqual([
    { type: "table", blocks: [{ height: 40 }] },
    { type: "totals", blocks: [{ height: 150 }] },
  ]);
});

test.each([
  [3, [1, 3]],
  [10, [3, 8]],
])("places a kept-together section of %i rows as %j blocks per page", (rowCount, expected) => {
  const letterhead = { blocks: [{ height: 600 }] };
  const table = { blocks: Array(rowCount).fill({ height: 100 }), isKeptTogether: true };
  const pages = paginateSections([letterhead, table], CONTENT_HEIGHT);
  expect(pages.map((page) => sumBy(page.sections, ({ blocks }) => blocks.length))).toEqual(
    expected,
  );
});
