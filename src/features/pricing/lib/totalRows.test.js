import { computeFormTotals } from "./pricingSchema.js";
import { listTotalRows } from "./totalRows.js";

const lines = [{ qty: 2, unitPriceCents: 5000, taxable: true }];
const listFormRows = (values) =>
  listTotalRows(computeFormTotals({ lines, ...values }), "VAT").map(Object.values);

test("lists each printed amount of typed values", () => {
  expect(
    listFormRows({ discountType: "pct", discountValue: "10", taxPct: "8", tipCents: "5" }),
  ).toEqual([
    ["Subtotal", 10_000],
    ["Discount (10%)", -1000],
    ["VAT (8%)", 720],
    ["Tip", 500],
    ["Total", 10_220],
  ]);
});

test("counts an empty or invalid field as zero", () => {
  expect(
    listFormRows({ discountType: "amount", discountValue: "2.5", taxPct: "x", tipCents: "" }),
  ).toEqual([
    ["Subtotal", 10_000],
    ["Discount", -250],
    ["Total", 9750],
  ]);
});
