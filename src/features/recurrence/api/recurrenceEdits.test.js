import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestExpense } from "../../../../dev/testing/expenseFixtures.js";
import {
  createTestRecurrence,
  editTestBooking,
  generateJobsOn,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { toInstant, toLocalDate } from "../../../helpers/dates.js";
import clientApi from "../../clients/api/clientApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import scheduleApi from "../../schedule/api/scheduleApi.js";
import templateApi from "../../templates/api/templateApi.js";
import { getEntryTarget } from "../lib/entries.js";
import bookingApi from "./bookingApi.js";

// Today is Thursday, January 7, 2027. A `day` is "MM-DD" in that year.

let services;
beforeEach(async () => {
  services = await createTestServices({ isPro: true });
});

const listEntries = async () =>
  (await scheduleApi.listEntries(services, toInstant("2027-01-01"), toInstant("2028-01-01"))).map(
    (entry) => ({ ...entry, day: toLocalDate(entry.startAt).slice(5) }),
  );
const listValues = async (field, count) =>
  (await listEntries())
    .filter(({ status }) => status !== "cancelled")
    .slice(0, count)
    .map((entry) => entry[field])
    .join(" ");
const findTarget = async (day) =>
  getEntryTarget((await listEntries()).find((entry) => entry.day === day));
const findJobId = async (day) => (await findTarget(day)).jobId;
const createRecurrence = (day, values) =>
  createTestRecurrence(services, { date: `2027-${day}`, priceCents: 100, ...values });
const editFutureOccurrences = async (day, changes) =>
  editTestBooking(services, await findTarget(day), changes, "future");

test.each([
  [{ extraWeekdays: [1, 4] }, "01-12 01-14 01-18 01-19"],
  [{ rule: "nweekly", interval: 2, extraWeekdays: [0, 1] }, "01-12 01-17 01-25 01-26"],
  [{ rule: "monthly", weekOfMonth: 2 }, "01-12 02-09 03-09 04-13"],
  [{ rule: "monthly", weekOfMonth: -1, date: "2027-02-26" }, "02-26 03-26 04-30 05-28"],
  [{ rule: "monthly", interval: 3, date: "2027-01-31" }, "01-31 04-30 07-31 10-31"],
])("books the pattern %j", async (values, expectedDays) => {
  await createRecurrence("01-12", values);
  expect(await listValues("day", 4)).toBe(expectedDays);
});

test("moving one of two weekdays keeps the other", async () => {
  await createRecurrence("01-11", { extraWeekdays: [4] });
  await editFutureOccurrences("01-14", { date: "2027-01-15" });
  expect(await listValues("day", 5)).toBe("01-11 01-15 01-18 01-22 01-25");
});

test.each([
  ["weekly", "01-07 01-12 01-19"],
  ["monthly", "01-07 01-12 02-12"],
])("the date picked on a completed job starts the new %s pattern", async (rule, expectedDays) => {
  await jobApi.completeJob(services, await createRecurrence("01-07", { rule }));
  const { nextDates } = await editFutureOccurrences("01-07", { date: "2027-01-12" });
  expect(await listValues("day", 3)).toBe(expectedDays);
  expect(nextDates[0]).toBe("2027-01-12");
});

test.each([
  ["cancelled", (target) => jobApi.cancelJob(services, target.jobId)],
  ["deleted", (target) => bookingApi.deleteBooking(services, target)],
])("a %s occurrence consumes the new date of its own week", async (name, skipOccurrence) => {
  await createRecurrence("01-14");
  await skipOccurrence(await findTarget("01-28"));
  const { nextDates } = await editFutureOccurrences("01-14", { date: "2027-01-19" });
  expect(await listValues("day", 3)).toBe("01-19 02-02 02-09");
  expect(nextDates.slice(0, 2)).toEqual(["2027-02-02", "2027-02-09"]);
});

test("a later price keeps its date when the pattern gets denser", async () => {
  await createRecurrence("01-08", { rule: "nweekly", interval: 2 });
  await editFutureOccurrences("02-05", { priceCents: 130 });
  await editFutureOccurrences("01-08", { rule: "weekly" });
  expect(await listValues("priceCents", 6)).toBe("100 100 100 100 130 130");
});

test("a job that moves past the date of a new price takes it", async () => {
  await createRecurrence("01-08", { extraWeekdays: [1] });
  await editFutureOccurrences("01-22", { priceCents: 130 });
  await editFutureOccurrences("01-08", { extraWeekdays: [6] });
  expect(await listValues("day", 6)).toBe("01-08 01-09 01-15 01-16 01-22 01-23");
  expect(await listValues("priceCents", 6)).toBe("100 100 100 100 130 130");
});

test("a later price survives an end date that is lifted", async () => {
  await createRecurrence("02-01", { rule: "monthly" });
  await editFutureOccurrences("03-01", { priceCents: 130 });
  await editFutureOccurrences("02-01", { endDate: "2027-02-10" });
  await editFutureOccurrences("02-01", { endDate: null });
  expect(await listValues("priceCents", 3)).toBe("100 130 130");
});

test.each([
  ["2027-01-13", "01-13 01-20 01-27 02-03"],
  ["2027-01-17", "01-17 01-24 01-31 02-07"],
  ["2027-01-08", "01-08 01-15 01-22 01-29"],
])("four Mondays moved to start on %s stay four", async (date, expectedDays) => {
  await createRecurrence("01-11", { endDate: "2027-02-01" });
  await editFutureOccurrences("01-11", { date });
  expect(await listValues("day")).toBe(expectedDays);
});

test("a restored job has the address and price that were set while it was skipped", async () => {
  await createRecurrence("01-12");
  const jobId = await findJobId("01-19");
  await jobApi.cancelJob(services, jobId);
  await editFutureOccurrences("01-12", { address: "9 New Road", priceCents: 130 });
  await jobApi.restoreJob(services, jobId);
  expect(await jobApi.getJob(services, jobId)).toMatchObject({
    address: "9 New Road",
    priceCents: 130,
  });
});

test("a run with the wrong year loses no occurrence", async () => {
  await createRecurrence("01-12");
  await generateJobsOn(services, "2028-01-07");
  expect(await generateJobsOn(services, "2027-02-01")).toBe(4);
  expect(await listValues("status", 8)).toBe(Array(8).fill("scheduled").join(" "));
});

test("later jobs keep the checklist of a deleted template", async () => {
  const items = [{ text: "Lock up", isRequired: true }];
  const templateId = await templateApi.createTemplate(services, { name: "Tidy", items });
  await createRecurrence("01-12", { templateId });
  await templateApi.deleteTemplate(services, templateId);
  await generateJobsOn(services, "2027-02-01");
  expect((await jobApi.getJob(services, await findJobId("03-02"))).checklistItems).toMatchObject(
    items,
  );
});

test("a sparser pattern cancels a job with an expense, and the preview names each job that goes", async () => {
  const target = { jobId: await createRecurrence("01-12") };
  const jobId = await findJobId("01-26");
  await createTestExpense(services, { jobId });
  const { booking } = await bookingApi.getBooking(services, target);
  const preview = await bookingApi.previewBooking(services, target, {
    ...booking,
    rule: "monthly",
  });

  expect(await editFutureOccurrences("01-12", { rule: "monthly" })).toEqual(preview);
  expect(preview).toMatchObject({ deletedDates: ["2027-01-19"], cancelledDates: ["2027-01-26"] });
  expect(await services.database.getValue("SELECT jobId FROM expenses")).toBe(jobId);
  expect(await listValues("day", 3)).toBe("01-12 02-12 03-12");
});

test("a new client takes the later occurrences, which outlive the old client", async () => {
  const { clientId } = await jobApi.getJob(
    services,
    await createRecurrence("01-12", { address: null }),
  );
  const newClientId = await createTestClient(services, { name: "Bo", address: "5 Far Ln" });
  await editFutureOccurrences("03-02", { priceCents: 130 });
  await editFutureOccurrences("01-26", { clientId: newClientId });
  expect(await listValues("day", 4)).toBe("01-12 01-19 01-26 02-02");

  await clientApi.deleteClient(services, clientId);
  await generateJobsOn(services, "2027-02-01");
  expect(await listTestJobs(services)).toHaveLength(6);
  expect(await listValues("priceCents", 6)).toBe("100 100 100 100 100 130");
  expect(new Set((await listEntries()).map(({ address }) => address))).toEqual(
    new Set(["5 Far Ln"]),
  );
});
