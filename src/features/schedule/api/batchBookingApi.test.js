import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  buildBookingInput,
  createTestRecurrence,
  generateJobsOn,
  listJobDays,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import { addDays, MS_PER_MINUTE } from "../../../helpers/dates.js";
import jobApi from "../../jobs/api/jobApi.js";
import { FREE_QUOTAS } from "../../plan/constants.js";
import bookingApi from "../../recurrence/api/bookingApi.js";
import batchBookingApi from "./batchBookingApi.js";

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
});

const createBookings = (dates) =>
  batchBookingApi.createBookings(services, buildBookingInput({ clientId, dates }));

test("creates one one-off job for each distinct date", async () => {
  await createBookings(["2027-03-20", "2027-01-09", "2027-01-09"]);
  expect(await listTestJobs(services)).toMatchObject([
    { start: "01-09 09:00", recurrenceId: null },
    { start: "03-20 09:00", recurrenceId: null },
  ]);
  await expect(createBookings([])).rejects.toMatchObject({ field: "dates" });
});

test("past the free quota it says how many fit, and saves none", async () => {
  await createBookings(["2027-01-08", "2027-01-09", "2027-01-10"]);
  const tables = await readAllTables(services);
  const dates = Array.from({ length: 8 }, (_, index) => addDays("2027-02-01", index));
  await expect(createBookings(dates)).rejects.toMatchObject({
    code: "UPGRADE_REQUIRED",
    userMessage: expect.stringContaining("Only 7 of these 8"),
  });
  expect(await readAllTables(services)).toEqual(tables);
  expect(await createBookings(dates.slice(1))).toHaveLength(7);
});

test("a move keeps the duration, and a moved pending occurrence is not generated again", async () => {
  const jobId = await createTestJob(services, { clientId });
  await batchBookingApi.moveBookings(services, [{ jobId }], {
    date: "2027-01-09",
    startMinute: 23 * 60,
  });
  await createTestRecurrence(services, { clientId });
  const [job, { recurrenceId }] = await listTestJobs(services);
  expect(job).toMatchObject({ start: "01-09 23:00", endAt: job.startAt + 90 * MS_PER_MINUTE });

  await batchBookingApi.moveBookings(services, [{ recurrenceId, occurrenceDate: "2027-02-09" }], {
    date: "2027-02-11",
  });
  await generateJobsOn(services, "2027-01-20");
  expect((await listJobDays(services)).slice(4)).toEqual(["02-02", "02-11", "02-16"]);
});

test("a skipped pending occurrence can be restored, and consumes the quota only then", async () => {
  const readJobCount = () => services.database.getValue("SELECT jobsCreated FROM usageCounters");
  await createTestRecurrence(services, { clientId });
  const [{ recurrenceId }] = await listTestJobs(services);
  const targets = ["2027-03-02", "2027-03-09"].map((occurrenceDate) => ({
    recurrenceId,
    occurrenceDate,
  }));
  const jobCount = await readJobCount();
  await batchBookingApi.skipBookings(services, targets);
  await bookingApi.skipBooking(services, targets[0]);
  const [firstJob, secondJob] = (await listTestJobs(services)).slice(jobCount);
  expect(firstJob).toMatchObject({ start: "03-02 09:00", status: "cancelled" });
  expect(await readJobCount()).toBe(jobCount);

  await jobApi.restoreJob(services, firstJob.id);
  await bookingApi.skipBooking(services, targets[0]);
  await jobApi.restoreJob(services, firstJob.id);
  expect((await jobApi.getJob(services, firstJob.id)).status).toBe("scheduled");
  expect(await readJobCount()).toBe(jobCount + 1);

  while ((await readJobCount()) < FREE_QUOTAS.jobs) await createTestJob(services, { clientId });
  await expect(jobApi.restoreJob(services, secondJob.id)).rejects.toMatchObject({
    code: "UPGRADE_REQUIRED",
  });
});
