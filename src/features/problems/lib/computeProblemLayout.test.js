import fc from "fast-check";
import computeProblemLayout from "./computeProblemLayout.js";

const JOB = { title: "Turnover", propertyName: "Unit 2", address: "418 Maple Ct\nFairview" };
const lengthArbitrary = fc.integer({ min: 1, max: 2048 });
const photosArbitrary = fc.array(fc.record({ width: lengthArbitrary, height: lengthArbitrary }), {
  maxLength: 30,
});

test("names the kind, the place and the time", () => {
  const problem = { kind: "left_behind", note: "Charger", createdAt: 0, photos: [] };
  expect(computeProblemLayout(problem, JOB).texts.flatMap(({ lines }) => lines)).toEqual([
    "Left behind",
    "Charger",
    "Unit 2 · 418 Maple Ct, Fairview",
    expect.stringMatching(/^Found /),
  ]);
});

test("any photos keep their proportions, between the text and the banner of a bounded picture", () => {
  fc.assert(
    fc.property(photosArbitrary, fc.nat(500), (photos, wordCount) => {
      const problem = { kind: "damage", note: "crack ".repeat(wordCount), createdAt: 0, photos };
      const layout = computeProblemLayout(problem, JOB);
      expect(layout.images).toHaveLength(photos.length);
      expect(layout.height).toBeLessThan(4096);
      layout.images.forEach(({ frame: { x, y, width, height } }, index) => {
        expect(width / height).toBeCloseTo(photos[index].width / photos[index].height);
        expect(x).toBeGreaterThan(-1);
        expect(x + width).toBeLessThan(layout.width + 1);
        expect(y).toBeGreaterThan(layout.texts.at(-1).centerY);
        expect(y + height).toBeLessThan(layout.banner.y + 1);
      });
    }),
  );
});
