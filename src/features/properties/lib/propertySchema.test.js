import { buildNewPropertyValues } from "./propertySchema.js";

const USUAL_VALUES = {
  defaultTitle: "Fleet wash",
  defaultPriceCents: 9_000,
  defaultHourlyRateCents: null,
  defaultTemplateId: "detailing",
  defaultStartMinute: 480,
  defaultEndMinute: 540,
};

test.each(["vehicle", "site"])("a new %s takes only the usual job of the newest one", (kind) => {
  const properties = [
    { kind, name: "2", accessNotes: "Key in the box", createdAt: 2, ...USUAL_VALUES },
    { kind, name: "9", createdAt: 1, defaultPriceCents: 7_000 },
  ];
  expect(buildNewPropertyValues(properties)).toEqual({ kind, ...USUAL_VALUES });
});
