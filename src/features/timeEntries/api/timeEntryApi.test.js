import { createTestTimeEntry, HOURLY_JOB } from "../../../../dev/testing/closeoutFixtures.js";
import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { TEST_DATE } from "../../../../dev/testing/testData.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import jobBillingApi from "../../jobBilling/api/jobBillingApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import { getEntryMinutes } from "../../jobs/lib/timerRules.js";
import { formatJobPrice } from "../../properties/lib/jobPrice.js";
import bookingApi from "../../recurrence/api/bookingApi.js";
import { buildCopiedBooking } from "../../schedule/lib/formDefaults.js";
import { formatEntryRange } from "../lib/timeText.js";
import timeEntryApi from "./timeEntryApi.js";

let services;
let jobId;

const setTime = (time, date) => services.clock.setNow(toTestInstant(time, date));

const listRanges = async (id = jobId) =>
  (await timeEntryApi.listEntries(services, id)).map(formatEntryRange);

beforeEach(async () => {
  services = await createTestServices();
  jobId = await createTestJob(services, { ...HOURLY_JOB, startAt: toTestInstant("09:00") });
});

test("Start, Pause, Resume and Complete make entries over several days, and repeats add none", async () => {
  const steps = [
    ["09:00", TEST_DATE, jobApi.startJob],
    ["11:15", TEST_DATE, timeEntryApi.pauseTimer],
    ["08:00", "2027-01-08", timeEntryApi.resumeTimer],
    ["09:05", "2027-01-08", jobApi.completeJob],
  ];
  for (const [time, date, callApi] of steps) {
    setTime(time, date);
    await Promise.all([callApi(services, jobId), callApi(services, jobId)]);
  }
  expect(await listRanges()).toEqual(["9:00 – 11:15 AM", "8:00 – 9:05 AM"]);
  expect(await jobBillingApi.getUninvoicedSummary(services)).toEqual({
    jobCount: 1,
    totalCents: 20_000,
  });
  await expect(timeEntryApi.resumeTimer(services, jobId)).rejects.toMatchObject({
    code: "INVALID_STATUS",
  });
  await jobApi.reopenJob(services, jobId);
  expect(await listRanges()).toHaveLength(2);
});

test("starting a job stops the timer of another, and undoing the start deletes only its own entry", async () => {
  const otherJobId = await createTestJob(services);
  await jobApi.startJob(services, jobId);
  setTime("10:00");
  await jobApi.startJob(services, otherJobId);
  await jobApi.cancelJob(services, jobId);
  expect(await listRanges(otherJobId)).toEqual(["Since 10:00 AM"]);
  for (const id of [jobId, otherJobId]) await jobApi.restoreJob(services, id);
  expect([await listRanges(), await listRanges(otherJobId)]).toEqual([["9:00 – 10:00 AM"], []]);
});

test.each([
  ["completing the job", () => jobApi.completeJob(services, jobId)],
  ["pausing", () => timeEntryApi.pauseTimer(services, jobId)],
  ["starting another job", async () => jobApi.startJob(services, await createTestJob(services))],
])(
  "an overrun timer stopped by %s counts as booked until its end is confirmed",
  async (_, stopTimer) => {
    await jobApi.startJob(services, jobId);
    setTime("14:00");
    expect(await timeEntryApi.getOverrunJob(services)).toBeNull();
    setTime("07:00", "2027-01-08");
    expect(await timeEntryApi.getOverrunJob(services)).toMatchObject({ id: jobId });
    await stopTimer();
    expect(await listRanges()).toEqual(["9:00 – 10:30 AM"]);
    expect(await timeEntryApi.getOverrunJob(services)).toMatchObject({ id: jobId });

    const [{ id }] = await timeEntryApi.listEntries(services, jobId);
    await timeEntryApi.confirmEnd(services, id, toTestInstant("16:00"));
    expect(await listRanges()).toEqual(["9:00 AM – 4:00 PM"]);
    expect(await timeEntryApi.getOverrunJob(services)).toBeNull();
  },
);

test("a clock that is set back ends the entry at its start", async () => {
  await jobApi.startJob(services, jobId);
  setTime("07:00");
  await jobApi.completeJob(services, jobId);
  expect((await timeEntryApi.listEntries(services, jobId)).map(getEntryMinutes)).toEqual([0]);
});

test("an entry past midnight counts the real minutes across a daylight saving change", async () => {
  await timeEntryApi.createEntry(services, jobId, {
    date: "2026-10-31",
    startMinute: 23 * 60,
    endMinute: 3 * 60,
  });
  expect((await timeEntryApi.listEntries(services, jobId)).map(getEntryMinutes)).toEqual([300]);
});

test.each([
  ["an empty range", { endMinute: 660 }, "endMinute"],
  ["no end", { endMinute: null }, "endMinute"],
  ["an overlap", { startMinute: 599 }, "startMinute"],
  ["a future end", { date: TEST_DATE, startMinute: 480 }, "endMinute"],
  ["an invalid date", { date: "2027-02-30" }, "date"],
])("adding or editing an entry rejects %s", async (_, changes, field) => {
  await createTestTimeEntry(services, jobId, 60);
  const id = await createTestTimeEntry(services, jobId, 30, 600);
  const input = { date: "2027-01-06", startMinute: 660, endMinute: 720, ...changes };
  await expect(timeEntryApi.createEntry(services, jobId, input)).rejects.toMatchObject({ field });
  await expect(timeEntryApi.updateEntry(services, id, input)).rejects.toMatchObject({ field });
  expect(await listRanges()).toEqual(["9:00 – 10:00 AM", "10:00 – 10:30 AM"]);
});

test("a recurrence changes between a flat and an hourly price from a date on", async () => {
  const { booking } = await bookingApi.getBooking(services, { jobId });
  await bookingApi.updateBooking(
    services,
    { jobId },
    { ...booking, rule: "weekly", endDate: "2027-01-28" },
  );
  const readJobs = () => services.database.getAll("SELECT * FROM jobs ORDER BY startAt");
  const target = { jobId: (await readJobs())[2].id };
  const { booking: thirdBooking } = await bookingApi.getBooking(services, target);
  await bookingApi.updateBooking(
    services,
    target,
    { ...thirdBooking, priceCents: 15_000, hourlyRateCents: null },
    "future",
  );
  expect((await readJobs()).map((job) => formatJobPrice(job, String))).toEqual([
    "6000/h",
    "6000/h",
    "15000",
    "15000",
  ]);
  expect(
    buildCopiedBooking(await jobApi.getJob(services, jobId), services.clock.getNow()),
  ).toMatchObject(HOURLY_JOB);
});
