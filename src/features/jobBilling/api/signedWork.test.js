import { OPTION_LINES } from "../../../../dev/sampleData/estimateOptions.js";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  createSignedTestEstimate,
  createTestEstimate,
  createTestRevision,
  signTestEstimate,
} from "../../../../dev/testing/estimateFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  recordTestPayment,
} from "../../../../dev/testing/invoiceFixtures.js";
import {
  createCompletedTestJob,
  createTestJob,
  deleteTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import { listDepositDueRows, listPriceChangeRows } from "../../estimates/lib/estimateRules.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import { formatJobPrice } from "../../properties/lib/jobPrice.js";
import profileApi from "../../profile/api/profileApi.js";
import taxExportApi from "../../taxExport/api/taxExportApi.js";
import cancelledJobApi from "./cancelledJobApi.js";
import estimateBillingApi from "./estimateBillingApi.js";
import jobBillingApi from "./jobBillingApi.js";

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
});

const createJob = (priceCents) => createCompletedTestJob(services, { clientId, priceCents });
const signEstimate = (cents, input) =>
  createSignedTestEstimate(services, { clientId, lines: [buildLine(cents)], ...input });
const signRevision = async (estimateId, cents, input) => {
  const id = await createTestRevision(services, estimateId, {
    lines: [buildLine(cents)],
    ...input,
  });
  await signTestEstimate(services, id);
  return id;
};
const recordDeposit = (estimateId, cents) =>
  estimateBillingApi.recordDeposit(services, estimateId, buildPaymentInput(cents));
const readInvoices = () => services.database.getAll("SELECT * FROM invoices ORDER BY rowid");
const readTotals = async () => (await readInvoices()).map(({ totalCents }) => totalCents);
const readBalance = () => invoiceApi.getClientBalance(services, clientId);

describe("the base charge", () => {
  test("is the latest signed estimate, also after a void", async () => {
    const jobId = await createJob(10_000);
    const firstId = await signEstimate(50_000, { jobId });
    await signEstimate(80_000, { jobId });
    const [invoiceId] = await jobBillingApi.invoiceJob(services, jobId);
    await invoiceApi.issueInvoice(services, invoiceId);
    await invoiceApi.voidInvoice(services, invoiceId);
    await jobBillingApi.invoiceJob(services, jobId);
    expect(await readTotals()).toEqual([80_000, 80_000]);
    await expect(estimateBillingApi.convertEstimate(services, firstId)).rejects.toThrow(
      "superseded",
    );
  });

  test("is not billed at the job's price until the user has answered for a separate estimate", async () => {
    const jobId = await createJob(100_000);
    const estimateId = await signEstimate(100_000, { depositValue: 30 });
    await recordDeposit(estimateId, 30_000);
    const expectedError = { code: "ESTIMATE_LINK_REQUIRED" };
    await expect(jobBillingApi.invoiceJobs(services, [jobId])).rejects.toMatchObject(expectedError);
    await expect(jobBillingApi.invoiceJob(services, jobId)).rejects.toMatchObject(expectedError);

    await estimateBillingApi.linkJob(services, estimateId, jobId);
    expect(await jobBillingApi.invoiceJob(services, jobId)).toEqual([]);
    expect(await readBalance()).toMatchObject({ owedCents: 70_000 });
    expect(await jobBillingApi.getJobBilling(services, jobId)).toMatchObject({
      agreedCents: 100_000,
      billedCents: 100_000,
      paidCents: 30_000,
    });
  });

  test.each([
    ["another tax rate", { taxPct: 0 }, [65_000, 11_000]],
    ["included tax", { isTaxIncluded: true }, [65_000, 11_000]],
    ["a discount", { discountValue: 10 }, [64_350, 11_000]],
    ["the default pricing", {}, [82_500]],
  ])("signed with %s keeps its total among other visits", async (_, pricing, expectedTotals) => {
    await profileApi.updateProfile(services, { defaultTaxPct: 10 });
    const jobIds = [await createJob(40_000), await createJob(10_000)];
    await signEstimate(65_000, { jobId: jobIds[0], ...pricing });
    await jobBillingApi.invoiceJobs(services, jobIds);
    expect(await readTotals()).toEqual(expectedTotals);
  });
});

