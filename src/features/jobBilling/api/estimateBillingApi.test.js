import fc from "fast-check";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  createSignedTestEstimate,
  createTestEstimate,
} from "../../../../dev/testing/estimateFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  createTestInvoice,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestJob, deleteTestJob } from "../../../../dev/testing/jobFixtures.js";
import { editTestBooking } from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import { toInstant } from "../../../helpers/dates.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import profileApi from "../../profile/api/profileApi.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import estimateBillingApi from "./estimateBillingApi.js";
import jobBillingApi from "./jobBillingApi.js";

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
});

const getEstimate = (id) => estimateApi.getEstimate(services, id);
const getInvoice = (id) => invoiceApi.getInvoice(services, id);
const createSignedEstimate = (input) => createSignedTestEstimate(services, { clientId, ...input });
// 20:00 in Los Angeles is already the next date in UTC.
const toEveningInstant = (date) => toInstant(date, 20 * 60);
const createJobOn = (date) =>
  createTestJob(services, { clientId, startAt: toEveningInstant(date) });
const linkJob = (estimateId, jobId) => estimateBillingApi.linkJob(services, estimateId, jobId);

describe("convertEstimate", () => {
  test("copies the lines, discount, tax, notes and job, and gives the same total", async () => {
    const lineArbitrary = fc
      .tuple(fc.nat(500_000), fc.integer({ min: 1, max: 9_999 }), fc.boolean())
      .map(([cents, thousandths, taxable]) =>
        buildLine(cents, { qty: thousandths / 1000, taxable }),
      );
    const inputArbitrary = fc.record({
      lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }),
      discountType: fc.constantFrom("pct", "amount"),
      discountValue: fc.nat(100),
      taxPct: fc.nat(30_000).map((thousandths) => thousandths / 1000),
      notes: fc.constantFrom(null, "Side gate"),
      jobId: fc.constantFrom(null, await createJobOn("2027-01-10")),
    });
    await fc.assert(
      fc.asyncProperty(inputArbitrary, async (input) => {
        const estimateId = await createSignedEstimate(input);
        const invoiceId = await estimateBillingApi.convertEstimate(services, estimateId);
        const { totalCents, status } = await getEstimate(estimateId);
        expect(status).toBe("converted");
        expect(await getInvoice(invoiceId)).toMatchObject({
          ...input,
          lines: input.lines.map((line) => ({ ...line, source: { estimateId } })),
          totalCents,
          status: "draft",
        });

        await jobBillingApi.deleteInvoice(services, invoiceId);
        expect(await getEstimate(estimateId)).toMatchObject({
          status: "accepted",
          invoiceId: null,
        });
      }),
      { numRuns: 25 },
    );
  });

  test("concurrent calls create one invoice", async () => {
    const id = await createSignedEstimate();
    const invoiceIds = await Promise.all(
      [id, id].map(() => estimateBillingApi.convertEstimate(services, id)),
    );
    expect(invoiceIds[1]).toBe(invoiceIds[0]);
    expect(await invoiceApi.listInvoices(services)).toHaveLength(1);
  });

  test("rejects an unsigned estimate", async () => {
    const id = await createTestEstimate(services);
    await expect(estimateBillingApi.convertEstimate(services, id)).rejects.toMatchObject({
      code: "INVALID_STATUS",
    });
  });

  test("a new estimate on an invoiced job is a change order, and bills only its own lines", async () => {
    const jobId = await createJobOn("2027-01-10");
    await createTestInvoice(services, { clientId, jobId, lines: [buildLine(144_000)] });
    const id = await createSignedEstimate({ jobId, lines: [buildLine(35_000)] });
    expect(await getEstimate(id)).toMatchObject({
      isChangeOrder: true,
      earlierTotalCents: 144_000,
      replacedTotalCents: 0,
    });
    const invoiceId = await estimateBillingApi.convertEstimate(services, id);
    expect(await getInvoice(invoiceId)).toMatchObject({ jobId, totalCents: 35_000 });
  });

  test("a void invoice leaves the estimate converted, and is replaced once", async () => {
    const id = await createSignedEstimate();
    const voidId = await estimateBillingApi.convertEstimate(services, id);
    await invoiceApi.issueInvoice(services, voidId);
    await invoiceApi.voidInvoice(services, voidId);
    expect(await estimateBillingApi.getEstimateDetail(services, id)).toMatchObject({
      status: "converted",
      voidInvoiceNumber: "INV-0001",
    });

    const invoiceId = await estimateBillingApi.convertEstimate(services, id);
    expect(await estimateBillingApi.convertEstimate(services, id)).toBe(invoiceId);
    expect(await getEstimate(id)).toMatchObject({
      status: "converted",
      invoiceId,
      invoiceStatus: "draft",
    });
    expect(await getInvoice(voidId)).toMatchObject({ status: "void", number: "INV-0001" });
  });
});

