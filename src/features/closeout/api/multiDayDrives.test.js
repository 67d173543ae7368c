import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { readTestPlan, saveTestCloseout } from "../../../../dev/testing/closeoutFixtures.js";
import { createCompletedTestJob, createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import jobApi from "../../jobs/api/jobApi.js";
import missingTripApi from "../../missingTrips/api/missingTripApi.js";
import { sumLegs } from "../../missingTrips/lib/legTotals.js";
import timeEntryApi from "../../timeEntries/api/timeEntryApi.js";

const THREE_DAY_RANGES = ["2026-12-30", "2026-12-31", "2027-01-04"].map((date) => [
  `${date}T10:00`,
  `${date}T12:00`,
]);

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices({ profile: { address: "Shop" } });
  clientId = await createTestClient(services);
});

/** Completes a job at "A" whose timer ran for each `[startTime, endTime]` of `ranges`. */
const createTimedJob = async (ranges) => {
  const jobId = await createTestJob(services, {
    clientId,
    address: "A",
    startAt: Date.parse(ranges[0][0]),
  });
  for (const [startTime, endTime] of ranges) {
    services.clock.setNow(Date.parse(startTime));
    await timeEntryApi.resumeTimer(services, jobId);
    services.clock.setNow(Date.parse(endTime));
    await timeEntryApi.pauseTimer(services, jobId);
  }
  await jobApi.completeJob(services, jobId);
  return jobId;
};

const listLegs = (year) => missingTripApi.listLegs(services, year);
const formatLeg = ({ date, origin, destination }) => `${date.slice(5)} ${origin}>${destination}`;

test("each day with time has its own legs, which a trip of another day does not cover", async () => {
  await createTimedJob(THREE_DAY_RANGES);
  expect(sumLegs(await listLegs()).jobCount).toBe(1);
  const legs = await listLegs(2027);
  expect(legs.map(formatLeg)).toEqual(["01-04 Shop>A", "01-04 A>Shop"]);

  await missingTripApi.logLegs(
    services,
    legs.map((leg) => ({ ...leg, miles: 5 })),
  );
  const earlierLegs = await listLegs(2026);
  expect(earlierLegs.map(formatLeg)).toEqual([
    "12-31 Shop>A",
    "12-31 A>Shop",
    "12-30 Shop>A",
    "12-30 A>Shop",
  ]);
  expect(await missingTripApi.logLegs(services, earlierLegs.slice(1))).toBe(3);
  expect((await listLegs()).map(formatLeg)).toEqual(["12-31 Shop>A"]);
});

test.each([
  ["a short pause across midnight", ["2027-01-05T00:20", "2027-01-05T01:30"]],
  ["a timer that ran for a minute", ["2027-01-05T09:00", "2027-01-05T09:01"]],
])("%s adds no day", async (_, range) => {
  await createTimedJob([["2027-01-04T22:00", "2027-01-04T23:45"], range]);
  expect((await listLegs()).map(formatLeg)).toEqual(["01-04 Shop>A", "01-04 A>Shop"]);
});

test("the closeout has one row for each route, and logs every day in its own job order", async () => {
  const jobId = await createTimedJob(THREE_DAY_RANGES);
  await createCompletedTestJob(services, {
    clientId,
    address: "B",
    startAt: Date.parse("2026-12-31T07:00"),
  });
  const { legRows } = await readTestPlan(services, jobId);
  expect(legRows.map(({ key, legs }) => [key, legs.length])).toEqual([
    ["drive", 2],
    ["drive1", 1],
    ["driveBack", 3],
  ]);

  await saveTestCloseout(services, jobId, {
    checks: { drive: true, drive1: true, driveBack: true },
    distances: { drive: "6", drive1: "2" },
    commutePolicy: "include",
  });
  const { trips } = await readAllTables(services);
  expect(trips.map((trip) => `${formatLeg(trip)} ${trip.miles}`).sort()).toEqual([
    "01-04 A>Shop 6",
    "01-04 Shop>A 6",
    "12-30 A>Shop 6",
    "12-30 Shop>A 6",
    "12-31 A>Shop 6",
    "12-31 B>A 2",
  ]);
  expect((await listLegs()).map(formatLeg)).toEqual(["12-31 Shop>B"]);
});
