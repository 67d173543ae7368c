import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createSignedTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import { buildLine, createTestInvoice } from "../../../../dev/testing/invoiceFixtures.js";
import {
  createCompletedTestJob,
  createTestJob,
  deleteTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import profileApi from "../../profile/api/profileApi.js";
import jobBillingApi from "./jobBillingApi.js";

let services;
let clientId;
let decemberJobId;
let januaryJobId;

const createJob = (date, overrides) =>
  createCompletedTestJob(services, {
    clientId,
    startAt: toTestInstant("22:00", date),
    ...overrides,
  });
const listBillableJobIds = async () =>
  (await jobBillingApi.listBillableJobs(services, clientId)).map(({ id }) => id);
const readJobShares = () =>
  services.database.getAll("SELECT jobId, amountCents FROM invoiceJobs ORDER BY amountCents");
const invoiceJob = async (jobId) => (await jobBillingApi.invoiceJob(services, jobId))[0];
const invoiceJobs = async (jobIds) => (await jobBillingApi.invoiceJobs(services, jobIds))[0];
const billBothJobs = () => invoiceJobs([januaryJobId, decemberJobId]);

beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
  decemberJobId = await createJob("2026-12-29", { priceCents: 12_000 });
  januaryJobId = await createJob("2027-01-05", { priceCents: 18_000 });
});

describe("one job", () => {
  test("a double call creates one draft", async () => {
    const invoiceIds = await Promise.all([januaryJobId, januaryJobId].map(invoiceJob));
    expect(invoiceIds).toEqual([expect.any(String), undefined]);
    expect(await invoiceApi.listInvoices(services, { jobId: januaryJobId })).toMatchObject([
      { status: "draft", totalCents: 18_000 },
    ]);
    expect(await listBillableJobIds()).toEqual([decemberJobId]);
  });

  test("a job with no price gets no draft", async () => {
    expect(await invoiceJob(await createJob("2027-01-06", { priceCents: null }))).toBeUndefined();
  });

  test("the longest title still fits a dated line", async () => {
    const jobId = await createJob("2027-01-06", { title: `x${"🧹".repeat(99)}` });
    const { lines } = await invoiceApi.getInvoice(services, await invoiceJob(jobId));
    expect(lines[0].description).toMatch(/^x🧹{99} \(Jan 6, 2027\)$/u);
  });

  test("removing a job's line from the draft makes it billable again", async () => {
    const invoiceId = await invoiceJob(januaryJobId);
    await invoiceApi.updateInvoice(services, invoiceId, { lines: [buildLine(3000)] });
    expect(await listBillableJobIds()).toContain(januaryJobId);
    expect((await invoiceApi.getInvoice(services, await invoiceJob(januaryJobId))).totalCents).toBe(
      18_000,
    );
  });

  test("the database rejects a second live row for one source", async () => {
    await invoiceJob(januaryJobId);
    const row = {
      invoiceId: await invoiceJob(decemberJobId),
      sourceType: "job",
      sourceId: januaryJobId,
    };
    await expect(
      services.database.runTransaction((transaction) =>
        transaction.insertRow("billedSources", row),
      ),
    ).rejects.toMatchObject({ message: expect.stringContaining("UNIQUE") });
  });

  test("a client's exemption and due days override the profile's", async () => {
    await profileApi.updateProfile(services, { defaultTaxPct: 10, isTaxIncludedByDefault: true });
    expect(await invoiceApi.getInvoice(services, await invoiceJob(decemberJobId))).toMatchObject({
      totalCents: 12_000,
      taxCents: 1091,
      dueDate: "2027-01-21",
    });
    await clientApi.updateClient(services, clientId, { isTaxExempt: true, dueDays: "30" });
    const invoiceId = await invoiceJob(januaryJobId);
    await invoiceApi.issueInvoice(services, invoiceId);
    expect(await invoiceApi.getInvoice(services, invoiceId)).toMatchObject({
      totalCents: 18_000,
      taxCents: 0,
      dueDate: "2027-02-06",
    });
  });

  test("a second invoice needs isExtras, and does not bill the job itself", async () => {
    const invoiceId = await invoiceJob(januaryJobId);
    const input = { clientId, jobId: januaryJobId, lines: [buildLine(3000)] };
    await expect(createTestInvoice(services, input)).rejects.toThrow("already billed");
    await createTestInvoice(services, { ...input, isExtras: true });
    expect(await jobBillingApi.getJobBilling(services, januaryJobId)).toMatchObject({ invoiceId });
    expect(await readJobShares()).toMatchObject([{ amountCents: 3000 }, { amountCents: 18_000 }]);
    await jobBillingApi.deleteInvoice(services, invoiceId);
    expect(await listBillableJobIds()).toContain(januaryJobId);
  });
});

