import fc from "fast-check";
import { BODY_TEXT } from "./metrics.js";
import { estimateTextWidth, wrapText } from "./textMeasurement.js";

const removeWhitespace = (text) => text.replace(/\s/g, "");

test("wrapping loses no character, and every line fits the width", () => {
  const textArbitrary = fc.string({ unit: "grapheme", maxLength: 300, size: "max" });
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 60, max: 720 }), (text, width) => {
      const lines = wrapText(text, width);
      expect(removeWhitespace(lines.join(""))).toBe(removeWhitespace(text));
      for (const line of lines) expect(estimateTextWidth(line, BODY_TEXT)).toBeLessThan(width + 1);
    }),
  );
});

test("breaks between words and keeps typed line breaks", () => {
  expect(wrapText("Rinse the garage door\r\n\nDone", 90)).toEqual([
    "Rinse the",
    "garage door",
    "",
    "Done",
  ]);
});