describe("recordDeposit", () => {
  const recordDeposit = (id, payment) =>
    estimateBillingApi.recordDeposit(services, id, buildPaymentInput(10_000, payment));

  test("converts, issues and pays once, even for concurrent calls", async () => {
    const id = await createSignedEstimate({ depositValue: 25 });
    const [first, second] = await Promise.allSettled([recordDeposit(id), recordDeposit(id)]);
    expect(second.status).toBe("rejected");
    expect(await getInvoice(first.value)).toMatchObject({
      number: "INV-0001",
      status: "partly_paid",
      paidCents: 10_000,
      balanceCents: 30_000,
      dueDate: "2027-01-21",
    });
  });

  test.each([
    [25, { amountCents: 0 }, "INVALID_INPUT"],
    [25, { amountCents: 40_001 }, "OVERPAYMENT"],
    [0, {}, "NO_DEPOSIT"],
  ])(
    "with depositValue %d and payment %j, fails with %s and changes nothing",
    async (depositValue, payment, code) => {
      const id = await createSignedEstimate({ depositValue });
      const expectedTables = await readAllTables(services);
      await expect(recordDeposit(id, payment)).rejects.toMatchObject({ code });
      expect(await readAllTables(services)).toEqual(expectedTables);
    },
  );

  test.each([
    [14, "2027-03-15"],
    [0, "2027-03-02"],
  ])(
    "with defaultDueDays %d, a job on March 1 makes it due on %s",
    async (defaultDueDays, expectedDueDate) => {
      await profileApi.updateProfile(services, { defaultDueDays });
      const id = await createSignedEstimate({
        depositValue: 25,
        jobId: await createJobOn("2027-03-01"),
      });
      expect((await getInvoice(await recordDeposit(id))).dueDate).toBe(expectedDueDate);
    },
  );

  test("the due date follows a job that is scheduled or postponed later, and never moves earlier", async () => {
    const id = await createSignedEstimate({ depositValue: 25 });
    const invoiceId = await recordDeposit(id);
    const otherInvoiceId = await recordDeposit(await createSignedEstimate({ depositValue: 25 }));
    const jobId = await createJobOn("2027-03-01");
    const moveJob = (date) => editTestBooking(services, { jobId }, { date });

    await linkJob(id, jobId);
    expect(await getInvoice(invoiceId)).toMatchObject({ jobId, dueDate: "2027-03-15" });
    expect((await jobApi.getJob(services, jobId)).isInvoiced).toBe(true);
    await moveJob("2027-04-01");
    await moveJob("2027-02-01");
    expect((await getInvoice(invoiceId)).dueDate).toBe("2027-04-15");
    expect((await getInvoice(otherInvoiceId)).dueDate).toBe("2027-01-21");
  });
});

test("linkEstimateJob takes one job of the same client, and another only after a cancellation", async () => {
  const id = await createSignedEstimate();
  const [firstJobId, secondJobId] = [
    await createJobOn("2027-02-01"),
    await createJobOn("2027-02-02"),
  ];
  await expect(linkJob(id, await createTestJob(services))).rejects.toMatchObject({
    code: "CLIENT_MISMATCH",
  });
  await linkJob(id, firstJobId);
  await expect(linkJob(id, secondJobId)).rejects.toMatchObject({ code: "ESTIMATE_HAS_JOB" });

  await jobApi.cancelJob(services, firstJobId);
  await linkJob(id, secondJobId);
  expect((await getEstimate(id)).jobId).toBe(secondJobId);
  await deleteTestJob(services, secondJobId);
  expect(await getEstimate(id)).toMatchObject({ status: "accepted", jobId: null });
});

test("a job that was scheduled separately is offered its client's signed estimates, paid or not", async () => {
  const listLinkableIds = async (id) =>
    (await estimateBillingApi.listLinkableEstimates(services, [id])).map((estimate) => estimate.id);
  const jobId = await createTestJob(services, { clientId });
  await createTestEstimate(services, { clientId });
  await createSignedTestEstimate(services);
  await estimateApi.declineEstimate(services, await createSignedEstimate());
  const paidId = await createSignedEstimate({ depositValue: 100 });
  await estimateBillingApi.recordDeposit(services, paidId, buildPaymentInput(40_000));
  expect(await listLinkableIds(jobId)).toEqual([paidId]);
  await estimateBillingApi.excludeJobs(services, paidId, [jobId]);
  const id = await createSignedEstimate({ depositValue: 25 });
  expect(await listLinkableIds(jobId)).toEqual([id]);
  const invoiceId = await estimateBillingApi.recordDeposit(services, id, buildPaymentInput(10_000));
  expect(await listLinkableIds(jobId)).toEqual([id]);

  await estimateBillingApi.linkJob(services, id, jobId);
  expect(await getInvoice(invoiceId)).toMatchObject({ jobId });
  const otherJobId = await createTestJob(services, { clientId });
  expect(await listLinkableIds(otherJobId)).toEqual([paidId]);
  await estimateBillingApi.excludeJobs(services, paidId);
  expect(await listLinkableIds(otherJobId)).toEqual([]);
  await estimateBillingApi.clearJobExclusions(services, paidId);
  expect(await listLinkableIds(otherJobId)).toEqual([paidId]);
  await createSignedEstimate();
  expect(await listLinkableIds(jobId)).toEqual([]);
});
