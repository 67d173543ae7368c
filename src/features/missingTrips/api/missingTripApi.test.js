import fc from "fast-check";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  createCompletedTestJob,
  createTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import { TEST_DATE } from "../../../../dev/testing/testData.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { createTestTrip } from "../../../../dev/testing/tripFixtures.js";
import { addDays, toInstant } from "../../../helpers/dates.js";
import jobApi from "../../jobs/api/jobApi.js";
import { KNOWN_MILES_SQL } from "../../trips/api/knownDistances.js";
import tripApi from "../../trips/api/tripApi.js";
import { RETURN_PURPOSE } from "../../trips/constants.js";
import { sumLegs } from "../lib/legTotals.js";
import { JOBS_SQL } from "./incompleteDays.js";
import { readJobLegs } from "./legQueries.js";
import missingTripApi from "./missingTripApi.js";

const DATE = "2026-12-31";

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices({ profile: { address: "Shop" }, isPro: true });
  clientId = await createTestClient(services);
});

/** Completes a job at each of `addresses`, an hour apart and across midnight UTC. */
const createDayJobs = async (addresses, date = DATE) => {
  const ids = [];
  for (const [index, address] of addresses.entries()) {
    const startAt = toTestInstant(`${15 + index}:00`, date);
    ids.push(await createCompletedTestJob(services, { clientId, address, startAt }));
  }
  return ids;
};

const listLegs = (year) => missingTripApi.listLegs(services, year);
const formatLegs = (legs) => legs.map((leg) => `${leg.origin}>${leg.destination}`).join(" ");

test("a day is one route in job order, and jobs at one address share a leg", async () => {
  const jobIds = await createDayJobs(["A", "a.", "B"]);
  const legs = await listLegs(2026);
  expect(formatLegs(legs)).toBe("Shop>A A>B B>Shop");
  expect(sumLegs(legs).jobCount).toBe(3);
  expect(await listLegs(2027)).toEqual([]);
  expect(formatLegs(await readJobLegs(services.database, jobIds[2]))).toBe("A>B B>Shop");
});

test.each(["2026-03-08", "2026-11-01"])(
  "%s, when the clocks change, ends at midnight",
  async (date) => {
    const nextDate = addDays(date, 1);
    for (const startAt of [toInstant(date, 23 * 60 + 30), toInstant(nextDate)])
      await createCompletedTestJob(services, { clientId, address: "A", startAt });
    expect((await listLegs()).map((leg) => leg.date)).toEqual([nextDate, nextDate, date, date]);
  },
);

test("each day's jobs are read as one range of drivenJobs, and no table is scanned", async () => {
  const params = JOBS_SQL.match(/\?/g).map(() => null);
  const plan = await services.database.getAll(`EXPLAIN QUERY PLAN ${JOBS_SQL}`, params);
  const ranges = plan.filter(({ detail }) => detail.endsWith("drivenJobs (<expr>>? AND <expr><?)"));
  expect(ranges).toHaveLength(3);
  expect(
    plan.filter(({ detail }) => /^SCAN (jobs|trips|timeEntries|earlier)\b/.test(detail)),
  ).toEqual([]);
});

test("today has no drive back while a job is open, and an earlier day has one", async () => {
  const [jobId] = await createDayJobs(["A"]);
  await createTestJob(services, { clientId, startAt: toTestInstant("20:00", DATE) });
  expect(formatLegs(await readJobLegs(services.database, jobId, DATE))).toBe("Shop>A");
  expect(formatLegs(await listLegs())).toBe("Shop>A A>Shop");
  services.clock.setNow(toTestInstant("18:00", DATE));
  expect(formatLegs(await listLegs())).toBe("Shop>A");
});

test("a missing drive back alone is proposed until it is skipped, commuting or logged", async () => {
  const jobIds = await createDayJobs(["A", "B"]);
  const logTrip = (values) =>
    createTestTrip(services, { date: DATE, origin: null, destination: null, ...values });
  for (const jobId of jobIds) await logTrip({ jobId });
  await logTrip({ jobId: jobIds[0], purpose: RETURN_PURPOSE });
  expect(formatLegs(await listLegs())).toBe("B>Shop");

  await missingTripApi.skipReturnTrip(services, [jobIds[1]]);
  expect(await listLegs()).toEqual([]);
  expect(await missingTripApi.listSkippedJobs(services)).toMatchObject([{ id: jobIds[1] }]);
  await missingTripApi.setTripSkipped(services, [jobIds[1]], false);
  await missingTripApi.updateSettings(services, { commutePolicy: "exclude" });
  expect(await listLegs()).toEqual([]);

  await missingTripApi.updateSettings(services, { commutePolicy: "include" });
  expect(formatLegs(await listLegs())).toBe("B>Shop");
  await logTrip({ destination: "Shop" });
  expect(await listLegs()).toEqual([]);
});

test.each([
  ["an unlinked trip", { origin: "Shop", destination: "A" }, "A>B B>Shop"],
  ["a linked trip without addresses", { jobIndex: 1 }, "Shop>A B>Shop"],
  ["a linked trip on another date", { jobIndex: 0, date: TEST_DATE }, "A>B B>Shop"],
  ["an arrival from elsewhere", { origin: "Depot", destination: "B" }, "Shop>A B>Shop"],
  ["only the drive back", { jobIndex: 1, purpose: RETURN_PURPOSE }, "Shop>A A>B"],
  ["an errand after a job", { origin: "A", destination: "Depot" }, "Shop>A Depot>B B>Shop"],
  ["an unrelated errand", { origin: "Shop", destination: "Depot" }, "Shop>A A>B B>Shop"],
])("%s leaves the other legs", async (_, { jobIndex, ...trip }, expectedLegs) => {
  const jobId = (await createDayJobs(["A", "B"]))[jobIndex];
  await createTestTrip(services, { date: DATE, origin: null, destination: null, jobId, ...trip });
  expect(formatLegs(await listLegs())).toBe(expectedLegs);
});

