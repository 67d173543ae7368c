import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { readTestPlan } from "../../../../dev/testing/closeoutFixtures.js";
import { createSignedTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import { buildPaymentInput } from "../../../../dev/testing/invoiceFixtures.js";
import {
  createCompletedTestJob,
  createTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import timeOffApi from "../../timeOff/api/timeOffApi.js";
import cancelledJobApi from "./cancelledJobApi.js";
import estimateBillingApi from "./estimateBillingApi.js";

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
});

const JOB_TIMES = {
  startAt: toTestInstant("09:00", "2027-03-01"),
  endAt: toTestInstant("11:00", "2027-03-01"),
};

test.each([
  ["restored", ({ jobId }) => cancelledJobApi.restoreJob(services, jobId)],
  [
    "scheduled again",
    async ({ estimateId }) => {
      const jobId = await createTestJob(services, { clientId, ...JOB_TIMES });
      await estimateBillingApi.linkJob(services, estimateId, jobId);
    },
  ],
])("the rest after a kept deposit is owed once the job is %s", async (_, rebookJob) => {
  const jobId = await createTestJob(services, { clientId, ...JOB_TIMES });
  const estimateId = await createSignedTestEstimate(services, {
    clientId,
    jobId,
    depositValue: 25,
  });
  const invoiceId = await estimateBillingApi.recordDeposit(
    services,
    estimateId,
    buildPaymentInput(10_000),
  );
  await jobApi.cancelJob(services, jobId);
  await invoiceApi.writeOffBalance(services, invoiceId);

  await rebookJob({ jobId, estimateId });
  const invoice = await invoiceApi.getInvoice(services, invoiceId);
  expect(invoice).toMatchObject({ balanceCents: 30_000, dueDate: "2027-03-15" });
  await jobApi.completeJob(services, invoice.jobId);
  expect(await readTestPlan(services, invoice.jobId)).toMatchObject({
    dueCents: 30_000,
    isLocked: true,
  });
});

describe("a written-off balance", () => {
  const createDepositInvoice = async (jobId) => {
    const estimateId = await createSignedTestEstimate(services, {
      clientId,
      jobId,
      depositValue: 25,
    });
    const payment = buildPaymentInput(10_000);
    return {
      estimateId,
      invoiceId: await estimateBillingApi.recordDeposit(services, estimateId, payment),
    };
  };

  test("is owed again when deleting time off restores its job", async () => {
    const { invoiceId } = await createDepositInvoice(
      await createTestJob(services, { clientId, ...JOB_TIMES }),
    );
    const periodId = await timeOffApi.createPeriod(services, {
      startDate: "2027-03-01",
      endDate: "2027-03-01",
    });
    await invoiceApi.writeOffBalance(services, invoiceId);
    await timeOffApi.deletePeriod(services, periodId);
    expect(await invoiceApi.getInvoice(services, invoiceId)).toMatchObject({
      balanceCents: 30_000,
    });
  });

  test("stays when its estimate is linked to a completed job", async () => {
    const { estimateId, invoiceId } = await createDepositInvoice();
    await invoiceApi.writeOffBalance(services, invoiceId);
    await estimateBillingApi.linkJob(
      services,
      estimateId,
      await createCompletedTestJob(services, { clientId }),
    );
    expect(await invoiceApi.getInvoice(services, invoiceId)).toMatchObject({ balanceCents: 0 });
  });
});
