import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import { createIssuedTestInvoice } from "../../../../dev/testing/invoiceFixtures.js";
import {
  createCompletedTestJob,
  createTestJob,
  deleteTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import { editTestBooking } from "../../../../dev/testing/recurrenceFixtures.js";
import {
  createTestServices,
  readAllTables,
  setIsPro,
} from "../../../../dev/testing/testServices.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import { MAX_JOB_DURATION_MS } from "../constants.js";
import checklistApi from "./checklistApi.js";
import jobApi from "./jobApi.js";
import { updateJobRow } from "./jobRows.js";

const START_AT = toTestInstant("13:30");

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const getJob = (id) => jobApi.getJob(services, id);

describe("creating a job", () => {
  test("copies the template's checklist", async () => {
    const job = await getJob(await createTestJob(services, { templateId: "pressure-washing" }));

    expect(job).toMatchObject({ status: "scheduled", client: { name: "Maple Court Rentals" } });
    expect(job.checklistItems).toHaveLength(10);
    expect(job.checklistItems[2]).toMatchObject({
      text: "Cover outlets and plants",
      isRequired: true,
      isDone: false,
    });
  });

  test.each([
    [{ title: "  " }, "title", "Enter a title."],
    [{ title: "x".repeat(201) }, "title", "The limit is 200 characters."],
    [{ endAt: START_AT }, "endAt", "The end must be after the start."],
    [{ endAt: START_AT + MAX_JOB_DURATION_MS + 1 }, "endAt", "The limit for one job is 30 days."],
    [{ priceCents: -1 }, "priceCents", "This can't be negative."],
  ])("rejects invalid input at its field (%#)", async (overrides, field, userMessage) => {
    await expect(createTestJob(services, overrides)).rejects.toMatchObject({ field, userMessage });
  });

  test("rejects an unknown client", async () => {
    await expect(createTestJob(services, { clientId: "unknown" })).rejects.toMatchObject({
      code: "NOT_FOUND",
    });
  });

  test("blocks the 11th free job of a month, even after a deletion, until Pro or the 1st", async () => {
    const overrides = { clientId: await createTestClient(services), templateId: "house-cleaning" };
    const createJob = () => createTestJob(services, overrides);
    const jobIds = await Promise.all(Array.from({ length: 10 }, createJob));
    await deleteTestJob(services, jobIds[0]);
    const expectedTables = await readAllTables(services);

    await expect(createJob()).rejects.toMatchObject({ details: { reason: "jobs" } });
    expect(await readAllTables(services)).toEqual(expectedTables);

    await setIsPro(services, true);
    await expect(createJob()).resolves.toEqual(expect.any(String));
    await setIsPro(services, false);
    services.clock.setNow(toTestInstant("00:00", "2027-02-01"));
    await expect(createJob()).resolves.toEqual(expect.any(String));
  });
});

describe("updating a job", () => {
  test("keeps the fields that the input omits, and the checklist", async () => {
    const jobId = await createTestJob(services, { templateId: "house-cleaning" });
    const { checklistItems } = await getJob(jobId);

    await services.database.runTransaction((transaction) =>
      updateJobRow(services, transaction, jobId, { title: "Café patio", status: "completed" }),
    );

    expect(await getJob(jobId)).toMatchObject({
      title: "Café patio",
      status: "scheduled",
      priceCents: 22_500,
      searchText: "cafe patio 418 maple ct",
      checklistItems,
    });
  });

  test("a new template replaces only the untouched items", async () => {
    const jobId = await createTestJob(services, { templateId: "house-cleaning" });
    const [checkedItem] = (await getJob(jobId)).checklistItems;
    await checklistApi.setItemDone(services, checkedItem.id, true);
    await checklistApi.createItems(services, jobId, [{ text: "Feed the cat" }]);
    const changeTemplate = async (templateId) => {
      await editTestBooking(services, { jobId }, { templateId });
      return (await getJob(jobId)).checklistItems.map((item) => item.text);
    };
    const keptTexts = [checkedItem.text, "Feed the cat"];

    expect((await changeTemplate("handyman-visit")).slice(0, 3)).toEqual([
      ...keptTexts,
      "Confirm the work and the price",
    ]);
    expect(await changeTemplate("house-cleaning")).toHaveLength(11);
    expect(await changeTemplate(null)).toEqual(keptTexts);
  });

  test.each([
    ["an invoice", createIssuedTestInvoice],
    ["an estimate", createTestEstimate],
  ])("rejects another client while the job has %s", async (documentName, createDocument) => {
    const { id: jobId, clientId } = await getJob(await createTestJob(services));
    await createDocument(services, { clientId, jobId });
    const input = { clientId: await createTestClient(services) };

    await expect(editTestBooking(services, { jobId }, input)).rejects.toMatchObject({
      field: "clientId",
      userMessage: `This job has ${documentName}, so its client can't be changed.`,
    });
  });

  test("accepts another client once the invoice is void", async () => {
    const { id: jobId, clientId } = await getJob(await createTestJob(services));
    const invoiceId = await createIssuedTestInvoice(services, { clientId, jobId });
    await invoiceApi.voidInvoice(services, invoiceId);
    const input = { clientId: await createTestClient(services) };

    await editTestBooking(services, { jobId }, input);

    expect(await getJob(jobId)).toMatchObject(input);
  });
});

describe("status transitions", () => {
  test("completeJob names the unchecked required items, and ignores optional ones", async () => {
    const jobId = await createTestJob(services);
    const [, ...requiredIds] = await checklistApi.createItems(services, jobId, [
      { text: "Water plants" },
      { text: "Mop", isRequired: true },
      { text: "Lock up", isRequired: true },
    ]);

    await expect(jobApi.completeJob(services, jobId)).rejects.toMatchObject({
      userMessage: "Still to do: Mop; Lock up",
    });
    for (const id of requiredIds) await checklistApi.setItemDone(services, id, true);
    await jobApi.completeJob(services, jobId);

    expect(await getJob(jobId)).toMatchObject({
      status: "completed",
      completedAt: expect.any(Number),
    });
  });

  test("a repeated transition changes nothing", async () => {
    const jobId = await createCompletedTestJob(services);
    const expectedJob = await getJob(jobId);
    services.clock.setNow(toTestInstant("18:00"));

    await jobApi.completeJob(services, jobId);

    expect(await getJob(jobId)).toEqual(expectedJob);
  });

  test("a cancelled job cannot start or complete until it is restored", async () => {
    const jobId = await createTestJob(services);
    await jobApi.startJob(services, jobId);
    await jobApi.cancelJob(services, jobId);

    for (const method of [jobApi.startJob, jobApi.completeJob]) {
      await expect(method(services, jobId)).rejects.toMatchObject({ code: "INVALID_STATUS" });
    }
    await jobApi.restoreJob(services, jobId);

    expect(await getJob(jobId)).toMatchObject({ status: "scheduled", startedAt: null });
  });

  test("a completed job cannot be cancelled, and can be reopened", async () => {
    const jobId = await createCompletedTestJob(services);

    await expect(jobApi.cancelJob(services, jobId)).rejects.toMatchObject({
      userMessage: "You can't cancel a job that is completed.",
    });
    await jobApi.reopenJob(services, jobId);

    expect(await getJob(jobId)).toMatchObject({ status: "in_progress", completedAt: null });
  });
});

test("deleting a job deletes the checklist and only unlinks the invoice", async () => {
  const job = await getJob(await createTestJob(services, { templateId: "house-cleaning" }));
  await createIssuedTestInvoice(services, { clientId: job.clientId, jobId: job.id });

  await deleteTestJob(services, job.id);

  expect(await getJob(job.id)).toBeNull();
  expect(await readAllTables(services)).toMatchObject({
    checklistItems: [],
    invoices: [{ status: "issued", jobId: null }],
  });
});

test("updateJobNotes rejects text past the limit and keeps the saved notes", async () => {
  const jobId = await createTestJob(services);
  await jobApi.updateJobNotes(services, jobId, "Oil stain lightened");

  await expect(jobApi.updateJobNotes(services, jobId, "x".repeat(10_001))).rejects.toMatchObject({
    userMessage: "The limit is 10,000 characters.",
  });
  expect((await getJob(jobId)).notes).toBe("Oil stain lightened");
});
