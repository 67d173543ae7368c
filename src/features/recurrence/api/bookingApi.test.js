import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createSignedTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  buildBookingInput,
  createTestRecurrence,
  editTestBooking,
  generateJobsOn,
  listJobDays,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import cancelledJobApi from "../../jobBilling/api/cancelledJobApi.js";
import jobBillingApi from "../../jobBilling/api/jobBillingApi.js";
import checklistApi from "../../jobs/api/checklistApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import { describeRecurrence } from "../lib/editMessages.js";
import bookingApi from "./bookingApi.js";
import recurrenceApi from "./recurrenceApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test.each([
  [{ endMinute: 9 * 60 }, "endMinute", "The end must be after the start."],
  [{ endDayOffset: 31 }, "endMinute", "The limit for one job is 30 days."],
  [{ rule: "nweekly", interval: "0" }, "interval", "Enter 1 or more."],
  [{ rule: "nweekly", interval: "53" }, "interval", "The limit is 52."],
  [{ endDate: "2027-01-11" }, "endDate", "Pick a day on or after this visit."],
  [{ date: "2027-02-30" }, "date", "Pick a date."],
  [{ date: "9999-12-31" }, "date", "Pick a date in the years 2000 to 2099."],
  [{ title: " " }, "title", "Enter a title."],
])("rejects %j at its field", async (overrides, field, userMessage) => {
  await expect(createTestRecurrence(services, overrides)).rejects.toMatchObject({
    field,
    userMessage,
  });
  expect(await readAllTables(services)).toMatchObject({
    jobs: [],
    recurrences: [],
    usageCounters: [],
  });
});

test("a failure of onInsert undoes the whole booking", async () => {
  const input = buildBookingInput({ clientId: await createTestClient(services) });
  const onInsert = () => Promise.reject(new Error("link failed"));
  await expect(bookingApi.createBooking(services, input, { onInsert })).rejects.toThrow(
    "link failed",
  );
  expect(await readAllTables(services)).toMatchObject({
    jobs: [],
    recurrences: [],
    usageCounters: [],
  });
});

test("a one-off job becomes a recurrence whose jobs get its own checklist, unchecked", async () => {
  const jobId = await createTestRecurrence(services, { rule: null });
  const [itemId] = await checklistApi.createItems(services, jobId, [
    { text: "Water the ferns", isRequired: true },
  ]);
  await checklistApi.setItemDone(services, itemId, true);
  await editTestBooking(services, { jobId }, { rule: "nweekly", interval: "2" });

  const jobs = await listTestJobs(services);
  expect(jobs).toMatchObject([
    { id: jobId, occurrenceDate: "2027-01-12" },
    { start: "01-26 09:00" },
  ]);
  expect((await jobApi.getJob(services, jobs[1].id)).checklistItems).toMatchObject([
    { text: "Water the ferns", isRequired: true, isDone: false },
  ]);
});

test("a recurrence on the 31st keeps that day when it is edited from February 28", async () => {
  await createTestRecurrence(services, { date: "2027-01-31", rule: "monthly" });
  await generateJobsOn(services, "2027-02-01");
  const [, { id: jobId }] = await listTestJobs(services);
  await editTestBooking(services, { jobId }, { priceCents: 15_000 }, "future");
  await generateJobsOn(services, "2027-03-31");
  expect(await listJobDays(services)).toEqual(["01-31", "02-28", "03-31", "04-30"]);
});

test("editing the title of a job in the repeated hour keeps its instants", async () => {
  const startAt = Date.parse("2027-11-07T01:30:00-08:00");
  const jobId = await createTestJob(services, { startAt });
  await editTestBooking(services, { jobId }, { title: "Night clean" });
  expect(await listTestJobs(services)).toMatchObject([{ title: "Night clean", startAt }]);
});

test("reports whether a signed estimate sets the price", async () => {
  const clientId = await createTestClient(services);
  const jobId = await createTestJob(services, { clientId });
  expect(await bookingApi.getBooking(services, { jobId })).toMatchObject({ isPriceSigned: false });
  await createSignedTestEstimate(services, { clientId, jobId });
  expect(await bookingApi.getBooking(services, { jobId })).toMatchObject({ isPriceSigned: true });
});

test.each([
  ["2027-01-27", "Every Wednesday from Jan 27"],
  ["2027-02-23", "Every Tuesday from Feb 23"],
])("an occurrence before a move to %s names that date", async (date, expectedText) => {
  const jobId = await createTestRecurrence(services);
  const [, , thirdJob] = await listTestJobs(services);
  await editTestBooking(services, { jobId: thirdJob.id }, { date }, "future");
  const { summary, booking } = await bookingApi.getBooking(services, { jobId });
  expect(describeRecurrence(summary, booking.date, booking.date)).toBe(expectedText);
});

test.each(["planned", "blocked"])(
  "a %s occurrence is skipped with a fee, and consumes no quota",
  async (status) => {
    await createTestRecurrence(services, { extraWeekdays: [3, 4, 5] });
    const listOccurrences = () =>
      recurrenceApi.listPendingOccurrences(services, "2027-01-07", "2027-03-01");
    const { recurrenceId, occurrenceDate } = (await listOccurrences()).find(
      (occurrence) => occurrence.status === status,
    );
    const { usageCounters } = await readAllTables(services);

    const jobId = await bookingApi.skipBooking(services, { recurrenceId, occurrenceDate });
    await cancelledJobApi.chargeFee(services, jobId, { feeCents: 4_000 });
    expect(await jobBillingApi.getUninvoicedSummary(services)).toEqual({
      jobCount: 1,
      totalCents: 4_000,
    });
    expect(await listOccurrences()).not.toContainEqual(expect.objectContaining({ occurrenceDate }));
    expect((await readAllTables(services)).usageCounters).toEqual(usageCounters);
  },
);