test.each([
  [10_000, [21_650]],
  [65_000, [70_363, 70_363]],
])(
  "a change order of %i cents shares an invoice only if the tax rounds the same",
  async (cents, expectedTotals) => {
    const jobId = await createJob(null);
    await signEstimate(cents, { jobId, taxPct: 8.25 });
    await signEstimate(cents, { jobId, taxPct: 8.25, isChangeOrder: true });
    await jobBillingApi.invoiceJob(services, jobId);
    expect(await readTotals()).toEqual(expectedTotals);
  },
);

describe("a signed revision", () => {
  test.each([
    [120_000, { owedCents: 90_000, creditCents: 0 }],
    [20_000, { owedCents: 0, creditCents: 10_000 }],
  ])(
    "of %i cents replaces the deposit's invoice and takes its money",
    async (cents, expectedBalance) => {
      const estimateId = await signEstimate(100_000, { depositValue: 30 });
      await recordDeposit(estimateId, 30_000);
      const revision = await estimateApi.getEstimate(
        services,
        await signRevision(estimateId, cents),
      );

      expect(await readInvoices()).toMatchObject([
        { status: "void", paidCents: 0 },
        { id: revision.invoiceId, number: "INV-0002", totalCents: cents },
      ]);
      expect(await readBalance()).toMatchObject(expectedBalance);
      expect(listPriceChangeRows(revision).map(({ amountCents }) => amountCents)).toEqual([
        100_000,
        cents - 100_000,
        cents,
      ]);
      await expect(createTestRevision(services, estimateId)).rejects.toThrow("superseded");
    },
  );

  test("moves the deposit's tax on the day of signing, and leaves the earlier year unchanged", async () => {
    const readIncome = async (year) => (await taxExportApi.getSummary(services, year)).income;
    const estimateId = await signEstimate(100_000, { depositValue: 30, taxPct: 10 });
    await recordDeposit(estimateId, 33_000);
    const expectedIncome = await readIncome(2027);
    services.clock.setNow(toTestInstant("09:00", "2028-01-05"));
    await signRevision(estimateId, 100_000, { taxPct: 0 });
    expect(await readIncome(2027)).toEqual(expectedIncome);
    expect(await readIncome(2028)).toMatchObject({ taxCents: -3000, grossReceiptsCents: 3000 });
  });

  test("keeps the invoice's other jobs, added lines and tip", async () => {
    const jobIds = [await createJob(40_000), await createJob(10_000)];
    const estimateId = await signEstimate(65_000, { jobId: jobIds[0] });
    const [invoiceId] = await jobBillingApi.invoiceJobs(services, jobIds);
    const { lines } = await invoiceApi.getInvoice(services, invoiceId);
    await invoiceApi.updateInvoice(services, invoiceId, {
      lines: [...lines, buildLine(700)],
      tipCents: 50,
    });
    await recordTestPayment(services, invoiceId, 75_750);
    await signRevision(estimateId, 80_000, { discountValue: 10 });
    expect(await readInvoices()).toMatchObject([
      { status: "void" },
      { totalCents: 72_050, status: "paid" },
      { totalCents: 10_700, paidCents: 3700 },
    ]);
    expect(await jobBillingApi.countBillableJobs(services, clientId)).toBe(0);
  });

  test.each([
    [100_000, 120_000],
    [40_000, 40_000],
  ])("takes a job priced at %i cents to %i", async (priceCents, expectedCents) => {
    const jobId = await createJob(priceCents);
    await signRevision(await signEstimate(100_000, { jobId }), 120_000);
    expect(await jobBillingApi.getJobBilling(services, jobId)).toMatchObject({
      priceCents: expectedCents,
      agreedCents: 120_000,
    });
  });

  test("keeps a draft's change order after their job is deleted", async () => {
    const jobId = await createJob(null);
    const estimateId = await signEstimate(100_000, { jobId });
    await signEstimate(5000, { jobId, isChangeOrder: true });
    await jobBillingApi.invoiceJob(services, jobId);
    await deleteTestJob(services, jobId);
    await signRevision(estimateId, 120_000);
    expect(await readTotals()).toEqual([125_000]);
  });

  test("rewrites a draft in place, and its amount off goes with the old lines", async () => {
    const estimateId = await signEstimate(100_000, { discountType: "amount", discountValue: 5000 });
    const invoiceId = await estimateBillingApi.convertEstimate(services, estimateId);
    const { lines } = await invoiceApi.getInvoice(services, invoiceId);
    await invoiceApi.updateInvoice(services, invoiceId, { lines: [...lines, buildLine(7000)] });
    await signRevision(estimateId, 120_000, { discountValue: 0 });
    expect(await readInvoices()).toMatchObject([
      { id: invoiceId, status: "draft", totalCents: 127_000 },
    ]);
  });
});

