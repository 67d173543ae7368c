import fc from "fast-check";
import { estimateTextWidth, wrapText } from "./textMeasurement.js";

const BODY_TEXT = { fontSize: 13 };
const LABEL_TEXT = { fontSize: 10 };

const removeWhitespace = (text) => text.replace(/\s/g, "");

test("wrapping loses no character, and every line fits the width", () => {
  const textArbitrary = fc.string({ unit: "grapheme", maxLength: 300, size: "max" });
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 60, max: 720 }), (text, width) => {
      const lines = wrapText(text, width, BODY_TEXT);
      expect(removeWhitespace(lines.join(""))).toBe(removeWhitespace(text));
      for (const line of lines) expect(estimateTextWidth(line, BODY_TEXT)).toBeLessThan(width + 1);
    }),
  );
});

test("breaks between words and keeps typed line breaks", () => {
  expect(wrapText("Rinse the garage door\r\n\nDone", 90, BODY_TEXT)).toEqual([
    "Rinse the",
    "garage door",
    "",
    "Done",
  ]);
});

test("wraps at spaces, and inside text that has none", () => {
  expect(wrapText("Crack was already there", 70, LABEL_TEXT)).toEqual([
    "Crack was",
    "already there",
  ]);
  expect(wrapText("裂缝原来就有", 40, LABEL_TEXT)).toEqual(["裂缝原来", "就有"]);
});

test("every line fits, and no character is lost", () => {
  const textArbitrary = fc.oneof(fc.lorem({ maxCount: 20 }), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 14, max: 300 }), (text, maxWidth) => {
      const lines = wrapText(text, maxWidth, LABEL_TEXT);
      for (const line of lines)
        expect(estimateTextWidth(line, LABEL_TEXT)).toBeLessThanOrEqual(maxWidth);
      expect(lines.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
  );
});
