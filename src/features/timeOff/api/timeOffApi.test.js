import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import {
  createTestRecurrence,
  generateJobsOn,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import jobApi from "../../jobs/api/jobApi.js";
import batchBookingApi from "../../schedule/api/batchBookingApi.js";
import scheduleApi from "../../schedule/api/scheduleApi.js";
import { describeTimeOff } from "../lib/describeTimeOff.js";
import timeOffApi from "./timeOffApi.js";

const PERIOD = { startDate: "2027-01-19", endDate: "2027-02-09" };

let services;
// Tuesdays: January 12, 19 and 26, and February 2.
let jobs;
beforeEach(async () => {
  services = await createTestServices({ isPro: true });
  await createTestRecurrence(services);
  jobs = await listTestJobs(services);
});

const listScheduledDays = async () =>
  (await listTestJobs(services))
    .filter(({ status }) => status === "scheduled")
    .map(({ start }) => start.slice(0, 5))
    .join(" ");

test("covers pending occurrences too, and removing it restores only what it skipped", async () => {
  await jobApi.cancelJob(services, jobs[2].id);
  const id = await timeOffApi.createPeriod(services, PERIOD);
  await generateJobsOn(services, "2027-01-18");
  expect(await listScheduledDays()).toBe("01-12 02-16");

  await timeOffApi.deletePeriod(services, id);
  expect(await listScheduledDays()).toBe("01-12 01-19 02-02 02-09 02-16");
});

test("a client who was told is to be told again when a longer period skips more", async () => {
  const id = await timeOffApi.createPeriod(services, PERIOD);
  const describePeriod = async () => describeTimeOff(await timeOffApi.getPeriod(services, id));
  const { entries } = await timeOffApi.getPeriod(services, id);
  await timeOffApi.markNotified(
    services,
    id,
    entries.map((entry) => entry.id),
  );
  expect(await describePeriod()).toBe("4 visits skipped");

  await timeOffApi.updatePeriod(services, id, { ...PERIOD, endDate: "2027-02-16" });
  expect(await describePeriod()).toBe("5 visits skipped · 1 client to tell");
});

test("a job booked into it gets a warning and stays, and one moved out of it is restored", async () => {
  const id = await timeOffApi.createPeriod(services, PERIOD);
  const startAt = toTestInstant("09:00", "2027-01-21");
  const { timeOffPeriods } = await scheduleApi.listConflicts(services, [
    { startAt, endAt: startAt + 1 },
  ]);
  expect(timeOffPeriods).toMatchObject([{ id }]);

  await createTestJob(services, { startAt });
  await batchBookingApi.moveBookings(services, [{ jobId: jobs[1].id }], { date: "2027-01-18" });
  await timeOffApi.updatePeriod(services, id, { ...PERIOD, endDate: "2027-01-31" });
  expect(await listScheduledDays()).toBe("01-12 01-18 01-21 02-02");
});

test.each([
  ["2027-03-02", "2027-03-01", "Pick a day on or after the first."],
  ["2027-01-01", "2027-01-06", "Pick today or a later day."],
  ["2027-03-01", "2029-03-01", "The limit is 366 days."],
  [
    "2027-02-09",
    "2027-02-12",
    "You already have time off on Jan 19 – Feb 9. Change that one instead.",
  ],
])("rejects a period from %s to %s", async (startDate, endDate, userMessage) => {
  await timeOffApi.createPeriod(services, PERIOD);
  await expect(timeOffApi.createPeriod(services, { startDate, endDate })).rejects.toMatchObject({
    field: "endDate",
    userMessage,
  });
});
