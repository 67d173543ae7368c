import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { editTestBooking } from "../../../../dev/testing/recurrenceFixtures.js";
import {
  createTestServices,
  readAllTables,
  setIsPro,
} from "../../../../dev/testing/testServices.js";
import jobApi from "../../jobs/api/jobApi.js";
import templateApi from "./templateApi.js";

const INPUT = {
  name: "Office",
  items: [
    { text: "Wipe desks", isRequired: false },
    { text: "Set the alarm", isRequired: true },
  ],
};

let services, templateId;
beforeEach(async () => {
  services = await createTestServices({ isPro: true });
  templateId = await templateApi.createTemplate(services, INPUT);
});

const readJobItems = async (jobId) => (await jobApi.getJob(services, jobId)).checklistItems;

test("listTemplates puts custom templates before the six built-in ones", async () => {
  const templates = await templateApi.listTemplates(services);

  expect(templates).toHaveLength(7);
  expect(templates.slice(0, 2)).toMatchObject([
    { name: "Office", isBuiltIn: false, itemCount: 2, requiredItemCount: 1 },
    { name: "House cleaning", isBuiltIn: true, itemCount: 10, requiredItemCount: 4 },
  ]);
});

test("updating or deleting a template leaves existing jobs unchanged", async () => {
  const jobId = await createTestJob(services, { templateId });
  const changes = { name: "Shop", items: [{ text: "Sweep", isRequired: true }] };

  await templateApi.updateTemplate(services, templateId, changes);
  expect(await templateApi.getTemplate(services, templateId)).toMatchObject(changes);
  await templateApi.deleteTemplate(services, templateId);
  await editTestBooking(services, { jobId }, { templateId, title: "Saved again" });

  expect(await templateApi.getTemplate(services, templateId)).toBeNull();
  expect(await readJobItems(jobId)).toMatchObject(INPUT.items);
});

test("without Pro, a custom template is read-only and still usable", async () => {
  await setIsPro(services, false);
  const expectedTables = await readAllTables(services);

  for (const writeTemplate of [
    () => templateApi.createTemplate(services, INPUT),
    () => templateApi.updateTemplate(services, templateId, { ...INPUT, name: "Shop" }),
    () => templateApi.deleteTemplate(services, templateId),
  ]) {
    await expect(writeTemplate()).rejects.toMatchObject({ details: { reason: "templates" } });
  }

  expect(await readAllTables(services)).toEqual(expectedTables);
  expect(await readJobItems(await createTestJob(services, { templateId }))).toMatchObject(
    INPUT.items,
  );
});

test.each(["updateTemplate", "deleteTemplate"])("%s rejects a built-in id", async (methodName) => {
  await expect(templateApi[methodName](services, "car-detailing", INPUT)).rejects.toMatchObject({
    code: "READ_ONLY",
  });
});

test.each([
  ["Enter a name.", { name: " " }],
  ["Add at least one item.", { items: [] }],
  ["The limit is 300 checklist items.", { items: Array(301).fill({ text: "Mop" }) }],
])("createTemplate rejects input with: %s", async (userMessage, overrides) => {
  await expect(
    templateApi.createTemplate(services, { ...INPUT, ...overrides }),
  ).rejects.toMatchObject({ userMessage });
});
