import { createTestClient, TEST_CLIENT } from "../../../../dev/testing/clientFixtures.js";
import {
  createSignedTestEstimate,
  createTestEstimate,
} from "../../../../dev/testing/estimateFixtures.js";
import { buildLine } from "../../../../dev/testing/invoiceFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { editTestBooking } from "../../../../dev/testing/recurrenceFixtures.js";
import { TEST_SIGNATURE } from "../../../../dev/testing/signatureFixtures.js";
import { TEST_PROFILE } from "../../../../dev/testing/testData.js";
import {
  createTestServices,
  listMediaFiles,
  readAllTables,
} from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import estimateBillingApi from "../../jobBilling/api/estimateBillingApi.js";
import profileApi from "../../profile/api/profileApi.js";
import estimateApi from "./estimateApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const getEstimate = (id) => estimateApi.getEstimate(services, id);

test("stores totals and the deposit, and keeps the fields that an update omits", async () => {
  await profileApi.updateProfile(services, { defaultTaxPct: 8 });
  const id = await createTestEstimate(services, {
    lines: [buildLine(5000, { qty: 2 })],
    discountValue: "10",
    depositValue: "12.5%",
  });
  expect(await getEstimate(id)).toMatchObject({
    status: "draft",
    totalCents: 9720,
    depositCents: 1215,
  });

  await estimateApi.updateEstimate(services, id, { depositType: "amount", depositValue: "$40" });
  await estimateApi.updateEstimate(services, id, { taxPct: 0 });
  expect(await getEstimate(id)).toMatchObject({ totalCents: 9000, depositCents: 4000 });
});

test("numbers estimates apart from invoices, and never reuses a number", async () => {
  await estimateApi.deleteEstimate(services, await createTestEstimate(services));
  expect((await getEstimate(await createTestEstimate(services))).number).toBe("EST-0002");
  expect((await profileApi.getProfile(services)).nextInvoiceNo).toBe(1);
});

test.each([
  [{ lines: [] }, "lines"],
  [{ clientId: "" }, "clientId"],
  [{ depositValue: 101 }, "depositValue"],
  [{ depositValue: "abc" }, "depositValue"],
  [{ depositType: "amount", depositValue: 40_001 }, "depositValue"],
  [{ discountValue: "abc", depositValue: 10 }, "discountValue"],
])("rejects %j at the field %s", async (input, field) => {
  await expect(createTestEstimate(services, input)).rejects.toMatchObject({ field });
});

test("rejects the job of another client", async () => {
  const jobId = await createTestJob(services);
  await expect(createTestEstimate(services, { jobId })).rejects.toMatchObject({
    code: "CLIENT_MISMATCH",
  });
});

test("filters, counts and pages, newest first", async () => {
  const clientId = await createTestClient(services);
  const jobId = await createTestJob(services, { clientId });
  await createTestEstimate(services, { clientId, jobId });
  await createSignedTestEstimate(services, { clientId });
  await createTestEstimate(services);
  const listNumbers = async (query) =>
    (await estimateApi.listEstimates(services, query)).map(({ number }) => number);

  expect(await listNumbers({ limit: 2, offset: 1 })).toEqual(["EST-0002", "EST-0001"]);
  expect(await listNumbers({ status: "draft" })).toEqual(["EST-0003", "EST-0001"]);
  expect(await listNumbers({ clientId, status: "accepted" })).toEqual(["EST-0002"]);
  expect(await listNumbers({ jobId })).toEqual(["EST-0001"]);
  expect(await estimateApi.countEstimatesByStatus(services)).toEqual({ draft: 2, accepted: 1 });
  expect(await estimateApi.countEstimatesByStatus(services, { clientId })).toEqual({
    draft: 1,
    accepted: 1,
  });
});

test.each([
  ["no stroke", { strokes: [] }, "strokes"],
  ["only a dot", { strokes: [[{ x: 5, y: 5 }]] }, "strokes"],
  ["too many points", { strokes: Array(501).fill(TEST_SIGNATURE.strokes[0]) }, "strokes"],
  ["text as a coordinate", { strokes: [[{ x: '"/>', y: 5 }]] }, "strokes.0.0.x"],
  ["a blank name", { signerName: "  " }, "signerName"],
])("rejects a signature with %s", async (_, changes, field) => {
  const id = await createTestEstimate(services);
  await expect(
    estimateBillingApi.signEstimate(services, id, { ...TEST_SIGNATURE, ...changes }),
  ).rejects.toMatchObject({ field });
  expect((await getEstimate(id)).status).toBe("draft");
  expect(await listMediaFiles(services)).toEqual([]);
});

test("a signed estimate keeps its parties, and an unsigned one follows edits", async () => {
  const clientId = await createTestClient(services);
  const signedId = await createSignedTestEstimate(services, { clientId });
  const draftId = await createTestEstimate(services, { clientId });
  await clientApi.updateClient(services, clientId, { address: "1 New St" });
  await profileApi.updateProfile(services, { name: "Renamed" });

  expect((await getEstimate(signedId)).parties).toMatchObject({
    business: { name: TEST_PROFILE.name },
    client: { address: TEST_CLIENT.address },
  });
  expect((await getEstimate(draftId)).parties.client.address).toBe("1 New St");
});

test.each(["accepted", "declined", "converted"])(
  "a signed estimate that is %s is immutable",
  async (status) => {
    const id = await createSignedTestEstimate(services);
    if (status === "declined") await estimateApi.declineEstimate(services, id);
    if (status === "converted") await estimateBillingApi.convertEstimate(services, id);
    const expectedTables = await readAllTables(services);

    await expect(estimateApi.updateEstimate(services, id, { notes: "x" })).rejects.toMatchObject({
      code: "ESTIMATE_SIGNED",
    });
    await expect(estimateApi.deleteEstimate(services, id)).rejects.toMatchObject({
      code: "ESTIMATE_SIGNED",
    });
    await expect(
      estimateBillingApi.signEstimate(services, id, TEST_SIGNATURE),
    ).rejects.toMatchObject({
      code: "INVALID_STATUS",
    });
    await estimateApi.markEstimateSent(services, id);
    expect(await readAllTables(services)).toEqual(expectedTables);
    expect(await listMediaFiles(services)).toEqual([(await getEstimate(id)).signatureFile]);
  },
);

test.each([
  ["draft", createTestEstimate],
  ["accepted", createSignedTestEstimate],
])("a declined estimate reopens as %s", async (expectedStatus, createEstimate) => {
  const id = await createEstimate(services);
  await estimateApi.declineEstimate(services, id);
  await expect(estimateBillingApi.convertEstimate(services, id)).rejects.toMatchObject({
    code: "INVALID_STATUS",
  });
  await estimateBillingApi.reopenEstimate(services, id);
  expect((await getEstimate(id)).status).toBe(expectedStatus);
});

test("reopening unlinks a job that now belongs to another client", async () => {
  const clientId = await createTestClient(services);
  const jobId = await createTestJob(services, { clientId });
  const id = await createTestEstimate(services, { clientId, jobId });
  await estimateApi.declineEstimate(services, id);
  await editTestBooking(services, { jobId }, { clientId: await createTestClient(services) });
  await estimateBillingApi.reopenEstimate(services, id);
  expect((await getEstimate(id)).jobId).toBeNull();
});
