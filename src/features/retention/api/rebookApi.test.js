import fc from "fast-check";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { createTestRecurrence } from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { addDays } from "../../../helpers/dates.js";
import clientApi from "../../clients/api/clientApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import profileApi from "../../profile/api/profileApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import rebookApi from "./rebookApi.js";
import reviewApi from "./reviewApi.js";

const THREE_MONTHS = { interval: 3, unit: "month" };
const ONE_WEEK = { interval: 1, unit: "week" };

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices({ isPro: true });
  clientId = await createTestClient(services);
});

const createJobOn = (date, values) =>
  createTestJob(services, { clientId, startAt: toTestInstant("10:00", date), ...values });

const listDueDatesOn = async (date) => {
  services.clock.setNow(toTestInstant("09:00", date));
  return (await rebookApi.listDueRules(services)).map(({ dueDate }) => dueDate);
};

test("a client is due one interval after its last job that was not cancelled", async () => {
  await createJobOn("2026-11-30");
  await jobApi.cancelJob(services, await createJobOn("2027-01-04"));
  await rebookApi.setInterval(services, { clientId }, THREE_MONTHS);
  expect(await listDueDatesOn("2027-02-27")).toEqual([]);
  expect(await listDueDatesOn("2027-02-28")).toEqual(["2027-02-28"]);
});

test("a rule is listed from its due date on, for any interval", async () => {
  const intervalArbitrary = fc.record({
    interval: fc.integer({ min: 1, max: 104 }),
    unit: fc.constantFrom("week", "month"),
  });
  await fc.assert(
    fc.asyncProperty(intervalArbitrary, fc.nat(365), async (interval, dayCount) => {
      services.clock.setNow(toTestInstant("23:30", addDays("2027-01-07", dayCount)));
      await rebookApi.setInterval(services, { clientId }, interval);
      const { dueDate } = await rebookApi.getRule(services, { clientId });
      expect(await listDueDatesOn(addDays(dueDate, -1))).toEqual([]);
      expect(await listDueDatesOn(dueDate)).toEqual([dueDate]);
    }),
  );
});

describe("a client that is due", () => {
  beforeEach(async () => {
    await createJobOn("2026-12-01");
    await rebookApi.setInterval(services, { clientId }, ONE_WEEK);
  });

  test("leaves the list while a job is booked", async () => {
    const jobId = await createJobOn("2027-03-01");
    expect(await listDueDatesOn("2027-01-07")).toEqual([]);
    await jobApi.cancelJob(services, jobId);
    expect(await listDueDatesOn("2027-01-07")).toEqual(["2026-12-08"]);
  });

  test("leaves the list with a recurrence whose next job is not generated yet", async () => {
    await createTestRecurrence(services, { clientId, rule: "monthly", interval: 3 });
    expect(await listDueDatesOn("2027-02-20")).toEqual([]);
  });

  test("is listed when its recurrence has no occurrence before its end date", async () => {
    await createTestRecurrence(services, {
      clientId,
      date: "2027-01-07",
      rule: "monthly",
      endDate: "2027-02-06",
    });
    expect(await listDueDatesOn("2027-01-20")).toEqual(["2027-01-14"]);
  });

  test("leaves the list when archived", async () => {
    await clientApi.setClientArchived(services, clientId, true);
    expect(await listDueDatesOn("2027-01-07")).toEqual([]);
  });

  test("is snoozed until the chosen date, or until its next job", async () => {
    const [{ id }] = await rebookApi.listDueRules(services);
    await rebookApi.snoozeRule(services, id, THREE_MONTHS);
    expect(await listDueDatesOn("2027-04-06")).toEqual([]);
    expect(await listDueDatesOn("2027-04-07")).toEqual(["2027-04-07"]);
    await createJobOn("2027-01-20");
    expect(await listDueDatesOn("2027-02-01")).toEqual(["2027-01-27"]);
  });

  test("gets a text without its notes, or an email when it has no phone", async () => {
    await clientApi.updateClient(services, clientId, { notes: "Gate 4421" });
    await rebookApi.openMessage(services, { clientId });
    await clientApi.updateClient(services, clientId, { phone: null });
    await rebookApi.openMessage(services, { clientId });
    expect(services.linking.listOpenedUrls().map(decodeURIComponent)).toEqual([
      expect.stringMatching(/^sms:5550100142.body=(?!.*4421).*Dec 1, 2026/),
      expect.stringMatching(/^mailto:office@maplecourt.example/),
    ]);
    expect((await rebookApi.listDueRules(services))[0].contactedAt).toEqual(expect.any(Number));
  });
});

test("a property's rule follows only the jobs at that property", async () => {
  const propertyId = await propertyApi.createProperty(services, { clientId, name: "Unit 1" });
  await createJobOn("2026-10-01", { propertyId });
  await createTestRecurrence(services, { clientId });
  await rebookApi.setInterval(services, { clientId, propertyId }, THREE_MONTHS);
  expect(await rebookApi.listDueRules(services)).toMatchObject([
    { propertyName: "Unit 1", dueDate: "2027-01-01" },
  ]);
  expect(await rebookApi.getPropertySchedules(services, clientId)).toEqual({
    [propertyId]: { nextJobAt: null, dueDate: "2027-01-01" },
  });
});

test("a property's next job can be a pending occurrence", async () => {
  const propertyId = await propertyApi.createProperty(services, { clientId, name: "Unit 1" });
  await createTestRecurrence(services, {
    clientId,
    propertyId,
    date: "2027-01-07",
    startMinute: 9 * 60,
    rule: "monthly",
    interval: 2,
  });
  services.clock.setNow(toTestInstant("09:00", "2027-01-08"));
  expect(await rebookApi.getPropertySchedules(services, clientId)).toEqual({
    [propertyId]: { nextJobAt: toTestInstant("09:00", "2027-03-07"), dueDate: null },
  });
});

test("booking again proposes the rule's interval, or else the usual one", async () => {
  const job = await jobApi.getJob(services, await createJobOn("2027-01-05"));
  expect(await rebookApi.getProposedDate(services, job)).toBeNull();
  for (const date of ["2026-12-23", "2026-12-08", "2026-09-01"]) await createJobOn(date);
  expect(await rebookApi.getProposedDate(services, job)).toBe("2027-01-19");
  await rebookApi.setInterval(services, { clientId }, THREE_MONTHS);
  expect(await rebookApi.getProposedDate(services, job)).toBe("2027-04-05");
});

test.each(["0", "1.5", "105", ""])(
  "rejects the interval %j, and keeps the rule",
  async (interval) => {
    await rebookApi.setInterval(services, { clientId }, ONE_WEEK);
    await expect(
      rebookApi.setInterval(services, { clientId }, { interval, unit: "week" }),
    ).rejects.toMatchObject({ field: "interval" });
    expect(await rebookApi.getRule(services, { clientId })).toMatchObject(ONE_WEEK);
  },
);

test("a review request needs the profile's link, and records its time", async () => {
  await expect(reviewApi.requestReview(services, clientId, "phone")).rejects.toMatchObject({
    code: "MISSING_REVIEW_LINK",
  });
  await profileApi.updateProfile(services, { reviewLink: "https://example.com/r?id=1&s=2" });
  await reviewApi.requestReview(services, clientId, "phone");
  expect(services.linking.listOpenedUrls()).toEqual([
    expect.stringContaining(encodeURIComponent("https://example.com/r?id=1&s=2")),
  ]);
  const { reviewRequestedAt } = await clientApi.getClient(services, clientId);
  expect(reviewRequestedAt).toBeGreaterThanOrEqual(toTestInstant("09:00"));
});
