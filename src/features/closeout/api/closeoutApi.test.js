import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  createHourlyTestJob,
  FULL_CLOSEOUT,
  HOURLY_JOB,
  MATERIALS,
  readTestPlan,
  saveTestCloseout,
} from "../../../../dev/testing/closeoutFixtures.js";
import { createSignedTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import { createTestExpense } from "../../../../dev/testing/expenseFixtures.js";
import { buildPaymentInput } from "../../../../dev/testing/invoiceFixtures.js";
import { createCompletedTestJob, createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import documentApi from "../../documents/api/documentApi.js";
import insightApi from "../../insights/api/insightApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import paymentApi from "../../invoices/api/paymentApi.js";
import estimateBillingApi from "../../jobBilling/api/estimateBillingApi.js";
import jobBillingApi from "../../jobBilling/api/jobBillingApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import missingTripApi from "../../missingTrips/api/missingTripApi.js";
import { FREE_QUOTAS } from "../../plan/constants.js";
import profileApi from "../../profile/api/profileApi.js";
import closeoutApi from "./closeoutApi.js";

let services;
let clientId;

beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
});

test("Save bills, pays, logs the drive and sets the reminder, and a second call adds nothing", async () => {
  const jobId = await createHourlyTestJob(services, { clientId });
  const results = await Promise.allSettled(
    [1, 2].map(() => closeoutApi.saveCloseout(services, jobId, FULL_CLOSEOUT)),
  );
  expect(results).toMatchObject([{ status: "fulfilled" }, { reason: { code: "BILL_CHANGED" } }]);
  expect(await readAllTables(services)).toMatchObject({
    invoices: [{ number: "INV-0001", status: "paid", totalCents: 45_488 }],
    payments: [{ amountCents: 45_488, method: "card" }],
    expenses: [{ amountCents: 21_240 }, { amountCents: 300, category: "fees", jobId }],
    trips: [{ jobId, miles: 6.2, date: "2027-01-06" }],
    rebookRules: [{ clientId, interval: 3, unit: "month" }],
  });
  expect(await insightApi.getHourlyEarnings(services)).toMatchObject({
    titles: [{ name: "Fence repair", minutes: 200, hourlyCents: 7_184 }],
    clients: [{ key: clientId, hourlyCents: 7_184 }],
  });
});

test.each([
  [{ distances: {} }, { field: "distances.drive" }],
  [{ amountCents: "abc" }, { field: "amountCents" }],
  [{ amountCents: "500" }, { code: "OVERPAYMENT" }],
])("Save with %j is rejected with nothing changed", async (changes, error) => {
  const jobId = await createHourlyTestJob(services, { clientId });
  const tables = await readAllTables(services);
  await expect(
    saveTestCloseout(services, jobId, { ...FULL_CLOSEOUT, ...changes }),
  ).rejects.toMatchObject(error);
  expect(await readAllTables(services)).toEqual(tables);
});

test("a client's choices are remembered, but never a payment", async () => {
  const completeJob = () => createCompletedTestJob(services, { clientId });
  await saveTestCloseout(services, await completeJob(), {
    method: "cash",
    checks: { send: false },
  });
  const secondJobId = await completeJob();
  expect((await readTestPlan(services, secondJobId)).send.isChecked).toBe(false);
  await saveTestCloseout(services, secondJobId);

  const thirdJobId = await completeJob();
  await saveTestCloseout(services, thirdJobId, { method: "cash", checks: { [thirdJobId]: false } });
  expect(await saveTestCloseout(services, await completeJob())).toEqual([]);
  expect((await readAllTables(services)).invoices).toMatchObject([
    { status: "paid" },
    { status: "issued" },
  ]);
  expect(await jobBillingApi.countBillableJobs(services, clientId)).toBe(2);
  expect((await readTestPlan(services, await createCompletedTestJob(services))).dueCents).toBe(
    22_500,
  );
});

test("one payment covers the rest after a deposit and the materials, less credit, with a tip", async () => {
  const jobId = await createCompletedTestJob(services, { clientId });
  const estimateId = await createSignedTestEstimate(services, {
    clientId,
    jobId,
    depositValue: 25,
  });
  await estimateBillingApi.recordDeposit(services, estimateId, buildPaymentInput(10_000));
  await createTestExpense(services, { ...MATERIALS, jobId });
  await paymentApi.recordClientPayment(
    services,
    clientId,
    buildPaymentInput(35_000, { allocations: [], overpayment: "credit" }),
  );
  expect((await readTestPlan(services, jobId)).dueCents).toBe(30_000 + 25_488 - 35_000);

  await saveTestCloseout(services, jobId, {
    method: "check",
    amountCents: "220",
    overpayment: "tip",
  });
  expect((await readAllTables(services)).invoices).toMatchObject([
    { status: "paid", tipCents: 0 },
    { status: "paid", tipCents: 1_512 },
  ]);
  expect((await invoiceApi.getClientBalance(services, clientId)).balanceCents).toBe(0);
});

test("a job with no price takes one on the sheet, with the default tax", async () => {
  await profileApi.updateProfile(services, { defaultTaxPct: 8 });
  const jobId = await createCompletedTestJob(services, { clientId, ...HOURLY_JOB });
  expect(await saveTestCloseout(services, jobId, { method: "cash" })).toEqual([]);
  await saveTestCloseout(services, jobId, { priceCents: 15_000, method: "cash" });
  expect(await readAllTables(services)).toMatchObject({
    jobs: [{ priceCents: 15_000, hourlyRateCents: null, isInvoiced: true }],
    payments: [{ amountCents: 16_200 }],
  });
});

test("nothing applies to free work with no drive and a next booking", async () => {
  const jobId = await createCompletedTestJob(services, { clientId });
  await jobApi.setInvoiceSkipped(services, jobId, true);
  await missingTripApi.setTripSkipped(services, [jobId], true);
  expect((await readTestPlan(services, jobId)).isEmpty).toBe(false);
  await createTestJob(services, { clientId });
  expect((await readTestPlan(services, jobId)).isEmpty).toBe(true);
});

test("an invoice with its report consumes one PDF, and Save works once the quota is used", async () => {
  const closeJob = async () =>
    (await saveTestCloseout(services, await createCompletedTestJob(services, { clientId })))[0];
  const request = { type: "invoice", id: await closeJob(), hasReports: true };
  expect((await documentApi.getPreview(services, request)).content.attachments).toMatchObject([
    { title: "Job report" },
  ]);
  for (let index = 0; index < FREE_QUOTAS.pdfs; index++)
    await documentApi.createPdf(services, request);

  const id = await closeJob();
  await expect(documentApi.createPdf(services, { ...request, id })).rejects.toMatchObject({
    code: "UPGRADE_REQUIRED",
  });
  expect((await invoiceApi.getInvoice(services, id)).number).toBe("INV-0002");
});

test("a distance typed for the drive also fills the same drive back", async () => {
  const jobId = await createCompletedTestJob(services, { clientId });
  await saveTestCloseout(services, jobId, {
    checks: { drive: true, driveBack: true },
    distances: { drive: "6.2" },
    commutePolicy: "include",
  });
  expect((await readAllTables(services)).trips).toMatchObject([{ miles: 6.2 }, { miles: 6.2 }]);
});
