import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestExpense } from "../../../../dev/testing/expenseFixtures.js";
import {
  buildLine,
  createIssuedTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createCompletedTestJob, deleteTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { createTestTrip } from "../../../../dev/testing/tripFixtures.js";
import { toInstant } from "../../../helpers/dates.js";
import jobBillingApi from "../../jobBilling/api/jobBillingApi.js";
import paymentApi from "../../invoices/api/paymentApi.js";
import insightApi from "./insightApi.js";

let services;
let clientId;

beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
});

const createPaidInvoice = async (amountCents, { paidDate = "2027-01-05", ...overrides } = {}) => {
  const lines = [buildLine(amountCents)];
  const invoiceId = await createIssuedTestInvoice(services, { clientId, lines, ...overrides });
  await recordTestPayment(services, invoiceId, amountCents, { paidDate });
  return invoiceId;
};

const createJobOn = (date, overrides) =>
  createCompletedTestJob(services, {
    clientId,
    title: date,
    startAt: toInstant(date),
    ...overrides,
  });

const listJobProfits = () => insightApi.listJobProfits(services, { limit: 30 });

describe("revenue", () => {
  test("the empty state ends at the first payment, however old", async () => {
    const invoiceId = await createIssuedTestInvoice(services);
    expect((await insightApi.getOverview(services)).hasPayments).toBe(false);

    await recordTestPayment(services, invoiceId, 100, { paidDate: "2020-01-01" });

    const expectedOverview = { hasPayments: true, revenueCents: 0, topClients: [] };
    expect(await insightApi.getOverview(services)).toMatchObject(expectedOverview);
  });

  test("there are 12 months: an empty one is zero, and a refund can make one negative", async () => {
    services.clock.setNow(toInstant("2027-01-31"));
    await createPaidInvoice(99_900, { paidDate: "2026-01-31" });
    const invoiceId = await createPaidInvoice(10_000, { paidDate: "2026-02-01" });
    await recordTestRefund(services, invoiceId, 2_500, { paidDate: "2026-03-31" });
    await createPaidInvoice(4_000, { paidDate: "2027-01-31" });

    const { months, revenueCents, topClients } = await insightApi.getOverview(services);

    expect(months.map((month) => month.revenueCents)).toEqual([
      10_000,
      -2_500,
      ...Array(9).fill(0),
      4_000,
    ]);
    expect([months[0].monthKey, months[11].monthKey]).toEqual(["2026-02", "2027-01"]);
    expect([revenueCents, topClients[0].revenueCents]).toEqual([11_500, 11_500]);
  });

  test("the top five clients rank by what they paid, not by what they were billed", async () => {
    await createIssuedTestInvoice(services, { clientId, lines: [buildLine(900_000)] });
    for (const [index, name] of ["A", "B", "C", "D", "E", "F"].entries()) {
      await createPaidInvoice((index + 1) * 1_000, {
        clientId: await createTestClient(services, { name }),
      });
    }

    const { topClients } = await insightApi.getOverview(services);

    expect(topClients.map(({ name }) => name)).toEqual(["F", "E", "D", "C", "B"]);
  });

  test("applied credit is not new revenue", async () => {
    const sourceId = await createIssuedTestInvoice(services, { clientId });
    await recordTestPayment(services, sourceId, 25_000, {
      paidDate: "2026-12-01",
      overpayment: "credit",
    });
    const expectedOverview = await insightApi.getOverview(services);

    await paymentApi.applyCredit(services, await createIssuedTestInvoice(services, { clientId }));

    expect(await insightApi.getOverview(services)).toEqual(expectedOverview);
  });

  test("no statement scans a table, and sums by date read only their index", async () => {
    const { getAll } = services.database;
    const getAllSpy = jest.spyOn(services.database, "getAll");
    await insightApi.getOverview(services);
    await listJobProfits();

    for (const [sql, params] of getAllSpy.mock.calls) {
      const steps = await getAll(`EXPLAIN QUERY PLAN ${sql}`, params);
      expect(steps.map(({ detail }) => detail).join("\n")).not.toMatch(
        /SCAN (clients|jobs|invoice|link|payments|expenses|trips)|USING INDEX paymentsByDate/,
      );
    }
  });
});

describe("profit per job", () => {
  test("it is revenue with tips and extras, less tax, whole expenses and trips", async () => {
    const jobId = await createJobOn("2026-12-01");
    const input = { clientId, jobId, taxPct: 8, tipCents: 1_000 };
    await recordTestPayment(services, await createIssuedTestInvoice(services, input), 22_600);
    await createPaidInvoice(3_000, { jobId, isExtras: true });
    await createTestExpense(services, { jobId, category: "meals", amountCents: 2_000 });
    await createTestTrip(services, { jobId, date: "2026-12-01", miles: 10 });
    await createTestTrip(services, { jobId, date: "2027-01-02" });
    await createTestExpense(services);

    expect(await listJobProfits()).toMatchObject([
      { revenueCents: 24_000, costCents: 2_760, profitCents: 21_240, hasUnratedTrip: true },
    ]);
  });

  test("an invoice for several jobs splits its revenue by their prices, to the cent", async () => {
    const jobIds = [
      await createJobOn("2026-12-01", { priceCents: 10_000 }),
      await createJobOn("2026-12-08", { priceCents: 20_000 }),
    ];
    const [invoiceId] = await jobBillingApi.invoiceJobs(services, jobIds);
    await recordTestPayment(services, invoiceId, 10_000);

    expect((await listJobProfits()).map((job) => job.revenueCents)).toEqual([6_667, 3_333]);

    await deleteTestJob(services, jobIds[0]);
    expect((await listJobProfits()).map((job) => job.revenueCents)).toEqual([6_667]);
  });

  test("the list pages newest first, and the overview puts paid jobs first", async () => {
    await createPaidInvoice(1_000, { jobId: await createJobOn("2020-05-01") });
    await createPaidInvoice(1_000, { jobId: await createJobOn("2026-12-01") });
    await createTestExpense(services, { jobId: await createJobOn("2027-01-04") });
    await createJobOn("2027-01-05");

    const page = await insightApi.listJobProfits(services, { limit: 2, offset: 1 });
    const { recentJobs } = await insightApi.getOverview(services);

    expect(page.map(({ title }) => title)).toEqual(["2026-12-01", "2020-05-01"]);
    expect(recentJobs).toMatchObject([
      { title: "2026-12-01", hasPayment: true },
      { title: "2027-01-04", hasPayment: false, profitCents: -4_250 },
    ]);
  });
});
