import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createHourlyTestJob } from "../../../../dev/testing/closeoutFixtures.js";
import {
  createSignedTestEstimate,
  createTestRevision,
  signTestEstimate,
} from "../../../../dev/testing/estimateFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  createIssuedTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import cancelledJobApi from "./cancelledJobApi.js";
import estimateBillingApi from "./estimateBillingApi.js";
import jobBillingApi from "./jobBillingApi.js";

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
});

const voidInvoice = async (invoiceId) => {
  await invoiceApi.issueInvoice(services, invoiceId);
  await invoiceApi.voidInvoice(services, invoiceId);
};
const getEstimateDetail = (id) => estimateBillingApi.getEstimateDetail(services, id);
const duplicateInvoice = async (invoiceId) =>
  invoiceApi.getInvoice(services, await jobBillingApi.duplicateInvoice(services, invoiceId));
const signRevision = async (estimateId, cents) => {
  const id = await createTestRevision(services, estimateId, { lines: [buildLine(cents)] });
  await signTestEstimate(services, id);
  return estimateApi.getEstimate(services, id);
};
const listSources = ({ lines }) => lines.map(({ source }) => source).filter(Boolean);

describe("a duplicate", () => {
  test("of a void invoice bills its work once, with the added lines and the discount", async () => {
    const jobId = await createHourlyTestJob(services, { clientId });
    const [invoiceId] = await jobBillingApi.invoiceJob(services, jobId);
    const { lines } = await invoiceApi.getInvoice(services, invoiceId);
    await invoiceApi.updateInvoice(services, invoiceId, {
      lines: [...lines, buildLine(4_512)],
      discountValue: 10,
    });
    const separateCopy = await duplicateInvoice(invoiceId);
    expect([separateCopy.jobId, listSources(separateCopy)]).toEqual([null, []]);

    await voidInvoice(invoiceId);
    expect(await duplicateInvoice(invoiceId)).toMatchObject({ jobId, totalCents: 45_000 });
    expect(await jobBillingApi.invoiceJob(services, jobId)).toEqual([]);
    expect(listSources(await duplicateInvoice(invoiceId))).toEqual([]);
  });

  test("of a void invoice bills its estimate, on the job that was linked since", async () => {
    const estimateId = await createSignedTestEstimate(services, { clientId });
    const invoiceId = await estimateBillingApi.convertEstimate(services, estimateId);
    await voidInvoice(invoiceId);
    const jobId = await createTestJob(services, { clientId });
    await estimateBillingApi.linkJob(services, estimateId, jobId);
    const copy = await duplicateInvoice(invoiceId);
    expect(copy.jobId).toBe(jobId);
    expect(await estimateApi.getEstimate(services, estimateId)).toMatchObject({
      invoiceId: copy.id,
      isJobInvoiced: true,
    });
  });

  test("of a void fee leaves the price of the restored job unbilled", async () => {
    const jobId = await createTestJob(services, { clientId });
    await cancelledJobApi.chargeFee(services, jobId, { feeCents: 2_500 });
    const [invoiceId] = await jobBillingApi.invoiceJob(services, jobId);
    await voidInvoice(invoiceId);
    await cancelledJobApi.restoreJob(services, jobId);
    await jobApi.completeJob(services, jobId);
    expect(listSources(await duplicateInvoice(invoiceId))).toEqual([]);
  });

  test.each([
    ["price of a scheduled job", 0],
    ["fee of a cancelled job", 2_500],
  ])("of a void invoice bills the %s once", async (_, feeCents) => {
    const jobId = await createTestJob(services, { clientId });
    if (feeCents) await cancelledJobApi.chargeFee(services, jobId, { feeCents });
    const [invoiceId] = await jobBillingApi.invoiceJob(services, jobId);
    await voidInvoice(invoiceId);
    await duplicateInvoice(invoiceId);
    expect(await jobBillingApi.invoiceJob(services, jobId)).toEqual([]);
  });
});

