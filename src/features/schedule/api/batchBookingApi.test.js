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
