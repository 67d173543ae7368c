import {
  createCompletedTestJob,
  createTestJob,
  deleteTestJob,
} from "../../../../dev/testing/jobFixtures.js";
import { TEST_DATE } from "../../../../dev/testing/testData.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { createTestTrip, TEST_TRIP } from "../../../../dev/testing/tripFixtures.js";
import profileApi from "../../profile/api/profileApi.js";
import tripApi from "./tripApi.js";

test.each([
  [{ miles: "2000.1" }, "The limit is 2,000."],
  [{ miles: "12.34" }, "Use at most 1 decimal place."],
  [{ miles: 0 }, "Enter 0.1 or more."],
  [{ purpose: " " }, "Say what the trip was for."],
  [{ date: "2027-02-30" }, "Pick a date."],
  [{ jobId: "missing" }, "This job no longer exists."],
])("rejects a trip with %j", async (overrides, userMessage) => {
  const services = await createTestServices();
  await expect(createTestTrip(services, overrides)).rejects.toMatchObject({ userMessage });
  expect(await tripApi.listTrips(services, { limit: 1 })).toEqual([]);
});

test("an edit revalues the trip, and a deleted trip cannot be edited", async () => {
  const services = await createTestServices();
  const id = await createTestTrip(services);
  await tripApi.updateTrip(services, id, { ...TEST_TRIP, date: "2025-03-01", miles: "10,5 mi" });
  expect(await tripApi.getTrip(services, id)).toMatchObject({ miles: 10.5, valueCents: 735 });

  await tripApi.updateTrip(services, id, TEST_TRIP);
  expect(await tripApi.getTrip(services, id)).toMatchObject({ valueCents: null });

  await tripApi.deleteTrip(services, id);
  await expect(tripApi.updateTrip(services, id, TEST_TRIP)).rejects.toMatchObject({
    code: "NOT_FOUND",
  });
});

test("a page has the totals of whole months, and the summary lists the years", async () => {
  const services = await createTestServices();
  for (const date of ["2024-03-01", "2026-12-01", "2026-12-15", "2026-12-31", "2027-01-01"]) {
    await createTestTrip(services, { date, miles: 0.1 });
  }

  expect(await tripApi.listTrips(services, { limit: 2 })).toMatchObject([
    { date: "2027-01-01", monthTotals: { miles: 0.1, unratedCount: 1 } },
    { date: "2026-12-31", monthTotals: { miles: 0.3, valueCents: 24, unratedCount: 0 } },
  ]);
  expect(await tripApi.listTrips(services, { year: 2026, limit: 5, offset: 2 })).toMatchObject([
    { date: "2026-12-01" },
  ]);
  expect(await tripApi.getYearSummary(services, 2025)).toMatchObject({
    tripCount: 0,
    miles: 0,
    years: [2027, 2026, 2024],
  });
  expect(await tripApi.getYearSummary(services, null)).toMatchObject({ tripCount: 5, miles: 0.5 });
});

test("a new trip is prefilled from its job and from the day's last trip", async () => {
  const services = await createTestServices();
  const jobId = await createTestJob(services);
  const getDefaults = () => tripApi.getTripDefaults(services, { date: TEST_DATE, jobId });
  expect(await getDefaults()).toMatchObject({
    destination: "418 Maple Ct",
    purpose: "Driveway wash for Maple Court Rentals",
    jobId,
  });

  await createTestTrip(services, await getDefaults());
  expect(await getDefaults()).toMatchObject({ origin: "418 Maple Ct", destination: null });
});

test("only the day's first trip starts at the business address", async () => {
  const services = await createTestServices();
  await profileApi.updateProfile(services, { address: "12 Palm Ln" });
  const getDefaults = () => tripApi.getTripDefaults(services, { date: TEST_DATE });
  expect(await getDefaults()).toMatchObject({ origin: "12 Palm Ln" });

  await createTestTrip(services, { date: TEST_DATE, destination: null });
  expect(await getDefaults()).toMatchObject({ origin: null });
});

test("a recording starts at the job just completed, and a trip added by hand does not", async () => {
  const services = await createTestServices({ profile: { address: "12 Palm Ln" } });
  await createCompletedTestJob(services);
  const getOrigin = async (trip) => (await tripApi.getTripDefaults(services, trip)).origin;
  expect(await getOrigin({ startedAt: services.clock.getNow() })).toBe("418 Maple Ct");
  expect(await getOrigin({ date: TEST_DATE })).toBe("12 Palm Ln");
});

test("deleting a job only unlinks its trips", async () => {
  const services = await createTestServices();
  const jobId = await createTestJob(services);
  const id = await createTestTrip(services, { jobId });
  await deleteTestJob(services, jobId);
  expect(await tripApi.getTrip(services, id)).toMatchObject({ ...TEST_TRIP, jobId: null });
});
