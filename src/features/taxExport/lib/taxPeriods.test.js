import { TAX_REGIONS } from "../../profile/lib/taxRegions.js";
import { computeSetAsideCents, findOpenPeriod, listTaxPeriods } from "./taxPeriods.js";

test.each([
  [2018, "2018-04-17 2018-06-15 2018-09-17 2019-01-15"],
  [2022, "2022-04-18 2022-06-15 2022-09-15 2023-01-17"],
  [2023, "2023-04-18 2023-06-15 2023-09-15 2024-01-16"],
  [2024, "2024-04-15 2024-06-17 2024-09-16 2025-01-15"],
  [2026, "2026-04-15 2026-06-15 2026-09-15 2027-01-15"],
  [2027, "2027-04-15 2027-06-15 2027-09-15 2028-01-18"],
])("the US periods of %i are due on %s", (year, expectedDates) => {
  const periods = listTaxPeriods(year, TAX_REGIONS.US);
  expect(periods.map(({ dueDate }) => dueDate).join(" ")).toBe(expectedDates);
  expect(periods.map(({ endDate }) => endDate.slice(5)).join(" ")).toBe("03-31 05-31 08-31 12-31");
});

test.each([
  ["US", "2027-01-15", "Sep – Dec"],
  ["US", "2027-01-16", undefined],
  ["US", "2026-04-16", "Apr – May"],
  ["DE", "2026-04-01", "Apr – Jun"],
])("in %s on %s, the open period of 2026 is %s", (countryCode, today, expectedLabel) => {
  expect(findOpenPeriod(listTaxPeriods(2026, TAX_REGIONS[countryCode]), today)?.label).toBe(
    expectedLabel,
  );
});

test.each([
  [1_422_000, 25, 355_500],
  [1_002, 25, 251],
  [-5_000, 25, 0],
  [5_000, null, null],
])("a profit of %i cents at %p percent sets aside %p", (profitCents, pct, expectedCents) => {
  expect(computeSetAsideCents(profitCents, pct)).toBe(expectedCents);
});
