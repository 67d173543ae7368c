import Big from "big.js";
import fc from "fast-check";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { createTestTrip } from "../../../../dev/testing/tripFixtures.js";
import { roundCents } from "../../../helpers/money.js";
import { updateProfileRow } from "../../profile/api/profileRows.js";
import { TAX_REGIONS } from "../../profile/lib/taxRegions.js";
import { DISTANCE_UNITS } from "../constants.js";
import { computeTripValueCents, findRateForDate, formatRate } from "../lib/mileageRates.js";
import mileageRateApi from "./mileageRateApi.js";
import tripApi from "./tripApi.js";

const getValueCents = async (services, tripId) =>
  (await tripApi.getTrip(services, tripId)).valueCents;

test.each([
  ["2019-12-31", 100, null, null],
  ["2020-01-01", 100, "0.575", 5_750],
  ["2021-06-01", 100, "0.56", 5_600],
  ["2022-06-30", 100, "0.585", 5_850],
  ["2022-07-01", 100, "0.625", 6_250],
  ["2023-06-01", 100, "0.655", 6_550],
  ["2024-02-29", 100, "0.67", 6_700],
  ["2025-12-31", 12, "0.70", 840],
  ["2026-06-30", 3, "0.725", 218],
  ["2026-12-31", 100, "0.76", 7_600],
  ["2027-01-01", 100, null, null],
])(
  "in the US on %s, %d miles at %s are worth %s cents",
  async (date, miles, rateText, valueCents) => {
    const services = await createTestServices();
    const rate = findRateForDate(await mileageRateApi.listRates(services), date);
    expect(rate && formatRate(rate.ratePerMile, DISTANCE_UNITS.mile)).toBe(rateText);
    expect(await getValueCents(services, await createTestTrip(services, { date, miles }))).toBe(
      valueCents,
    );
  },
);

test("6,000 and 6,500 miles in the halves of 2026 have the value 9,290.00", async () => {
  const services = await createTestServices();
  for (const miles of [2000, 2000, 2000])
    await createTestTrip(services, { date: "2026-06-30", miles });
  for (const miles of [2000, 2000, 2000, 500])
    await createTestTrip(services, { date: "2026-07-01", miles });
  expect(await tripApi.getYearSummary(services, 2026)).toMatchObject({
    miles: 12_500,
    valueCents: 929_000,
  });
});

test.each(["US", "DE"])(
  "in %s, the stored value and the preview are the exact product of what was typed",
  async (countryCode) => {
    const services = await createTestServices({ profile: { countryCode } });
    const property = fc.asyncProperty(
      fc.integer({ min: 1, max: 20_000 }).map((tenths) => tenths / 10),
      fc.nat(100_000).map((units) => units / 10_000),
      async (distance, rate) => {
        await mileageRateApi.setYearRates(services, { year: 2027, ratePerMile: rate.toFixed(4) });
        const tripId = await createTestTrip(services, { miles: String(distance) });
        const { miles, valueCents } = await tripApi.getTrip(services, tripId);
        const { ratePerMile } = (await mileageRateApi.listRates(services)).at(-1);
        expect(valueCents).toBe(roundCents(new Big(distance).times(rate).times(100)));
        expect(computeTripValueCents(miles, ratePerMile)).toBe(valueCents);
      },
    );
    await fc.assert(property, {
      numRuns: 60,
      examples: [
        [1, 1.005],
        [0.2, 0.725],
      ],
    });
  },
);

test("editing a year revalues only its trips, and removing the edit restores the IRS rates", async () => {
  const services = await createTestServices();
  const dates = ["2025-12-31", "2026-03-31", "2026-04-01", "2026-12-31", "2027-01-01"];
  const tripIds = await Promise.all(
    dates.map((date) => createTestTrip(services, { date, miles: 10 })),
  );
  const listValues = () => Promise.all(tripIds.map((id) => getValueCents(services, id)));

  await mileageRateApi.setYearRates(services, {
    year: 2026,
    ratePerMile: "0,50",
    hasChange: true,
    changeDate: "2026-04-01",
    changedRatePerMile: "$.6",
  });
  expect(await listValues()).toEqual([700, 500, 600, 600, null]);

  await mileageRateApi.deleteYearRates(services, 2026);
  expect(await listValues()).toEqual([700, 725, 725, 760, null]);
});

test("a trip and a rate stored in miles keep their value when saved again in kilometres", async () => {
  const services = await createTestServices({ profile: { countryCode: "CA" } });
  const rates = { year: 2027, ratePerMile: 1.1587 };
  await mileageRateApi.setYearRates(services, rates);
  const id = await createTestTrip(services, { miles: 1_999.9 });
  await tripApi.updateTrip(services, id, await tripApi.getTrip(services, id));
  expect(await getValueCents(services, id)).toBe(231_728);
  expect(formatRate(rates.ratePerMile, DISTANCE_UNITS.kilometer)).toBe("0.72");
  await expect(createTestTrip(services, { miles: "3218.8 km" })).rejects.toMatchObject({
    userMessage: "The limit is 3,218.7.",
  });
});

test("IRS rates follow the region, and the user's own rates stay", async () => {
  const services = await createTestServices({ profile: { countryCode: "CA", stateCode: null } });
  await mileageRateApi.setYearRates(services, { year: 2024, ratePerMile: 1 });
  const prefilledTripId = await createTestTrip(services, { date: "2025-05-05" });
  const customTripId = await createTestTrip(services, { date: "2024-05-05" });
  expect(await getValueCents(services, prefilledTripId)).toBeNull();

  for (const [countryCode, { usesIrsRules }] of Object.entries(TAX_REGIONS)) {
    await services.database.runTransaction((transaction) =>
      updateProfileRow(transaction, { countryCode }),
    );
    expect(await getValueCents(services, prefilledTripId)).toBe(usesIrsRules ? 840 : null);
    expect(await getValueCents(services, customTripId)).toBe(1_200);
  }
});

test.each([
  [{ ratePerMile: "70" }, "ratePerMile", "Enter dollars, not cents"],
  [{ ratePerMile: "0.12345" }, "ratePerMile", "4 decimal places"],
  [{ ratePerMile: "" }, "ratePerMile", "Enter the rate"],
  [{ year: "27" }, "year", "Enter a year"],
  [{ hasChange: true, changeDate: "2027-07-01" }, "changedRatePerMile", "Enter the rate"],
  [{ hasChange: true, changeDate: "2028-07-01", changedRatePerMile: 1 }, "changeDate", "same year"],
  [{ hasChange: true, changeDate: "2027-01-01", changedRatePerMile: 1 }, "changeDate", "January 1"],
])("rejects %j", async (overrides, field, message) => {
  const services = await createTestServices();
  const input = { year: 2027, ratePerMile: 0.7, ...overrides };
  await expect(mileageRateApi.setYearRates(services, input)).rejects.toMatchObject({
    field,
    userMessage: expect.stringContaining(message),
  });
});
