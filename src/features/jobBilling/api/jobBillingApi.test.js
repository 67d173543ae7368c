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
import invoiceApi from "../../invoices/api/invoiceApi.js";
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
const billBothJobs = () =>
  jobBillingApi.createInvoiceForJobs(services, [januaryJobId, decemberJobId]);

beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
  decemberJobId = await createJob("2026-12-29", { priceCents: 12_000 });
  januaryJobId = await createJob("2027-01-05", { priceCents: 18_000 });
});

describe("one job", () => {
  const findOrCreateInvoice = (jobId) => jobBillingApi.findOrCreateJobInvoice(services, jobId);

  test("a double call creates one draft", async () => {
    const invoiceIds = await Promise.all([januaryJobId, januaryJobId].map(findOrCreateInvoice));
    expect(invoiceIds[1]).toBe(invoiceIds[0]);
    expect(await invoiceApi.listInvoices(services, { jobId: januaryJobId })).toMatchObject([
      { status: "draft", totalCents: 18_000 },
    ]);
    expect(await listBillableJobIds()).toEqual([decemberJobId]);
  });

  test("a job with no price gets no draft", async () => {
    expect(
      await findOrCreateInvoice(await createJob("2027-01-06", { priceCents: null })),
    ).toBeNull();
  });

  test("the longest title still fits a dated line", async () => {
    const jobId = await createJob("2027-01-06", { title: `x${"🧹".repeat(99)}` });
    const { lines } = await invoiceApi.getInvoice(services, await findOrCreateInvoice(jobId));
    expect(lines[0].description).toMatch(/^x🧹+… \(Jan 6, 2027\)$/u);
  });

  test("a second invoice needs isExtras, and does not bill the job itself", async () => {
    const invoiceId = await findOrCreateInvoice(januaryJobId);
    const input = { clientId, jobId: januaryJobId, lines: [buildLine(3000)] };
    await expect(createTestInvoice(services, input)).rejects.toThrow("already billed");
    await createTestInvoice(services, { ...input, isExtras: true });
    expect(await findOrCreateInvoice(januaryJobId)).toBe(invoiceId);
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
    expect(await jobBillingApi.findOrCreateJobInvoice(services, januaryJobId)).toBe(invoice.id);
  });

  test("lines name the street when the addresses differ", async () => {
    const jobId = await createJob("2027-01-06", { address: "9 Elm St, Oakland" });
    const invoiceId = await jobBillingApi.createInvoiceForJobs(services, [januaryJobId, jobId]);
    const { lines } = await invoiceApi.getInvoice(services, invoiceId);
    expect(lines[1].description).toBe("Driveway wash, 9 Elm St (Jan 6, 2027)");
  });

  test("rejects an unfinished job and another client's job", async () => {
    const createInvoiceWithJob = (jobId) =>
      jobBillingApi.createInvoiceForJobs(services, [januaryJobId, jobId]);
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

test("findOrCreateJobInvoice bills the signed estimate, also after its invoice is voided", async () => {
  const testServices = await createTestServices();
  const ids = { clientId: await createTestClient(testServices) };
  ids.jobId = await createCompletedTestJob(testServices, { ...ids, priceCents: 10_000 });
  const estimateId = await createSignedTestEstimate(testServices, ids);
  const expectedInvoice = { estimateId, status: "draft", totalCents: 40_000 };

  const voidId = await jobBillingApi.findOrCreateJobInvoice(testServices, ids.jobId);
  expect(await invoiceApi.getInvoice(testServices, voidId)).toMatchObject(expectedInvoice);
  await invoiceApi.issueInvoice(testServices, voidId);
  await invoiceApi.voidInvoice(testServices, voidId);
  const invoiceId = await jobBillingApi.findOrCreateJobInvoice(testServices, ids.jobId);
  expect(await invoiceApi.getInvoice(testServices, invoiceId)).toMatchObject(expectedInvoice);
});
