import {
  createTestRecurrence,
  editTestBooking,
  generateJobsOn,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import checklistApi from "../../jobs/api/checklistApi.js";
import { readChecklistItems } from "../../jobs/api/checklistRows.js";
import jobApi from "../../jobs/api/jobApi.js";
import bookingApi from "./bookingApi.js";

let services;
let jobIds;

beforeEach(async () => {
  services = await createTestServices();
  await createTestRecurrence(services);
  jobIds = (await listTestJobs(services)).map(({ id }) => id);
});

const listChecklists = async () =>
  Promise.all(
    (await listTestJobs(services)).map(({ id }) => readChecklistItems(services.database, id)),
  );

const listTexts = async () =>
  (await listChecklists()).map((items) => items.map(({ text }) => text).join());

test("additions and removals reach later and generated jobs, which keep their own items", async () => {
  const [itemId] = await checklistApi.createItems(services, jobIds[1], [{ text: "Cat" }]);
  await checklistApi.setItemDone(services, itemId, true);
  await checklistApi.createItems(services, jobIds[2], [{ text: "Oven" }]);

  await bookingApi.applyChecklistToRecurrence(services, jobIds[1]);
  await generateJobsOn(services, "2027-01-10");

  expect(await listTexts()).toEqual(["", "Cat", "Cat,Oven", "Cat", "Cat"]);
  expect((await listChecklists()).flat().filter(({ isDone }) => isDone)).toHaveLength(1);

  await checklistApi.deleteItem(services, itemId);
  await bookingApi.applyChecklistToRecurrence(services, jobIds[1]);
  expect(await listTexts()).toEqual(["", "", "Oven", "", ""]);
});

test("an edited template skips a started job and persists across a change of weekday", async () => {
  await checklistApi.applyTemplate(services, jobIds[0], "house-cleaning");
  await checklistApi.createItems(services, jobIds[0], [{ text: "Cat" }]);
  await jobApi.startJob(services, jobIds[0]);
  await jobApi.startJob(services, jobIds[1]);

  expect(await bookingApi.applyChecklistToRecurrence(services, jobIds[0])).toMatchObject({
    lockedJobCount: 1,
  });
  await editTestBooking(services, { jobId: jobIds[2] }, { date: "2027-01-27" }, "future");
  await generateJobsOn(services, "2027-01-11");

  expect((await listChecklists()).map((items) => items.length)).toEqual([11, 0, 11, 11, 11]);
});
