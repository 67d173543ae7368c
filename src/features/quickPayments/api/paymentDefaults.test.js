import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createHourlyTestJob } from "../../../../dev/testing/closeoutFixtures.js";
import {
  buildPaymentInput,
  createIssuedTestInvoice,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { expectConsistentTables } from "../../../../dev/testing/moneyAssertions.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import expenseApi from "../../expenses/api/expenseApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import readUsableCredit from "../../invoices/api/readUsableCredit.js";
import jobApi from "../../jobs/api/jobApi.js";
import profileApi from "../../profile/api/profileApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import quickPaymentApi from "./quickPaymentApi.js";

let services, clientId, jobId;

const recordPayment = async (amountCents, overrides) => {
  const input = buildPaymentInput(amountCents, overrides);
  const [invoiceId] = await quickPaymentApi.recordQuickPayment(services, input);
  expectConsistentTables(await readAllTables(services));
  return invoiceId && invoiceApi.getInvoice(services, invoiceId);
};

beforeEach(async () => {
  services = await createTestServices({ profile: { defaultTaxPct: 8.25 } });
  clientId = await createTestClient(services);
  const propertyId = await propertyApi.createProperty(services, {
    clientId,
    kind: "vehicle",
    name: "Van 1",
  });
  jobId = await createTestJob(services, {
    clientId,
    propertyId,
    title: "Wash",
    priceCents: 9_000,
    startAt: toTestInstant("15:00"),
  });
});

test("an amount above a job's total is an overpayment, so its tip is not taxed", async () => {
  await jobApi.completeJob(services, jobId);
  await expect(recordPayment(11_000, { jobId })).rejects.toMatchObject({ code: "OVERPAYMENT" });
  expect(await recordPayment(11_000, { jobId, overpayment: "tip" })).toMatchObject({
    number: "INV-0001",
    taxCents: 743,
    tipCents: 1_257,
  });
});

test("a chosen sale replaces the job's total, and its line names the property", async () => {
  expect(await recordPayment(11_000, { jobId, targetKey: "sale" })).toMatchObject({
    taxCents: 838,
    lines: [{ description: "Wash · Van 1", unitPriceCents: 11_000 }],
  });
});

describe("after an advance", () => {
  beforeEach(() => recordPayment(5_000, { jobId }));

  test("the remainder pays the completed job at its own price", async () => {
    expect((await quickPaymentApi.listTargets(services, { jobId }))[0].dueCents).toBe(4_743);
    await jobApi.completeJob(services, jobId);
    expect(await recordPayment(4_743, { jobId })).toMatchObject({
      status: "paid",
      totalCents: 9_743,
    });
    expect(await readUsableCredit(services.database, clientId)).toBe(0);
  });

  test("the amount due on the client's open invoices excludes the credit", async () => {
    for (const issueDate of ["2027-01-04", "2027-01-05"])
      await createIssuedTestInvoice(services, { clientId, issueDate });
    expect((await quickPaymentApi.listTargets(services, { clientId }))[0].dueCents).toBe(38_300);
    await recordPayment(38_300, { clientId });
    expect((await readAllTables(services)).invoices).toMatchObject([
      { status: "paid" },
      { status: "paid" },
    ]);
  });
});

test("recent sales have the latest amount of each typed description", async () => {
  await recordPayment(4_000, { description: "Express wash" });
  services.clock.setNow(toTestInstant("12:00"));
  await recordPayment(4_500, { description: "express wash" });
  await recordPayment(2_000);
  await recordPayment(8_000, { jobId, targetKey: "sale" });
  expect(await quickPaymentApi.listRecentSales(services)).toEqual([
    { description: "express wash", amountCents: 4_500 },
  ]);
});

test("a processing fee is not a recent vendor", async () => {
  await recordPayment(4_000, { method: "card", feeCents: 114 });
  expect(await expenseApi.listRecentVendors(services)).toEqual([]);
});

test("without tax on labor, a sale is untaxed, and a job's materials keep their tax", async () => {
  await profileApi.updateProfile(services, { isLaborTaxable: false });
  expect(await recordPayment(4_000)).toMatchObject({ taxCents: 0 });
  expect(await recordPayment(8_000, { jobId, targetKey: "sale" })).toMatchObject({ taxCents: 0 });
  const hourlyJobId = await createHourlyTestJob(services, { clientId });
  expect(await recordPayment(40_000, { jobId: hourlyJobId })).toMatchObject({
    status: "partly_paid",
    taxCents: 2_103,
  });
});