test("a distance comes from the latest trip between the same addresses, in either direction", async () => {
  await createDayJobs(["9 Oak St\nFairview", "B"]);
  for (const [date, miles] of [
    ["2026-03-02", 6.2],
    ["2026-03-01", 9],
  ]) {
    await createTestTrip(services, {
      date,
      miles,
      origin: "9 oak st., Fairview",
      destination: "SHOP",
    });
  }
  const legs = await listLegs();
  expect(legs.map(({ miles }) => miles)).toEqual([6.2, null, null]);
  expect(sumLegs(legs).valueCents).toBe(471);

  const plan = await services.database.getAll(`EXPLAIN QUERY PLAN ${KNOWN_MILES_SQL}`, ["[]"]);
  expect(plan.filter(({ detail }) => detail.startsWith("SEARCH trips"))).toHaveLength(2);
});

test("only the confirmed legs are logged, on their date, and an invalid one logs none", async () => {
  const jobIds = await createDayJobs(["A", "B"]);
  const [firstLeg, , lastLeg] = await listLegs();
  const logLegs = (miles) =>
    missingTripApi.logLegs(services, [
      { ...firstLeg, miles: "4" },
      { ...lastLeg, miles },
    ]);

  await expect(logLegs("2001")).rejects.toMatchObject({ field: "miles" });
  expect(await logLegs("5")).toBe(2);

  expect(await tripApi.listTrips(services, { limit: 9 })).toMatchObject([
    { date: DATE, miles: 5, jobId: jobIds[1], purpose: RETURN_PURPOSE },
    { date: DATE, miles: 4, jobId: jobIds[0], origin: "Shop", destination: "A" },
  ]);
  expect(formatLegs(await listLegs())).toBe("A>B");
});

test("a skipped job leaves the route, and the settings remove commuting or everything", async () => {
  const [, jobId] = await createDayJobs(["A", "B", "C"]);
  await missingTripApi.setTripSkipped(services, [jobId], true);
  expect(formatLegs(await listLegs())).toBe("Shop>A A>C C>Shop");
  expect(await missingTripApi.listSkippedJobs(services)).toMatchObject([{ id: jobId }]);

  await missingTripApi.setTripSkipped(services, [jobId], false);
  await missingTripApi.updateSettings(services, { commutePolicy: "exclude" });
  expect(formatLegs(await listLegs())).toBe("A>B B>C");

  await missingTripApi.updateSettings(services, { isMissingTripCheckEnabled: false });
  expect(await listLegs()).toEqual([]);
});

test.each([
  ["closed afterwards keeps its booked date", DATE, "09:01", DATE],
  ["worked on a later day has that date", DATE, "11:00", TEST_DATE],
  ["completed ahead of its booking has no future date", "2027-01-12", "09:01", TEST_DATE],
])("a job %s", async (_, bookedDate, completionTime, expectedDate) => {
  const jobId = await createTestJob(services, {
    clientId,
    startAt: toTestInstant("10:00", bookedDate),
  });
  await jobApi.startJob(services, jobId);
  services.clock.setNow(toTestInstant(completionTime));
  await jobApi.completeJob(services, jobId);
  expect(await listLegs()).toMatchObject([{ date: expectedDate }, { date: expectedDate }]);
});

test("rebuilding a day twice adds nothing", async () => {
  const addressArbitrary = fc.constantFrom("A", "B", "C", "Shop");
  const endpointArbitrary = fc.oneof(addressArbitrary, fc.constantFrom("Depot", null));
  const dayArbitrary = fc.record({
    addresses: fc.array(addressArbitrary, { minLength: 1, maxLength: 5 }),
    trips: fc.array(
      fc.record({
        origin: endpointArbitrary,
        destination: endpointArbitrary,
        purpose: fc.constantFrom("Wash", RETURN_PURPOSE),
        jobIndex: fc.nat(9),
      }),
      { maxLength: 3 },
    ),
    commutePolicy: fc.constantFrom("include", "exclude"),
  });

  const property = fc.asyncProperty(dayArbitrary, async ({ addresses, trips, commutePolicy }) => {
    await services.database.runTransaction((transaction) =>
      transaction.executeScript("DELETE FROM trips; DELETE FROM jobs;"),
    );
    await missingTripApi.updateSettings(services, { commutePolicy });
    const jobIds = await createDayJobs(addresses);
    for (const { jobIndex, ...trip } of trips) {
      await createTestTrip(services, { ...trip, date: DATE, jobId: jobIds[jobIndex] });
    }
    const legs = (await listLegs()).map((leg) => ({ ...leg, miles: 1 }));

    expect(legs.length).toBeLessThanOrEqual(addresses.length + 1);
    expect(await missingTripApi.logLegs(services, legs)).toBe(legs.length);
    expect(await listLegs()).toEqual([]);
    expect(await missingTripApi.logLegs(services, legs)).toBe(0);
  });
  await fc.assert(property, { numRuns: 100 });
});
