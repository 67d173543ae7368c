import { buildNewPropertyValues } from "./propertySchema.js";

const DETAILS = {
  defaultTitle: "Fleet wash",
  defaultPriceCents: 9_000,
  defaultHourlyRateCents: null,
  defaultTemplateId: "detailing",
};
const VEHICLES = [
  { kind: "vehicle", name: "Van 2", createdAt: 2, defaultStartMinute: 480, ...DETAILS },
  { kind: "vehicle", name: "Van 9", createdAt: 1, defaultPriceCents: 7_000 },
];

test("a new vehicle takes the newest vehicle's usual details, without its times", () => {
  expect(buildNewPropertyValues(VEHICLES)).toEqual({ kind: "vehicle", ...DETAILS });
});

test("a new site takes no usual details", () => {
  expect(buildNewPropertyValues([{ kind: "site", ...DETAILS }])).toEqual({ kind: "site" });
});
