import fc from "fast-check";
import { PAIR_ROLES } from "../constants.js";
import computePairLayout from "./computePairLayout.js";

const lengthArbitrary = fc.integer({ min: 1, max: 2048 });
const sizeArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });

test("stacks landscape photos and puts portrait photos side by side", () => {
  const landscape = { width: 2048, height: 1536 };
  const portrait = { width: 1536, height: 2048 };
  expect(computePairLayout({ before: landscape, after: landscape }).images[1].frame.x).toBe(0);
  const [before, after] = computePairLayout({ before: portrait, after: portrait }).images;
  expect(after.frame.y).toBe(before.frame.y);
});

test("any two photos keep their proportions, inside the image, apart and under no label", () => {
  fc.assert(
    fc.property(fc.record({ before: sizeArbitrary, after: sizeArbitrary }), (pair) => {
      const layout = computePairLayout(pair);
      for (const [index, role] of PAIR_ROLES.entries()) {
        const { x, y, width, height } = layout.images[index].frame;
        for (const { centerY, fontSize } of layout.texts) {
          expect(centerY + fontSize / 2 < y || centerY - fontSize / 2 > y + height).toBe(true);
        }
        expect(width / height).toBeCloseTo(pair[role].width / pair[role].height);
        expect(x).toBeGreaterThan(-1);
        expect(x + width).toBeLessThan(layout.width + 1);
        expect(y + height).toBeLessThan(layout.banner.y + 1);
      }
      const [before, after] = layout.images.map(({ frame }) => frame);
      expect(after.x > before.x + before.width || after.y > before.y + before.height).toBe(true);
      expect(layout.height).toBeLessThan(2550);
    }),
  );
});
