import {
  createTestRecurrence,
  editTestBooking,
  generateJobsOn,
  listJobDays,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { MS_PER_DAY } from "../../../helpers/dates.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import checklistApi from "../../jobs/api/checklistApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import { readMonthlyUsage } from "../../plan/api/quotas.js";
import bookingApi from "./bookingApi.js";
import recurrenceApi from "./recurrenceApi.js";

const LINES = [{ description: "Clean", qty: 1, unitPriceCents: 100, taxable: false }];
const PHOTO_ROW = {
  id: "photo",
  role: "extra",
  originalFile: "a.jpg",
  thumbnailFile: "b.jpg",
  width: 1,
  height: 1,
  takenAt: 0,
  sortIndex: 0,
};

let services;
// Tuesdays: January 12, 19 and 26, and February 2.
let jobs;

beforeEach(async () => {
  services = await createTestServices({ isPro: true });
  await createTestRecurrence(services);
  jobs = await listTestJobs(services);
});

const editOccurrence = (index, changes) =>
  editTestBooking(services, { jobId: jobs[index].id }, changes, "single");
const editFutureOccurrences = (index, changes) =>
  editTestBooking(services, { jobId: jobs[index].id }, changes, "future");
const deleteFrom = (index, scope) =>
  bookingApi.deleteBooking(services, { jobId: jobs[index].id }, scope);
const listColumn = async (column) => (await listTestJobs(services)).map((job) => job[column]);
const readUsage = () => readMonthlyUsage(services, services.database, "jobs");
const getPendingTarget = (occurrenceDate) => ({
  recurrenceId: jobs[0].recurrenceId,
  occurrenceDate,
});

describe("details", () => {
  test("change in place from the chosen job on, and in jobs generated later", async () => {
    await editFutureOccurrences(2, { startMinute: 10 * 60, priceCents: "155" });
    expect(await listColumn("id")).toEqual(jobs.map(({ id }) => id));
    expect(await readUsage()).toBe(4);
    await generateJobsOn(services, "2027-01-10");
    expect(await listColumn("priceCents")).toEqual([14_000, 14_000, 15_500, 15_500, 15_500]);
    expect((await listColumn("start")).slice(1)).toEqual([
      "01-19 09:00",
      "01-26 10:00",
      "02-02 10:00",
      "02-09 10:00",
    ]);
  });

  test("that were not edited keep each job's own value, and a moved job keeps its time", async () => {
    await editOccurrence(2, { priceCents: 20_000, date: "2027-01-28" });
    await editFutureOccurrences(0, { title: "Deep clean", startMinute: 8 * 60 });
    expect((await listTestJobs(services))[2]).toMatchObject({
      title: "Deep clean",
      priceCents: 20_000,
      start: "01-28 09:00",
      occurrenceDate: "2027-01-26",
    });
  });

  test("all apply when the form is saved without an edit", async () => {
    await editOccurrence(2, { priceCents: 20_000 });
    await editFutureOccurrences(2, {});
    expect(await listColumn("priceCents")).toEqual([14_000, 14_000, 20_000, 20_000]);
  });
});

test.each([
  ["is past", () => services.clock.setNow(jobs[1].startAt + MS_PER_DAY)],
  ["has been started", ({ id }) => jobApi.startJob(services, id)],
  [
    "has an invoice",
    ({ id, clientId }) => invoiceApi.createInvoice(services, { clientId, jobId: id, lines: LINES }),
  ],
])(
  "a job that %s is unchanged by an edit and an end, and its week gets no second job",
  async (_, lockJob) => {
    await lockJob(jobs[1]);
    const { occurrenceDate, ...expectedJob } = await jobApi.getJob(services, jobs[1].id);
    await editFutureOccurrences(0, { date: "2027-01-13", title: "Deep clean" });
    expect((await listJobDays(services)).slice(1, 4)).toEqual(["01-19", "01-27", "02-03"]);
    await deleteFrom(0, "future");
    expect(await listJobDays(services)).toEqual(["01-19"]);
    expect(await jobApi.getJob(services, jobs[1].id)).toMatchObject(expectedJob);
  },
);

test.each([
  ["notes", ({ id }) => jobApi.updateJobNotes(services, id, "Bring a ladder")],
  [
    "a checked item",
    async ({ id }) => {
      const [itemId] = await checklistApi.createItems(services, id, [{ text: "Mop" }]);
      await checklistApi.setItemDone(services, itemId, true);
    },
  ],
  [
    "a photo",
    ({ id }) =>
      services.database.runTransaction((transaction) =>
        transaction.insertRow("photos", { ...PHOTO_ROW, jobId: id }),
      ),
  ],
  [
    "an estimate",
    ({ id, clientId }) =>
      estimateApi.createEstimate(services, { clientId, jobId: id, lines: LINES }),
  ],
])("a job with %s follows an edit, and an end cancels it", async (_, addContent) => {
  await addContent(jobs[1]);
  await editFutureOccurrences(0, { date: "2027-01-13", title: "Deep clean" });
  expect(await deleteFrom(0, "future")).toMatchObject({ cancelledDates: ["2027-01-20"] });
  expect(await listTestJobs(services)).toMatchObject([
    { id: jobs[1].id, title: "Deep clean", start: "01-20 09:00", status: "cancelled" },
  ]);
});

describe("dates", () => {
  test.each([
    ["2027-01-18", ["01-12", "01-18", "01-25", "02-01"]],
    ["2027-01-24", ["01-12", "01-24", "01-31", "02-07"]],
    ["2027-01-26", ["01-12", "01-26", "02-02", "02-09"]],
  ])("moving January 19 to %s keeps the jobs and uses no quota", async (date, expectedDays) => {
    await editFutureOccurrences(1, { date });
    expect(await listJobDays(services)).toEqual(expectedDays);
    expect(new Set(await listColumn("id"))).toEqual(new Set(jobs.map(({ id }) => id)));
    expect(await readUsage()).toBe(4);
  });

  test("a sparser rule deletes the excess jobs, and a denser one counts only the added jobs", async () => {
    await editFutureOccurrences(0, { rule: "nweekly", interval: 2 });
    expect(await listColumn("id")).toEqual([jobs[0].id, jobs[2].id]);
    await editFutureOccurrences(0, { rule: "weekly" });
    expect(await listJobDays(services)).toEqual(["01-12", "01-19", "01-26", "02-02"]);
    expect(await readUsage()).toBe(6);
  });

  test("a skipped or moved job is not generated again on a new weekday, or on the old one", async () => {
    await deleteFrom(1, "single");
    await editOccurrence(2, { date: "2027-01-30" });
    await editFutureOccurrences(0, { date: "2027-01-14" });
    expect(await listJobDays(services)).toEqual(["01-14", "01-30", "02-04"]);
    await editFutureOccurrences(0, { date: "2027-01-12" });
    expect(await listJobDays(services)).toEqual(["01-12", "01-30", "02-02"]);
    expect(
      (await bookingApi.getBooking(services, { jobId: jobs[0].id })).summary.nextDates.slice(0, 4),
    ).toEqual(["2027-01-30", "2027-02-02", "2027-02-09", "2027-02-16"]);
  });

  test("a skipped week stays skipped when the recurrence moves to the other end of the week", async () => {
    await deleteFrom(1, "single");
    await editFutureOccurrences(0, { date: "2027-01-17" });
    expect(await listJobDays(services)).toEqual(["01-17", "01-31", "02-07"]);
  });

  test("ending at the first job of a new weekday returns the recurrence to its earlier one", async () => {
    await editFutureOccurrences(2, { date: "2027-01-27" });
    await deleteFrom(2, "future");
    await recurrenceApi.generateJobs(services);
    expect(await listJobDays(services)).toEqual(["01-12", "01-19"]);
    expect(
      (await bookingApi.getBooking(services, { jobId: jobs[0].id })).summary.pattern.weekdays,
    ).toEqual([2]);
  });

  test("a job from before a change of weekday still edits and ends the whole recurrence", async () => {
    await editFutureOccurrences(2, { date: "2027-01-27" });
    await editFutureOccurrences(0, { priceCents: 100 });
    await generateJobsOn(services, "2027-01-11");
    expect(await listJobDays(services)).toEqual(["01-12", "01-19", "01-27", "02-03", "02-10"]);
    expect(new Set(await listColumn("priceCents"))).toEqual(new Set([100]));
    await deleteFrom(1, "future");
    await generateJobsOn(services, "2027-02-01");
    expect(await listJobDays(services)).toEqual(["01-12"]);
  });

  test("removing an end date restores the jobs that it deleted, but not a skipped one", async () => {
    await deleteFrom(2, "single");
    await editFutureOccurrences(0, { endDate: "2027-01-15" });
    expect(await listJobDays(services)).toEqual(["01-12"]);
    await editFutureOccurrences(0, { endDate: null });
    expect(await listJobDays(services)).toEqual(["01-12", "01-19", "02-02"]);
  });

  test("removing the rule makes the job a one-off and ends the recurrence", async () => {
    await editFutureOccurrences(1, { rule: null, title: "Final clean" });
    await generateJobsOn(services, "2027-02-01");
    expect(await listTestJobs(services)).toMatchObject([
      { id: jobs[0].id },
      { title: "Final clean", recurrenceId: null },
    ]);
  });
});

describe("an occurrence without a job", () => {
  test("can be skipped, moved, or end the recurrence", async () => {
    await bookingApi.deleteBooking(services, getPendingTarget("2027-02-16"), "single");
    await editTestBooking(
      services,
      getPendingTarget("2027-02-23"),
      { date: "2027-02-24" },
      "single",
    );
    await bookingApi.deleteBooking(services, getPendingTarget("2027-03-09"), "future");
    await generateJobsOn(services, "2027-02-09");
    expect((await listJobDays(services)).slice(4)).toEqual(["02-09", "02-24", "03-02"]);
  });

  test.each([
    [{}, "02-23 09:00"],
    [{ date: "2027-02-22" }, "02-22 09:00"],
  ])(
    "starts a recurrence edit %j that leaves earlier pending ones alone",
    async (changes, start) => {
      await editTestBooking(
        services,
        getPendingTarget("2027-02-23"),
        { ...changes, priceCents: 100 },
        "future",
      );
      await generateJobsOn(services, "2027-01-25");
      expect((await listTestJobs(services)).slice(4)).toMatchObject([
        { start: "02-09 09:00", priceCents: 14_000 },
        { start: "02-16 09:00", priceCents: 14_000 },
        { start, priceCents: 100 },
      ]);
    },
  );
});

test("a price set for a later date keeps that date when the weekday changes", async () => {
  await editTestBooking(services, getPendingTarget("2027-02-23"), { priceCents: 100 }, "future");
  await editFutureOccurrences(0, { date: "2027-01-13" });
  await generateJobsOn(services, "2027-01-25");
  expect((await listTestJobs(services)).slice(4)).toMatchObject([
    { start: "02-10 09:00", priceCents: 14_000 },
    { start: "02-17 09:00", priceCents: 14_000 },
    { start: "02-24 09:00", priceCents: 100 },
  ]);
});
