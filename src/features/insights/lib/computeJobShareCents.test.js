import fc from "fast-check";
import { MAX_AMOUNT_CENTS } from "../../../helpers/limits.js";
import { sumBy } from "../../../helpers/numbers.js";
import computeJobShareCents from "./computeJobShareCents.js";

const listShares = (revenueCents, lineAmounts) => {
  const lineCentsByJobId = Object.fromEntries(
    lineAmounts.map((cents, index) => [`job${index}`, cents]),
  );
  return Object.keys(lineCentsByJobId).map((jobId) =>
    computeJobShareCents({ revenueCents, lineCentsByJobId }, jobId),
  );
};

test.each([
  [9_000, [10_000, 20_000], [3_000, 6_000]],
  [10_000, [0, 0, 0], [3_333, 3_334, 3_333]],
  [500, [0, 100], [0, 500]],
])("%i cents over lines of %j gives %j", (revenueCents, lineAmounts, expectedShares) => {
  expect(listShares(revenueCents, lineAmounts)).toEqual(expectedShares);
});

test("shares sum to the revenue, and each is within a cent of its exact value", () => {
  const centsArbitrary = fc.nat(MAX_AMOUNT_CENTS);
  const linesArbitrary = fc.array(fc.oneof(fc.constant(0), centsArbitrary), { minLength: 1 });
  fc.assert(
    fc.property(centsArbitrary, linesArbitrary, (revenueCents, lineAmounts) => {
      const shares = listShares(revenueCents, lineAmounts);
      const totalCents = sumBy(lineAmounts, Number);
      expect(sumBy(shares, Number)).toBe(revenueCents);
      for (const [index, shareCents] of shares.entries()) {
        const fraction = totalCents > 0 ? lineAmounts[index] / totalCents : 1 / shares.length;
        expect(Math.abs(shareCents - revenueCents * fraction)).toBeLessThanOrEqual(1);
      }
    }),
  );
});
