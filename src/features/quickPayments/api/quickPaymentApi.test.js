import fc from "fast-check";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  createHourlyTestJob,
  createTestTimeEntry,
  HOURLY_JOB,
  readTestPlan,
} from "../../../../dev/testing/closeoutFixtures.js";
import { createSignedTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import {
  buildPaymentInput,
  createIssuedTestInvoice,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { expectConsistentTables } from "../../../../dev/testing/moneyAssertions.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import { MAX_AMOUNT_CENTS } from "../../../helpers/limits.js";
import clientApi from "../../clients/api/clientApi.js";
import insightApi from "../../insights/api/insightApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import paymentApi from "../../invoices/api/paymentApi.js";
import estimateBillingApi from "../../jobBilling/api/estimateBillingApi.js";
import jobBillingApi from "../../jobBilling/api/jobBillingApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import quickPaymentApi from "./quickPaymentApi.js";

let services;

const recordPayment = async (amountCents, overrides) => {
  const [invoiceId] = await quickPaymentApi.recordQuickPayment(
    services,
    buildPaymentInput(amountCents, overrides),
  );
  return invoiceApi.getInvoice(services, invoiceId);
};

beforeEach(async () => {
  services = await createTestServices({ profile: { defaultTaxPct: 10 } });
});

test("any amount makes a paid invoice of exactly that amount, for one walk-in client", async () => {
  expect(await recordPayment(6_000, { paidDate: "2026-12-20" })).toMatchObject({
    taxCents: 545,
    issueDate: "2026-12-20",
  });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), async (totalCents) => {
      expect(await recordPayment(totalCents)).toMatchObject({
        status: "paid",
        totalCents,
        creditCents: 0,
      });
    }),
    { numRuns: 15 },
  );
  expect((await readAllTables(services)).clients).toMatchObject([{ name: "Walk-in" }]);
});

test("the walk-in client is neither an option of a picker nor a duplicate", async () => {
  await recordPayment(8_000);
  expect(await clientApi.listClients(services, { query: "walk", isArchived: null })).toEqual([]);
  expect(await clientApi.findDuplicate(services, { name: "Walk-in" })).toBeNull();
});

test("an archived walk-in client is still used, and a renamed one is not", async () => {
  const { clientId } = await recordPayment(8_000);
  await clientApi.setClientArchived(services, clientId, true);
  expect((await recordPayment(8_000)).clientId).toBe(clientId);
  await clientApi.updateClient(services, clientId, { name: "Sam Ortiz" });
  expect((await recordPayment(8_000)).client.name).toBe("Walk-in");
});

test("a client's open invoices are paid first, oldest first, unless a sale is chosen", async () => {
  const clientId = await createTestClient(services);
  for (const issueDate of ["2027-01-04", "2027-01-05"])
    await createIssuedTestInvoice(services, { clientId, issueDate });
  await recordPayment(25_000, { clientId });
  await recordPayment(5_000, { clientId, targetKey: "sale" });
  await expect(recordPayment(20_000, { clientId })).rejects.toMatchObject({ code: "OVERPAYMENT" });
  expect((await readAllTables(services)).invoices.map(({ balanceCents }) => balanceCents)).toEqual([
    0, 19_000, 0,
  ]);
});

test("a platform's payment bills all of a job's work, and its fee comes off the job's profit", async () => {
  const jobId = await createHourlyTestJob(services);
  await recordPayment(44_000, { jobId, method: "other", feeCents: 6_000 });
  expect(await jobBillingApi.invoiceJob(services, jobId)).toEqual([]);
  expect(await insightApi.listJobProfits(services, { limit: 1 })).toMatchObject([
    { revenueCents: 40_000, costCents: 27_240 },
  ]);
});

test("a payment for a signed job keeps the signed total", async () => {
  const clientId = await createTestClient(services);
  const jobId = await createTestJob(services, { clientId });
  const estimateId = await createSignedTestEstimate(services, { clientId });
  await expect(recordPayment(10_000, { jobId, targetKey: "sale" })).rejects.toMatchObject({
    code: "ESTIMATE_LINK_REQUIRED",
  });
  await estimateBillingApi.linkJob(services, estimateId, jobId);
  expect(await recordPayment(10_000, { jobId })).toMatchObject({
    totalCents: 44_000,
    balanceCents: 34_000,
  });
  expect(await recordPayment(34_000, { jobId })).toMatchObject({
    number: "INV-0001",
    status: "paid",
  });
});

test("a part payment for a job that is ahead is credit, and keeps the job's price", async () => {
  const jobId = await createTestJob(services, {
    priceCents: 100_000,
    startAt: toTestInstant("15:00"),
  });
  await quickPaymentApi.recordQuickPayment(services, buildPaymentInput(30_000, { jobId }));
  await jobApi.completeJob(services, jobId);
  expect(await readTestPlan(services, jobId)).toMatchObject({
    credit: { cents: 30_000 },
    dueCents: 80_000,
  });
});

test("an hourly job that is paid in full while its timer runs bills no more time", async () => {
  const jobId = await createTestJob(services, HOURLY_JOB);
  await createTestTimeEntry(services, jobId, 60);
  await jobApi.startJob(services, jobId);
  services.clock.setNow(toTestInstant("10:00"));
  await recordPayment(13_200, { jobId, targetKey: "sale" });
  await jobApi.completeJob(services, jobId);
  expect(await jobBillingApi.invoiceJob(services, jobId)).toEqual([]);
  expect(await jobBillingApi.getUninvoicedSummary(services)).toMatchObject({ jobCount: 0 });
});

describe("a sale", () => {
  test("takes the corrected amount and date of its payment, until it has another event", async () => {
    const {
      id,
      payments: [{ paymentId }],
    } = await recordPayment(80_000);
    const editPayment = async (changes) => {
      await paymentApi.updatePayment(services, paymentId, changes);
      expectConsistentTables(await readAllTables(services));
      return invoiceApi.getInvoice(services, id);
    };

    expect(await editPayment({ amountCents: 6_000 })).toMatchObject({
      status: "paid",
      totalCents: 6_000,
      taxCents: 545,
    });
    expect(await editPayment({ amountCents: 8_000, paidDate: "2026-12-20" })).toMatchObject({
      totalCents: 8_000,
      creditCents: 0,
      issueDate: "2026-12-20",
    });
    await paymentApi.recordRefund(services, id, buildPaymentInput(500));
    expect(await editPayment({ amountCents: 7_000 })).toMatchObject({ totalCents: 8_000 });
  });

  test("is voided with its deleted payment, and its job can be billed again", async () => {
    const jobId = await createHourlyTestJob(services);
    const { id, payments } = await recordPayment(4_400, { jobId });
    await paymentApi.deletePayment(services, payments[0].paymentId);
    expectConsistentTables(await readAllTables(services));
    expect(await invoiceApi.getInvoice(services, id)).toMatchObject({ status: "void" });
    expect(await jobBillingApi.getUninvoicedSummary(services)).toEqual({
      jobCount: 1,
      totalCents: 45_488,
    });
  });
});

test("a client's draft is paid before a new invoice is made", async () => {
  const clientId = await createTestClient(services);
  const [id] = await jobBillingApi.invoiceJob(
    services,
    await createHourlyTestJob(services, { clientId }),
  );
  expect(await recordPayment(50_037, { clientId })).toMatchObject({ id, status: "paid" });
});