describe("the credit that a lower revision leaves", () => {
  let revision;
  beforeEach(async () => {
    const estimateId = await createSignedTestEstimate(services, { clientId, depositValue: 50 });
    await estimateBillingApi.recordDeposit(services, estimateId, buildPaymentInput(20_000));
    revision = await signRevision(estimateId, 15_000);
  });

  test("shows on the replacement, whose refund returns it first", async () => {
    const getInvoice = () => invoiceApi.getInvoiceDetail(services, revision.invoiceId);
    expect(await getInvoice()).toMatchObject({ creditCents: 5_000 });
    await recordTestRefund(services, revision.invoiceId, 5_000);
    expect(await getInvoice()).toMatchObject({ paidCents: 15_000, clientCreditCents: 0 });
  });

  test("pays a later, higher revision", async () => {
    expect(await signRevision(revision.id, 30_000)).toMatchObject({ invoiceBalanceCents: 10_000 });
  });
});

describe("a revision", () => {
  test("counts no tip as paid, and does not ask for a refunded tip again", async () => {
    const estimateId = await createSignedTestEstimate(services, { clientId });
    const invoiceId = await estimateBillingApi.convertEstimate(services, estimateId);
    await recordTestPayment(services, invoiceId, 46_000, { overpayment: "tip" });
    await recordTestRefund(services, invoiceId, 2_000, { isTipRefund: true });
    expect(await getEstimateDetail(await createTestRevision(services, estimateId))).toMatchObject({
      replacedPaidCents: 40_000,
    });
    expect(await signRevision(estimateId, 45_000)).toMatchObject({ invoiceBalanceCents: 5_000 });
  });

  test("of completed work takes no deposit", async () => {
    const jobId = await createTestJob(services, { clientId });
    const estimateId = await createSignedTestEstimate(services, {
      clientId,
      jobId,
      depositValue: 30,
    });
    await jobApi.completeJob(services, jobId);
    expect(await signRevision(estimateId, 45_000)).toMatchObject({ depositCents: 0 });
  });

  test("keeps the job exclusions of the original", async () => {
    const estimateId = await createSignedTestEstimate(services, { clientId });
    await estimateBillingApi.excludeJobs(services, estimateId);
    await signRevision(estimateId, 45_000);
    const jobId = await createTestJob(services, { clientId });
    expect(await estimateBillingApi.listLinkableEstimates(services, [jobId])).toEqual([]);
  });
});

test("an estimate has an unbillableReason while its job is cancelled", async () => {
  const jobId = await createTestJob(services, { clientId });
  const estimateId = await createSignedTestEstimate(services, { clientId, jobId });
  expect((await getEstimateDetail(estimateId)).unbillableReason).toBeNull();
  await jobApi.cancelJob(services, jobId);
  expect((await getEstimateDetail(estimateId)).unbillableReason).toMatch("Its job is cancelled");
});

test("a signed job that is invoiced at its own price has one agreed base charge", async () => {
  const jobId = await createTestJob(services, { clientId });
  const estimateId = await createSignedTestEstimate(services, { clientId, jobId });
  await createIssuedTestInvoice(services, { clientId, jobId });
  expect(await jobBillingApi.getJobBilling(services, jobId)).toMatchObject({
    agreedCents: 20_000,
    billedCents: 20_000,
  });
  expect((await getEstimateDetail(estimateId)).unbillableReason).toMatch("another invoice");
});

test("excluding the jobs of several estimates is atomic", async () => {
  const id = await createSignedTestEstimate(services, { clientId });
  const jobId = await createTestJob(services, { clientId });
  await expect(
    estimateBillingApi.addJobExclusions(services, [{ id }, { id: "deleted" }]),
  ).rejects.toMatchObject({ code: "NOT_FOUND" });
  expect(await estimateBillingApi.listLinkableEstimates(services, [jobId])).toMatchObject([{ id }]);
});
