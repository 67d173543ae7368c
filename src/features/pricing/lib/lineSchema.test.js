import fc from "fast-check";
import { formatPlainUnitPrice } from "../../../helpers/money.js";
import { parseInput } from "../../../helpers/validation.js";
import { getDecimalSeparator } from "../../profile/lib/documentConventions.js";
import { computeLineCents, computeTotals } from "./computeTotals.js";
import { formatQuantity } from "./describeLine.js";
import { createLineSchema, formatPlainQuantity } from "./lineSchema.js";

const parseLine = (countryCode, qty, unitPriceCents) =>
  parseInput(createLineSchema({}, getDecimalSeparator({ countryCode })), {
    description: "Work",
    qty,
    unitPriceCents,
  });

test.each([
  ["US", "2,400", "0.125", 30_000],
  ["US", "3:20", "60.00", 20_000],
  ["US", ":45", "60", 4500],
  ["US", "1 1/2", "60.00", 9000],
  ["US", "1-1/2", "60.00", 9000],
  ["US", "1½", "60.00", 9000],
  ["US", "3/4", "$1,859", 139_425],
  ["US", "3", "0.125", 38],
  ["DE", "40", "1,859", 7436],
  ["DE", "2,5", "1.859,50", 464_875],
])("in %s, %j at %j is %i cents", (countryCode, qty, unitPrice, expectedCents) => {
  expect(computeLineCents(parseLine(countryCode, qty, unitPrice))).toBe(expectedCents);
});

test.each([
  ["US", "3:75", "60", "qty", "like 3:20"],
  ["US", "0:00", "60", "qty", "above zero"],
  ["US", "3 1/3", "60", "qty", "Type this as 3.333"],
  ["US", "1/0", "60", "qty", "numbers only"],
  ["US", "", "60", "qty", "Enter a quantity"],
  ["US", "1", "0.12345", "unitPriceCents", "at most 4 decimal places"],
  ["US", "2", "9,999,999", "unitPriceCents", "too large"],
  ["DE", "2.400", "1", "qty", "Is that 2400 or 2,4?"],
  ["CA", "40", "1,859", "unitPriceCents", "Is that 1859 or 1.859?"],
])("in %s, %j at %j is rejected at %s", (countryCode, qty, unitPrice, field, expectedCause) => {
  expect(() => parseLine(countryCode, qty, unitPrice)).toThrow(
    expect.objectContaining({ field, userMessage: expect.stringContaining(expectedCause) }),
  );
});

test("a line that is opened and saved unchanged keeps its values in every region", () => {
  const quantityArbitrary = fc.oneof(
    fc.integer({ min: 1, max: 9_999_999 }).map((thousandths) => ({ qty: thousandths / 1000 })),
    fc.integer({ min: 1, max: 9_999 }).map((thousandths) => ({ qty: thousandths / 1000 })),
    fc.record({ durationMinutes: fc.integer({ min: 1, max: 60_000 }) }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom("US", "DE", "CA"),
      quantityArbitrary,
      fc.nat(999_999),
      (countryCode, quantity, hundredths) => {
        const decimalSeparator = getDecimalSeparator({ countryCode });
        const unitPriceCents = hundredths / 100;
        const line = parseLine(
          countryCode,
          formatPlainQuantity(quantity, decimalSeparator),
          formatPlainUnitPrice(unitPriceCents, decimalSeparator),
        );
        expect(line).toMatchObject({ ...quantity, unitPriceCents });
        expect(parseInput(createLineSchema(), line)).toEqual(line);
      },
    ),
  );
});

test.each([
  [{ qty: 2400, unit: "sq ft" }, "2,400 sq ft"],
  [{ qty: 1.5, unit: "hour" }, "1.5 hours"],
  [{ durationMinutes: 200 }, "3 h 20 min"],
  [{ durationMinutes: 120 }, "2 h"],
])("formatQuantity formats %j as %j", (line, expectedText) => {
  expect(formatQuantity(line)).toBe(expectedText);
});

test.each([
  [{ taxPct: 10 }, { taxCents: 545, totalCents: 6000 }],
  [
    { taxPct: 20, discountValue: 10, tipCents: 500 },
    { taxCents: 900, totalCents: 5900 },
  ],
])("included tax is not added to the total with %j", (pricing, expectedTotals) => {
  const lines = [{ qty: 1, unitPriceCents: 6000, taxable: true }];
  expect(computeTotals({ lines, ...pricing, isTaxIncluded: true })).toMatchObject(expectedTotals);
});
