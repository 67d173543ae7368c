import fc from "fast-check";
import { formatAxisTick, listAxisTicks } from "./revenueAxis.js";

test.each([
  [[210_000, 520_000], "$6k $3k $0"],
  [[0], "$10 $0"],
  [[290_000], "$3k $1.5k $0"],
  [[-5_000, 20_000], "$300 $150 $0 −$150"],
  [[-5_000], "$0 −$30 −$60"],
  [[999_999_999], "$10M $5M $0"],
])("the axis of %j reads %s", (amounts, expectedLabels) => {
  const labels = listAxisTicks(amounts).map((cents) => formatAxisTick(cents, "$"));
  expect(labels.join(" ")).toBe(expectedLabels);
});

test("two to four short labels span every amount and include zero", () => {
  fc.assert(
    fc.property(fc.array(fc.integer(), { maxLength: 12 }), (amounts) => {
      const ticks = listAxisTicks(amounts);
      expect([2, 3, 4]).toContain(ticks.length);
      expect(ticks).toContain(0);
      expect(amounts.filter((cents) => cents > ticks[0] || cents < ticks.at(-1))).toEqual([]);
      for (const cents of ticks) expect(formatAxisTick(cents, "")).toMatch(/^−?[\d.]{1,3}[kM]?$/);
    }),
  );
});
