import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  createHourlyTestJob,
  createTestTimeEntry,
  HOURLY_JOB,
} from "../../../../dev/testing/closeoutFixtures.js";
import { createSignedTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import { createTestExpense } from "../../../../dev/testing/expenseFixtures.js";
import {
  buildPaymentInput,
  createIssuedTestInvoice,
  recordTestPayment,
} from "../../../../dev/testing/invoiceFixtures.js";
import {
  createCompletedTestJob,
  createTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import { buildNewEstimateValues } from "../../estimates/lib/estimateFormValues.js";
import expenseApi from "../../expenses/api/expenseApi.js";
import insightApi from "../../insights/api/insightApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import profileApi from "../../profile/api/profileApi.js";
import timeEntryApi from "../../timeEntries/api/timeEntryApi.js";
import { toEntryValues } from "../../timeEntries/lib/timeEntryRules.js";
import buildNewInvoiceForm from "../lib/buildNewInvoiceForm.js";
import cancelledJobApi from "./cancelledJobApi.js";
import estimateBillingApi from "./estimateBillingApi.js";
import jobBillingApi from "./jobBillingApi.js";

let services;

const invoiceJob = async (jobId) => {
  const [invoiceId, ...otherIds] = await jobBillingApi.invoiceJob(services, jobId);
  expect(otherIds).toEqual([]);
  await invoiceApi.issueInvoice(services, invoiceId);
  return invoiceApi.getInvoice(services, invoiceId);
};

const expectUnbilledCents = async (totalCents) =>
  expect(await jobBillingApi.getUninvoicedSummary(services)).toEqual({
    jobCount: Math.sign(totalCents),
    totalCents,
  });

beforeEach(async () => {
  services = await createTestServices();
});

test("time and materials are billed once, and no line holds the cost, markup or vendor", async () => {
  const jobId = await createHourlyTestJob(services);
  await createTestExpense(services, { jobId });
  await expectUnbilledCents(45_488);
  const invoice = await invoiceJob(jobId);
  expect(invoice.lines).toMatchObject([
    { durationMinutes: 200, unitPriceCents: 6_000 },
    { description: "Pickets and screws", qty: 1, unitPriceCents: 25_488 },
  ]);
  await expectUnbilledCents(0);
  expect(await jobBillingApi.invoiceJob(services, jobId)).toEqual([]);

  await recordTestPayment(services, invoice.id, 45_488);
  expect(await insightApi.listJobProfits(services, { limit: 1 })).toMatchObject([
    { revenueCents: 45_488, costCents: 21_240 + 4_250 },
  ]);
});

test("time and materials added after the invoice are offered, and editing billed ones changes nothing", async () => {
  const jobId = await createHourlyTestJob(services);
  const { id: invoiceId, lines } = await invoiceJob(jobId);
  const [entry] = await timeEntryApi.listEntries(services, jobId);
  const expense = await expenseApi.getExpense(services, lines[1].source.expenseIds[0]);
  expect([entry.invoiceName, expense.invoiceName]).toEqual(["INV-0001", "INV-0001"]);
  await timeEntryApi.updateEntry(services, entry.id, { ...toEntryValues(entry), endMinute: 780 });
  await expenseApi.deleteExpense(services, expense.id);
  await expectUnbilledCents(0);
  expect((await invoiceApi.getInvoice(services, invoiceId)).lines).toEqual(lines);

  await createTestTimeEntry(services, jobId, 30, 900);
  await expectUnbilledCents(3_000);
  await createTestExpense(services, { jobId, amountCents: 1_005, markupPct: "10%" });
  expect((await invoiceJob(jobId)).totalCents).toBe(3_000 + 1_106);
  await invoiceApi.voidInvoice(services, invoiceId);
  await expectUnbilledCents(24_000);
});

test.each([
  [
    "a signed estimate",
    (values) => createSignedTestEstimate(services, values).then(() => invoiceJob(values.jobId)),
  ],
  ["an invoice written by hand", (values) => createIssuedTestInvoice(services, values)],
])("the time of an hourly job is not billed beside %s", async (_, billJob) => {
  const clientId = await createTestClient(services);
  const jobId = await createCompletedTestJob(services, { ...HOURLY_JOB, clientId });
  await createTestTimeEntry(services, jobId, 60);
  await billJob({ clientId, jobId });
  await expectUnbilledCents(0);
  expect(await jobBillingApi.invoiceJob(services, jobId)).toEqual([]);
});

test("converting the estimate of a completed job bills its materials too", async () => {
  const clientId = await createTestClient(services);
  const jobId = await createHourlyTestJob(services, { clientId });
  const invoiceId = await estimateBillingApi.convertEstimate(
    services,
    await createSignedTestEstimate(services, { clientId, jobId }),
  );
  expect((await invoiceApi.getInvoice(services, invoiceId)).totalCents).toBe(40_000 + 25_488);
  await expectUnbilledCents(0);
});

test("a fee is invoiced with the client's jobs, and blocks restoring its job until that is void", async () => {
  const clientId = await createTestClient(services);
  const jobId = await createTestJob(services, { clientId });
  await createCompletedTestJob(services, { clientId, startAt: toTestInstant("08:00") });
  await cancelledJobApi.chargeFee(services, jobId, { feeCents: "40" });
  const jobs = await jobBillingApi.listBillableJobs(services, clientId);
  const [invoiceId] = await jobBillingApi.invoiceJobs(
    services,
    jobs.map(({ id }) => id),
  );
  expect((await invoiceApi.getInvoice(services, invoiceId)).lines).toMatchObject([
    { unitPriceCents: 22_500 },
    { description: "Cancellation fee\nDriveway wash (Jan 7, 2027)", unitPriceCents: 4_000 },
  ]);
  await expect(jobApi.restoreJob(services, jobId)).rejects.toMatchObject({ code: "FEE_INVOICED" });

  await jobBillingApi.deleteInvoice(services, invoiceId);
  await jobApi.restoreJob(services, jobId);
  await jobApi.cancelJob(services, jobId);
  await expectUnbilledCents(22_500);
});

test("a fee replaces the invoice of a deposit, which pays it and leaves credit", async () => {
  const clientId = await createTestClient(services);
  const jobId = await createTestJob(services, { clientId });
  const estimateId = await createSignedTestEstimate(services, {
    clientId,
    jobId,
    depositValue: 25,
  });
  await estimateBillingApi.recordDeposit(services, estimateId, buildPaymentInput(10_000));
  await cancelledJobApi.chargeFee(services, jobId, { feeCents: 6_000 });
  await cancelledJobApi.chargeFee(services, jobId, { feeCents: 6_000 });

  expect((await readAllTables(services)).invoices).toMatchObject([
    { status: "void" },
    { status: "paid", totalCents: 6_000 },
  ]);
  expect((await invoiceApi.getClientBalance(services, clientId)).creditCents).toBe(4_000);
  expect(await cancelledJobApi.listInvoices(services)).toEqual([]);
});

describe("without tax on labor", () => {
  beforeEach(() =>
    profileApi.updateProfile(services, { defaultTaxPct: 10, isLaborTaxable: false }),
  );

  test("time, a price and a fee are untaxed, and materials are taxed", async () => {
    expect(await invoiceJob(await createHourlyTestJob(services))).toMatchObject({
      taxCents: 2_549,
    });
    expect(await invoiceJob(await createCompletedTestJob(services))).toMatchObject({ taxCents: 0 });
    const jobId = await createTestJob(services);
    await cancelledJobApi.chargeFee(services, jobId, { feeCents: 2_500 });
    expect(await invoiceJob(jobId)).toMatchObject({ totalCents: 2_500 });
  });

  test("the editors start a job's own line untaxed", async () => {
    const job = await jobBillingApi.getJobBilling(
      services,
      await createTestJob(services, HOURLY_JOB),
    );
    expect(buildNewEstimateValues({ job }).lines).toMatchObject([{ taxable: false }]);
    expect(buildNewInvoiceForm({ job }).firstLine).toMatchObject({ taxable: false });
  });
});