describe("many jobs", () => {
  test("each gets a dated line, oldest first, and is billed once", async () => {
    const invoice = await invoiceApi.getInvoice(services, await billBothJobs());
    expect(invoice.lines).toMatchObject([
      { description: "Driveway wash (Dec 29, 2026)", unitPriceCents: 12_000 },
      { description: "Driveway wash (Jan 5, 2027)", unitPriceCents: 18_000 },
    ]);
    expect(await listBillableJobIds()).toEqual([]);
    await expect(billBothJobs()).rejects.toThrow("already billed");
    expect((await jobBillingApi.getJobBilling(services, januaryJobId)).invoiceId).toBe(invoice.id);
  });

  test("lines name the street when the addresses differ", async () => {
    const jobId = await createJob("2027-01-06", { address: "9 Elm St, Oakland" });
    const invoiceId = await invoiceJobs([januaryJobId, jobId]);
    const { lines } = await invoiceApi.getInvoice(services, invoiceId);
    expect(lines[1].description).toBe("Driveway wash, 9 Elm St (Jan 6, 2027)");
  });

  test("rejects an unfinished job and another client's job", async () => {
    const createInvoiceWithJob = (jobId) => invoiceJobs([januaryJobId, jobId]);
    await expect(createInvoiceWithJob(await createTestJob(services, { clientId }))).rejects.toThrow(
      "scheduled",
    );
    await expect(createInvoiceWithJob(await createCompletedTestJob(services))).rejects.toThrow(
      "has clientId",
    );
    expect(await listBillableJobIds()).toHaveLength(2);
  });

  test("voiding frees every job", async () => {
    const invoiceId = await billBothJobs();
    await invoiceApi.issueInvoice(services, invoiceId);
    await invoiceApi.voidInvoice(services, invoiceId);
    expect(await listBillableJobIds()).toEqual([januaryJobId, decemberJobId]);
  });

  test("removing a line frees its job, and the shares follow the line amounts", async () => {
    const invoiceId = await billBothJobs();
    const { lines } = await invoiceApi.getInvoice(services, invoiceId);
    await invoiceApi.updateInvoice(services, invoiceId, { lines: [{ ...lines[0], qty: 2 }] });
    expect(await listBillableJobIds()).toEqual([januaryJobId]);
    expect(await readJobShares()).toEqual([{ jobId: decemberJobId, amountCents: 24_000 }]);
  });

  test("a deleted job keeps its line, and the invoice stays editable", async () => {
    const invoiceId = await billBothJobs();
    await deleteTestJob(services, decemberJobId);
    const { lines } = await invoiceApi.getInvoice(services, invoiceId);
    await invoiceApi.updateInvoice(services, invoiceId, {
      lines: lines.map((line) => ({ ...line, qty: 2 })),
    });
    expect((await invoiceApi.getInvoice(services, invoiceId)).totalCents).toBe(60_000);
    expect(await readJobShares()).toEqual([
      { jobId: null, amountCents: 24_000 },
      { jobId: januaryJobId, amountCents: 36_000 },
    ]);
  });
});

describe("work to invoice", () => {
  test("leaves out open, invoiced and skipped jobs, and counts signed work as it was signed", async () => {
    await createTestJob(services, { clientId });
    await jobApi.setInvoiceSkipped(services, await createJob("2027-01-02"), true);
    await invoiceJob(await createJob("2027-01-03"));
    await createJob("2027-01-04", { priceCents: null });
    await invoiceJob(decemberJobId);
    await createSignedTestEstimate(services, {
      clientId,
      jobId: decemberJobId,
      lines: [buildLine(5000)],
    });
    await createSignedTestEstimate(services, { clientId, jobId: januaryJobId });

    expect(await jobBillingApi.getUninvoicedSummary(services)).toEqual({
      jobCount: 3,
      totalCents: 45_000,
    });
    expect(await jobBillingApi.listUninvoicedJobs(services, { limit: 30 })).toMatchObject([
      { unbilledCents: 40_000 },
      { unbilledCents: null },
      { unbilledCents: 5000 },
    ]);
  });

  test("clientJobCount includes the client's jobs outside the page", async () => {
    await createCompletedTestJob(services);
    const jobs = await jobBillingApi.listUninvoicedJobs(services, { limit: 2 });
    expect(jobs.map(({ clientJobCount }) => clientJobCount)).toEqual([1, 2]);
  });

  test("its queries scan only partial indexes", async () => {
    const planSteps = [];
    const explainMethod = (methodName) => async (sql, params) => {
      const rows = await services.database.getAll(`EXPLAIN QUERY PLAN ${sql}`, params);
      planSteps.push(...rows.map(({ detail }) => detail));
      return services.database[methodName](sql, params);
    };
    const explainServices = {
      database: { getAll: explainMethod("getAll"), getFirst: explainMethod("getFirst") },
    };
    await jobBillingApi.getUninvoicedSummary(explainServices);
    await jobBillingApi.listUninvoicedJobs(explainServices, { limit: 30 });
    await jobBillingApi.listBillableJobs(explainServices, clientId);
    const scanSteps = planSteps.filter((step) =>
      /^SCAN (jobs|estimates|billedSources)|jobsByClient/.test(step),
    );
    for (const step of scanSteps)
      expect(step).toMatch(/uninvoicedJobs|unbilled(Estimates|Fees|HourlyJobs)/);
    expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH .* uninvoicedJobsByClient/));
  });
});