describe("options", () => {
  const createOptionEstimate = () =>
    createTestEstimate(services, { clientId, lines: OPTION_LINES, depositValue: 10 });

  test("only the chosen ones count in the total, the deposit and the invoice", async () => {
    const id = await createOptionEstimate();
    expect(await estimateApi.getEstimate(services, id)).toMatchObject({ totalCents: 18_000 });
    await signTestEstimate(services, id, [1, 3]);
    expect(await estimateApi.getEstimate(services, id)).toMatchObject({
      totalCents: 51_000,
      depositCents: 5100,
    });
    const invoice = await invoiceApi.getInvoice(
      services,
      await estimateBillingApi.convertEstimate(services, id),
    );
    expect(invoice).toMatchObject({
      totalCents: 51_000,
      depositDueCents: 5100,
      lines: [{ description: "Wash and seal" }, { description: "Gutters" }],
    });
  });

  test.each([[[]], [[3]], [[0, 1]]])("selectedIndexes %j is rejected", async (selectedIndexes) => {
    await expect(
      signTestEstimate(services, await createOptionEstimate(), selectedIndexes),
    ).rejects.toMatchObject({ code: "INVALID_SELECTION" });
  });
});

test("a cancelled job's deposit invoice is listed until the job is rebooked or the invoice is closed", async () => {
  const jobIds = [
    await createTestJob(services, { clientId }),
    await createTestJob(services, { clientId }),
  ];
  const estimateId = await signEstimate(100_000, { jobId: jobIds[0], depositValue: 30 });
  const invoiceId = await recordDeposit(estimateId, 30_000);
  await jobApi.cancelJob(services, jobIds[0]);
  expect(await cancelledJobApi.listInvoices(services)).toMatchObject([
    { id: invoiceId, paidCents: 30_000 },
  ]);

  await estimateBillingApi.linkJob(services, estimateId, jobIds[1]);
  expect(await cancelledJobApi.listInvoices(services)).toEqual([]);
  await jobApi.cancelJob(services, jobIds[1]);
  expect(await cancelledJobApi.listInvoices(services)).toHaveLength(1);
  await cancelledJobApi.voidToCredit(services, invoiceId);
  expect(await cancelledJobApi.listInvoices(services)).toEqual([]);
  expect(await readBalance()).toMatchObject({ owedCents: 0, creditCents: 30_000 });
});

test("a revision asks only for the part of its deposit that is unpaid", async () => {
  const estimateId = await signEstimate(100_000, { depositValue: 30 });
  await recordDeposit(estimateId, 30_000);
  const id = await createTestRevision(services, estimateId, { lines: [buildLine(120_000)] });
  expect(listDepositDueRows(await estimateBillingApi.getEstimateDetail(services, id))).toEqual([
    { label: "Already paid", amountCents: 30_000 },
    { label: "Deposit, due now", amountCents: 6_000 },
  ]);
});

test("a job shows its signed price until the estimate is declined", async () => {
  const jobId = await createJob(40_000);
  const estimateId = await signEstimate(65_000, { jobId });
  const readPrice = async () => formatJobPrice(await jobApi.getJob(services, jobId), String);
  expect(await readPrice()).toBe("65000");
  await estimateApi.declineEstimate(services, estimateId);
  expect(await readPrice()).toBe("40000");
});

test("rejects linking an estimate to a job whose base charge is a fee", async () => {
  const jobId = await createTestJob(services, { clientId });
  await cancelledJobApi.chargeFee(services, jobId, { feeCents: 4_000 });
  await expect(
    estimateBillingApi.linkJob(services, await signEstimate(50_000), jobId),
  ).rejects.toMatchObject({ code: "INVALID_STATUS" });
});
