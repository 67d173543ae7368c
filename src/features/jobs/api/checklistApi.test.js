import {
  createCompletedTestJob,
  createTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import { editTestBooking } from "../../../../dev/testing/recurrenceFixtures.js";
import {
  createTestServices,
  readAllTables,
  setIsPro,
} from "../../../../dev/testing/testServices.js";
import templateApi from "../../templates/api/templateApi.js";
import checklistApi from "./checklistApi.js";
import { readRebookedItems } from "./checklistRows.js";
import jobApi from "./jobApi.js";

const TEMPLATE = { templateId: "handyman-visit" };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const getJob = (id) => jobApi.getJob(services, id);

test("checkOptionalItems leaves the required items and other jobs unchecked", async () => {
  const jobId = await createTestJob(services, TEMPLATE);
  const otherJobId = await createTestJob(services, TEMPLATE);

  await checklistApi.checkOptionalItems(services, jobId);

  const { checklistItems } = await getJob(jobId);
  expect(checklistItems.map((item) => item.isDone)).toEqual(
    checklistItems.map((item) => !item.isRequired),
  );
  expect((await getJob(otherJobId)).checklistItems.some((item) => item.isDone)).toBe(false);
});

test("concurrent checks all count", async () => {
  const { id, checklistItems } = await getJob(await createTestJob(services, TEMPLATE));

  await Promise.all(
    checklistItems.map((item) => checklistApi.setItemDone(services, item.id, true)),
  );

  expect((await getJob(id)).checklistItems.filter((item) => item.isDone)).toHaveLength(10);
});

test.each([
  ["2027-01-07", "in_progress"],
  ["2027-01-08", "scheduled"],
])("checking an item of a job on %s leaves it %s", async (date, expectedStatus) => {
  const startAt = toTestInstant("13:30", date);
  const job = await getJob(await createTestJob(services, { ...TEMPLATE, startAt }));

  await checklistApi.setItemDone(services, job.checklistItems[0].id, true);

  expect((await getJob(job.id)).status).toBe(expectedStatus);
});

describe("a completed job", () => {
  let jobId, requiredItem, optionalItem;
  beforeEach(async () => {
    jobId = await createCompletedTestJob(services, TEMPLATE);
    [requiredItem, optionalItem] = (await getJob(jobId)).checklistItems;
    await checklistApi.setItemDone(services, optionalItem.id, false);
  });

  test("stays completed with unchecked optional items", async () => {
    await checklistApi.createItems(services, jobId, [{ text: "Oil the hinges" }]);

    expect((await getJob(jobId)).status).toBe("completed");
  });

  test.each([
    ["setItemDone", () => [requiredItem.id, false]],
    ["createItems", () => [jobId, [{ text: "Caulk the tub", isRequired: true }]]],
    ["updateItem", () => [optionalItem.id, { ...optionalItem, isRequired: true }]],
    ["applyTemplate", () => [jobId, "car-detailing"]],
  ])("reopens when %s leaves a required item unchecked", async (methodName, getArguments) => {
    await checklistApi[methodName](services, ...getArguments());

    expect(await getJob(jobId)).toMatchObject({ status: "in_progress", completedAt: null });
  });
});

test("a new item goes last, also after a deletion", async () => {
  const jobId = await createTestJob(services);
  const [firstId] = await checklistApi.createItems(services, jobId, [{ text: "C" }, { text: "B" }]);

  await checklistApi.deleteItem(services, firstId);
  await checklistApi.createItems(services, jobId, [{ text: " A " }]);

  expect((await getJob(jobId)).checklistItems.map((item) => item.text)).toEqual(["B", "A"]);
});

test("the 301st item is rejected, from the user or from a template", async () => {
  const jobId = await createTestJob(services);
  await checklistApi.createItems(services, jobId, Array(300).fill({ text: "Wipe a window" }));
  const expectedTables = await readAllTables(services);
  const expectedError = { userMessage: "The limit is 300 checklist items." };

  await expect(checklistApi.createItems(services, jobId, [{ text: "Mop" }])).rejects.toMatchObject(
    expectedError,
  );
  await expect(editTestBooking(services, { jobId }, TEMPLATE)).rejects.toMatchObject(expectedError);
  expect(await readAllTables(services)).toEqual(expectedTables);
});

describe("an item that could not be done", () => {
  const REASON = { skipReason: "Gate locked" };
  let jobId, itemIds;
  beforeEach(async () => {
    jobId = await createTestJob(services);
    itemIds = await checklistApi.createItems(services, jobId, [
      { text: "Side path", isRequired: true },
      { text: "Shed" },
      { text: "Drive" },
    ]);
    await checklistApi.skipItem(services, itemIds[0], REASON);
    await checklistApi.skipItem(services, itemIds[1], REASON);
  });

  test("needs a reason", async () => {
    await expect(
      checklistApi.skipItem(services, itemIds[2], { skipReason: " " }),
    ).rejects.toMatchObject({ field: "skipReason" });
  });

  test("is never checked with the rest, and survives a change of template", async () => {
    await checklistApi.checkOptionalItems(services, jobId);
    await checklistApi.applyTemplate(services, jobId, "car-detailing");

    expect((await getJob(jobId)).checklistItems.slice(0, 3)).toMatchObject([
      { isDone: false, ...REASON },
      { isDone: false, ...REASON },
      { isDone: true },
    ]);
  });

  test("does not block completion until it is undone", async () => {
    await jobApi.completeJob(services, jobId);
    await checklistApi.setItemDone(services, itemIds[0], false);

    await expect(jobApi.completeJob(services, jobId)).rejects.toMatchObject({
      userMessage: "Still to do: Side path",
    });
  });
});

test("a repeat of a job has its edited template and its own items", async () => {
  await setIsPro(services, true);
  const template = { name: "Home", items: [{ text: "Mop", heading: "Kitchen" }, { text: "Dust" }] };
  const templateId = await templateApi.createTemplate(services, template);
  const jobId = await createTestJob(services, { templateId });
  await checklistApi.createItems(services, jobId, [{ text: "Feed the cat" }]);
  template.items[1] = { text: "Mop", heading: "Bath" };
  await templateApi.updateTemplate(services, templateId, template);

  expect(await readRebookedItems(services.database, await getJob(jobId))).toMatchObject([
    ...template.items,
    { text: "Feed the cat", isCustom: true },
  ]);
});

test("a renamed item replaces its template item in a repeat of the job", async () => {
  await setIsPro(services, true);
  const template = { name: "Home", items: [{ text: "Mop" }] };
  const templateId = await templateApi.createTemplate(services, template);
  const jobId = await createTestJob(services, { templateId });
  const [{ id }] = (await getJob(jobId)).checklistItems;
  for (const text of ["Mop twice", "Steam mop"])
    await checklistApi.updateItem(services, id, { text });
  template.items.push({ text: "Dust" });
  await templateApi.updateTemplate(services, templateId, template);

  expect(await readRebookedItems(services.database, await getJob(jobId))).toMatchObject([
    { text: "Dust" },
    { text: "Steam mop" },
  ]);
});
