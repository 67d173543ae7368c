import fc from "fast-check";
import { estimateTextWidth, wrapText } from "./textLayout.js";

test("wraps at spaces, and inside text that has none", () => {
  expect(wrapText("Crack was already there", 10, 70)).toEqual(["Crack was", "already there"]);
  expect(wrapText("裂缝原来就有", 10, 40)).toEqual(["裂缝原来", "就有"]);
});

test("every line fits, and no character is lost", () => {
  const textArbitrary = fc.oneof(fc.lorem({ maxCount: 20 }), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 14, max: 300 }), (text, maxWidth) => {
      const lines = wrapText(text, 10, maxWidth);
      for (const line of lines) expect(estimateTextWidth(line, 10)).toBeLessThanOrEqual(maxWidth);
      expect(lines.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
  );
});
