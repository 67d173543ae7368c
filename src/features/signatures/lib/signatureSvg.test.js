import fc from "fast-check";
import sharp from "sharp";
import { TEST_SIGNATURE } from "../../../../dev/testing/signatureFixtures.js";
import { buildSignatureSvg, buildStrokePath, parseSignatureSvg } from "./signatureSvg.js";

const coordinateArbitrary = fc.double({ min: 0, max: 10_000, noNaN: true });
const strokesArbitrary = fc.array(
  fc.array(fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }), { minLength: 1 }),
  { minLength: 1 },
);

test("every SVG parses back to its path, with every point inside the view box", () => {
  fc.assert(
    fc.property(strokesArbitrary, (strokes) => {
      const { viewBox, pathData } = parseSignatureSvg(buildSignatureSvg(strokes));
      const [left, top, width, height] = viewBox.split(" ").map(Number);
      const isInside = ({ x, y }) => x > left && x < left + width && y > top && y < top + height;
      expect(pathData).toBe(strokes.map(buildStrokePath).join(""));
      expect(strokes.flat().every(isInside)).toBe(true);
    }),
  );
});

test("another renderer draws the SVG as dark strokes on a transparent background", async () => {
  const { channels } = await sharp(Buffer.from(buildSignatureSvg(TEST_SIGNATURE.strokes))).stats();
  const [red, , , alpha] = channels;
  expect([alpha.min, alpha.max]).toEqual([0, 255]);
  expect(red.mean).toBeLessThan(40);
});

test.each(["", "<svg/>", '<svg viewBox="0 0 1 1"><path d="Mx"/></svg>'])(
  "parseSignatureSvg(%j) is null",
  (text) => {
    expect(parseSignatureSvg(text)).toBeNull();
  },
);
