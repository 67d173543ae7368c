import { computeTotals } from "./computeTotals.js";

const buildLine = (qty, unitPriceCents, taxable = true) => ({ qty, unitPriceCents, taxable });

test.each([
  [
    { lines: [buildLine(2.25, 6422)], discountValue: 100 },
    { subtotalCents: 14450, totalCents: 0 },
  ],
  [{ lines: [buildLine(2.3, 1375)] }, { totalCents: 3163 }],
  [{ lines: [buildLine(1, 14000)], taxPct: 9.975 }, { taxCents: 1397 }],
  [{ lines: [buildLine(1, 3000)], taxPct: 7.25 }, { taxCents: 218 }],
  [
    { lines: [buildLine(3, 4500)], discountType: "amount", discountValue: 6000, taxPct: 21 },
    { taxCents: 1575, totalCents: 9075 },
  ],
  [
    {
      lines: [buildLine(1, 10000), buildLine(1, 5000, false)],
      discountType: "amount",
      discountValue: 1000,
      taxPct: 8.25,
    },
    { taxCents: 770, totalCents: 14770 },
  ],
  [{ lines: [buildLine(2, 5000)], discountValue: 10, taxPct: 8 }, { totalCents: 9720 }],
])("computeTotals(%j)", (input, expectedTotals) => {
  expect(computeTotals(input)).toMatchObject(expectedTotals);
});
