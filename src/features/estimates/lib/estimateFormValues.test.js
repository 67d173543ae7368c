import { buildNewEstimateValues } from "./estimateFormValues.js";

const JOB = { title: "Fence repair", priceCents: null, hourlyRateCents: null };

test.each([
  [
    { hourlyRateCents: 6_000 },
    [{ description: "Fence repair", unit: "hour", unitPriceCents: 6_000 }],
  ],
  [
    { priceCents: 20_000 },
    [{ description: "Fence repair", unit: undefined, unitPriceCents: 20_000 }],
  ],
  [{}, []],
])("the estimate of a job with %j starts with its rate or price", (priceFields, expectedLines) => {
  const job = { ...JOB, ...priceFields };
  expect(buildNewEstimateValues({ job }).lines).toMatchObject(expectedLines);
  expect(buildNewEstimateValues({ job, isChangeOrder: true }).lines).toEqual([]);
});
