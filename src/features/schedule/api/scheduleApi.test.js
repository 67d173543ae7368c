import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { createTestRecurrence } from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import jobApi from "../../jobs/api/jobApi.js";
import scheduleApi from "./scheduleApi.js";

const buildRange = (startTime, endTime, date) => ({
  startAt: toTestInstant(startTime, date),
  endAt: toTestInstant(endTime, date),
});

const listOverlaps = async (...args) => (await scheduleApi.listConflicts(...args)).entries;

test("overlaps omit the edited job, cancelled jobs and adjacent jobs", async () => {
  const services = await createTestServices();
  const range = buildRange("10:00", "12:00");
  const jobId = await createTestJob(services, range);
  const otherJobId = await createTestJob(services, buildRange("11:00", "13:00"));
  await createTestJob(services, buildRange("12:00", "13:00"));
  await jobApi.cancelJob(services, await createTestJob(services, range));
  expect(await listOverlaps(services, [range], { targets: [{ jobId }] })).toMatchObject([
    { id: otherJobId },
  ]);
  expect(await listOverlaps(services, [range])).toHaveLength(2);
});

test("overlaps include a planned occurrence that began the night before", async () => {
  const services = await createTestServices();
  await createTestRecurrence(services, { startMinute: 22 * 60, endMinute: 120, endDayOffset: 1 });
  expect(await listOverlaps(services, [buildRange("01:00", "03:00", "2027-03-03")])).toMatchObject([
    { occurrenceDate: "2027-03-02", status: "planned" },
  ]);
});

test("overlaps are found for a later date of a booking", async () => {
  const services = await createTestServices();
  const ranges = ["2027-01-12", "2027-01-19"].map((date) => buildRange("09:00", "11:00", date));
  const jobId = await createTestJob(services, ranges[1]);
  await createTestJob(services, buildRange("09:00", "11:00", "2027-01-15"));
  expect(await listOverlaps(services, ranges)).toMatchObject([{ id: jobId }]);
});

test("suggestions are distinct and latest first, and another client gets only unvarying prices", async () => {
  const services = await createTestServices();
  const clientId = await createTestClient(services, { address: "Office" });
  for (const [time, address, priceCents] of [
    ["08:00", "Unit 1", 100],
    ["09:00", "Unit 2", 200],
    ["10:00", "unit 1", 100],
  ]) {
    await createTestJob(services, { clientId, address, priceCents, startAt: toTestInstant(time) });
  }
  expect(await scheduleApi.getSuggestions(services, clientId)).toMatchObject({
    addresses: ["Office", "unit 1", "Unit 2"],
    jobs: [{ priceCents: 100 }, { priceCents: 200 }],
  });
  await createTestJob(services, { clientId, title: "Wax", priceCents: 300 });
  const otherClientId = await createTestClient(services, { address: null });
  expect(await scheduleApi.getSuggestions(services, otherClientId)).toMatchObject({
    addresses: [],
    jobs: [
      { title: "Wax", priceCents: 300, address: null },
      { title: "Driveway wash", priceCents: null, address: null },
    ],
  });
});
