import fc from "fast-check";
import { CURRENCIES } from "./currencies.js";
import { MAX_AMOUNT_CENTS } from "./limits.js";
import { formatMoney, formatPlainAmount, parseAmountToCents } from "./money.js";

describe("parseAmountToCents", () => {
  test.each([
    ["1,234.50", 123450],
    ["$1234.5", 123450],
    [" 1234.50 ", 123450],
    ["1.234,50", 123450],
    ["1234,5", 123450],
    ["1 234,50 €", 123450],
    ["CHF 1’234.50", 123450],
    ["1234.50 usd", 123450],
    ["１２３４．５", 123450],
    ["1,234", 123400],
    ["1.234.567", 123456700],
    ["12,34,567.00", 123456700],
    [".5", 50],
    ["5.", 500],
    ["0", 0],
    ["9,999,999.99", MAX_AMOUNT_CENTS],
  ])("parses %j as %i cents", (text, expectedCents) => {
    expect(parseAmountToCents(text)).toBe(expectedCents);
  });

  test.each([
    ["12.345", "2 decimal places"],
    ["12.500", "2 decimal places"],
    ["0,125", "2 decimal places"],
    ["1,234.567", "2 decimal places"],
    ["-5", "negative"],
    ["-$5", "negative"],
    ["(5.00)", "negative"],
    ["abc", "numbers only"],
    ["5k", "numbers only"],
    ["1e3", "numbers only"],
    ["1.2.3", "numbers only"],
    ["12 50", "numbers only"],
    [".", "numbers only"],
    ["", "Enter an amount"],
    ["$", "Enter an amount"],
    ["10000000", "9,999,999.99"],
    ["1".repeat(100_000), "too long"],
  ])("rejects input %# with its cause", (text, expectedCause) => {
    expect(() => parseAmountToCents(text)).toThrow(
      expect.objectContaining({ userMessage: expect.stringContaining(expectedCause) }),
    );
  });

  test("parses every amount that the app or a locale formats", () => {
    const formats = ["de-DE", "fr-FR", "de-CH", "en-IN"].map(
      (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
    );
    const currencyArbitrary = fc.constantFrom(...Object.keys(CURRENCIES));
    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_CENTS), currencyArbitrary, (cents, currency) => {
        const texts = [
          formatMoney(cents, currency),
          formatPlainAmount(cents),
          ...formats.map((format) => format.format(cents / 100)),
        ];
        for (const text of texts) expect(parseAmountToCents(text)).toBe(cents);
      }),
    );
  });
});

test("formatMoney puts the sign before the symbol", () => {
  expect(formatMoney(-123450, "USD")).toBe("−$1,234.50");
});
