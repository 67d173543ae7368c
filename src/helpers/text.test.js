import fc from "fast-check";
import { buildFileName, foldText, getInitials } from "./text.js";

test("buildFileName gives a valid name of at most 255 bytes for any text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 300, size: "max" }), (stem) => {
      const fileName = buildFileName(stem, "pdf");
      expect(fileName).toMatch(/^[^\\/:*?"<>|%#.\p{C}]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { examples: [['<b>A&B</b> "Co" / 100%'], ["../.."], ["𠀀".repeat(100)]] },
  );
});

test("foldText removes case and accents", () => {
  expect(foldText("José ØSTERGÅRD Straße Đặng")).toBe("jose ostergard strasse dang");
});

test("getInitials skips punctuation", () => {
  expect(getInitials('"Maple" & Court Rentals')).toBe("MC");
});
