import fc from "fast-check";
import Papa from "papaparse";
import { encodeCsv, escapeText } from "./encodeCsv.js";

const textArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@＝;," \t\r\n\0\u2028\ufeffaé1') });
const COLUMNS = { Date: () => "2026-01-01", Text: escapeText };

test.each([",", ";", "\t"])(
  "read with the delimiter %j, no text cell is a formula",
  (delimiter) => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const csv = new TextDecoder().decode(encodeCsv(COLUMNS, [text]));
        const { data } = Papa.parse(csv, { delimiter, newline: "\r\n", skipEmptyLines: true });
        expect(data).toHaveLength(2);
        expect(data[1].filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  },
);

test.each(["O'Neil & Sons, Inc.", "A-1 Rentals", "a@example.com", "東京 𠮷"])(
  "%s is unchanged",
  (text) => expect(escapeText(text)).toBe(text),
);

test("only a number with leading zeros is marked as text", () => {
  expect(["0007", "7", "0", "INV-0007"].map(escapeText)).toEqual(["\t0007", "7", "0", "INV-0007"]);
});
